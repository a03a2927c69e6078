import { CUP_FORMATS } from '@vario/formats/waypoints/cup'
import { GPS_FORMATS } from '@vario/formats/waypoints/gps-formats'
import type { Job } from '@vario/engine/job'
import { OBSTACLE_TABLE } from '@vario/formats/obstacles/csv'
import { OPENAIR } from '@vario/formats/openair/read'
import type { Findings, LineFormat, LineReader, TextReader } from './findings'

const FORMATS: LineFormat[] = [
    OPENAIR,
    OBSTACLE_TABLE,
    ...CUP_FORMATS,
    ...GPS_FORMATS,
]

/** No record is this long, and patterns stay quick below it. */
const MAX_LINE_LENGTH = 20_000
/** Titles and licences come first in many files; a file that has told nothing by here is of no known kind. */
const MAX_PREAMBLE_LINES = 2000
const LINES_PER_STEP = 8

export class UnknownKind extends Error {
    constructor() {
        super(
            'it is not an airspace (OpenAir), waypoint (CUP, GPX, KML, WPT, DAT, XCTSK) or obstacle (KMZ, KML, CSV) file; a table needs a header with lat and lon',
        )
    }
}

/** Reads any of the formats that have a record on each line; the first telling line decides which. */
export const lineFormatReader = (findings: Findings): TextReader => {
    let reader: LineReader | null = null
    const preamble: [text: string, lineNumber: number][] = []
    let lineNumber = 0
    let unfinished = ''
    let endedInReturn = false

    const pass = (text: string, at: number): void =>
        findings.attempt(at, () => reader?.line(text, at))

    const recognise = (text: string): void => {
        if (text.startsWith('*')) return
        preamble.push([text, lineNumber])
        for (const format of FORMATS) {
            reader = format.open(text, findings)
            if (!reader) continue
            findings.kind = format.kind
            if (!format.hasHeader) preamble.forEach(line => pass(...line))
            return
        }
        if (preamble.length > MAX_PREAMBLE_LINES) throw new UnknownKind()
    }

    const take = (raw: string): void => {
        lineNumber++
        if (raw.length > MAX_LINE_LENGTH)
            return findings.note(lineNumber, 'Left out: the line is too long')
        // Tabs stay, since they may stand for empty cells. DOS files end with Ctrl-Z.
        const bare = raw.trim()
        if (bare === '' || bare === '\x1a') return
        const text = raw[0] === '\t' ? raw : bare
        if (reader) pass(text, lineNumber)
        else recognise(text)
    }

    return {
        *write(piece): Job<void> {
            const lines = (
                endedInReturn && piece[0] === '\n' ? piece.slice(1) : piece
            ).split(/\r\n?|\n/)
            endedInReturn = piece.endsWith('\r')
            lines[0] = unfinished.slice(0, MAX_LINE_LENGTH + 1) + lines[0]
            unfinished = lines.pop() ?? ''
            for (const line of lines) {
                take(line)
                if (lineNumber % LINES_PER_STEP === 0) yield
            }
        },
        end: () => {
            take(unfinished)
            reader?.end?.()
        },
    }
}
