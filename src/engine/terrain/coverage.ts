import type { TileInfo } from '@vario/types/terrain'
import { boundsAround } from '@vario/engine/geo/sphere'
import {
    BLOCKS_PER_DEGREE,
    BLOCKS_PER_TILE,
    blockTouches,
    keyInTile,
    tileCorner,
    tileNameAt,
    tileNamesIn,
} from './lattice'
import type { Bounds, LatLon } from '@vario/types/geo'

/** A long glide from a place. */
const AROUND_M = 20_000

export interface MissingTile {
    name: string
    /** The places that lie in it. */
    under: string[]
    /** The places that lie within a glide of it. */
    near: string[]
}

/** The tiles that would add to the terrain around some places, those under a place first. */
export const findMissingTiles = (
    imported: readonly TileInfo[],
    bundled: readonly TileInfo[],
    places: readonly (LatLon & { name: string })[],
): MissingTile[] => {
    const missing = new Map<string, MissingTile>()
    for (const place of places) {
        const bounds = boundsAround(place, AROUND_M)
        for (const name of tileNamesIn(bounds)) {
            // An imported tile is all that its publisher has, even where it has voids.
            if (imported.some(tile => tile.name === name)) continue
            const held = new Set(
                bundled.flatMap(tile =>
                    tile.name === name ? tile.blocks : [],
                ),
            )
            const lacksBlock = Array.from({ length: BLOCKS_PER_TILE }).some(
                (_, index) =>
                    !held.has(index) &&
                    blockTouches(keyInTile(name, index), bounds),
            )
            if (!lacksBlock) continue
            const entry = missing.get(name) ?? { name, under: [], near: [] }
            entry[tileNameAt(place) === name ? 'under' : 'near'].push(
                place.name,
            )
            missing.set(name, entry)
        }
    }
    return [...missing.values()].sort(
        (one, other) =>
            Math.sign(other.under.length) - Math.sign(one.under.length),
    )
}

/** The box around the blocks that a tile holds. */
export const coveredBounds = ({ name, blocks }: TileInfo): Bounds => {
    const { lat, lon } = tileCorner(name)
    const rows = blocks.map(index => Math.floor(index / BLOCKS_PER_DEGREE))
    const columns = blocks.map(index => index % BLOCKS_PER_DEGREE)
    return {
        north: lat + 1 - Math.min(...rows) / BLOCKS_PER_DEGREE,
        south: lat + 1 - (Math.max(...rows) + 1) / BLOCKS_PER_DEGREE,
        west: lon + Math.min(...columns) / BLOCKS_PER_DEGREE,
        east: lon + (Math.max(...columns) + 1) / BLOCKS_PER_DEGREE,
    }
}
