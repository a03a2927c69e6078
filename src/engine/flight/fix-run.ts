import type { LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE, RAD, wrap180 } from '@vario/engine/geo/sphere'

/** Speed and progress are measured over this long, which sheds the noise of single fixes. */
const BLOCK_MS = 10_000
const WALKING_MS = 2
/** After the barometer has moved this far, a true GNSS height has followed by a quarter of it at least. */
const CHECKED_M = 20
const FOLLOWED_SHARE = 0.25
/** Some receivers follow so slowly that they miss this many such moves for each that they show. */
const DOUBTS = 3
/** Weather parts pressure altitude from GNSS height by this much, and warm air by this share of the height. */
const WEATHER_M = 400
const WARMTH_SHARE = 0.1
/** A barometer that stays within this has not been flying. */
const LEVEL_M = 10
/** Time that shows no flying weighs this share, and never more than a minute of flight. */
const UNPROVEN_SHARE = 0.1
const MOST_UNPROVEN = 60

/** Totals over the steps from each run that shows flight to the next. */
export interface Steps {
    leaps: number
    leaptM: number
    /** The most that the position can have shifted in the other steps, unnoticed. */
    hiddenM: number
}

/** Fixes that follow one another without a jump or a gap, and how much speaks for them. */
export class FixRun {
    readonly first: LatLon
    /** Its last fix, leaving out those of a frozen receiver. */
    readonly last: LatLon
    toT: number
    /** The run that the receiver reported next. */
    next: FixRun | null = null
    /** The last run before it that shows flight. */
    readonly flown: FixRun | null
    steps: Steps = { leaps: 0, leaptM: 0, hiddenM: 0 }

    private block: LatLon & { t: number }
    private shrink: number
    private movingS = 0
    private lowM = Infinity
    private highM = -Infinity
    private checkedBaroM = NaN
    private checkedGnssM = NaN
    private agreed = 0
    private disagreed = 0

    /** `previous` is the run that the receiver reported before, and `topMs` the best speed known of this glider. */
    constructor(
        readonly fromT: number,
        lat: number,
        lon: number,
        readonly previous: FixRun | null,
        public topMs: number,
    ) {
        this.flown = previous?.showsFlight
            ? previous
            : (previous?.flown ?? null)
        this.first = { lat, lon }
        this.last = { lat, lon }
        this.block = { lat, lon, t: fromT }
        this.toT = fromT
        this.shrink = Math.cos(lat * RAD)
    }

    get durationS(): number {
        return (this.toT - this.fromT) / 1000
    }

    /** Its heights follow the barometer. */
    get isConfirmed(): boolean {
        return this.agreed > this.disagreed
    }

    get isContradicted(): boolean {
        return this.disagreed > DOUBTS * (1 + this.agreed)
    }

    /** It moves, and the barometer has nothing against it. */
    get showsFlight(): boolean {
        const rangeM = this.highM - this.lowM
        const isLevel = rangeM >= 0 && rangeM < LEVEL_M
        return this.movingS > 0 && !isLevel && !this.isContradicted
    }

    /** In seconds of flight. */
    get weight(): number {
        const flownS = this.showsFlight ? this.movingS : 0
        const otherS = this.durationS + 1 - flownS
        return flownS + Math.min(MOST_UNPROVEN, otherS * UNPROVEN_SHARE)
    }

    /** From its last fix, on a flat earth: exact enough for a step, and much quicker. */
    metresTo(lat: number, lon: number): number {
        const north = lat - this.last.lat
        const east = wrap180(lon - this.last.lon) * this.shrink
        return METRES_PER_DEGREE * Math.sqrt(north * north + east * east)
    }

    /** An absent height is NaN. */
    add(
        t: number,
        lat: number,
        lon: number,
        gnssM: number,
        baroM: number,
    ): void {
        this.toT = t
        this.last.lat = lat
        this.last.lon = lon
        if (baroM < this.lowM) this.lowM = baroM
        if (baroM > this.highM) this.highM = baroM
        const { block } = this
        if (t - block.t < BLOCK_MS) return
        const blockS = (t - block.t) / 1000
        const speedMs = this.metresTo(block.lat, block.lon) / blockS
        if (speedMs > WALKING_MS) this.movingS += blockS
        this.block = { lat, lon, t }
        this.shrink = Math.cos(lat * RAD)
        if (!Number.isNaN(gnssM - baroM)) this.compareHeights(gnssM, baroM)
        // A spoofer's speed must not vouch for the way to it.
        if (speedMs > this.topMs && this.disagreed <= this.agreed)
            this.topMs = speedMs
    }

    private compareHeights(gnssM: number, baroM: number): void {
        const climbedM = baroM - this.checkedBaroM
        if (Math.abs(gnssM - baroM) > WEATHER_M + WARMTH_SHARE * baroM)
            this.disagreed += 2
        else if (Math.abs(climbedM) < CHECKED_M) return
        else if ((gnssM - this.checkedGnssM) / climbedM > FOLLOWED_SHARE)
            this.agreed++
        else if (!Number.isNaN(climbedM)) this.disagreed++
        this.checkedBaroM = baroM
        this.checkedGnssM = gnssM
    }
}
