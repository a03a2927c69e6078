import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import type { Wind } from '@vario/types/flight'
import type { Wing } from '@vario/types/terrain'
import { ratioOverGround } from './wing'
import type { Bounds, LatLon } from '@vario/types/geo'
import { type Pilot, RANGE_M, type Trace, marginFor, traceGlide } from './glide'
import { distanceM, travel } from '@vario/engine/geo/sphere'

/** Two degrees apart: 350 m at 10 km, less than the width of a summit. */
export const RAYS = 180
/** About the error of a fix. Each ray gives it up, which also covers the rounding of the walk. */
const SLACK_M = 10

const keptOf = (lengthM: number | null, rangeM: number): number =>
    lengthM === null ? rangeM : Math.max(0, lengthM - SLACK_M)

/** How far a straight glide carries on each bearing, clockwise from north, keeping the margin. */
export interface Reach {
    centre: LatLon
    /** Over surveyed ground alone. */
    checkedM: number[]
    /** Going on over coarse ground and voids, as far as their estimates allow. */
    estimatedM: number[]
}

/** The shortest range, which is a minute and a half of glide. */
const LEAST_RANGE_M = 1000

/**
 * How far the rays must go for their ends to lie outside `bounds`, with room
 * for the pilot to move. It goes in doublings, so that it seldom changes.
 */
export const rangeToCover = (pilot: LatLon, bounds: Bounds): number => {
    const farthestM = Math.max(
        ...[bounds.north, bounds.south].flatMap(lat =>
            [bounds.west, bounds.east].map(lon =>
                distanceM(pilot, { lat, lon }),
            ),
        ),
    )
    let rangeM = LEAST_RANGE_M
    while (rangeM < 1.1 * farthestM) rangeM *= 2
    return Math.min(RANGE_M, rangeM)
}

export function* findReach(
    store: ElevationStore,
    pilot: Pilot,
    wing: Wing,
    wind: Wind | null,
    rangeM = RANGE_M,
): Job<Reach> {
    const margin = marginFor(store, pilot, wing.marginM)
    const reach: Reach = {
        centre: { lat: pilot.lat, lon: pilot.lon },
        checkedM: [],
        estimatedM: [],
    }
    for (let ray = 0; ray < RAYS; ray++) {
        const bearing = (360 * ray) / RAYS
        const ratio = ratioOverGround(wing, wind, bearing)
        const trace = (lengthM: number): Job<Trace> =>
            traceGlide(store, pilot, bearing, ratio, lengthM, margin)
        let { hitM, doubtM } = yield* trace(rangeM)
        // Over doubtful ground, only the glide's end tells an estimate from no knowledge at all.
        if (hitM === null && doubtM !== null && rangeM < RANGE_M)
            ({ hitM, doubtM } = yield* trace(RANGE_M))
        reach.checkedM.push(keptOf(doubtM ?? hitM, rangeM))
        reach.estimatedM.push(keptOf(hitM ?? doubtM, rangeM))
        yield
    }
    return reach
}

/**
 * The outline through the ends of the rays. Nothing is known between two rays,
 * so each corner is drawn in to the shorter of its neighbours.
 */
export const outlineOf = (
    centre: LatLon,
    lengthsM: readonly number[],
): LatLon[] =>
    lengthsM.map((lengthM, ray) => {
        const count = lengthsM.length
        const keptM = Math.min(
            lengthM,
            lengthsM[(ray + count - 1) % count],
            lengthsM[(ray + 1) % count],
        )
        return travel(centre, (360 * ray) / count, keptM)
    })
