import { wrap180 } from '@vario/engine/geo/sphere'
import type { Bounds, LatLon } from '@vario/types/geo'

/**
 * The world is cut into blocks of a tenth of a degree. At 3 arc seconds a
 * block is 29 kB, which a phone reads and decodes in a few milliseconds.
 */
export const BLOCKS_PER_DEGREE = 10
export const BLOCK_COLUMNS = 360 * BLOCKS_PER_DEGREE
export const BLOCKS_PER_TILE = BLOCKS_PER_DEGREE ** 2

/** Blocks east of the date line, plus one turn, so that it stays positive when a ray crosses the line. */
export const blockX = (lon: number): number =>
    (lon + 180) * BLOCKS_PER_DEGREE + BLOCK_COLUMNS

/** Blocks south of the North Pole. */
export const blockY = (lat: number): number => (90 - lat) * BLOCKS_PER_DEGREE

export const blockKey = (column: number, row: number): number =>
    row * BLOCK_COLUMNS + (column % BLOCK_COLUMNS)

export const blockKeyAt = ({ lat, lon }: LatLon): number =>
    blockKey(Math.floor(blockX(lon)), Math.floor(blockY(lat)))

/** A point of a block; `east` and `south` run from 0 to 1 across it. */
export const pointInBlock = (key: number, east = 0.5, south = 0.5): LatLon => ({
    lat: 90 - (Math.floor(key / BLOCK_COLUMNS) + south) / BLOCKS_PER_DEGREE,
    lon: ((key % BLOCK_COLUMNS) + east) / BLOCKS_PER_DEGREE - 180,
})

/** The south-west corner of the tile that a name such as "N45E006" stands for. */
export const tileCorner = (name: string): LatLon => ({
    lat: Number(name.slice(1, 3)) * (name[0] === 'S' ? -1 : 1),
    lon: Number(name.slice(4)) * (name[3] === 'W' ? -1 : 1),
})

export const tileBounds = (name: string): Bounds => {
    const { lat, lon } = tileCorner(name)
    return { south: lat, west: lon, north: lat + 1, east: lon + 1 }
}

export const tileNameAt = ({ lat, lon }: LatLon): string => {
    const south = Math.min(89, Math.floor(lat))
    const west = Math.floor(wrap180(lon))
    const digits = (deg: number, width: number): string =>
        String(Math.abs(deg)).padStart(width, '0')
    return `${south < 0 ? 'S' : 'N'}${digits(south, 2)}${west < 0 ? 'W' : 'E'}${digits(west, 3)}`
}

/** The tiles that `bounds` touches. */
export const tileNamesIn = ({ south, west, north, east }: Bounds): string[] => {
    const names = new Set<string>()
    for (let lat = Math.floor(south); lat <= north; lat++) {
        for (let lon = Math.floor(west); lon <= east; lon++)
            names.add(tileNameAt({ lat, lon }))
    }
    return [...names]
}

/** The key of a tile's block; `index` counts along the rows from the north-west. */
export const keyInTile = (name: string, index: number): number => {
    const { lat, lon } = tileCorner(name)
    return blockKey(
        blockX(lon) + (index % BLOCKS_PER_DEGREE),
        blockY(lat + 1) + Math.floor(index / BLOCKS_PER_DEGREE),
    )
}

export const blockTouches = (key: number, bounds: Bounds): boolean => {
    const row = Math.floor(key / BLOCK_COLUMNS)
    if (row + 1 < blockY(bounds.north) || row > blockY(bounds.south))
        return false
    const first = Math.ceil(blockX(bounds.west)) - 1
    const eastward = (key - first + 3 * BLOCK_COLUMNS) % BLOCK_COLUMNS
    return first + eastward <= blockX(bounds.east)
}
