import type { Bounds } from '@vario/types/geo'
import type { HeightGrid } from '@vario/types/terrain'
import type { Job } from '@vario/engine/job'
import type { SheetAddress } from './messages'
import { eachIndex } from '@vario/engine/analysis/series'
import { decodeBytes, encodeBytes } from './base64'

/** Samples along a sheet's side. At 1200 a degree, a sheet is one block of the elevation store. */
export const SHEET_SIDE = 120

/** From the sheet's first sample to its last. */
export const sheetBounds = ({
    perDegree,
    column,
    row,
}: SheetAddress): Bounds => ({
    west: (column * SHEET_SIDE) / perDegree - 180,
    east: ((column + 1) * SHEET_SIDE - 1) / perDegree - 180,
    north: 90 - (row * SHEET_SIDE) / perDegree,
    south: 90 - ((row + 1) * SHEET_SIDE - 1) / perDegree,
})

/** As base64 of 16-bit samples: twice the height, plus one for water. Unknown ground is drawn at sea level. */
export function* encodeSheet({
    heights,
    water,
}: Pick<HeightGrid, 'heights' | 'water'>): Job<string> {
    const samples = new Int16Array(heights.length)
    yield* eachIndex(
        samples.length,
        i => (samples[i] = Math.round(heights[i] || 0) * 2 + water[i]),
        2000,
    )
    return yield* encodeBytes(samples.buffer)
}

export const decodeSheet = (text: string): Int16Array =>
    new Int16Array(decodeBytes(text))

export const heightOf = (sample: number): number => sample >> 1
export const waterOf = (sample: number): number => sample & 1
