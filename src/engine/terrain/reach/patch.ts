import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { METRES_PER_DEGREE } from '@vario/engine/geo/sphere'
import { BLOCKS_PER_DEGREE, blockKey } from '@vario/engine/terrain/lattice'
import {
    type Block,
    PATCHES,
    SPREAD_STEP_M,
    UNKNOWN,
    WIDEST_SPREAD,
} from '@vario/engine/terrain/block'

export const PATCHES_PER_DEGREE = BLOCKS_PER_DEGREE * PATCHES
export const PATCH_HEIGHT_M = METRES_PER_DEGREE / PATCHES_PER_DEGREE

export const blockOfPatch = (
    store: ElevationStore,
    x: number,
    y: number,
): Block => store.blockAt(blockKey((x / PATCHES) | 0, (y / PATCHES) | 0))

/** Ground that no glide clears, in metres or as a sample. */
export const WALL = 32767

/** How unsure ground is taken: `highest` puts a void at the top of its range, and walls off coarse ground. */
export type Reading = 'highest' | 'estimate'

/** A void that may be off by more is worth a second look, by its estimate. */
const UNSURE_SPREAD = 400 / SPREAD_STEP_M

/** A square of samples, each twice its height. */
export interface Patch {
    samples: Int16Array
    first: number
    stride: number
    /** Cells along a side. */
    span: number
    isUnsure: boolean
}

/** The highest ground of a block's patch, if all of it is surveyed. */
export const surePeakOf = (block: Block, i: number, j: number): number => {
    const peak = block.patches === PATCHES ? block.peaks[j * PATCHES + i] : 1
    return peak & 1 ? Infinity : peak >> 1
}

/** A patch is smaller than a coarse cell, and takes its corners from the plane between the samples. */
const coarsePatch = (
    { cells, samples }: Block,
    i: number,
    j: number,
    reading: Reading,
): Patch => {
    const corners = new Int16Array(4).fill(WALL)
    for (let corner = 0; corner < 4 && reading === 'estimate'; corner++) {
        const x = ((i + (corner & 1)) * cells) / PATCHES
        const y = ((j + (corner >> 1)) * cells) / PATCHES
        const column = Math.min(cells - 1, x | 0)
        const row = Math.min(cells - 1, y | 0)
        const at = row * (cells + 1) + column
        const a = samples[at]
        const b = samples[at + 1]
        const c = samples[at + cells + 1]
        const d = samples[at + cells + 2]
        const top = a + (b - a) * (x - column)
        const bottom = c + (d - c) * (x - column)
        if (Math.min(a, b, c, d) !== UNKNOWN)
            corners[corner] = top + (bottom - top) * (y - row)
    }
    return { samples: corners, first: 0, stride: 2, span: 1, isUnsure: true }
}

export const patchOf = (
    block: Block,
    i: number,
    j: number,
    reading: Reading,
): Patch => {
    if (block.patches !== PATCHES) return coarsePatch(block, i, j, reading)
    const { cells, samples, spreads } = block
    const span = cells / PATCHES
    const stride = cells + 1
    const first = (j * stride + i) * span
    if (!spreads || surePeakOf(block, i, j) < Infinity)
        return { samples, first, stride, span, isUnsure: false }

    const taken = new Int16Array((span + 1) ** 2)
    let widest = 0
    for (let row = 0, to = 0; row <= span; row++) {
        for (let at = first + row * stride, end = at + span; at <= end; at++) {
            const spread = reading === 'highest' ? spreads[at] : 0
            if (spread > widest) widest = spread
            taken[to++] =
                samples[at] === UNKNOWN || spread === WIDEST_SPREAD
                    ? WALL
                    : samples[at] + 2 * SPREAD_STEP_M * spread
        }
    }
    return {
        samples: taken,
        first: 0,
        stride: span + 1,
        span,
        isUnsure: widest > UNSURE_SPREAD,
    }
}

/** The most that the ground reaches in a rectangle finer than the samples, with each cell a roof as `walkGround` has it. */
const highestOnRoof = (
    { samples, first, stride }: Patch,
    left: number,
    top: number,
    right: number,
    bottom: number,
): number => {
    let highest = UNKNOWN
    for (let row = top | 0; row < bottom; row++) {
        const v0 = top > row ? top - row : 0
        const v1 = bottom < row + 1 ? bottom - row : 1
        for (let column = left | 0; column < right; column++) {
            const u0 = left > column ? left - column : 0
            const u1 = right < column + 1 ? right - column : 1
            const at = first + row * stride + column
            const a = samples[at]
            const b = samples[at + 1]
            const c = samples[at + stride]
            const d = samples[at + stride + 1]
            const north = (b - a) * (b > a ? u1 : u0)
            const south = (d - c) * (d > c ? u1 : u0)
            const west = (c - a) * (c > a ? v1 : v0)
            const east = (d - b) * (d > b ? v1 : v0)
            const falling = a + d >= b + c
            const one = a + north + (falling ? east : west)
            const other = falling ? a + south + west : b + c - d + south + east
            const roof = one < other ? one : other
            if (roof > highest) highest = roof
        }
    }
    return highest
}

/** Cuts a patch into `across` by `down` cells, and writes the highest ground of each into `tops`, from `start` on. */
export const poolPatch = (
    patch: Patch,
    across: number,
    down: number,
    tops: Int16Array,
    start: number,
    columns: number,
): void => {
    const { samples, first, stride, span } = patch
    const width = span / across
    const height = span / down
    const isFine = width < 1 || height < 1
    for (let row = 0; row < down; row++) {
        const y = row * height
        const firstLine = first + (y | 0) * stride
        const lastLine = first + Math.ceil(y + height) * stride
        for (let column = 0, x = 0; column < across; column++, x += width) {
            let top = UNKNOWN
            if (isFine) top = highestOnRoof(patch, x, y, x + width, y + height)
            else {
                const left = x | 0
                const right = span - ((span - x - width) | 0)
                for (let line = firstLine; line <= lastLine; line += stride) {
                    for (
                        let at = line + left, end = line + right;
                        at <= end;
                        at++
                    ) {
                        const sample = samples[at]
                        if (sample > top) top = sample
                    }
                }
            }
            tops[start + row * columns + column] = (top + 2) >> 1
        }
    }
}
