import type { Job } from '@vario/engine/job'
import type { PieceTaker } from '@vario/types/files'
import crc32 from 'crc-32'
import { gatherer } from '@vario/formats/pieces'
import { Gunzip, Inflate, Unzlib } from 'fflate'

/** About a millisecond of unpacking on a phone. */
const STEP_BYTES = 4096
const ADLER_BASE = 65_521

export class DamagedArchive extends Error {
    constructor() {
        super('the archive is damaged or cut short')
    }
}

/** Its steps are too short for the sums to overflow. */
const adler32 = (bytes: Uint8Array, sum: number): number => {
    let low = sum & 0xffff
    let high = sum >>> 16
    for (let at = 0; at < bytes.length; at++) high += low += bytes[at]
    return ((high % ADLER_BASE) << 16) | (low % ADLER_BASE)
}

/** fflate checks no sums, and without them a damaged download would be read as mountains of the wrong height. */
const PACKINGS = {
    stored: { Stream: null, add: crc32.buf, start: 0 },
    deflate: { Stream: Inflate, add: crc32.buf, start: 0 },
    gzip: { Stream: Gunzip, add: crc32.buf, start: 0 },
    zlib: { Stream: Unzlib, add: adler32, start: 1 },
}

export interface Inflater {
    push: PieceTaker
    /** Throws unless all that was unpacked has this checksum. */
    end(checksum: number): Job<void>
}

/** Unpacks in steps of about a millisecond, and hands on the result in pieces of a few kilobytes. */
export const inflater = (
    packing: keyof typeof PACKINGS,
    take: PieceTaker,
): Inflater => {
    const { Stream, add, start } = PACKINGS[packing]
    const unpacked: Uint8Array[] = []
    const stream = Stream && new Stream(bytes => void unpacked.push(bytes))
    let sum = start
    // Sea packs a thousand to one, so the bite follows what the last one gave.
    let bite = 16

    function* handOn(bytes: Uint8Array): Job<void> {
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
            const piece = bytes.subarray(at, at + STEP_BYTES)
            sum = add(piece, sum)
            yield* take(piece)
        }
    }

    function* unpack(packed: Uint8Array, isLast: boolean): Job<void> {
        try {
            stream?.push(packed, isLast)
        } catch {
            throw new DamagedArchive()
        }
        const length = unpacked.reduce((all, part) => all + part.length, 0)
        if (length > 4 * STEP_BYTES) bite = Math.max(16, bite >> 2)
        else if (length <= STEP_BYTES) bite = Math.min(2048, bite + 16)
        yield
        for (const part of unpacked.splice(0)) yield* handOn(part)
    }

    return {
        *push(packed): Job<void> {
            if (!stream) return yield* handOn(packed)
            for (let at = 0; at < packed.length;)
                yield* unpack(packed.subarray(at, (at += bite)), false)
        },
        *end(checksum): Job<void> {
            yield* unpack(new Uint8Array(), true)
            if (sum >>> 0 !== checksum >>> 0) throw new DamagedArchive()
        },
    }
}

/** A whole gzip or zlib stream, of at most `limit` bytes unpacked. Each ends with its checksum. */
export function* inflateWhole(
    packing: 'gzip' | 'zlib',
    packed: Uint8Array,
    limit: number,
): Job<Uint8Array> {
    if (packed.length < 8) throw new DamagedArchive()
    const { take, bytes } = gatherer(limit)
    const { push, end } = inflater(packing, take)
    const tail = new DataView(Uint8Array.from(packed.subarray(-8)).buffer)
    yield* push(packed)
    yield* end(packing === 'gzip' ? tail.getUint32(0, true) : tail.getUint32(4))
    return bytes()
}
