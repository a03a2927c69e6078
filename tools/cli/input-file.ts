import type { InputFile } from '@vario/types/files'
import { basename } from 'node:path'
import { openAsBlob, statSync } from 'node:fs'

/** A file on disk, as the app's importers take it. */
export const openInputFile = async (path: string): Promise<InputFile> => {
    const stat = statSync(path, { throwIfNoEntry: false })
    if (!stat?.isFile())
        throw new Error(`${path}: ${stat ? 'not a file' : 'no such file'}`)
    const blob = await openAsBlob(path)
    return {
        name: basename(path),
        size: stat.size,
        read: async (start, end) =>
            new Uint8Array(await blob.slice(start, end).arrayBuffer()),
    }
}
