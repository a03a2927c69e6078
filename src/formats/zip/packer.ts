import { Deflate } from 'pako'
import type { Job } from '@vario/engine/job'
import { Zip, ZipPassThrough } from 'fflate'

/** About a millisecond of packing on a phone. */
const STEP_BYTES = 1024
const DEFLATE_METHOD = 8

/** fflate's own deflater saves its input up and packs it in one long go; pako's works as it is fed. */
class SteadyDeflate extends ZipPassThrough {
    override compression = DEFLATE_METHOD
    // Small tables keep its pauses short, and a fix repeats only the few before it.
    private readonly deflater = new Deflate({
        raw: true,
        level: 3,
        windowBits: 11,
        memLevel: 4,
    })

    protected override process(chunk: Uint8Array, final: boolean): void {
        this.deflater.push(chunk, final)
        if (final)
            this.ondata(
                null,
                this.deflater.result as Uint8Array<ArrayBuffer>,
                true,
            )
    }
}

/** Builds a zip file in memory, in small steps. */
export class ZipPacker {
    private readonly pieces: Uint8Array[] = []
    private readonly zip = new Zip((error, piece) => {
        if (error) throw error
        this.pieces.push(piece)
    });

    *add(path: string, bytes: Uint8Array): Job<void> {
        const entry = new SteadyDeflate(path)
        this.zip.add(entry)
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
            entry.push(bytes.subarray(at, at + STEP_BYTES))
            yield
        }
        entry.push(new Uint8Array(), true)
    }

    *finish(): Job<Uint8Array> {
        this.zip.end()
        const whole = new Uint8Array(
            this.pieces.reduce((sum, piece) => sum + piece.length, 0),
        )
        let at = 0
        for (const piece of this.pieces) {
            whole.set(piece, at)
            at += piece.length
            yield
        }
        return whole
    }
}
