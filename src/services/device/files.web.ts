import type { LogStore } from '@vario/types/log-store'
import { type DBSchema, type IDBPDatabase, openDB } from 'idb'

/** A file is its size and its pieces, so that an append costs the same however long the file is. */
interface Schema extends DBSchema {
    sizes: {
        key: [folder: string, name: string]
        value: { name: string; size: number }
    }
    pieces: {
        key: [path: string, offset: number]
        value: { offset: number; bytes: Uint8Array }
    }
}

const FORMAT_VERSION = 1

let opening: Promise<IDBPDatabase<Schema>> | undefined

const database = (): Promise<IDBPDatabase<Schema>> =>
    (opening ??= openDB<Schema>('vario-files', FORMAT_VERSION, {
        upgrade: db => {
            db.createObjectStore('sizes')
            db.createObjectStore('pieces')
        },
        terminated: () => (opening = undefined),
    }))

const keyOf = (path: string): [string, string] => {
    const slash = path.lastIndexOf('/')
    return [path.slice(0, Math.max(0, slash)), path.slice(slash + 1)]
}

/** An array sorts after every number and string. */
const keysUnder = (first: string, from: number | string): IDBKeyRange =>
    IDBKeyRange.bound([first, from], [first, []])

/** Ends the file with `bytes`, at `offset` or else at its end, all or nothing. */
const put = async (
    path: string,
    bytes: Uint8Array,
    at?: number,
): Promise<void> => {
    const transaction = (await database()).transaction(
        ['sizes', 'pieces'],
        'readwrite',
    )
    const sizes = transaction.objectStore('sizes')
    const pieces = transaction.objectStore('pieces')
    const key = keyOf(path)
    const change = async (): Promise<unknown> => {
        const offset = at ?? (await sizes.get(key))?.size ?? 0
        return Promise.all([
            at !== undefined && pieces.delete(keysUnder(path, at)),
            // A view would be stored with the whole buffer behind it.
            pieces.put({ offset, bytes: bytes.slice() }, [path, offset]),
            sizes.put({ name: key[1], size: offset + bytes.length }, key),
        ])
    }
    await Promise.all([change(), transaction.done])
}

export const files: LogStore = {
    read: async path => {
        const transaction = (await database()).transaction(['sizes', 'pieces'])
        const [entry, pieces] = await Promise.all([
            transaction.objectStore('sizes').get(keyOf(path)),
            transaction.objectStore('pieces').getAll(keysUnder(path, 0)),
        ])
        if (!entry) return null
        const whole = new Uint8Array(entry.size)
        for (const { offset, bytes } of pieces)
            whole.set(bytes.subarray(0, entry.size - offset), offset)
        return whole
    },
    write: (path, bytes) => put(path, bytes, 0),
    append: (path, bytes) => put(path, bytes),
    writeAt: (path, offset, bytes) => put(path, bytes, offset),
    // A browser logs only replays, and decides for itself when they reach the disk.
    sync: async () => {},
    list: async folder =>
        (await database()).getAll('sizes', keysUnder(folder, '')),
    remove: async path => {
        const transaction = (await database()).transaction(
            ['sizes', 'pieces'],
            'readwrite',
        )
        await Promise.all([
            transaction.objectStore('sizes').delete(keyOf(path)),
            transaction.objectStore('pieces').delete(keysUnder(path, 0)),
            transaction.done,
        ])
    },
}
