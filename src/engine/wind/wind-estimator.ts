import { Beats } from './beats'
import { MIN_TRACK_KMH } from '@vario/engine/flight/steady-track'
import type { Wind } from '@vario/types/flight'
import { fitCircle } from './circle-fit'
import {
    STILL,
    type Velocity,
    airspeedKmh,
    headingDeg,
    meanOf,
    spanOf,
    unwrappedHeadings,
    velocityOf,
} from './velocity'
import { wrap180, wrap360 } from '@vario/engine/geo/sphere'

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

/** A partial wind this strong is a dive or a pull-up. */
const MOST_PARTIAL_KMH = 65

/** A launch is a straight run from a standstill that gains this much on its first speed above a walk. */
const LAUNCH = { fromKmh: 10, gainKmh: 20, withinDeg: 15 }

const windOf = (
    drift: Velocity,
    quality: Wind['quality'],
    t: number,
): Wind => ({
    dirDeg: wrap360(headingDeg(STILL, drift)),
    speedKmh: airspeedKmh(STILL, drift),
    quality,
    t,
})

/**
 * The wind from a circle fitted to the last minute's ground velocities, or else
 * from beats along a ridge. Between turns, the last value holds.
 */
export class WindEstimator {
    /** A new object whenever there is a new estimate. */
    wind: Wind | null = null
    private recent: (Velocity & { t: number })[] = []
    private beats = new Beats()
    /** The last fix before the present turn. */
    private turnFromT: number | null = null
    private circledT = -Infinity
    /** How the launch run began; or that it is due after a standstill. */
    private run: { speedKmh: number; trackDeg: number } | 'due' | null = null

    update(t: number, speedKmh: number, trackDeg: number): void {
        if (this.add(t, speedKmh, trackDeg)) this.estimate()
    }

    /** Takes a fix, which is cheap. True while turning, when `estimate` may find something new. */
    add(t: number, speedKmh: number, trackDeg: number): boolean {
        // A receiver that stands still gives no track.
        if (speedKmh < MIN_TRACK_KMH) this.run = 'due'
        if (!(
            speedKmh >= MIN_TRACK_KMH &&
            Number.isFinite(t + speedKmh + trackDeg)
        ))
            return false
        if (this.isLaunching(speedKmh, trackDeg)) this.recent = []
        const { recent } = this
        while (recent.length > 0 && recent[recent.length - 1].t >= t)
            recent.pop()
        const now = { t, ...velocityOf(speedKmh, trackDeg) }
        recent.push(now)
        while (t - recent[0].t > WINDOW_MS) recent.shift()

        const before = recent[recent.length - TURNING_FIXES]
        const isTurning = !!before && airspeedKmh(now, before) >= TURNING_KMH
        if (isTurning) this.turnFromT ??= before.t
        else if (this.turnFromT !== null) {
            this.measureBeat(this.turnFromT, t)
            this.turnFromT = null
        }
        return isTurning
    }

    /** Fits a circle, which is most of the work. */
    estimate(): void {
        const now = this.recent[this.recent.length - 1]
        const wind = now && this.measure(now.t)
        if (!wind) return
        this.circledT = wind.t
        this.offer(wind)
    }

    reset(): void {
        this.wind = this.turnFromT = this.run = null
        this.recent = []
        this.beats = new Beats()
        this.circledT = -Infinity
    }

    private offer(wind: Wind): void {
        const isWorse =
            wind.speedKmh > MOST_PARTIAL_KMH ||
            (this.wind?.quality === 'fullCircle' &&
                Math.abs(wind.t - this.wind.t) < FULL_CIRCLE_HOLDS_MS)
        if (wind.quality === 'fullCircle' || !isWorse) this.wind = wind
    }

    /** Gathering speed on a rope draws a line through the velocities, which a turn after it would close to a false circle. */
    private isLaunching(speedKmh: number, trackDeg: number): boolean {
        const { run } = this
        if (run === 'due') {
            if (speedKmh > LAUNCH.fromKmh) this.run = { speedKmh, trackDeg }
        } else if (run) {
            if (Math.abs(wrap180(trackDeg - run.trackDeg)) <= LAUNCH.withinDeg)
                return speedKmh > run.speedKmh + LAUNCH.gainKmh
            this.run = null
        }
        return false
    }

    private measureBeat(fromT: number, t: number): void {
        const { recent } = this
        const from = recent.findIndex(each => each.t === fromT) + 1
        const to = recent.length - TURNING_FIXES
        if (from < 1 || to <= from) return
        const drift = this.beats.turned(
            t,
            meanOf(recent.slice(Math.max(0, from - TURNING_FIXES), from)),
            recent.slice(from, to),
            meanOf(recent.slice(to)),
        )
        if (drift && Math.abs(t - this.circledT) > WINDOW_MS)
            this.offer(windOf(drift, 'partial', t))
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
        const isFull = Math.round(coveredDeg) >= 360 && sectors >= FULL_SECTORS
        return windOf(centre, isFull ? 'fullCircle' : 'partial', t)
    }
}
