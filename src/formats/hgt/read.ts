import type { InputFile } from '@vario/types/files'
import type { Tile } from '@vario/types/terrain'
import { inflateWhole } from '@vario/formats/zip/inflate'
import { messageOf } from '@vario/utils/errors'
import { type JobRunner, atOnce } from '@vario/engine/job'
import { MAX_GEOTIFF_BYTES, openGeoTiff } from '@vario/formats/geotiff/read'
import {
    MAX_TILE_BYTES,
    checkTileBytes,
    decodeTile,
    sideOfTile,
    tileNameIn,
} from './decode'
import { type ReadOptions, fileOfBytes, readWhole } from '@vario/formats/pieces'
import { filesOfKind, isTerrainMask, isTiff } from '@vario/formats/identify'

/** A tile found in a file. Its heights are not unpacked until `read`. */
export interface PackedTile {
    name: string
    /** `onProgress` gets the share read, from 0 to 1. */
    read(onProgress?: (share: number) => void): Promise<Tile>
}

const hgtTile = (
    file: InputFile,
    isGzip: boolean,
    names: string[],
    run: JobRunner,
): PackedTile => {
    if (
        !isGzip &&
        !sideOfTile(file.size) &&
        /\.(zip|gz|tiff?)$/i.test(file.name)
    )
        throw new Error(
            `it is not the ${/f$/i.test(file.name) ? 'GeoTIFF' : 'archive'} that its name promises; a download that needs a login saves a web page instead`,
        )
    if (!isGzip || file.size > 2 * MAX_TILE_BYTES) checkTileBytes(file.size)
    const name = names.map(tileNameIn).find(Boolean)
    if (!name)
        throw new Error(
            'its name does not say where it lies; a tile is named after its south-west corner, like N45E006.hgt',
        )
    return {
        name,
        read: async onProgress => {
            const stored = await readWhole(file, { run, onProgress })
            const bytes = isGzip
                ? await run(inflateWhole('gzip', stored, MAX_TILE_BYTES))
                : stored
            return run(decodeTile(name, bytes))
        },
    }
}

const geoTiffTile = async (
    file: InputFile,
    run: JobRunner,
): Promise<PackedTile> => {
    if (isTerrainMask(file.name))
        throw new Error(
            'it is a mask or a preview; the heights are in the file that ends in DEM.tif',
        )
    if (file.size > MAX_GEOTIFF_BYTES)
        throw new Error(
            `it is ${Math.ceil(file.size / 1e6)} MB; the limit for a GeoTIFF tile is ${MAX_GEOTIFF_BYTES / 1e6} MB`,
        )
    // A GeoTIFF is read here and there, which a zip does not allow.
    const open = async (options: ReadOptions) =>
        openGeoTiff(
            file.stream
                ? fileOfBytes(file.name, await readWhole(file, options))
                : file,
        )
    return {
        name:
            (file.stream && tileNameIn(file.name)) ||
            (await open({ run })).name,
        read: async onProgress =>
            (await open({ run })).read({ run, onProgress }),
    }
}

const tilesIn = async (
    picked: InputFile,
    run: JobRunner,
): Promise<PackedTile[]> => {
    const files = await filesOfKind('terrain', picked, run)
    const tiles: PackedTile[] = []
    for (const file of files) {
        const names =
            files.length === 1 ? [file.name, picked.name] : [file.name]
        // A bare tile may begin like either: with 8,075 m, it begins like gzip.
        const head = sideOfTile(file.size)
            ? new Uint8Array()
            : await file.read(0, Math.min(4, file.size))
        tiles.push(
            isTiff(head)
                ? await geoTiffTile(file, run)
                : hgtTile(
                      file,
                      head[0] === 0x1f && head[1] === 0x8b,
                      names,
                      run,
                  ),
        )
    }
    return tiles
}

/** The tiles in an .hgt or GeoTIFF file, bare or packed; a zip may hold many. Errors name the file and the cause. */
export const findTiles = async (
    file: InputFile,
    run: JobRunner = atOnce,
): Promise<PackedTile[]> => {
    const refuse = (error: unknown): never => {
        throw new Error(`${file.name}: ${messageOf(error)}`)
    }
    return (await tilesIn(file, run).catch(refuse)).map(tile => ({
        name: tile.name,
        read: onProgress => tile.read(onProgress).catch(refuse),
    }))
}
