import type { FileEntry } from '@zip.js/zip.js'
import { gatherer } from '@vario/formats/pieces'
import { DamagedArchive, inflater } from './inflate'
import type { InputFile, PieceTaker } from '@vario/types/files'
import { type Job, type JobRunner, pause } from '@vario/engine/job'
import { type ZipLibrary, zipLibrary } from './library'

/** A file in a zip. Nothing is unpacked until it is read, and a read to its end is checked against its checksum. */
export interface ZipEntry extends InputFile {
    /** With its folders; `name` is without. */
    path: string
}

const PACKING_OF_METHOD: Partial<Record<number, 'stored' | 'deflate'>> = {
    0: 'stored',
    8: 'deflate',
}
const ENTRIES_PER_STEP = 8
/** macOS adds a "._" twin of each file to the archives that it makes. */
const MAC_TWIN = /(^|\/)(\._|__MACOSX\/)/

/** Stops a read that has all it was asked for. */
class Enough extends Error {}

export const isZip = (head: Uint8Array): boolean =>
    head[0] === 0x50 && head[1] === 0x4b && head[2] < 8

/** Whatever the library has against an archive's structure means one thing to a pilot. */
const plainly =
    (zip: ZipLibrary) =>
    (error: unknown): never => {
        const isStructural =
            error instanceof RangeError ||
            (error instanceof Error &&
                Object.values<unknown>(zip).includes(error.message))
        throw isStructural ? new DamagedArchive() : error
    }

const entryOf = (
    zip: ZipLibrary,
    entry: FileEntry,
    run: JobRunner,
): ZipEntry => {
    const path = entry.filename.replace(/\\/g, '/')
    const size = entry.uncompressedSize

    const stream = async (
        take: PieceTaker,
        onProgress?: (share: number) => void,
    ): Promise<void> => {
        const packing = PACKING_OF_METHOD[entry.compressionMethod]
        if (entry.encrypted) throw new Error('the archive has a password')
        if (!packing)
            throw new Error(
                'the archive is not packed with Deflate; unpack it first',
            )
        let length = 0
        const { push, end } = inflater(packing, piece => {
            // Limits are checked against the declared size, so it must be the true one.
            if ((length += piece.length) > size) throw new DamagedArchive()
            return take(piece)
        })
        const writable = new WritableStream<Uint8Array>({
            write: async packed => {
                await run(push(packed))
                onProgress?.(length / (size || 1))
            },
        })
        await entry
            .getData(writable, { passThrough: true, preventClose: true })
            .catch(plainly(zip))
        await run(end(entry.signature))
    }

    const read = async (start = 0, end = size): Promise<Uint8Array> => {
        const wanted = Math.min(end, size)
        const { take, bytes } = gatherer(wanted)
        await stream(function* (piece): Job<void> {
            const room = wanted - bytes().length
            yield* take(piece.subarray(0, room))
            if (piece.length > room) throw new Enough()
        }).catch((error: unknown) => {
            if (!(error instanceof Enough)) throw error
        })
        return bytes().subarray(start)
    }

    return { path, name: path.replace(/^.*\//, ''), size, read, stream }
}

/** The files in a zip. `run` runs their unpacking, then and later. */
export const openZip = async (
    file: InputFile,
    run: JobRunner,
): Promise<ZipEntry[]> => {
    const zip = await zipLibrary()
    const reader = Object.assign(new zip.Reader(file), {
        size: file.size,
        readUint8Array: async (start: number, length: number) =>
            // The library takes an array to begin where its buffer does.
            new Uint8Array(
                await file.read(
                    Math.min(start, file.size),
                    Math.min(start + length, file.size),
                ),
            ),
    })
    const listing = new zip.ZipReader(reader).getEntriesGenerator()
    const entries: ZipEntry[] = []
    for (let count = 1; ; count++) {
        const next = await listing.next().catch(plainly(zip))
        if (next.done) return entries
        if (!next.value.directory && !MAC_TWIN.test(next.value.filename))
            entries.push(entryOf(zip, next.value, run))
        if (count % ENTRIES_PER_STEP === 0) await run(pause())
    }
}
