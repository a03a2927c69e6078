import * as fs from '@dr.pogodin/react-native-fs'
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js'

/** Bytes cross to native code as base64, converted in JS. A piece this size takes a few milliseconds on the phone. */
const PIECE_BYTES = 24 * 1024

/** The range must lie within the file: Android fails on a read at its end, and iOS takes length 0 for "all". */
export const readRange = async (
    path: string,
    start: number,
    end: number,
): Promise<Uint8Array> => {
    const bytes = new Uint8Array(Math.max(0, end - start))
    for (let at = 0; at < bytes.length;) {
        const length = Math.min(PIECE_BYTES, bytes.length - at)
        const piece = fromBase64(
            await fs.read(path, length, start + at, 'base64'),
        )
        if (piece.length === 0) throw new Error(`${path} ended early`)
        bytes.set(piece, at)
        at += piece.length
    }
    return bytes
}

/** Gives `write` each piece in turn, and an empty one for no bytes. */
export const writePieces = async (
    bytes: Uint8Array,
    write: (base64: string, at: number) => Promise<void>,
): Promise<void> => {
    let at = 0
    do await write(toBase64(bytes.subarray(at, at + PIECE_BYTES)), at)
    while ((at += PIECE_BYTES) < bytes.length)
}

/** Makes the file if there is none. */
export const appendBytes = (path: string, bytes: Uint8Array): Promise<void> =>
    writePieces(bytes, base64 => fs.appendFile(path, base64, 'base64'))

export const writeWhole = (path: string, bytes: Uint8Array): Promise<void> =>
    writePieces(bytes, (base64, at) =>
        (at === 0 ? fs.writeFile : fs.appendFile)(path, base64, 'base64'),
    )
