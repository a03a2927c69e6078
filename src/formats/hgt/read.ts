import { Inflate } from 'pako'
import type { InputFile } from '@vario/types/files'
import type { Job } from '@vario/engine/job'
import type { Tile } from '@vario/types/terrain'
import crc32 from 'crc-32'
import { messageOf } from '@vario/utils/errors'
import {
    MAX_TILE_BYTES,
    checkTileBytes,
    decodeTile,
    sideOfTile,
    tileNameIn,
} from './decode'
import { type ZipEntry, dataStart, listZip } from './zip-directory'

/** Runs a job: in slices in the app, at once on the command line. */
export type JobRunner = <Result>(job: Job<Result>) => Promise<Result>

/** A tile found in a file. Nothing is unpacked until `read`. */
export interface PackedTile {
    name: string
    /** `onProgress` gets the share read, from 0 to 1. */
    read(run: JobRunner, onProgress?: (share: number) => void): Promise<Tile>
}

/** On a phone each read passes through base64, which takes a few milliseconds for this much. */
const READ_BYTES = 32_768
/** About a millisecond of unpacking on a phone. */
const STEP_BYTES = 4096

interface Packing {
    kind: 'plain' | 'gzip' | 'deflate'
    start: number
    end: number
    /** The most that it may unpack to. */
    limit: number
}

const unpack = async (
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
                `it unpacks to over ${limit} bytes, too much for its tile`,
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

const nameOrRefuse = (...paths: string[]): string => {
    const name = paths.map(tileNameIn).find(Boolean)
    if (!name)
        throw new Error(
            'its name does not say where it lies; a tile is named after its south-west corner, like N45E006.hgt',
        )
    return name
}

const zippedTile = (
    file: InputFile,
    entry: ZipEntry,
    name: string,
): PackedTile => {
    if (entry.encrypted) throw new Error('the zip file has a password')
    if (entry.method !== 0 && entry.method !== 8)
        throw new Error(
            'the zip file is not packed with Deflate; unpack it first',
        )
    checkTileBytes(entry.bytes)
    return {
        name,
        read: async (run, onProgress) => {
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
            return run(decodeTile(name, bytes))
        },
    }
}

const tilesIn = async (file: InputFile): Promise<PackedTile[]> => {
    if (file.size === 0) throw new Error('the file is empty')
    const [first, second] = await file.read(0, Math.min(2, file.size))
    if (first === 0x50 && second === 0x4b) {
        // macOS adds a "._" twin of each file to the archives that it makes.
        const entries = (await listZip(file)).filter(
            ({ name }) => /\.hgt$/i.test(name) && !/(^|\/)\._/.test(name),
        )
        if (entries.length === 0)
            throw new Error('the zip file holds no .hgt tile')
        const outer = entries.length === 1 ? [file.name] : []
        return entries.map(entry =>
            zippedTile(file, entry, nameOrRefuse(entry.name, ...outer)),
        )
    }
    // A bare tile whose first height is 8,075 m begins like gzip.
    const gzip = first === 0x1f && second === 0x8b && !sideOfTile(file.size)
    if (!gzip) checkTileBytes(file.size)
    const name = nameOrRefuse(file.name)
    const packing: Packing = {
        kind: gzip ? 'gzip' : 'plain',
        start: 0,
        end: file.size,
        limit: gzip ? MAX_TILE_BYTES : file.size,
    }
    return [
        {
            name,
            read: async (run, onProgress) =>
                run(
                    decodeTile(
                        name,
                        await unpack(file, packing, run, onProgress),
                    ),
                ),
        },
    ]
}

/** The tiles in an .hgt file, bare, gzipped or zipped; a zip may hold many. Errors name the file and the cause. */
export const findTiles = async (file: InputFile): Promise<PackedTile[]> => {
    const refuse = (error: unknown): never => {
        throw new Error(`${file.name}: ${messageOf(error)}`)
    }
    return (await tilesIn(file).catch(refuse)).map(tile => ({
        name: tile.name,
        read: (run, onProgress) => tile.read(run, onProgress).catch(refuse),
    }))
}
