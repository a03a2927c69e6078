/** The app's own files. Paths are relative, with `/`; folders are made as needed. */
export interface FileStore {
    /** Null when there is no such file. */
    read(path: string): Promise<Uint8Array | null>
    write(path: string, bytes: Uint8Array): Promise<void>
    append(path: string, bytes: Uint8Array): Promise<void>
    /** The files directly in a folder; none when it does not exist. */
    list(folder: string): Promise<{ name: string; size: number }[]>
    remove(path: string): Promise<void>
}

/** A job that takes the next piece of a file. */
export type PieceTaker = (piece: Uint8Array) => Generator<void, void, void>

/** A file from outside. Check `size` against the limit before reading. */
export interface InputFile {
    name: string
    size: number
    /** Bytes from `start` up to `end`; by default the whole file. */
    read(start?: number, end?: number): Promise<Uint8Array>
    /** Only on a packed file, where each `read` unpacks from the first byte on. Use `readPieces`. */
    stream?(
        take: PieceTaker,
        onProgress?: (share: number) => void,
    ): Promise<void>
}

export interface OutputFile {
    name: string
    mimeType: string
    bytes: Uint8Array
}

/** A file that may not fit in memory, and is made piece by piece as it is written. */
export interface StreamedFile extends Omit<OutputFile, 'bytes'> {
    writeTo(write: (piece: Uint8Array) => Promise<void>): Promise<void>
}

export interface ParseProblem {
    line: number
    message: string
}
