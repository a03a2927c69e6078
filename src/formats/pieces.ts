import type { InputFile, PieceTaker } from '@vario/types/files'
import type { Job, JobRunner } from '@vario/engine/job'

export const PIECE_BYTES = 65_536

export interface ReadOptions {
    run: JobRunner
    /** From 0 to 1. */
    onProgress?: (share: number) => void
}

/** Hands a file to `take` from its first byte to its last, and holds none of it. */
export const readPieces = async (
    file: InputFile,
    take: PieceTaker,
    { run, onProgress }: ReadOptions,
): Promise<void> => {
    if (file.stream) return file.stream(take, onProgress)
    for (let start = 0; start < file.size; start += PIECE_BYTES) {
        const end = Math.min(file.size, start + PIECE_BYTES)
        await run(take(await file.read(start, end)))
        onProgress?.(end / file.size)
    }
}

/** Gathers pieces into one array, and refuses more than `limit` bytes. */
export const gatherer = (
    limit: number,
): { take: PieceTaker; bytes(): Uint8Array } => {
    const output = new Uint8Array(limit)
    let length = 0
    return {
        *take(piece): Job<void> {
            if (length + piece.length > limit)
                throw new Error(
                    `it unpacks to more than its limit of ${limit} bytes`,
                )
            output.set(piece, length)
            length += piece.length
            yield
        },
        bytes: () => output.subarray(0, length),
    }
}

export function* joinPieces(pieces: readonly Uint8Array[]): Job<Uint8Array> {
    const { take, bytes } = gatherer(
        pieces.reduce((sum, piece) => sum + piece.length, 0),
    )
    for (const piece of pieces) yield* take(piece)
    return bytes()
}

/** A whole file. Check its size against a limit first. */
export const readWhole = async (
    file: InputFile,
    options: ReadOptions,
): Promise<Uint8Array> => {
    const { take, bytes } = gatherer(file.size)
    await readPieces(file, take, options)
    return bytes()
}

export const fileOfBytes = (name: string, bytes: Uint8Array): InputFile => ({
    name,
    size: bytes.length,
    read: async (start, end) => bytes.slice(start, end),
})
