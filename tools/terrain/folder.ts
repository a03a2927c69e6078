import type { Bounds } from '@vario/types/geo'
import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { addTile } from '@vario/engine/terrain/tile-blocks'
import { finishJob } from '@vario/engine/job'
import { isTerrainMask } from '@vario/formats/identify'
import { join } from 'node:path'
import { openInputFile } from '../cli/input-file'
import { tileNameIn } from '@vario/formats/hgt/decode'
import { type PackedTile, findTiles } from '@vario/formats/hgt/read'
import { blockTouches, tileNamesIn } from '@vario/engine/terrain/lattice'
import { readdirSync, statSync } from 'node:fs'

/** The tiles in a folder, each once. A file named after a tile that `wanted` leaves out is not opened. */
export const tilesInFolder = async (
    folder: string,
    wanted: (name: string) => boolean = () => true,
): Promise<PackedTile[]> => {
    if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
        throw new Error(`${folder}: no such folder`)
    const names = readdirSync(folder)
        .filter(
            name =>
                /^[^.].*\.(hgt|hgt\.gz|tiff?|zip)$/i.test(name) &&
                !isTerrainMask(name),
        )
        .sort()
    if (names.length === 0)
        throw new Error(`${folder} holds no .hgt, .hgt.gz, .tif or .zip file`)
    const tiles = new Map<string, PackedTile>()
    for (const name of names) {
        const promised = tileNameIn(name)
        if (promised && !wanted(promised)) continue
        for (const tile of await findTiles(
            await openInputFile(join(folder, name)),
        )) {
            if (wanted(tile.name) && !tiles.has(tile.name))
                tiles.set(tile.name, tile)
        }
    }
    return [...tiles.values()]
}

/** The terrain of a folder of tiles within `bounds`. Ground with no tile is unknown. */
export const loadTerrainFolder = async (
    folder: string,
    bounds: Bounds,
): Promise<ElevationStore> => {
    const store = new ElevationStore(Infinity)
    const needed = new Set(tileNamesIn(bounds))
    for (const tile of await tilesInFolder(folder, name => needed.has(name))) {
        finishJob(
            addTile(store, await tile.read(), key => blockTouches(key, bounds)),
        )
    }
    return store
}
