import { MIN_TRACK_KMH } from '@vario/engine/flight/steady-track'
import type { Wind } from '@vario/types/flight'
import { fitCircle } from './circle-fit'
import { wrap360 } from '@vario/engine/geo/sphere'
import {
    STILL,
    type Velocity,
    airspeedKmh,
    headingDeg,
    spanOf,
    unwrappedHeadings,
    velocityOf,
} from './velocity'

const WINDOW_MS = 60_000
/** The wind is measured only while the ground velocity changes by this much within a few fixes. */
const TURNING_KMH = 8
const TURNING_FIXES = 4

// What a fit must show to be believed.
/** From a paraglider deep in the brakes to a sailplane; walking about is slower. */
const LEAST_AIRSPEED_KMH = 18
const MOST_AIRSPEED_KMH = 200
/** Under half a circle, a change of airspeed is easily taken for wind. */
const LEAST_TURN_DEG = 170
const FULL_SECTORS = 9
/**
 * The largest miss, by the number of sectors flown. In real logs, full circles
 * miss by up to 15 % and still agree, while a short arc is right only if it is clean.
 */
const MOST_MISS = [0, 0, 0, 0, 0, 0, 0.03, 0.04, 0.07, 0.09, 0.12, 0.15, 0.15]
/** Weaving at changing speed draws a small ragged loop far from zero, like circling in a gale. */
const GALE_AIRSPEEDS = 1.4
const MOST_MISS_IN_GALE = 0.05

/** A full circle's wind is worth more than a newer partial one for this long. */
const FULL_CIRCLE_HOLDS_MS = 300_000

/** The wind from a circle fitted to the last minute's ground velocities. Between turns, the last value holds. */
export class WindEstimator {
    /** A new object whenever there is a new estimate. */
    wind: Wind | null = null
    private recent: (Velocity & { t: number })[] = []

    update(t: number, speedKmh: number, trackDeg: number): void {
        if (!Number.isFinite(t + speedKmh + trackDeg)) return
        if (speedKmh < MIN_TRACK_KMH) return
        const recent = (this.recent = this.recent.filter(
            each => each.t < t && t - each.t <= WINDOW_MS,
        ))
        const now = { t, ...velocityOf(speedKmh, trackDeg) }
        recent.push(now)
        const before = recent[recent.length - TURNING_FIXES]
        if (!before || airspeedKmh(now, before) < TURNING_KMH) return

        const wind = this.measure(t)
        const held =
            wind?.quality === 'partial' &&
            this.wind?.quality === 'fullCircle' &&
            Math.abs(t - this.wind.t) < FULL_CIRCLE_HOLDS_MS
        if (wind && !held) this.wind = wind
    }

    reset(): void {
        this.wind = null
        this.recent = []
    }

    private measure(t: number): Wind | null {
        const fit = fitCircle(this.recent)
        if (!fit) return null
        const { centre, radiusKmh, miss, sectors } = fit
        const flown =
            radiusKmh >= LEAST_AIRSPEED_KMH && radiusKmh <= MOST_AIRSPEED_KMH
        const speedKmh = airspeedKmh(STILL, centre)
        const gale = speedKmh > GALE_AIRSPEEDS * radiusKmh
        if (!flown || miss >= MOST_MISS[sectors]) return null
        if (gale && miss > MOST_MISS_IN_GALE) return null

        // Counted around the centre: in wind stronger than the wing, the track never goes round.
        const spanDeg = spanOf(unwrappedHeadings(this.recent, centre))
        if (spanDeg < LEAST_TURN_DEG) return null
        // Each fix stands for the turn of half a step either side of it.
        const coveredDeg = spanDeg + spanDeg / (this.recent.length - 1)
        return {
            dirDeg: wrap360(headingDeg(STILL, centre)),
            speedKmh,
            quality:
                Math.round(coveredDeg) >= 360 && sectors >= FULL_SECTORS
                    ? 'fullCircle'
                    : 'partial',
            t,
        }
    }
}
