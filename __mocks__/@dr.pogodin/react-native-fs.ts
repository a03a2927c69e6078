import { MemoryFiles } from '../../__tests__/support/memory-files'

/** The phone's disk, for tests to look at, clear and break. Paths are absolute. */
export const disk = new MemoryFiles()

export const DocumentDirectoryPath = '/documents'
export const CachesDirectoryPath = '/caches'
export const MainBundlePath = '/bundle'

const bytesOf = (base64: string) => Buffer.from(base64, 'base64')

const existing = async (path: string) => {
    const bytes = disk.peek(path)
    if (!bytes) throw new Error(`ENOENT: ${path}`)
    return bytes
}

export const mkdir = async () => {}
export const exists = async (path: string) =>
    disk.peek(path) !== null || (await disk.list(path)).length > 0
export const stat = async (path: string) => ({
    size: (await existing(path)).length,
})
export const readDir = async (path: string) =>
    (await disk.list(path)).map(entry => ({ ...entry, isFile: () => true }))
export const writeFile = (path: string, base64: string) =>
    disk.write(path, bytesOf(base64))
export const appendFile = (path: string, base64: string) =>
    disk.append(path, bytesOf(base64))
export const write = (path: string, base64: string, at: number) =>
    disk.writeAt(path, at, bytesOf(base64))

/** As on Android, a read at the end of the file fails. */
export const read = async (path: string, length: number, at: number) => {
    const bytes = await existing(path)
    if (at >= bytes.length) throw new Error('read past the end')
    return Buffer.from(bytes.subarray(at, at + length)).toString('base64')
}

export const unlink = async (path: string) => {
    if (!(await exists(path))) throw new Error(`ENOENT: ${path}`)
    for (const { name } of await disk.list(path))
        await disk.remove(`${path}/${name}`)
    await disk.remove(path)
}
