import * as fs from '@dr.pogodin/react-native-fs'
import FlightSensors from '@vario/specs/NativeFlightSensors'
import type { LogStore } from '@vario/types/log-store'
import { appendBytes, readRange, writePieces, writeWhole } from './disk'

const madeFolders = new Set<string>()

const fullPath = (path: string): string => `${fs.DocumentDirectoryPath}/${path}`

const writablePath = async (path: string): Promise<string> => {
    const full = fullPath(path)
    const folder = full.slice(0, full.lastIndexOf('/'))
    if (!madeFolders.has(folder)) {
        await fs.mkdir(folder)
        madeFolders.add(folder)
    }
    return full
}

/** Each append opens, writes and closes the file, so what has resolved survives a kill. */
export const files: LogStore = {
    read: async path => {
        const full = fullPath(path)
        if (!(await fs.exists(full))) return null
        return readRange(full, 0, (await fs.stat(full)).size)
    },
    write: async (path, bytes) => writeWhole(await writablePath(path), bytes),
    append: async (path, bytes) => appendBytes(await writablePath(path), bytes),
    // For repairs only: on Android the library leaves the file open until it is collected.
    writeAt: async (path, offset, bytes) => {
        const full = await writablePath(path)
        await writePieces(bytes, (base64, at) =>
            fs.write(full, base64, offset + at, 'base64'),
        )
    },
    sync: path => FlightSensors.syncFile(fullPath(path)),
    list: async folder => {
        const full = fullPath(folder)
        if (!(await fs.exists(full))) return []
        return (await fs.readDir(full))
            .filter(entry => entry.isFile())
            .map(({ name, size }) => ({ name, size }))
    },
    remove: async path => {
        if (await fs.exists(fullPath(path))) await fs.unlink(fullPath(path))
    },
}
