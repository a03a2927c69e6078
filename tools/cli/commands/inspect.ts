import type { DataFile } from '@vario/types/aero'
import { decodeText } from '@vario/formats/text'
import { describeIgc } from '../describe-igc'
import { findTiles } from '@vario/formats/hgt/read'
import { finishJob } from '@vario/engine/job'
import { isZip } from '@vario/formats/data-file/unzip'
import { listZip } from '@vario/formats/zip/directory'
import { openInputFile } from '../input-file'
import { readDataFile } from '@vario/formats/data-file/read'
import { readSentence } from '@vario/formats/nmea/sentence'
import { readTones } from '@vario/formats/tones/read'
import { readWithinLimit } from '@vario/formats/limits'
import { sideOfTile } from '@vario/formats/hgt/decode'
import type { InputFile, ParseProblem } from '@vario/types/files'

interface Description {
    kind: string
    count: number
    items: unknown[]
    problems: ParseProblem[]
}

/** Enough to get past any header. */
const HEAD_BYTES = 65_536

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
        const { name, size } = await packed.read(async job => finishJob(job))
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
        throw new Error(`${file.name}: it holds no sound LK8EX1 or PRS line`)
    return { kind: 'nmea', count: items.length, items, problems }
}

const describe = async (file: InputFile): Promise<Description> => {
    const head = await file.read(0, Math.min(file.size, HEAD_BYTES))
    const text = decodeText(head)
    const isTerrain = isZip(head)
        ? (await listZip(file).catch(() => [])).some(({ name }) =>
              /\.hgt$/i.test(name),
          )
        : sideOfTile(file.size) || /\.hgt(\.gz)?$/i.test(file.name)
    if (isTerrain) return describeTerrain(file)
    if (/^(H[FOPS]DTE|B\d{13}[NS])/im.test(text))
        return describeIgc(await readWithinLimit(file, 'an IGC file'))
    if (/^[ \t]*tone *=/im.test(text) || /^\s*\{[^]*"freq"/.test(text))
        return describeTones(file)
    if (/^(\$LK8EX1,|PRS [\dA-F]{4})/m.test(text))
        return describeSentences(file)
    return describeData(await readDataFile(file))
}

/** Prints what importing a file would read. */
export const inspect = async (path: string): Promise<void> => {
    console.log(JSON.stringify(await describe(await openInputFile(path))))
}
