import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import { ReachField } from './field'
import { ReachGrid } from './grid'
import type { Reading } from './patch'
import type { Wing } from '@vario/types/terrain'
import { boundsToSearch } from './bounds'
import { spread } from './spread'
import { sweep } from './sweep'
import { type Air, sinkOf } from '@vario/engine/terrain/wing'
import { type Pilot, RANGE_M, marginFor } from '@vario/engine/terrain/glide'

/** A first search on this many cells tells how much work a finer one would be. */
const TRIAL_CELLS = 10_000
/** In cells swept. It is about 100 ms on a phone's engine. */
const MOST_WORK = 400_000
/** Three megabytes. */
const MOST_CELLS = 500_000

export interface ReachOptions {
    /** How far to look to each side. */
    rangeM?: number
    /** Cells finer than this are of no use to the caller. */
    finestM?: number
    reading?: Reading
}

function* fill(store: ElevationStore, field: ReachField): Job<ReachField> {
    yield
    yield* sweep(store, field)
    yield* spread(field)
    return field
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
    const bounds = yield* boundsToSearch(store, pilot, sink, rangeM)
    const fieldOf = (cells: number): ReachField =>
        new ReachField(
            new ReachGrid(store, reading, bounds, cells, finestM),
            pilot,
            sink,
            margin,
        )

    const trial = yield* fill(store, fieldOf(TRIAL_CELLS))
    const cells = trial.ways.length
    const fine = fieldOf(Math.min(MOST_CELLS, (cells * MOST_WORK) / trial.work))
    return fine.ways.length > cells ? yield* fill(store, fine) : trial
}
