import type { FileStore } from './files'

export interface LogStore extends FileStore {
    /** Writes from `offset`, at most the file's size, over whatever a failed or killed append left there. */
    writeAt(path: string, offset: number, bytes: Uint8Array): Promise<void>
    /** Resolves once what has been written would survive a loss of power. */
    sync(path: string): Promise<void>
}
