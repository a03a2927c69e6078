import { Deflate } from 'pako'
import type { Job } from '@vario/engine/job'
import { Zip, ZipPassThrough } from 'fflate'

/** About a millisecond of packing on a phone. */
const STEP_BYTES = 1024
const DEFLATE_METHOD = 8

type Deflater = (chunk: Uint8Array, final: boolean) => Uint8Array | undefined

/** fflate's own deflater saves its input up and packs it in one long go; pako's works as it is fed. */
class SteadyDeflate extends ZipPassThrough {
    override compression = DEFLATE_METHOD

    constructor(
        path: string,
        private readonly deflate: Deflater,
    ) {
        super(path)
    }

    protected override process(chunk: Uint8Array, final: boolean): void {
        const packed = this.deflate(chunk, final)
        if (packed) this.ondata(null, packed as Uint8Array<ArrayBuffer>, true)
    }
}

/** Builds a zip file in small steps. Each call gives the next pieces of it, so that only one entry is in memory. */
export class ZipPacker {
    private readonly pieces: Uint8Array[] = []
    private readonly zip = new Zip((error, piece) => {
        if (error) throw error
        this.pieces.push(piece)
    })
    /** Kept here, since fflate holds on to every entry until the end. */
    private deflater: Deflate | undefined

    private readonly deflate: Deflater = (chunk, final) => {
        // Small tables keep its pauses short, and a fix repeats only the few before it.
        const deflater = (this.deflater ??= new Deflate({
            raw: true,
            level: 3,
            windowBits: 11,
            memLevel: 4,
        }))
        deflater.push(chunk, final)
        if (!final) return undefined
        this.deflater = undefined
        return deflater.result
    };

    *add(path: string, bytes: Uint8Array): Job<Uint8Array[]> {
        const entry = new SteadyDeflate(path, this.deflate)
        this.zip.add(entry)
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
            entry.push(bytes.subarray(at, at + STEP_BYTES))
            yield
        }
        entry.push(new Uint8Array(), true)
        return this.pieces.splice(0)
    }

    finish(): Uint8Array[] {
        this.zip.end()
        return this.pieces.splice(0)
    }
}
