import type { Job } from '@vario/engine/job'
import { fromByteArray, toByteArray } from 'base64-js'

/** A multiple of three, so that the pieces of base64 join up. */
const BYTES_PER_STEP = 3000

export function* encodeBytes(buffer: ArrayBuffer): Job<string> {
    const bytes = new Uint8Array(buffer)
    let text = ''
    for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
        text += fromByteArray(bytes.subarray(at, at + BYTES_PER_STEP))
        yield
    }
    return text
}

export const decodeBytes = (text: string): ArrayBufferLike =>
    toByteArray(text).buffer
