import type { InputFile } from '@vario/types/files'
import type { Tile } from '@vario/types/terrain'
import { messageOf } from '@vario/utils/errors'
import {
    type JobRunner,
    type Packing,
    readZipEntry,
    unpack,
} from '@vario/formats/zip/entry'
import {
    MAX_TILE_BYTES,
    checkTileBytes,
    decodeTile,
    sideOfTile,
    tileNameIn,
} from './decode'
import { type ZipEntry, listZip } from '@vario/formats/zip/directory'

/** A tile found in a file. Nothing is unpacked until `read`. */
export interface PackedTile {
    name: string
    /** `onProgress` gets the share read, from 0 to 1. */
    read(run: JobRunner, onProgress?: (share: number) => void): Promise<Tile>
}

const nameOrRefuse = (...paths: string[]): string => {
    const name = paths.map(tileNameIn).find(Boolean)
    if (!name)
        throw new Error(
            'its name does not say where it lies; a tile is named after its south-west corner, like N45E006.hgt',
        )
    return name
}

const zippedTile = (
    file: InputFile,
    entry: ZipEntry,
    name: string,
): PackedTile => {
    checkTileBytes(entry.bytes)
    return {
        name,
        read: async (run, onProgress) =>
            run(
                decodeTile(
                    name,
                    await readZipEntry(file, entry, run, onProgress),
                ),
            ),
    }
}

const tilesIn = async (file: InputFile): Promise<PackedTile[]> => {
    if (file.size === 0) throw new Error('the file is empty')
    const [first, second] = await file.read(0, Math.min(2, file.size))
    if (first === 0x50 && second === 0x4b) {
        // macOS adds a "._" twin of each file to the archives that it makes.
        const entries = (await listZip(file)).filter(
            ({ name }) => /\.hgt$/i.test(name) && !/(^|\/)\._/.test(name),
        )
        if (entries.length === 0)
            throw new Error('the zip file holds no .hgt tile')
        const outer = entries.length === 1 ? [file.name] : []
        return entries.map(entry =>
            zippedTile(file, entry, nameOrRefuse(entry.name, ...outer)),
        )
    }
    // A bare tile whose first height is 8,075 m begins like gzip.
    const gzip = first === 0x1f && second === 0x8b && !sideOfTile(file.size)
    if (!gzip && !sideOfTile(file.size) && /\.(zip|gz)$/i.test(file.name))
        throw new Error(
            'it is not the archive that its name promises; a download that needs a login saves a web page instead',
        )
    if (!gzip) checkTileBytes(file.size)
    const name = nameOrRefuse(file.name)
    const packing: Packing = {
        kind: gzip ? 'gzip' : 'plain',
        start: 0,
        end: file.size,
        limit: gzip ? MAX_TILE_BYTES : file.size,
    }
    return [
        {
            name,
            read: async (run, onProgress) =>
                run(
                    decodeTile(
                        name,
                        await unpack(file, packing, run, onProgress),
                    ),
                ),
        },
    ]
}

/** The tiles in an .hgt file, bare, gzipped or zipped; a zip may hold many. Errors name the file and the cause. */
export const findTiles = async (file: InputFile): Promise<PackedTile[]> => {
    const refuse = (error: unknown): never => {
        throw new Error(`${file.name}: ${messageOf(error)}`)
    }
    return (await tilesIn(file).catch(refuse)).map(tile => ({
        name: tile.name,
        read: (run, onProgress) => tile.read(run, onProgress).catch(refuse),
    }))
}
