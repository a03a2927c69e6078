import type { Job } from '@vario/engine/job'
import crc32 from 'crc-32'

/** Under a millisecond on the phone's engine. */
const STEP_BYTES = 16_384

/** The CRC-32 of `bytes`, or of what gave `crc` and then them. */
export function* crcOf(bytes: Uint8Array, crc = 0): Job<number> {
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        crc = crc32.buf(bytes.subarray(at, at + STEP_BYTES), crc)
        yield
    }
    return crc
}
