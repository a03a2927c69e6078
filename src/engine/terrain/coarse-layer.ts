import type { Bounds } from '@vario/types/geo'
import { METRES_PER_DEGREE } from '@vario/engine/geo/sphere'

export const COARSE_PER_DEGREE = 12
export const COARSE_RESOLUTION_M = METRES_PER_DEGREE / COARSE_PER_DEGREE
/** A sheet spans ten degrees, and repeats the first row and column of its neighbours. */
export const SHEET_CELLS = 10 * COARSE_PER_DEGREE
export const SHEET_COLUMNS = 36
export const SHEET_ROWS = 18

const SIDE = SHEET_CELLS + 1
const SEA = 255

/** The source's own code: steps of 28 m up from −450 m. */
const HEIGHTS_M = new Int16Array(256).map((_, code) =>
    code === SEA ? 0 : code * 28 - 450,
)

// Samples lie at the centres of their cells. One turn is added to keep x positive.
const sampleX = (lon: number): number => (lon + 540) * COARSE_PER_DEGREE - 0.5
const sampleY = (lat: number): number =>
    Math.max(0, (90 - lat) * COARSE_PER_DEGREE - 0.5)

export const sheetsIn = ({ south, west, north, east }: Bounds): number[] => {
    const sheets = new Set<number>()
    const first = (sample: number): number => Math.floor(sample / SHEET_CELLS)
    const lastRow = Math.min(SHEET_ROWS - 1, first(sampleY(south)))
    for (let row = first(sampleY(north)); row <= lastRow; row++) {
        for (let x = first(sampleX(west)); x <= first(sampleX(east)); x++)
            sheets.add(row * SHEET_COLUMNS + (x % SHEET_COLUMNS))
    }
    return [...sheets]
}

/** The worldwide layer: good for a picture, and hundreds of metres off in mountains. */
export class CoarseLayer {
    readonly sheets = new Map<number, Uint8Array>()

    static readonly MAX_BYTES = SHEET_COLUMNS * SHEET_ROWS * SIDE * SIDE

    heightAt(lat: number, lon: number): number | null {
        const x = sampleX(lon)
        const y = sampleY(lat)
        const column = x | 0
        const row = y | 0
        const codes = this.sheets.get(
            ((row / SHEET_CELLS) | 0) * SHEET_COLUMNS +
                (((column / SHEET_CELLS) | 0) % SHEET_COLUMNS),
        )
        if (!codes) return null
        const at = (row % SHEET_CELLS) * SIDE + (column % SHEET_CELLS)
        const east = x - column
        const top =
            HEIGHTS_M[codes[at]] * (1 - east) + HEIGHTS_M[codes[at + 1]] * east
        const bottom =
            HEIGHTS_M[codes[at + SIDE]] * (1 - east) +
            HEIGHTS_M[codes[at + SIDE + 1]] * east
        return top + (bottom - top) * (y - row)
    }
}
