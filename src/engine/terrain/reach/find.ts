import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import { ReachField } from './field'
import { ReachGrid } from './grid'
import type { Reading } from './patch'
import type { Wing } from '@vario/types/terrain'
import { extentOf } from './extent'
import { spread } from './spread'
import { sweep } from './sweep'
import { type Air, sinkOf } from '@vario/engine/terrain/wing'
import { type Pilot, RANGE_M, marginFor } from '@vario/engine/terrain/glide'

/** In the patches that a glide may enter. Searching them takes up to about 100 ms on a phone's engine. */
const MOST_SEARCHED_CELLS = 280_000
/** Seven megabytes, for a reach along valleys that fills little of its box. */
const MOST_CELLS = 1_000_000

export interface ReachOptions {
    /** How far to look to each side. */
    rangeM?: number
    /** Cells finer than this are of no use to the caller. */
    finestM?: number
    reading?: Reading
}

/** All that a glide reaches, around mountains too, with the margin kept. It errs only on the short side. */
export function* findReach(
    store: ElevationStore,
    pilot: Pilot,
    wing: Wing,
    wind: Air,
    { rangeM = RANGE_M, finestM = 0, reading = 'highest' }: ReachOptions = {},
): Job<ReachField> {
    const sink = sinkOf(wing, wind)
    const margin = marginFor(store, pilot, wing.marginM)
    const extent = yield* extentOf(store, pilot, sink, reading, rangeM)
    const perPatch = Math.min(
        MOST_SEARCHED_CELLS / extent.entered,
        MOST_CELLS / (extent.wide * extent.high),
    )
    const grid = new ReachGrid(store, reading, extent, perPatch, finestM)
    yield
    const field = new ReachField(grid, pilot, sink, margin)
    yield
    yield* sweep(store, field)
    yield* spread(store, field)
    return field
}
