import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { MapWindow } from '@vario/types/map'
import { RANGE_M } from '@vario/engine/terrain/glide'
import { findReach } from './find'
import { outlinesOf } from './outline'
import { type Conditions, cautiousWing } from '@vario/engine/terrain/verdict'
import { eastOf, northOf } from '@vario/engine/geo/local-plane'

/** What a map draws of the reach. */
export interface ReachChart {
    /** Rings around what is reached even with voids at their highest and, while the wind is unknown, into a headwind. */
    checked: LatLon[][]
    /** Where it goes on beyond those: over coarse ground and voids by their estimates, and in still air. */
    estimated: LatLon[][]
}

/** Cells are this many points at least. Finer ones would not show beside the outline's width. */
const CELL_POINTS = 4
/** From the pilot to the window's far edge. It halves the work for a map that fills the screen. */
const MOST_CELLS_OUT = 100
/** A way into the window may bend outside it. */
const RANGE_SLACK = 1.2
/** In its cells: an estimate that runs this near the checked reach adds nothing. */
const NEAR_CELLS = 4

export function* chartReach(
    store: ElevationStore,
    { pilot, wing, wind }: Conditions,
    { bounds, metresPerPoint }: MapWindow,
): Job<ReachChart> {
    const corners = [
        { lat: bounds.south, lon: bounds.west },
        { lat: bounds.north, lon: bounds.east },
    ]
    const farthestM = Math.max(
        ...corners
            .flatMap(at => [eastOf(pilot, at), northOf(pilot, at)])
            .map(Math.abs),
    )
    const rangeM = Math.min(RANGE_M, RANGE_SLACK * farthestM)
    const finestM = Math.max(
        CELL_POINTS * metresPerPoint,
        farthestM / MOST_CELLS_OUT,
    )
    const sure = yield* findReach(
        store,
        pilot,
        wind ? wing : cautiousWing(wing),
        wind,
        { rangeM, finestM },
    )
    const checked = yield* outlinesOf(sure)
    if (wind && !sure.grid.metUnsure) return { checked, estimated: [] }

    const guess = yield* findReach(store, pilot, wing, wind, {
        rangeM,
        finestM: 1.5 * finestM,
        reading: 'estimate',
    })
    const estimated: LatLon[][] = []
    for (const ring of yield* outlinesOf(guess)) {
        let line: LatLon[] | null = null
        for (const point of ring) {
            if (sure.nearestCell(point, NEAR_CELLS) !== null) line = null
            else if (line) line.push(point)
            else estimated.push((line = [point]))
        }
        yield
    }
    return { checked, estimated: estimated.filter(line => line.length > 1) }
}
