import { METRES_PER_DEGREE } from '@vario/engine/geo/sphere'
import type { Bounds, HeightRange } from '@vario/types/geo'

export const COARSE_PER_DEGREE = 12
export const COARSE_RESOLUTION_M = METRES_PER_DEGREE / COARSE_PER_DEGREE
/** A sheet spans ten degrees, and repeats the first row and column of its neighbours. */
export const SHEET_CELLS = 10 * COARSE_PER_DEGREE
export const SHEET_COLUMNS = 36
export const SHEET_ROWS = 18

const SIDE = SHEET_CELLS + 1
const SEA = 255
const STEP_M = 28

/** The source's own code: steps of 28 m up from −450 m. */
const HEIGHTS_M = new Int16Array(256).map((_, code) =>
    code === SEA ? 0 : code * STEP_M - 450,
)

// Samples lie at the centres of their cells. One turn is added to keep x positive.
const sampleX = (lon: number): number => (lon + 540) * COARSE_PER_DEGREE - 0.5
const sampleY = (lat: number): number =>
    Math.max(0, (90 - lat) * COARSE_PER_DEGREE - 0.5)

const sheetOf = (column: number, row: number): number =>
    ((row / SHEET_CELLS) | 0) * SHEET_COLUMNS +
    (((column / SHEET_CELLS) | 0) % SHEET_COLUMNS)
const placeOf = (column: number, row: number): number =>
    (row % SHEET_CELLS) * SIDE + (column % SHEET_CELLS)

/** Roughness is the span of the samples up to this many away: about 20 km. */
const ROUGHNESS_SAMPLES = 2
/** Cliffs and lone hills that leave no trace in the samples. */
const LEAST_SPREAD_M = 100
/** The roughest of seven real tiles needs 9.8; the rest is for land unlike any of them. */
const SPREAD_PER_ROUGHNESS = 11.5
const ROUGHNESS_POWER = 2 / 3
/** Tiles count deeper ground as sea, outside the known depressions. */
const SEA_FLOOR_M = -15
const ROUGHNESS_KEPT = 4000

/** The sheets that the ground within `bounds` is told from, those that its roughness reaches into included. */
export const sheetsIn = ({ south, west, north, east }: Bounds): number[] => {
    const sheets = new Set<number>()
    const first = (sample: number): number => Math.floor(sample / SHEET_CELLS)
    const rim = ROUGHNESS_SAMPLES + 1
    const firstRow = Math.max(0, first(sampleY(north) - rim))
    const lastRow = Math.min(SHEET_ROWS - 1, first(sampleY(south) + rim))
    const lastX = first(sampleX(east) + rim)
    for (let row = firstRow; row <= lastRow; row++) {
        for (let x = first(sampleX(west) - rim); x <= lastX; x++)
            sheets.add(row * SHEET_COLUMNS + (x % SHEET_COLUMNS))
    }
    return [...sheets]
}

/** The worldwide layer: good for a picture, and hundreds of metres off in mountains. */
export class CoarseLayer {
    private readonly sheets = new Map<number, Uint8Array>()
    private readonly spans = new Map<number, HeightRange>()

    static readonly MAX_BYTES = SHEET_COLUMNS * SHEET_ROWS * SIDE * SIDE

    has(sheet: number): boolean {
        return this.sheets.has(sheet)
    }

    add(sheet: number, codes: Uint8Array): void {
        this.sheets.set(sheet, codes)
        this.spans.clear()
    }

    heightAt(lat: number, lon: number): number | null {
        const x = sampleX(lon)
        const y = sampleY(lat)
        const column = x | 0
        const row = y | 0
        const codes = this.sheets.get(sheetOf(column, row))
        if (!codes) return null
        const at = placeOf(column, row)
        const east = x - column
        const top =
            HEIGHTS_M[codes[at]] * (1 - east) + HEIGHTS_M[codes[at + 1]] * east
        const bottom =
            HEIGHTS_M[codes[at + SIDE]] * (1 - east) +
            HEIGHTS_M[codes[at + SIDE + 1]] * east
        return top + (bottom - top) * (y - row)
    }

    /** Where the true ground lies: the rougher the region, the farther from the layer's own height. */
    rangeAt(lat: number, lon: number): HeightRange | null {
        const elevM = this.heightAt(lat, lon)
        if (elevM === null) return null
        const x = sampleX(lon)
        const y = sampleY(lat)
        // The samples are rounded to a step, which hides that much roughness.
        let roughnessM = STEP_M
        let lowestM = 0
        for (let corner = 0; corner < 4; corner++) {
            const column = (x | 0) + (corner & 1)
            const row = (y | 0) + (corner >> 1)
            const { lowM, highM } = this.spanAround(column, row)
            roughnessM +=
                (highM - lowM) *
                (1 - Math.abs(x - column)) *
                (1 - Math.abs(y - row))
            lowestM = Math.min(lowestM, lowM)
        }
        const spreadM =
            LEAST_SPREAD_M +
            SPREAD_PER_ROUGHNESS * roughnessM ** ROUGHNESS_POWER
        const floorM =
            lowestM < SEA_FLOOR_M ? lowestM - LEAST_SPREAD_M : SEA_FLOOR_M
        return {
            lowM: Math.max(floorM, elevM - spreadM),
            highM: elevM + spreadM,
        }
    }

    private spanAround(column: number, row: number): HeightRange {
        const key = column * 2 * SHEET_ROWS * SHEET_CELLS + row
        const known = this.spans.get(key)
        if (known) return known
        const span = { lowM: Infinity, highM: -Infinity }
        const reach = ROUGHNESS_SAMPLES
        for (let j = Math.max(0, row - reach); j <= row + reach; j++) {
            for (let i = column - reach; i <= column + reach; i++) {
                const codes = this.sheets.get(sheetOf(i, j))
                if (!codes) continue
                const heightM = HEIGHTS_M[codes[placeOf(i, j)]]
                span.lowM = Math.min(span.lowM, heightM)
                span.highM = Math.max(span.highM, heightM)
            }
        }
        if (this.spans.size >= ROUGHNESS_KEPT) this.spans.clear()
        this.spans.set(key, span)
        return span
    }
}
