import type { Motion } from './motion'
import { distanceM } from '@vario/engine/geo/sphere'

/** How far the height wanders on the ground.  */
const BARO_BAND_M = 3
const GNSS_BAND_M = 12
/** One step of a log's 2 m grid reads as 3.3 km/h. */
const STANDING_KMH = 3.5
const STANDING_SHARE = 0.7
/** A gap in the log says nothing about what happened in it, so it counts only for this long. */
const LONGEST_STEP_S = 20

/** A time in which the pilot moved no faster than on foot: on the ground, or parked in the wind. */
export class CalmSpell {
    durationS = 0
    /** The longest that the height has stayed within its band. */
    flatS = 0
    /** The same, while mostly standing. A hovering glider can hold its height, but it keeps shifting about. */
    restS = 0
    last: Motion

    private inBandS = 0
    private standingS = 0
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
        const stepS = Math.min(LONGEST_STEP_S, (motion.t - this.last.t) / 1000)
        this.last = motion
        this.durationS += stepS
        this.inBandS += stepS
        if ((motion.speedKmh ?? 0) <= STANDING_KMH) this.standingS += stepS
        const { heightM } = motion
        if (heightM !== null) {
            this.lowM = Math.min(this.lowM, heightM)
            this.highM = Math.max(this.highM, heightM)
            const bandM = motion.isBarometric ? BARO_BAND_M : GNSS_BAND_M
            if (this.highM - this.lowM > bandM) {
                if (heightM === this.highM) this.hasRisen = true
                else this.hasSunk = true
                this.lowM = this.highM = heightM
                this.inBandS = this.standingS = 0
            }
        }
        this.flatS = Math.max(this.flatS, this.inBandS)
        if (this.standingS >= STANDING_SHARE * this.inBandS)
            this.restS = Math.max(this.restS, this.inBandS)
    }
}
