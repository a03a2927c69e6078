import { LIMITS } from './limits'
import { LONGEST_STEP_S } from './track'
import { distanceM } from '@vario/engine/geo/sphere'
import { type Motion, noiseM } from './motion'

/** A time in which the pilot moved no faster than on foot: on the ground, or parked in the wind. */
export class Calm {
    durationS = 0
    /** The longest that the height has stayed within its band, with GNSS showing a walking pace at most. */
    flatS = 0
    /** The same, while mostly standing. A hovering glider can hold its height, but it keeps shifting about. */
    restS = 0
    /** How long the height has now been within its band. */
    inBandS = 0
    last: Motion

    private seenS = 0
    private standingS = 0
    private kmhSeconds = 0
    private hasRisen = false
    private hasSunk = false
    private lowM = Infinity
    private highM = -Infinity

    /** `cameDown` says that it began at the end of a descent, as a landing does. */
    constructor(
        readonly first: Motion,
        readonly cameDown: boolean,
    ) {
        this.last = first
    }

    /** Going up and down while drifting along is what soaring does; a walk is level, or follows one slope. */
    get walkedM(): number {
        if (this.hasRisen && this.hasSunk) return 0
        const from = this.first.position
        const to = this.last.position
        return from && to ? distanceM(from, to) : 0
    }

    push(motion: Motion): void {
        // A gap in the log says nothing about what happened in it.
        const stepS = Math.min(LONGEST_STEP_S, (motion.t - this.last.t) / 1000)
        this.last = motion
        this.durationS += stepS
        this.inBandS += stepS
        if (motion.position) {
            this.seenS += stepS
            this.kmhSeconds += (motion.speedKmh ?? 0) * stepS
            if ((motion.speedKmh ?? 0) <= LIMITS.standingKmh)
                this.standingS += stepS
        }
        const { heightM } = motion
        if (heightM !== null) {
            this.lowM = Math.min(this.lowM, heightM)
            this.highM = Math.max(this.highM, heightM)
            if (this.highM - this.lowM > noiseM(motion)) {
                if (heightM === this.highM) this.hasRisen = true
                else this.hasSunk = true
                this.lowM = this.highM = heightM
                this.inBandS = this.seenS = this.standingS = this.kmhSeconds = 0
            }
        }
        if (this.kmhSeconds <= LIMITS.walkKmh * this.seenS)
            this.flatS = Math.max(this.flatS, this.seenS)
        if (this.standingS >= LIMITS.standingShare * this.seenS)
            this.restS = Math.max(this.restS, this.seenS)
    }
}
