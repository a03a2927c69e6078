import { BoxIndex } from '@vario/engine/geo/box-index'
import type { FlightState } from '@vario/types/flight'
import { lacksTile } from '@vario/engine/terrain/ground'
import { nearnessTo } from '@vario/engine/geo/outline'
import { shifted } from '@vario/engine/geo/local-plane'
import { tileNameAt } from '@vario/engine/terrain/lattice'
import type { Airspace, LimitRef } from '@vario/types/aero'
import type { AirspaceIndex, PlacedAirspace } from './airspace-index'
import { type AirspaceRules, standingOf } from './standing'
import {
    type AlertLevel,
    Approach,
    LEVELS,
    type News,
    RELEASE_S,
} from './approach'
import type { Ground, GroundSource, LatLon } from '@vario/types/geo'
import {
    type Heights,
    RecentHeights,
    type Sighting,
    clearanceFrom,
    heightsByRef,
} from './limits'
import { bearingDeg, boundsAround, distanceM } from '@vario/engine/geo/sphere'

export const ALERT_SIDEWAYS_M = 200
export const ALERT_VERTICAL_M = 100
/** An approach ends this far out, which a thermalling circle or GNSS noise at the alert's edge does not reach, or after `RELEASE_S` beyond that edge. */
const RELEASE_SIDEWAYS_M = 400
const RELEASE_VERTICAL_M = 200

/** Edges are looked for this far off, so that a distant outline is measured again only every kilometre or so. */
const REACH_M = 1500
/** The index is asked again after this much flying. */
const LOOKUP_EVERY_M = 500

/** What is not known well enough. */
export type Doubt =
    | { cause: 'coarse'; tile: string }
    | { cause: 'void' | 'altitude' | 'barometer' }

/** The nearest point of an outline: the way in from beside it, and the way out from within. */
export interface Edge {
    at: LatLon
    distanceM: number
    bearingDeg: number
}

export interface AirspaceAlert extends News {
    airspace: Airspace
    /** `inside` and `near` hold wherever in its range the ground or the height is; `possible` holds somewhere in it. */
    level: AlertLevel
    /** To its edge; 0 when over, under or in it. */
    sidewaysM: number
    /** Metres that it is above the pilot (positive) or below (negative), at least. */
    verticalM: number
    /** Null deep inside the outline. */
    edge: Edge | null
    /** Never null for a `possible` alert. On a `near` one, it makes the gaps approximate. */
    doubt: Doubt | null
}

interface Candidate {
    placed: PlacedAirspace
    sidewaysM: number
    edgeAt: LatLon | null
    /** Until the odometer reads this, `sidewaysM` stays 0, or stays out of range. */
    holdsUntilM: number
}

/** A metre of height counts double, as in the alert's own margins. */
export const gapOf = (sidewaysM: number, verticalM: number): number =>
    Math.hypot(sidewaysM, 2 * verticalM)

const urgency = (a: AirspaceAlert, b: AirspaceAlert): number =>
    LEVELS.indexOf(b.level) - LEVELS.indexOf(a.level) ||
    gapOf(a.sidewaysM, a.verticalM) - gapOf(b.sidewaysM, b.verticalM)

const doubtAbout = (
    ref: LimitRef,
    { altitudeM }: Heights,
    ground: Ground | null,
    position: LatLon,
): Doubt => {
    if (altitudeM === null) return { cause: 'altitude' }
    if (ref === 'FL') return { cause: 'barometer' }
    return lacksTile(ground)
        ? { cause: 'coarse', tile: tileNameAt(position) }
        : { cause: 'void' }
}

/** Tells, fix by fix, which airspaces the pilot is near or in. */
export class AirspaceWatch implements AirspaceRules {
    hiddenClasses: readonly string[] = []
    zonesOff: readonly string[] = []

    private readonly heights = new RecentHeights()
    private candidates: Candidate[] = []
    private lookupDueM = -Infinity
    private odometerM = 0
    private lastPosition: LatLon | null = null
    private readonly approaches = new Map<Airspace, Approach>()

    constructor(
        private readonly ground: GroundSource,
        private index: AirspaceIndex = new BoxIndex(),
    ) {}

    setIndex(index: AirspaceIndex): void {
        if (index !== this.index) this.lookupDueM = -Infinity
        this.index = index
    }

    /** Quiets an airspace for a while. Entering it, or entering it again, still alerts. */
    acknowledge({ airspace, level }: AirspaceAlert, clockS: number): void {
        this.approaches.get(airspace)?.acknowledge(level, clockS)
    }

    reset(): void {
        this.lookupDueM = -Infinity
        this.lastPosition = null
        this.heights.reset()
        this.approaches.clear()
    }

    /** The alerts that hold now, the most urgent first. Without a position there are none, and no approach ends. */
    update(
        state: Sighting & Pick<FlightState, 'position' | 't'>,
    ): AirspaceAlert[] {
        const { position, clockS } = state
        if (!position) return []
        const recent = this.heights.at(state)
        this.moveTo(position)
        if (this.candidates.length + this.approaches.size === 0) return []
        const ground = this.ground.groundAt(position.lat, position.lon)
        const heights = heightsByRef(recent, ground)
        const going = new Set<Approach>()
        const alerts: AirspaceAlert[] = []
        for (const candidate of this.candidates) {
            const { airspace } = candidate.placed
            const { verticalM, farthestM, unsureRef } = clearanceFrom(
                airspace,
                heights,
            )
            if (Math.abs(verticalM) > RELEASE_VERTICAL_M) continue
            const sidewaysM = this.sidewaysFrom(candidate, position)
            if (sidewaysM > RELEASE_SIDEWAYS_M) continue
            if (standingOf(airspace, this, state.t) !== 'inForce') continue

            const approach = this.approaches.get(airspace) ?? new Approach()
            if (
                sidewaysM <= ALERT_SIDEWAYS_M &&
                Math.abs(verticalM) <= ALERT_VERTICAL_M
            )
                approach.lastNearS = clockS
            if (clockS - approach.lastNearS > RELEASE_S) continue
            this.approaches.set(airspace, approach)
            going.add(approach)

            const doubt =
                unsureRef && doubtAbout(unsureRef, recent, ground, position)
            const level =
                doubt && farthestM > ALERT_VERTICAL_M
                    ? 'possible'
                    : sidewaysM + farthestM === 0
                      ? 'inside'
                      : 'near'
            const news = approach.follow(
                level,
                gapOf(sidewaysM, verticalM),
                clockS,
            )
            const { edgeAt: at } = candidate
            if (news)
                alerts.push({
                    airspace,
                    level,
                    sidewaysM,
                    verticalM,
                    edge: at && {
                        at,
                        distanceM: distanceM(position, at),
                        bearingDeg: bearingDeg(position, at),
                    },
                    doubt,
                    ...news,
                })
        }
        this.approaches.forEach((approach, airspace) => {
            if (going.has(approach)) return
            if (approach.isQuiet(clockS)) approach.end()
            else this.approaches.delete(airspace)
        })
        return alerts.sort(urgency)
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
                        edgeAt: null,
                        holdsUntilM: -Infinity,
                    },
            )
    }

    private sidewaysFrom(candidate: Candidate, position: LatLon): number {
        if (this.odometerM >= candidate.holdsUntilM) {
            const {
                distanceM: edgeM,
                eastM,
                northM,
                inside,
            } = nearnessTo(candidate.placed, true, position, REACH_M)
            candidate.sidewaysM = inside ? 0 : edgeM
            candidate.edgeAt =
                edgeM < REACH_M - 1 ? shifted(position, eastM, northM) : null
            // Within it, the nearest edge is kept fresh for the way out.
            candidate.holdsUntilM =
                this.odometerM +
                (inside ? edgeM / 4 : edgeM - RELEASE_SIDEWAYS_M)
        }
        return candidate.sidewaysM
    }
}
