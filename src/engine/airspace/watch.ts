import type { Airspace } from '@vario/types/aero'
import { BoxIndex } from '@vario/engine/geo/box-index'
import type { FlightState } from '@vario/types/flight'
import { nearnessTo } from '@vario/engine/geo/outline'
import type { AirspaceIndex, PlacedAirspace } from './airspace-index'
import {
    type Clearance,
    RecentHeights,
    clearanceFrom,
    heightsByRef,
} from './limits'
import type { GroundSource, LatLon } from '@vario/types/geo'
import { boundsAround, distanceM } from '@vario/engine/geo/sphere'

export const ALERT_SIDEWAYS_M = 200
export const ALERT_VERTICAL_M = 100
/** An approach ends this far out, which a thermalling circle or GNSS noise at the alert's edge does not reach... */
const RELEASE_SIDEWAYS_M = 400
const RELEASE_VERTICAL_M = 200
/** ...or after this long outside the alert's edge: more than one slow turn. */
const RELEASE_S = 40
export const ACKNOWLEDGED_S = 300

/** Edges are looked for this far off, so that a distant outline is measured again only every kilometre or so. */
const REACH_M = 1500
/** The index is asked again after this much flying. */
const LOOKUP_EVERY_M = 500

export interface AirspaceAlert extends Clearance {
    airspace: Airspace
    level: 'near' | 'inside'
    /** To its edge; 0 when over, under or in it. */
    sidewaysM: number
    /** The first alert of an approach. */
    began: boolean
    /** Due a sound: an approach has begun, or the pilot has just entered. */
    sounds: boolean
}

interface Candidate {
    placed: PlacedAirspace
    sidewaysM: number
    /** Until the odometer reads this, `sidewaysM` stays 0, or stays out of range. */
    holdsUntilM: number
}

interface Approach {
    lastNearS: number
    lastInsideS: number
    announced: AirspaceAlert['level'] | null
}

const urgency = (a: AirspaceAlert, b: AirspaceAlert): number =>
    Number(b.level === 'inside') - Number(a.level === 'inside') ||
    Math.hypot(a.sidewaysM, 2 * a.verticalM) -
        Math.hypot(b.sidewaysM, 2 * b.verticalM)

/** Tells, fix by fix, which airspaces the pilot is near or in. */
export class AirspaceWatch {
    /** Classes that are switched off. */
    hiddenClasses: readonly string[] = []

    private readonly heights = new RecentHeights()
    private candidates: Candidate[] = []
    private lookupDueM = -Infinity
    private odometerM = 0
    private lastPosition: LatLon | null = null
    private approaches = new Map<Airspace, Approach>()
    private readonly acknowledged = new Map<
        Airspace,
        { untilS: number; level: AirspaceAlert['level'] }
    >()

    constructor(
        private readonly ground: GroundSource,
        private index: AirspaceIndex = new BoxIndex(),
    ) {}

    setIndex(index: AirspaceIndex): void {
        if (index !== this.index) this.lookupDueM = -Infinity
        this.index = index
    }

    /** Quiets an airspace for a while. Acknowledged while near, it still alerts on entering. */
    acknowledge({ airspace, level }: AirspaceAlert, clockS: number): void {
        this.acknowledged.set(airspace, {
            untilS: clockS + ACKNOWLEDGED_S,
            level,
        })
    }

    reset(): void {
        this.lookupDueM = -Infinity
        this.lastPosition = null
        this.heights.reset()
        this.approaches.clear()
        this.acknowledged.clear()
    }

    /** The alerts that hold now, the most urgent first. Without a position there are none, and no approach ends. */
    update(state: FlightState): AirspaceAlert[] {
        const { position, clockS } = state
        if (!position) return []
        const recent = this.heights.at(state)
        this.moveTo(position)
        if (this.candidates.length === 0) {
            this.approaches.clear()
            return []
        }
        const heights = heightsByRef(
            recent,
            this.ground.groundAt(position.lat, position.lon),
        )
        const going = new Map<Airspace, Approach>()
        const alerts: AirspaceAlert[] = []
        for (const candidate of this.candidates) {
            const { airspace } = candidate.placed
            if (this.hiddenClasses.includes(airspace.class)) continue
            const clearance = clearanceFrom(airspace, heights)
            const verticalM = Math.abs(clearance.verticalM)
            if (verticalM > RELEASE_VERTICAL_M) continue
            const sidewaysM = this.sidewaysFrom(candidate, position)
            if (sidewaysM > RELEASE_SIDEWAYS_M) continue

            const near =
                sidewaysM <= ALERT_SIDEWAYS_M && verticalM <= ALERT_VERTICAL_M
            const known = this.approaches.get(airspace)
            if (!near && (!known || clockS - known.lastNearS > RELEASE_S))
                continue
            const approach = known ?? {
                lastNearS: clockS,
                lastInsideS: -Infinity,
                announced: null,
            }
            going.set(airspace, approach)
            const level = sidewaysM === 0 && verticalM === 0 ? 'inside' : 'near'
            if (near) approach.lastNearS = clockS
            if (level === 'inside') approach.lastInsideS = clockS
            else if (
                approach.announced === 'inside' &&
                clockS - approach.lastInsideS > RELEASE_S
            )
                approach.announced = 'near'

            if (this.isAcknowledged(airspace, level, clockS)) continue
            const began = approach.announced === null
            const sounds =
                began || (level === 'inside' && approach.announced === 'near')
            if (sounds) approach.announced = level
            alerts.push({
                airspace,
                level,
                sidewaysM,
                ...clearance,
                began,
                sounds,
            })
        }
        this.approaches = going
        return alerts.sort(urgency)
    }

    private isAcknowledged(
        airspace: Airspace,
        level: AirspaceAlert['level'],
        clockS: number,
    ): boolean {
        const quiet = this.acknowledged.get(airspace)
        return (
            !!quiet &&
            clockS < quiet.untilS &&
            (level === 'near' || quiet.level === 'inside')
        )
    }

    private moveTo(position: LatLon): void {
        if (this.lastPosition)
            this.odometerM += distanceM(this.lastPosition, position)
        this.lastPosition = position
        if (this.odometerM < this.lookupDueM) return
        const isFresh = this.lookupDueM === -Infinity
        const measured = new Map(
            isFresh
                ? []
                : this.candidates.map(candidate => [
                      candidate.placed,
                      candidate,
                  ]),
        )
        this.lookupDueM = this.odometerM + LOOKUP_EVERY_M
        this.candidates = this.index
            .search(boundsAround(position, LOOKUP_EVERY_M + RELEASE_SIDEWAYS_M))
            .map(
                placed =>
                    measured.get(placed) ?? {
                        placed,
                        sidewaysM: 0,
                        holdsUntilM: -Infinity,
                    },
            )
    }

    private sidewaysFrom(candidate: Candidate, position: LatLon): number {
        if (this.odometerM >= candidate.holdsUntilM) {
            const { distanceM: edgeM, inside } = nearnessTo(
                candidate.placed,
                true,
                position,
                REACH_M,
            )
            candidate.sidewaysM = inside ? 0 : edgeM
            candidate.holdsUntilM =
                this.odometerM + edgeM - (inside ? 0 : RELEASE_SIDEWAYS_M)
        }
        return candidate.sidewaysM
    }
}
