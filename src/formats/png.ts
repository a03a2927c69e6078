import type { Job } from '@vario/engine/job'
import type { Picture } from '@vario/engine/terrain/picture'
import crc32 from 'crc-32'
import { toBase64 } from '@exodus/bytes/base64.js'
import { Zlib, strToU8 } from 'fflate'

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10)
/** About a millisecond on a phone, and a multiple of 3, so that pieces of base64 can be joined. */
const STEP_BYTES = 6144

const chunk = (type: string, data: Uint8Array): Uint8Array => {
    const bytes = new Uint8Array(12 + data.length)
    const view = new DataView(bytes.buffer)
    view.setUint32(0, data.length)
    bytes.set(strToU8(type, true), 4)
    bytes.set(data, 8)
    view.setInt32(
        8 + data.length,
        crc32.buf(bytes.subarray(4, 8 + data.length)),
    )
    return bytes
}

/**
 * A picture as a `data:` URI. PNG libraries encode in one go, which would hold
 * up the vario, so this frames the pixels in steps and leaves them unpacked.
 */
export function* pngUri({
    width,
    height,
    pixels,
    palette,
}: Picture): Job<string> {
    const header = new DataView(new ArrayBuffer(13))
    header.setUint32(0, width)
    header.setUint32(4, height)
    header.setUint8(8, 8)
    header.setUint8(9, palette ? 3 : 2)
    const parts = [SIGNATURE, chunk('IHDR', new Uint8Array(header.buffer))]
    if (palette)
        parts.push(
            chunk('PLTE', palette.colors),
            chunk('tRNS', palette.opacities),
        )

    const packed: Uint8Array[] = []
    const zlib = new Zlib({ level: 0 }, data => packed.push(data.slice()))
    const rowBytes = pixels.length / height
    const batch = Math.ceil(STEP_BYTES / rowBytes)
    for (let top = 0; top < height; top += batch) {
        // Each row begins with a 0, for "not filtered".
        const count = Math.min(batch, height - top)
        const rows = new Uint8Array(count * (rowBytes + 1))
        for (let row = 0; row < count; row++) {
            const start = (top + row) * rowBytes
            rows.set(
                pixels.subarray(start, start + rowBytes),
                row * (rowBytes + 1) + 1,
            )
        }
        const isLast = top + count === height
        zlib.push(rows, isLast)
        if (!isLast) zlib.flush()
        parts.push(...packed.splice(0).map(data => chunk('IDAT', data)))
        yield
    }
    parts.push(chunk('IEND', new Uint8Array(0)))

    const file = new Uint8Array(
        parts.reduce((sum, part) => sum + part.length, 0),
    )
    parts.reduce((at, part) => (file.set(part, at), at + part.length), 0)
    const text = ['data:image/png;base64,']
    for (let at = 0; at < file.length; at += STEP_BYTES) {
        text.push(toBase64(file.subarray(at, at + STEP_BYTES)))
        yield
    }
    return text.join('')
}
