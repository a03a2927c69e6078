import type { Bounds } from './geo'

/** A whole one-degree tile, as an .hgt file holds it. */
export interface Tile {
    /** After its south-west corner: "N45E006". */
    name: string
    /** Samples along a side: 1201 or 3601. */
    size: number
    /** Metres above sea level, north row first; `VOID` where the survey has none. */
    heights: Int16Array
}

/** What is known of a tile without loading it. */
export interface TileInfo {
    name: string
    /** Cells along the side of each of its blocks: 120 or 360. */
    cells: number
    /** Those of its hundred blocks that hold any height, in rising order. */
    blocks: number[]
    /** From 0 to 1. */
    voidShare: number
}

/** Heights at even steps from corner to corner of `bounds`, north row first. NaN where unknown. */
export interface HeightGrid {
    bounds: Bounds
    columns: number
    rows: number
    heights: Float32Array
    /** 1 where the height is surveyed, 0 where it is coarse or fills a void. */
    certain: Uint8Array
    /** 1 where the ground looks like a lake or the sea. */
    water: Uint8Array
}

export interface Wing {
    kind: 'paraglider' | 'hangGlider'
    /** In still air, at trim speed. */
    glideRatio: number
    trimKmh: number
    /** Height to keep above ridges and the target. */
    marginM: number
}
