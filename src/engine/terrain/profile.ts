import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import type { Pilot } from './glide'
import { type GroundVisitor, walkGround } from './walk'

/** About two points of a phone's screen each. */
const BINS = 150
/** A dip of less than this after the glide meets the ground is still the same hill. */
const SADDLE_M = 30

export interface ProfilePoint {
    atM: number
    elevM: number
    /** The glide's height above it; negative when the ground is higher. */
    clearanceM: number
    certain: boolean
}

export interface GroundProfile {
    lengthM: number
    /** The highest ground in each of equal stretches, so that no ridge is drawn too low. NaN where unknown. */
    elevM: number[]
    certain: boolean[]
    /** The first crest that stands above the glide, with lower ground behind it. */
    ridge: ProfilePoint | null
    /** The crest that the glide clears by least before it meets the ground. */
    closest: ProfilePoint | null
}

class Profiler implements GroundVisitor {
    readonly elevM = new Array<number>(BINS).fill(-Infinity)
    readonly certain = new Array<boolean>(BINS).fill(true)
    ridge: ProfilePoint | null = null
    closest: ProfilePoint | null = null
    // Crests are the low points of the clearance: the ground behind them falls away faster than the glide.
    private lowM = Infinity
    private lowAtM = 0
    private lowElevM = 0
    private lowCertain = true
    private highM = -Infinity
    private nearing = false

    constructor(
        private readonly altitudeM: number,
        private readonly ratio: number,
        private readonly binM: number,
        private readonly judgedM: number,
    ) {}

    skips(): boolean {
        return false
    }

    slope(
        fromM: number,
        toM: number,
        fromElevM: number,
        toElevM: number,
        certain: boolean,
    ): boolean {
        const { elevM, binM } = this
        let edgeElevM = fromElevM
        for (let bin = (fromM / binM) | 0; bin < BINS; bin++) {
            const endM = (bin + 1) * binM
            const isLast = endM >= toM
            const endElevM = isLast
                ? toElevM
                : fromElevM +
                  ((toElevM - fromElevM) * (endM - fromM)) / (toM - fromM)
            const topM = edgeElevM > endElevM ? edgeElevM : endElevM
            if (topM > elevM[bin]) elevM[bin] = topM
            if (!certain) this.certain[bin] = false
            if (isLast) break
            edgeElevM = endElevM
        }
        if (!this.ridge && toM <= this.judgedM)
            this.follow(toM, toElevM, certain)
        return false
    }

    private follow(atM: number, elevM: number, certain: boolean): void {
        const clearanceM = this.altitudeM - atM / this.ratio - elevM
        if (!this.nearing) {
            if (clearanceM > this.highM) this.highM = clearanceM
            if (!(clearanceM < this.highM - SADDLE_M || clearanceM < 0)) return
            this.nearing = true
            this.lowM = Infinity
        }
        if (clearanceM < this.lowM) {
            this.lowM = clearanceM
            this.lowAtM = atM
            this.lowElevM = elevM
            this.lowCertain = certain
        } else if (clearanceM > this.lowM + SADDLE_M) {
            const crest = {
                atM: this.lowAtM,
                elevM: this.lowElevM,
                clearanceM: this.lowM,
                certain: this.lowCertain,
            }
            if (crest.clearanceM < 0) this.ridge = crest
            else if (
                !this.closest ||
                crest.clearanceM < this.closest.clearanceM
            )
                this.closest = crest
            this.nearing = false
            this.highM = clearanceM
        }
    }
}

/** The ground along a bearing, and how a glide of `ratio` fares against its crests up to `judgedM`. */
export function* profileGround(
    store: ElevationStore,
    pilot: Pilot,
    bearing: number,
    lengthM: number,
    ratio: number,
    judgedM = lengthM,
): Job<GroundProfile> {
    const profiler = new Profiler(
        pilot.altitudeM,
        ratio,
        lengthM / BINS,
        ratio > 0 ? judgedM : 0,
    )
    yield* walkGround(store, pilot, bearing, lengthM, profiler)
    const { elevM, certain, ridge, closest } = profiler
    return {
        lengthM,
        elevM: elevM.map(topM => (topM > -Infinity ? topM : NaN)),
        certain,
        ridge,
        closest,
    }
}
