import { FixTable } from './fix-table'
import type { Job } from '@vario/engine/job'
import type { ParseProblem } from '@vario/types/files'
import type { Track } from '@vario/types/flight'
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import {
    type IgcHeader,
    OWN_MARK,
    REPLAY_MARK,
    emptyHeader,
    readExtensions,
    readHeaderLine,
} from './header'
import { decodeText, decodeTextInSteps } from '@vario/formats/text'

export interface IgcFile {
    /** `satCount` is NaN where the file gives none. */
    track: Track & { satCount: Float32Array }
    header: IgcHeader
    /** Lines that were skipped, or could be read only in part; the first hundred. */
    problems: ParseProblem[]
}

export class NotAFlight extends Error {}

/** For a stored log that was cut off before its first fix, or is damaged: it keeps its entry, and can be exported. */
export const nullIfNoFlight = (error: unknown): null => {
    if (error instanceof NotAFlight) return null
    throw error
}

const [LF, CR, SPACE, B, H, I, L] = Array.from('\n\r BHIL', letter =>
    letter.charCodeAt(0),
)
const UPPER_CASE = ~0x20
/** About a millisecond on the phone's engine. */
const BYTES_PER_STEP = 4096
/** Records have at most 99 characters; what lies far past that is not looked at. */
const MAX_LINE_BYTES = 400
const MAX_PROBLEMS = 100
const QUOTED_LENGTH = 40

const lineEnd = (bytes: Uint8Array, at: number, limit: number): number => {
    for (; at < limit; at++) {
        const byte = bytes[at]
        if (byte <= CR && (byte === LF || byte === CR)) break
    }
    return at
}

/**
 * Throws, naming the cause, for a file that is not a flight. A `V` record that
 * moves is a fix without a height in this app's logs, and in any with no other.
 */
export function* readIgc(
    file: Uint8Array,
    takesFlatFixes = false,
): Job<IgcFile> {
    // Fixes are read as one byte a letter, which UTF-16 is not.
    const bytes = getBOMEncoding(file)?.startsWith('utf-16')
        ? utf8fromStringLoose(yield* decodeTextInSteps(file))
        : file
    const { length } = bytes
    const header = emptyHeader()
    const problems: ParseProblem[] = []
    const text = (from: number, to: number): string =>
        decodeText(bytes.subarray(from, Math.min(to, from + MAX_LINE_BYTES)))
    const fixes = new FixTable(
        bytes,
        takesFlatFixes || text(0, OWN_MARK.length) === OWN_MARK,
    )
    let hasDateLine = false

    let pauseAt = BYTES_PER_STEP
    for (let at = 0, line = 1; at < length; line++) {
        let end = at
        while (
            (end = lineEnd(bytes, end, Math.min(length, pauseAt))) >= pauseAt
        ) {
            pauseAt = end + BYTES_PER_STEP
            yield
        }
        // Indents and a byte order mark come before the record's letter.
        const indentEnd = Math.min(end, at + MAX_LINE_BYTES)
        while (at < indentEnd && (bytes[at] <= SPACE || bytes[at] > 0x7f)) at++

        const letter = at < end ? bytes[at] & UPPER_CASE : 0
        let fault: string | null = null
        if (letter === B) fault = fixes.add(at, end)
        else if (letter === H) {
            fault = readHeaderLine(text(at, end), header)
            hasDateLine ||= fault !== null || header.dateT !== null
        } else if (letter === I && bytes[at + 1] < B)
            fixes.extend(readExtensions(text(at, end)))
        else if (letter === L && end - at === REPLAY_MARK.length)
            header.isReplay ||= text(at, end) === REPLAY_MARK
        if (fault && problems.length < MAX_PROBLEMS) {
            const quoted = JSON.stringify(text(at, end).slice(0, QUOTED_LENGTH))
            problems.push({ line, message: `${fault}: ${quoted}` })
        }
        at = end + (bytes[end] === CR && bytes[end + 1] === LF ? 2 : 1)
    }

    const cause = problems[0]
        ? ` (line ${problems[0].line}: ${problems[0].message})`
        : ''
    if (length === 0) throw new NotAFlight('not a flight: the file is empty')
    if (fixes.validCount === 0) {
        if (fixes.hasFlatFixes) return yield* readIgc(bytes, true)
        throw new NotAFlight(
            header.dateT === null && !fixes.hasRecords
                ? 'not a flight: this is not an IGC file'
                : `not a flight: the IGC file has no valid position fix${cause}`,
        )
    }
    if (!hasDateLine)
        problems.unshift({ line: 1, message: 'there is no date (HFDTE line)' })
    const track = yield* fixes.finish(header.dateT ?? 0, header.gnssDatum)
    return { track, header, problems }
}
