import type { DataFile } from '@vario/types/aero'
import { atOnce } from '@vario/engine/job'
import { decodeText } from '@vario/formats/text'
import { describeIgc } from '../describe-igc'
import { findTiles } from '@vario/formats/hgt/read'
import { messageOf } from '@vario/utils/errors'
import { openInputFile } from '../input-file'
import { readDataFile } from '@vario/formats/data-file/read'
import { readSentence } from '@vario/formats/nmea/sentence'
import { readTones } from '@vario/formats/tones/read'
import { readWithinLimit } from '@vario/formats/limits'
import { type FileKind, identify, mainKindOf } from '@vario/formats/identify'
import type { InputFile, ParseProblem } from '@vario/types/files'

interface Description {
    kind: string
    count: number
    items: unknown[]
    problems: ParseProblem[]
}

const describeData = (data: DataFile): Description => {
    const { kind, count, problems } = data
    const items = kind === 'airspace' ? data.airspaces : data[kind]
    const routes = data.routes.map(({ id, name, waypoints }) => ({
        id,
        name,
        waypointIds: waypoints.map(point => point.id),
        active: false,
    }))
    return {
        kind,
        count,
        items,
        ...(kind === 'waypoints' && { routes }),
        problems,
    }
}

const describeTerrain = async (file: InputFile): Promise<Description> => {
    const items = []
    for (const packed of await findTiles(file)) {
        const { name, size } = await packed.read()
        items.push({ name, size })
    }
    return { kind: 'terrain', count: items.length, items, problems: [] }
}

const describeTones = async (file: InputFile): Promise<Description> => {
    const { points, notes, ...settings } = readTones(
        await readWithinLimit(file, 'a tone file'),
    )
    const problems = notes.map(message => ({
        line: Number(/^Line (\d+)/i.exec(message)?.[1] ?? 1),
        message,
    }))
    return {
        kind: 'tones',
        count: points.length,
        items: points,
        ...settings,
        problems,
    }
}

/** A capture of what an external vario sends. Anything after a tab is a note. */
const describeSentences = async (file: InputFile): Promise<Description> => {
    const items: unknown[] = []
    const problems: ParseProblem[] = []
    decodeText(await readWithinLimit(file, 'an IGC file'))
        .split(/\r\n?|\n/)
        .forEach((text, index) => {
            const sentence = readSentence(text.split('\t')[0].trim())
            if (sentence === 'damaged')
                problems.push({
                    line: index + 1,
                    message: 'Left out: a bad checksum or an impossible value',
                })
            else if (sentence !== 'other') items.push(sentence)
        })
    if (items.length === 0)
        throw new Error(
            `${file.name}: it holds no sound LK8EX1, PRS, XCTRC, POV or LXWP0 line`,
        )
    return { kind: 'nmea', count: items.length, items, problems }
}

const DESCRIBERS: Record<FileKind, (file: InputFile) => Promise<Description>> =
    {
        data: async file => describeData(await readDataFile(file)),
        terrain: describeTerrain,
        flight: async file =>
            describeIgc(await readWithinLimit(file, 'an IGC file')),
        tones: describeTones,
        sentences: describeSentences,
        backup: async ({ name }) => {
            throw new Error(`${name}: it is a backup; restore it in the app`)
        },
    }

/** A zip of tiles or of data files counts as one file. */
const describe = async (file: InputFile): Promise<Description> => {
    const found = await identify(file, atOnce).catch((error: unknown) => {
        throw new Error(`${file.name}: ${messageOf(error)}`)
    })
    const kind = mainKindOf(found)
    if (kind !== 'flight') return DESCRIBERS[kind](file)
    const [first, second] = found.filter(each => each.kind === kind)
    if (second)
        throw new Error(
            `${file.name}: it holds several flights; unpack it, and give one of them`,
        )
    return DESCRIBERS.flight(first.file)
}

/** Prints what importing a file would read. */
export const inspect = async (path: string): Promise<void> => {
    console.log(JSON.stringify(await describe(await openInputFile(path))))
}
