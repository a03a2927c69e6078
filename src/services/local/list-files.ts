import type { FileStore } from '@vario/types/files'
import type { Job } from '@vario/engine/job'
import { crcOf } from '@vario/formats/checksum'
import { runJob } from '@vario/services/core/jobs'
import { decodeText, encodeTextInSteps } from '@vario/formats/text'

/*
 * Long lists in a file that is written and read a little at a time. The first line gives the version and each
 * list's length; every other line is `["list name", items...]`, but for the last, which is the CRC-32 of all before it.
 * Version 1 has no such line.
 */
const FORMAT_VERSION = 2
/** A line of this length is parsed in about a millisecond on the phone's engine. */
const LINE_LENGTH = 16_000
const LINES_PER_WRITE = 16
const NEWLINE = 10

type Lists<Shape> = Record<keyof Shape, unknown[]>

function* linesOf(lists: Record<string, unknown[]>): Generator<string> {
    const entries = Object.entries(lists)
    yield JSON.stringify({
        version: FORMAT_VERSION,
        lengths: Object.fromEntries(
            entries.map(([name, items]) => [name, items.length]),
        ),
    })
    for (const [name, items] of entries) {
        for (let next = 0; next < items.length;) {
            let line = `[${JSON.stringify(name)}`
            while (next < items.length && line.length < LINE_LENGTH)
                line += `,${JSON.stringify(items[next++])}`
            yield `${line}]`
        }
    }
}

/** Empty once there are no more lines. */
function* encodeSome(lines: Iterator<string>): Job<Uint8Array> {
    let text = ''
    for (let count = 0; count < LINES_PER_WRITE; count++) {
        const line = lines.next()
        if (line.done) break
        text += `${line.value}\n`
        yield
    }
    return yield* encodeTextInSteps(text)
}

/** `path` must be a new one. */
export const writeLists = async <Shape extends Lists<Shape>>(
    files: FileStore,
    path: string,
    lists: Shape,
): Promise<void> => {
    const lines = linesOf(lists)
    let crc = 0
    for (;;) {
        const bytes = await runJob(encodeSome(lines))
        if (bytes.length === 0) break
        crc = await runJob(crcOf(bytes, crc))
        await files.append(path, bytes)
    }
    await files.append(path, await runJob(encodeTextInSteps(`${crc}`)))
}

function* parseLists(bytes: Uint8Array): Job<Record<string, unknown[]>> {
    let end = bytes.indexOf(NEWLINE)
    const header: { version: number; lengths: Record<string, number> } =
        JSON.parse(decodeText(bytes.subarray(0, end)))
    if (header.version !== FORMAT_VERSION && header.version !== 1)
        throw new Error('it was stored by another version of the app')
    const names = Object.keys(header.lengths)
    const lists = Object.fromEntries(
        names.map((name): [string, unknown[]] => [name, []]),
    )
    for (
        let start = end + 1;
        (end = bytes.indexOf(NEWLINE, start)) >= 0;
        start = end + 1
    ) {
        const [name, ...items]: [string, ...unknown[]] = JSON.parse(
            decodeText(bytes.subarray(start, end)),
        )
        lists[name].push(...items)
        yield
    }
    if (names.some(name => lists[name].length !== header.lengths[name]))
        throw new Error('its stored copy is cut short')
    const lastLineAt = bytes.lastIndexOf(NEWLINE) + 1
    const written = decodeText(bytes.subarray(lastLineAt))
    const due =
        header.version === 1 ? '' : yield* crcOf(bytes.subarray(0, lastLineAt))
    if (written !== `${due}`) throw new Error('its stored copy is damaged')
    return lists
}

/** Rejects for a file that is missing, damaged or incomplete. */
export const readLists = async <Shape extends Lists<Shape>>(
    files: Pick<FileStore, 'read'>,
    path: string,
): Promise<Shape> => {
    const bytes = await files.read(path)
    if (!bytes) throw new Error('its stored copy is missing')
    return (await runJob(parseLists(bytes)).catch((error: unknown) => {
        throw error instanceof SyntaxError || error instanceof TypeError
            ? new Error('its stored copy is damaged')
            : error
    })) as Shape
}
