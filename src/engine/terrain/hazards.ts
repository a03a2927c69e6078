import { ALERT_ABOVE_TOP_M } from '@vario/engine/obstacles/watch'
import type { GlideLeg } from './verdict'
import type { GroundSource } from '@vario/types/geo'
import type { Job } from '@vario/engine/job'
import type { Sky } from '@vario/engine/airspace/standing'
import { boundsAround } from '@vario/engine/geo/sphere'
import { nearnessTo } from '@vario/engine/geo/outline'
import { topOf } from '@vario/engine/obstacles/top'
import {
    type ObstacleIndex,
    courseOf,
} from '@vario/engine/obstacles/obstacle-index'
import { airspaceOnLeg, pointOnLeg } from '@vario/engine/airspace/ahead'

/** Airspace or an obstacle on a glide. */
export interface Hazard {
    kind: 'airspace' | 'obstacle'
    /** An airspace's name, or an obstacle's type. */
    name: string
    atM: number
}

/** An obstacle this near the line is on it. The line is checked at this spacing. */
const BESIDE_M = 100
/** The index is asked once for this much of the line. */
const STRETCH_M = 1000

function* obstacleOnLeg(
    index: ObstacleIndex,
    ground: GroundSource,
    leg: GlideLeg,
): Job<Hazard | null> {
    for (let fromM = 0; fromM < leg.lengthM; fromM += STRETCH_M) {
        const toM = Math.min(leg.lengthM, fromM + STRETCH_M)
        const lowestM = pointOnLeg(leg, toM).altitudeM
        const high = index
            .search(
                boundsAround(
                    pointOnLeg(leg, (fromM + toM) / 2),
                    STRETCH_M / 2 + BESIDE_M,
                ),
            )
            .map(({ obstacle }) => ({
                obstacle,
                clearM: topOf(obstacle, ground).highM + ALERT_ABOVE_TOP_M,
            }))
            .filter(({ clearM }) => clearM > lowestM)
        for (let atM = fromM; atM <= toM && high.length > 0; atM += BESIDE_M) {
            const point = pointOnLeg(leg, atM)
            const met = high.find(
                ({ obstacle, clearM }) =>
                    clearM > point.altitudeM &&
                    nearnessTo(courseOf(obstacle), false, point, 2 * BESIDE_M)
                        .distanceM <= BESIDE_M,
            )
            if (met) return { kind: 'obstacle', name: met.obstacle.type, atM }
        }
        yield
    }
    return null
}

/** The first thing that a glide meets, other than the ground. */
export function* findHazard(
    sky: Sky,
    obstacles: ObstacleIndex,
    legs: readonly GlideLeg[],
): Job<Hazard | null> {
    let flownM = 0
    for (const leg of legs) {
        const entry = yield* airspaceOnLeg(sky, leg)
        const obstacle = yield* obstacleOnLeg(obstacles, sky.ground, {
            ...leg,
            lengthM: entry?.gapM ?? leg.lengthM,
        })
        if (obstacle) return { ...obstacle, atM: flownM + obstacle.atM }
        if (entry)
            return {
                kind: 'airspace',
                name: entry.airspace.name,
                atM: flownM + entry.gapM,
            }
        flownM += leg.lengthM
    }
    return null
}
