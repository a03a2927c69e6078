import { Inflate } from 'pako'
import type { InputFile } from '@vario/types/files'
import type { Job } from '@vario/engine/job'
import crc32 from 'crc-32'
import { type ZipEntry, dataStart } from './directory'

/** Runs a job: in slices in the app, at once on the command line. */
export type JobRunner = <Result>(job: Job<Result>) => Promise<Result>

/** On a phone each read passes through base64, which takes a few milliseconds for this much. */
const READ_BYTES = 32_768
/** About a millisecond of unpacking on a phone. */
const STEP_BYTES = 4096

export interface Packing {
    kind: 'plain' | 'gzip' | 'deflate'
    start: number
    end: number
    /** The most that it may unpack to. */
    limit: number
}

/** Reads a stretch of a file, a little at a time. `onProgress` gets the share read, from 0 to 1. */
export const unpack = async (
    file: InputFile,
    { kind, start, end, limit }: Packing,
    run: JobRunner,
    onProgress?: (share: number) => void,
): Promise<Uint8Array> => {
    const output = new Uint8Array(limit)
    let length = 0
    const keep = (bytes: Uint8Array): void => {
        if (length + bytes.length > limit)
            throw new Error(
                `it unpacks to more than its limit of ${limit} bytes`,
            )
        output.set(bytes, length)
        length += bytes.length
    }
    const inflater = new Inflate({
        raw: kind === 'deflate',
        chunkSize: STEP_BYTES,
    })
    inflater.onData = keep

    // Sea packs a thousand to one, so the bite follows what the last one gave.
    let bite = 16
    function* inflate(packed: Uint8Array): Job<void> {
        for (let at = 0; at < packed.length && !inflater.ended;) {
            const before = length
            inflater.push(packed.subarray(at, (at += bite)))
            if (length - before > 4 * STEP_BYTES) bite = Math.max(16, bite >> 2)
            else if (length - before <= STEP_BYTES)
                bite = Math.min(1024, bite + 16)
            yield
        }
    }

    for (let at = start; at < end && !inflater.ended; at += READ_BYTES) {
        const bytes = await file.read(at, Math.min(end, at + READ_BYTES))
        if (kind === 'plain') keep(bytes)
        else await run(inflate(bytes))
        onProgress?.((at + bytes.length - start) / (end - start))
    }
    if (kind !== 'plain' && (inflater.err || !inflater.ended))
        throw new Error('the file is damaged or cut short')
    return output.subarray(0, length)
}

function* checksum(bytes: Uint8Array): Job<number> {
    let crc = 0
    for (let at = 0; at < bytes.length; at += 4 * STEP_BYTES) {
        crc = crc32.buf(bytes.subarray(at, at + 4 * STEP_BYTES), crc)
        yield
    }
    return crc
}

/** An entry's bytes, checked against its checksum. Check `entry.bytes` against a limit first. */
export const readZipEntry = async (
    file: InputFile,
    entry: ZipEntry,
    run: JobRunner,
    onProgress?: (share: number) => void,
): Promise<Uint8Array> => {
    if (entry.encrypted) throw new Error('the zip file has a password')
    if (entry.method !== 0 && entry.method !== 8)
        throw new Error(
            'the zip file is not packed with Deflate; unpack it first',
        )
    const start = await dataStart(file, entry)
    const packing: Packing = {
        kind: entry.method === 0 ? 'plain' : 'deflate',
        start,
        end: Math.min(file.size, start + entry.packedBytes),
        limit: entry.bytes,
    }
    const bytes = await unpack(file, packing, run, onProgress)
    if ((await run(checksum(bytes))) !== entry.crc)
        throw new Error('the zip file is damaged')
    return bytes
}
