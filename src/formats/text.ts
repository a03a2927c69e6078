import type { Job } from '@vario/engine/job'
import { joinPieces } from './pieces'
import {
    TextDecoder,
    getBOMEncoding,
    legacyHookDecode,
} from '@exodus/bytes/encoding-lite.js'
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js'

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

/** The last bytes of a piece, if they begin a UTF-8 letter and do not finish it. */
const unfinishedLetter = (piece: Uint8Array): number[] => {
    for (let count = 1; count <= 3; count++) {
        const byte = piece[piece.length - count]
        if (byte >= 0x80 && byte < 0xc0) continue
        const needed =
            byte >= 0xf0 ? 4 : byte >= 0xe0 ? 3 : byte >= 0xc0 ? 2 : 0
        return needed > count ? Array.from(piece.subarray(-count)) : []
    }
    return []
}

/** `decodeText` for a file that arrives in pieces. Call the result with each piece in turn. */
export const pieceDecoder = (): ((
    piece: Uint8Array,
    isLast: boolean,
) => string) => {
    let decoder: InstanceType<typeof TextDecoder> | undefined
    let pending: number[] = []
    return (piece, isLast) => {
        const marked = decoder ? null : getBOMEncoding(piece)
        decoder ??= new TextDecoder(marked ?? 'utf-8', { fatal: !marked })
        try {
            const text = decoder.decode(piece, { stream: !isLast })
            pending = unfinishedLetter(piece)
            return text
        } catch {
            decoder = new TextDecoder('windows-1252')
            return (
                decoder.decode(Uint8Array.from(pending)) + decoder.decode(piece)
            )
        }
    }
}

/** `decodeText` for a file too large to decode between two sensor samples. */
export function* decodeTextInSteps(bytes: Uint8Array): Job<string> {
    const decode = pieceDecoder()
    const parts: string[] = []
    for (let start = 0; start < bytes.length; start += STEP_BYTES) {
        const end = start + STEP_BYTES
        parts.push(decode(bytes.subarray(start, end), end >= bytes.length))
        yield
    }
    return parts.join('')
}

/** UTF-8, for a text too long to encode between two sensor samples. */
export function* encodeTextInSteps(text: string): Job<Uint8Array> {
    const pieces: Uint8Array[] = []
    for (let start = 0, end = 0; start < text.length; start = end) {
        end = start + STEP_BYTES
        // A letter of two code units stays in one piece.
        if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++
        pieces.push(utf8fromStringLoose(text.slice(start, end)))
        yield
    }
    return yield* joinPieces(pieces)
}
