import { BLOCKS_PER_DEGREE } from './lattice'
import type { Job } from '@vario/engine/job'
import { METRES_PER_DEGREE } from '@vario/engine/geo/sphere'

/** The .hgt mark for a sample that the survey lacks. */
export const VOID = -32768

/**
 * In memory a sample is twice its height, plus one if it is only an estimate,
 * so that one read gives both. This one is an estimate of nothing.
 */
export const UNKNOWN = -32767

const estimate = (heightM: number | null): number =>
    heightM === null ? UNKNOWN : Math.round(heightM) * 2 + 1

/** A tenth of a degree of terrain, ready for rays. It shares its edge samples with its neighbours. */
export interface Block {
    /** Cells along a side; there is one more sample than that. */
    cells: number
    samples: Int16Array
    /** Patches along a side. */
    patches: number
    /** The highest sample of each patch, marked as an estimate if any is: a glide above it skips the patch. */
    peaks: Int16Array
    /** The lowest sample of each patch: a glide below it never enters the patch. */
    floors: Int16Array
    /** How far each estimate may be off, in steps of `SPREAD_STEP_M`. Null for a block with no voids. */
    spreads: Uint8Array | null
    /** The sample at the level of a lake or the sea, if the block holds one. */
    waterLevel: number | null
}

/** About 700 m a side: a glide meets few patches, and clears most of them whole. */
export const PATCHES = 15
/** Farther than this from surveyed ground, a void fades into the coarse layer. */
const TRUSTED_CELLS = 16
/** How far each pass of smoothing reaches. */
const SMOOTHING_CELLS = [7, 5, 3, 2, 1, 1]

export const SPREAD_STEP_M = 10
/** The rim is too far off to tell anything. */
export const WIDEST_SPREAD = 255
/** A void's spread is this, plus a share of the height between its rims, plus a rise for each metre from them. */
const LEAST_SPREAD_M = 50
const SPREAD_PER_RIM_SPAN = 0.3
const SPREAD_PER_METRE = 1.5

export const blockBytes = (cells: number): number => (cells + 1) ** 2 * 2

/** The coarse height at a point of the block; `east` and `south` run from 0 to 1. */
export type Fallback = (east: number, south: number) => number | null

/** What the nearest real heights in each direction tell of each void. */
interface Rims {
    sums: Float32Array
    weights: Float32Array
    /** The greatest difference in height between opposite rims. */
    spans: Uint16Array
}

/** Adds, to each void along one line, the nearest real height on either side, weighted by nearness. */
const weighLine = (
    samples: Int16Array,
    start: number,
    stride: number,
    side: number,
    { sums, weights, spans }: Rims,
): void => {
    for (let step = 0; step < side; step++) {
        if (samples[start + step * stride] !== UNKNOWN) continue
        const before = step - 1
        while (step < side && samples[start + step * stride] === UNKNOWN) step++
        const spanM =
            before < 0 || step >= side
                ? 0
                : Math.abs(
                      samples[start + before * stride] -
                          samples[start + step * stride],
                  ) >> 1
        for (const edge of [before, step]) {
            if (edge < 0 || edge >= side) continue
            const heightM = samples[start + edge * stride] >> 1
            for (let gap = before + 1; gap < step; gap++) {
                const weight = 1 / Math.abs(gap - edge)
                const at = start + gap * stride
                sums[at] += weight * heightM
                weights[at] += weight
                if (spanM > spans[at]) spans[at] = spanM
            }
        }
    }
}

/** Gives each void an estimate, so that pictures have no holes. The mark of an estimate stays on it. Returns the spreads. */
function* fillVoids(
    samples: Int16Array,
    side: number,
    fallback: Fallback,
): Job<Uint8Array> {
    const sums = new Float32Array(samples.length)
    const weights = new Float32Array(samples.length)
    const spans = new Uint16Array(samples.length)
    const rims = { sums, weights, spans }
    const spreads = new Uint8Array(samples.length)
    const cellM = METRES_PER_DEGREE / BLOCKS_PER_DEGREE / (side - 1)
    for (let line = 0; line < side; line++) {
        weighLine(samples, line * side, 1, side, rims)
        weighLine(samples, line, side, side, rims)
        yield
    }
    for (let row = 0; row < side; row++) {
        for (let at = row * side; at < (row + 1) * side; at++) {
            if (samples[at] !== UNKNOWN) continue
            const spreadM =
                LEAST_SPREAD_M +
                SPREAD_PER_RIM_SPAN * spans[at] +
                (SPREAD_PER_METRE * cellM) / weights[at]
            spreads[at] = Math.min(
                WIDEST_SPREAD,
                Math.ceil(spreadM / SPREAD_STEP_M),
            )
            const trust = Math.min(1, weights[at] * TRUSTED_CELLS) ** 2
            const nearM = trust > 0 ? sums[at] / weights[at] : null
            const coarseM =
                trust < 1
                    ? fallback((at % side) / (side - 1), row / (side - 1))
                    : null
            samples[at] = estimate(
                nearM === null || coarseM === null
                    ? (nearM ?? coarseM)
                    : coarseM + (nearM - coarseM) * trust,
            )
        }
        yield
    }
    if (samples.includes(UNKNOWN)) return spreads
    // Rows and columns were filled each by itself, which leaves stripes.
    for (const reach of SMOOTHING_CELLS) {
        for (let row = 0; row < side; row++) {
            const up = Math.min(reach, row) * side
            const down = Math.min(reach, side - 1 - row) * side
            for (
                let column = 0, at = row * side;
                column < side;
                column++, at++
            ) {
                if ((samples[at] & 1) === 0) continue
                // Beside surveyed ground a far neighbour would make a step.
                if (reach > 1 && weights[at] * reach > 1) continue
                const left = column < reach ? column : reach
                const right = column + reach < side ? reach : side - 1 - column
                const sum =
                    samples[at - left] +
                    samples[at + right] +
                    samples[at - up] +
                    samples[at + down]
                samples[at] = (sum >> 2) | 1
            }
            if (row % 4 === 0) yield
        }
    }
    return spreads
}

/** The lowest sample of a square, and the highest, marked as an estimate if any of them is. */
const extremesOf = (
    samples: Int16Array,
    side: number,
    start: number,
    cells: number,
): { floor: number; peak: number } => {
    let floor = -UNKNOWN
    let peak = UNKNOWN
    let marks = 0
    for (let row = 0; row <= cells; row++) {
        const end = start + row * side + cells
        for (let at = end - cells; at <= end; at++) {
            const sample = samples[at]
            if (sample > peak) peak = sample
            if (sample < floor) floor = sample
            marks |= sample
        }
    }
    return { floor, peak: peak | (marks & 1) }
}

/** Tiles mark no water, but they level it exactly. This many level patches, about a square kilometre, are water. */
const WATER_PATCHES = 3
/** A plain can be that level too, so a lake counts only among hills this high. */
const SHORE_M = 150

const findWater = (
    samples: Int16Array,
    cells: number,
    peaks: Int16Array,
): number | null => {
    const span = cells / PATCHES
    const levels: number[] = []
    peaks.forEach((peak, patch) => {
        const start =
            (Math.floor(patch / PATCHES) * (cells + 1) + (patch % PATCHES)) *
            span
        // A patch counts as level when both its diagonals are at its peak.
        for (let step = 0; step <= span; step++) {
            const row = start + step * (cells + 1)
            if (
                samples[row + step] !== peak ||
                samples[row + span - step] !== peak
            )
                return
        }
        if ((peak & 1) === 0) levels.push(peak)
    })
    const level = levels.sort((one, other) => one - other)[levels.length >> 1]
    if (levels.filter(each => each === level).length < WATER_PATCHES)
        return null
    const isAllLevel = levels.length === peaks.length
    return level === 0 ||
        isAllLevel ||
        peaks.some(peak => peak > level + 2 * SHORE_M)
        ? level
        : null
}

/** Turns stored heights into a block, in place. */
export function* prepareBlock(
    samples: Int16Array,
    cells: number,
    fallback: Fallback,
): Job<Block> {
    const side = cells + 1
    let hasVoids = false
    for (let row = 0; row < side; row++) {
        for (let at = row * side, end = at + side; at < end; at++) {
            const heightM = samples[at]
            if (heightM === VOID) hasVoids = true
            samples[at] = heightM === VOID ? UNKNOWN : heightM * 2
        }
        if (row % 16 === 0) yield
    }
    const spreads = hasVoids ? yield* fillVoids(samples, side, fallback) : null

    const span = cells / PATCHES
    const peaks = new Int16Array(PATCHES * PATCHES)
    const floors = new Int16Array(PATCHES * PATCHES)
    for (let row = 0; row < PATCHES; row++) {
        for (let column = 0; column < PATCHES; column++) {
            const start = (row * side + column) * span
            const { floor, peak } = extremesOf(samples, side, start, span)
            floors[row * PATCHES + column] = floor
            peaks[row * PATCHES + column] = peak
        }
        yield
    }
    return {
        cells,
        samples,
        patches: PATCHES,
        peaks,
        floors,
        spreads,
        waterLevel: findWater(samples, cells, peaks),
    }
}

/** The coarse layer has a sample every 5 arc minutes, so a cell of 1.5 loses nothing. */
const COARSE_CELLS = 4

/** A block made of coarse heights alone. */
export const coarseBlock = (fallback: Fallback): Block => {
    const side = COARSE_CELLS + 1
    const samples = new Int16Array(side * side).map((_, at) =>
        estimate(
            fallback(
                (at % side) / COARSE_CELLS,
                Math.floor(at / side) / COARSE_CELLS,
            ),
        ),
    )
    const { floor, peak } = extremesOf(samples, side, 0, COARSE_CELLS)
    return {
        cells: COARSE_CELLS,
        samples,
        patches: 1,
        peaks: Int16Array.of(peak),
        floors: Int16Array.of(floor),
        spreads: null,
        waterLevel: null,
    }
}
