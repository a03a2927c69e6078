import type { LogStore } from '@vario/types/log-store'

/** A file store in memory, whose writes can be made to fail part-way. */
export class MemoryFiles implements LogStore {
    /** Asked at each write: how many bytes get through before it fails, or null for no fault. */
    fault: (path: string, length: number) => number | null = () => null

    private stored = new Map<string, { buffer: Uint8Array; size: number }>()

    get paths() {
        return [...this.stored.keys()]
    }

    /** A view of the file as it is now. */
    peek(path: string) {
        const file = this.stored.get(path)
        return file ? file.buffer.subarray(0, file.size) : null
    }

    async read(path: string) {
        return this.peek(path)?.slice() ?? null
    }

    async write(path: string, bytes: Uint8Array) {
        this.stored.delete(path)
        return this.writeAt(path, 0, bytes)
    }

    append(path: string, bytes: Uint8Array) {
        return this.writeAt(path, this.stored.get(path)?.size ?? 0, bytes)
    }

    async writeAt(path: string, offset: number, bytes: Uint8Array) {
        const through = this.fault(path, bytes.length)
        const written = bytes.subarray(0, through ?? bytes.length)
        const end = offset + written.length
        const file = this.stored.get(path) ?? {
            buffer: new Uint8Array(end),
            size: 0,
        }
        if (end > file.buffer.length) {
            const grown = new Uint8Array(2 * end)
            grown.set(file.buffer)
            file.buffer = grown
        }
        file.buffer.set(written, offset)
        file.size = Math.max(file.size, end)
        this.stored.set(path, file)
        if (through !== null) throw new Error('No space left on device')
    }

    async list(folder: string) {
        return [...this.stored]
            .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === folder)
            .map(([path, { size }]) => ({
                name: path.slice(folder.length + 1),
                size,
            }))
    }

    async remove(path: string) {
        this.stored.delete(path)
    }

    clear() {
        this.stored.clear()
        this.fault = () => null
    }
}
