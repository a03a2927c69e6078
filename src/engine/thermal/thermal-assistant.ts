import type { LatLon } from '@vario/types/geo'
import { STEP_HZ } from '@vario/engine/vario/trace'
import { msOf } from '@vario/engine/geo/speed'
import type { FlightState, VarioSource } from '@vario/types/flight'
import { type LiftSample, fitCore } from './core-fit'
import {
    type Velocity,
    airspeedKmh,
    driftOf,
    spanOf,
    unwrappedHeadings,
    velocityOf,
} from '@vario/engine/wind/velocity'
import { eastOf, northOf, shifted } from '@vario/engine/geo/local-plane'

export interface ClimbReadings {
    /** Over the last 20 s. */
    averageMs: number | null
    /** Since the first turn of this thermal; null between thermals. */
    thermalGainM: number | null
    /** Over the ground; null while circling or hardly sinking. */
    glideRatio: number | null
    circling: boolean
}

/** Where the air that was flown through is now, oldest first, and the core in it. */
export interface ThermalPicture {
    trail: readonly (LatLon & { climbMs: number })[]
    core: LatLon | null
}

export const NO_CLIMB_READINGS: ClimbReadings = {
    averageMs: null,
    thermalGainM: null,
    glideRatio: null,
    circling: false,
}

const AVERAGE_S = 20
/** Three turns, and for the first two the way in as well. */
const TRAIL_S = 65
/** Flatter than this, the ratio swings wildly and means nothing. */
const MOST_GLIDE_RATIO = 60
const LEAST_FLYING_KMH = 12

/** Circling begins with more of a turn than soaring a ridge needs, at 10° a second or more. */
const BEGIN = { turnDeg: 240, withinS: 24 }
/** It ends after straightening out for longer than re-centring takes. */
const END = { turnDeg: 50, withinS: 12 }
/** Turning again this soon is still the same thermal. */
const SAME_THERMAL_S = 20
/** A first turn is counted from where the heading began to change by this much per fix. */
const TURNING_DEG = 5

/** How long after the air the climb shows it: the wing takes 0.7 s, and each source adds its smoothing. */
const LAG_S: Record<VarioSource, number> = {
    fused: 0.7,
    baro: 1.8,
    external: 1.8,
    gnss: 3.6,
    none: 0,
}

interface Moment {
    clockS: number
    /** The integral of the climb. */
    risenM: number
}
type Place = Moment & LatLon & Velocity & { climbMs: number }

const since = <Item extends Moment>(items: Item[], fromS: number): Item[] =>
    items.filter(({ clockS }) => clockS >= fromS)

/** The average climb, glide ratio and gain, and while circling the trail and the core. */
export class ThermalAssistant {
    readings = NO_CLIMB_READINGS
    /** Null unless circling. */
    picture: ThermalPicture | null = null

    private risenM = 0
    private moments: Moment[] = []
    private places: Place[] = []
    private thermal: { baseM: number; lastS: number } | null = null

    /** Takes every step of the vario. */
    climb(climbMs: number | null): void {
        if (climbMs !== null) this.risenM += climbMs / STEP_HZ
        else if (this.moments.length > 0) this.reset()
    }

    /** The picture is most of the work. */
    update(state: FlightState, withPicture = true): void {
        const { clockS, position, speedKmh, trackDeg, varioMs } = state
        if (varioMs === null) return
        const now = { clockS, risenM: this.risenM }
        // Half a second's margin, as fixes are not exactly a second apart.
        this.moments = [...since(this.moments, clockS - AVERAGE_S - 0.5), now]
        this.places = since(this.places, clockS - TRAIL_S)
        if (state.hasNewFix && position && speedKmh !== null) {
            const velocity = velocityOf(speedKmh, trackDeg ?? 0)
            this.places.push({
                ...now,
                ...position,
                ...velocity,
                climbMs: varioMs,
            })
        }

        const drift = driftOf(state.wind)
        const circling = position !== null && this.isCircling(clockS, drift)
        if (this.thermal && clockS - this.thermal.lastS > SAME_THERMAL_S)
            this.thermal = null
        if (circling) {
            const baseM = this.thermal?.baseM ?? this.turnStart(drift).risenM
            this.thermal = { baseM, lastS: clockS }
        }
        const [oldest] = this.moments
        const spanS = clockS - oldest.clockS
        const averageMs =
            spanS >= AVERAGE_S / 2 ? (now.risenM - oldest.risenM) / spanS : null
        this.readings = {
            averageMs,
            thermalGainM: this.thermal && now.risenM - this.thermal.baseM,
            glideRatio:
                circling || !position
                    ? null
                    : this.glideRatio(clockS, averageMs),
            circling,
        }
        this.picture =
            circling && withPicture ? this.draw(state, position, drift) : null
    }

    reset(): void {
        this.readings = NO_CLIMB_READINGS
        this.picture = this.thermal = null
        this.moments = []
        this.places = []
    }

    private isCircling(clockS: number, drift: Velocity): boolean {
        const { turnDeg, withinS } = this.readings.circling ? END : BEGIN
        const flown = since(this.places, clockS - withinS).filter(
            place => airspeedKmh(place, drift) >= LEAST_FLYING_KMH,
        )
        return spanOf(unwrappedHeadings(flown, drift)) >= turnDeg
    }

    private turnStart(drift: Velocity): Place {
        const { places } = this
        const headings = unwrappedHeadings(places, drift)
        const last = places.length - 1
        let index = last
        // Back through the turn that was recognised, and on while it was turning already.
        while (
            index > 0 &&
            (Math.abs(headings[last] - headings[index]) < BEGIN.turnDeg / 2 ||
                Math.abs(headings[index] - headings[index - 1]) >= TURNING_DEG)
        )
            index--
        return places[index]
    }

    private glideRatio(
        clockS: number,
        averageMs: number | null,
    ): number | null {
        const places = since(this.places, clockS - AVERAGE_S)
        if (averageMs === null || averageMs >= 0 || places.length === 0)
            return null
        const speedKmh =
            places.reduce(
                (sum, each) => sum + Math.hypot(each.east, each.north),
                0,
            ) / places.length
        const ratio = msOf(speedKmh) / -averageMs
        return ratio <= MOST_GLIDE_RATIO && speedKmh >= LEAST_FLYING_KMH / 2
            ? ratio
            : null
    }

    private draw(
        { clockS, varioSource }: FlightState,
        here: LatLon,
        drift: Velocity,
    ): ThermalPicture {
        const path = this.places.map((place): LiftSample => {
            const ageS = clockS - place.clockS
            return {
                eastM: eastOf(here, place) + msOf(drift.east) * ageS,
                northM: northOf(here, place) + msOf(drift.north) * ageS,
                climbMs: this.climbShownAt(place.clockS + LAG_S[varioSource]),
                ageS,
            }
        })
        const known = path.filter(({ ageS }) => ageS >= LAG_S[varioSource])
        const core = known.some(({ climbMs }) => climbMs > 0)
            ? fitCore(known)
            : null
        return {
            trail: path.map(({ eastM, northM, climbMs }) => ({
                ...shifted(here, eastM, northM),
                climbMs,
            })),
            core: core && shifted(here, core.eastM, core.northM),
        }
    }

    /** Between two fixes; after the last, its climb. */
    private climbShownAt(clockS: number): number {
        const { places } = this
        let index = places.length - 1
        if (clockS >= places[index].clockS) return places[index].climbMs
        while (index > 1 && places[index - 1].clockS > clockS) index--
        const [before, after] = [places[index - 1], places[index]]
        const share = (clockS - before.clockS) / (after.clockS - before.clockS)
        return before.climbMs + (after.climbMs - before.climbMs) * share
    }
}
