import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { Wind } from '@vario/types/flight'
import type { Wing } from '@vario/types/terrain'
import { ratioOverGround } from './wing'
import { travel } from '@vario/engine/geo/sphere'
import { type Pilot, RANGE_M, marginFor, traceGlide } from './glide'

/** Two degrees apart: 350 m at 10 km, less than the width of a summit. */
export const RAYS = 180
/** About the error of a fix. Each ray gives it up, which also covers the rounding of the walk. */
const SLACK_M = 10

const keptOf = (lengthM: number | null): number =>
    lengthM === null ? RANGE_M : Math.max(0, lengthM - SLACK_M)

/** How far a straight glide carries on each bearing, clockwise from north, keeping the margin. */
export interface Reach {
    centre: LatLon
    /** Over surveyed ground alone. */
    checkedM: number[]
    /** Going on over coarse ground and voids, as far as their estimates allow. */
    estimatedM: number[]
}

export function* findReach(
    store: ElevationStore,
    pilot: Pilot,
    wing: Wing,
    wind: Wind | null,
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
        const { hitM, doubtM } = yield* traceGlide(
            store,
            pilot,
            bearing,
            ratio,
            RANGE_M,
            margin,
        )
        reach.checkedM.push(keptOf(doubtM ?? hitM))
        reach.estimatedM.push(keptOf(hitM ?? doubtM))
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
