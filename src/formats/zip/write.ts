import { Deflate } from 'fflate'
import crc32 from 'crc-32'
import { joinPieces } from '@vario/formats/pieces'
import { zipLibrary } from './library'
import type { Job, JobRunner } from '@vario/engine/job'

/** About two milliseconds of packing on a phone. */
const STEP_BYTES = 2048
const DEFLATE_METHOD = 8

export type AddToZip = (path: string, bytes: Uint8Array) => Promise<void>

export function* deflateInSteps(
    bytes: Uint8Array,
): Job<{ packed: Uint8Array; checksum: number }> {
    const pieces: Uint8Array[] = []
    const deflate = new Deflate(
        { level: 1, mem: 0 },
        piece => void pieces.push(piece),
    )
    let checksum = 0
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        const piece = bytes.subarray(at, at + STEP_BYTES)
        checksum = crc32.buf(piece, checksum)
        deflate.push(piece)
        // Left alone, it saves its input up and packs it in one long go.
        deflate.flush()
        yield
    }
    deflate.push(new Uint8Array(), true)
    return { packed: yield* joinPieces(pieces), checksum: checksum >>> 0 }
}

/** Writes a zip of the files that `fill` adds, one after the other. Only one of them is in memory at a time. */
export const writeZip = async (
    write: (piece: Uint8Array) => Promise<void>,
    run: JobRunner,
    fill: (add: AddToZip) => Promise<void>,
): Promise<void> => {
    const { ZipWriter, Uint8ArrayReader } = await zipLibrary()
    const zip = new ZipWriter(new WritableStream<Uint8Array>({ write }))
    await fill(async (path, bytes) => {
        const { packed, checksum } = await run(deflateInSteps(bytes))
        await zip.add(path, new Uint8ArrayReader(packed), {
            passThrough: true,
            compressionMethod: DEFLATE_METHOD,
            uncompressedSize: bytes.length,
            signature: checksum,
            dataDescriptor: true,
            extendedTimestamp: false,
        })
    })
    await zip.close()
}
