import { tilesInFolder } from '../../terrain/folder'
import { writeBundle } from '../../terrain/write-bundle'
import { existsSync, statSync } from 'node:fs'

const REGION = 'assets/terrain/region.bin'

/** Replaces the region that ships inside the app. */
export const terrainPack = async (folder: string): Promise<void> => {
    if (!existsSync(REGION))
        throw new Error(
            `${REGION} is not here: run this at the top of a checkout`,
        )
    const tiles = await writeBundle(REGION, await tilesInFolder(folder))
    console.log(
        JSON.stringify({
            file: REGION,
            bytes: statSync(REGION).size,
            tiles: tiles.map(tile => tile.name),
        }),
    )
}
