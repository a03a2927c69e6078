import type { LogStore } from '@vario/types/log-store'
import type { TextStore } from '@vario/types/runtime'

export class MemoryTexts implements TextStore {
    readonly texts = new Map<string, string>()

    async getItem(key: string): Promise<string | null> {
        return this.texts.get(key) ?? null
    }

    async setItem(key: string, text: string): Promise<void> {
        this.texts.set(key, text)
    }
}

/** Files in memory. An append costs the same however long the file is. */
export class MemoryDisk implements LogStore {
    private readonly stored = new Map<
        string,
        { buffer: Uint8Array; size: number }
    >()

    get paths(): string[] {
        return [...this.stored.keys()]
    }

    /** A view of the file as it is now. */
    peek(path: string): Uint8Array | null {
        const file = this.stored.get(path)
        return file ? file.buffer.subarray(0, file.size) : null
    }

    async read(path: string): Promise<Uint8Array | null> {
        return this.peek(path)?.slice() ?? null
    }

    write(path: string, bytes: Uint8Array): Promise<void> {
        this.stored.delete(path)
        return this.writeAt(path, 0, bytes)
    }

    append(path: string, bytes: Uint8Array): Promise<void> {
        return this.writeAt(path, this.stored.get(path)?.size ?? 0, bytes)
    }

    async writeAt(
        path: string,
        offset: number,
        bytes: Uint8Array,
    ): Promise<void> {
        const end = offset + bytes.length
        const file = this.stored.get(path) ?? {
            buffer: new Uint8Array(end),
            size: 0,
        }
        if (end > file.buffer.length) {
            const grown = new Uint8Array(2 * end)
            grown.set(file.buffer)
            file.buffer = grown
        }
        file.buffer.set(bytes, offset)
        file.size = Math.max(file.size, end)
        this.stored.set(path, file)
    }

    async sync(_path: string): Promise<void> {}

    async list(folder: string): Promise<{ name: string; size: number }[]> {
        return [...this.stored]
            .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === folder)
            .map(([path, { size }]) => ({
                name: path.slice(folder.length + 1),
                size,
            }))
    }

    async remove(path: string): Promise<void> {
        this.stored.delete(path)
    }
}
