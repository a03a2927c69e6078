import type { Job } from '@vario/engine/job'
import { utf8toString } from '@exodus/bytes/utf8.js'
import {
    TextDecoder,
    getBOMEncoding,
    legacyHookDecode,
} from '@exodus/bytes/encoding-lite.js'

/** About a millisecond of decoding on the phone's engine. */
const STEP_BYTES = 16_384

/** Text as editors and spreadsheets save it: by its byte order mark, else UTF-8, else Windows-1252. */
export const decodeText = (bytes: Uint8Array): string => {
    if (getBOMEncoding(bytes)) return legacyHookDecode(bytes)
    try {
        return utf8toString(bytes)
    } catch {
        return legacyHookDecode(bytes, 'windows-1252')
    }
}

/** `decodeText` for a file that arrives in pieces. Call the result with each piece in turn. */
export const pieceDecoder = (): ((
    piece: Uint8Array,
    isLast: boolean,
) => string) => {
    let decoder: InstanceType<typeof TextDecoder> | undefined
    return (piece, isLast) => {
        const marked = decoder ? null : getBOMEncoding(piece)
        decoder ??= new TextDecoder(marked ?? 'utf-8', { fatal: !marked })
        try {
            return decoder.decode(piece, { stream: !isLast })
        } catch {
            decoder = new TextDecoder('windows-1252')
            return decoder.decode(piece)
        }
    }
}

/** `decodeText` for a file too large to decode between two sensor samples. */
export function* decodeTextInSteps(bytes: Uint8Array): Job<string> {
    const decode = pieceDecoder()
    const parts: string[] = []
    for (let start = 0; start < bytes.length;) {
        let end = start + STEP_BYTES
        // A step ends on an ASCII byte, so that no letter is left pending if the encoding turns out not to be UTF-8.
        while (bytes[end - 1] > 127 && end < start + 2 * STEP_BYTES) end++
        parts.push(decode(bytes.subarray(start, end), end >= bytes.length))
        start = end
        yield
    }
    return parts.join('')
}
