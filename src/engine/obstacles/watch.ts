import { BoxIndex } from '@vario/engine/geo/box-index'
import type { FlightState } from '@vario/types/flight'
import type { Obstacle } from '@vario/types/aero'
import { nearnessTo } from '@vario/engine/geo/outline'
import { shifted } from '@vario/engine/geo/local-plane'
import { topOf } from './top'
import type { GroundSource, LatLon } from '@vario/types/geo'
import { type ObstacleIndex, courseOf } from './obstacle-index'
import { RAD, boundsAround, wrap360 } from '@vario/engine/geo/sphere'
import { RecentHeights, altitudeRange } from '@vario/engine/airspace/limits'

const ALERT_SIDEWAYS_M = 500
export const ALERT_ABOVE_TOP_M = 50
/** An approach ends only this far out, so that circling at the alert's edge does not sound with each turn. */
const RELEASE_SIDEWAYS_M = 700
const RELEASE_ABOVE_TOP_M = 100

export interface ObstacleAlert {
    obstacle: Obstacle
    /** Its nearest part, and the way there. */
    at: LatLon
    distanceM: number
    bearingDeg: number
    /** Its top or the pilot's altitude is unsure, and was taken the cautious way. */
    approximate: boolean
    /** The first alert of an approach. */
    began: boolean
}

/** Tells, fix by fix, which obstacles the pilot is near and not clear above. */
export class ObstacleWatch {
    /** Whether each obstacle being approached is acknowledged. */
    private approaches = new Map<Obstacle, boolean>()
    private readonly heights = new RecentHeights()

    constructor(
        private readonly ground: GroundSource,
        private index: ObstacleIndex = new BoxIndex(),
    ) {}

    setIndex(index: ObstacleIndex): void {
        this.index = index
    }

    /** Quiets the obstacles now in range, until the pilot has left them. */
    acknowledge(): void {
        for (const obstacle of this.approaches.keys())
            this.approaches.set(obstacle, true)
    }

    reset(): void {
        this.approaches.clear()
        this.heights.reset()
    }

    /** The alerts that hold now, the nearest first. Without a position there are none, and no approach ends. */
    update(state: FlightState): ObstacleAlert[] {
        const { position } = state
        if (!position) return []
        const altitude = altitudeRange(this.heights.at(state))
        const going = new Map<Obstacle, boolean>()
        const alerts: ObstacleAlert[] = []
        for (const { obstacle } of this.index.search(
            boundsAround(position, RELEASE_SIDEWAYS_M),
        )) {
            const top = topOf(obstacle, this.ground)
            const aboveM = altitude.lowM - top.highM
            if (aboveM >= RELEASE_ABOVE_TOP_M) continue
            const { distanceM, eastM, northM } = nearnessTo(
                courseOf(obstacle),
                false,
                position,
                2 * RELEASE_SIDEWAYS_M,
            )
            if (distanceM > RELEASE_SIDEWAYS_M) continue

            const acknowledged = this.approaches.get(obstacle)
            const inRange =
                distanceM <= ALERT_SIDEWAYS_M && aboveM < ALERT_ABOVE_TOP_M
            if (inRange || acknowledged !== undefined)
                going.set(obstacle, acknowledged ?? false)
            if (inRange && !acknowledged)
                alerts.push({
                    obstacle,
                    at: shifted(position, eastM, northM),
                    distanceM,
                    bearingDeg: wrap360(Math.atan2(eastM, northM) / RAD),
                    approximate: altitude.highM - top.lowM > aboveM,
                    began: acknowledged === undefined,
                })
        }
        this.approaches = going
        return alerts.sort((a, b) => a.distanceM - b.distanceM)
    }
}
