import type { Motion } from './motion'
import { distanceM } from '@vario/engine/geo/sphere'

/** How far the height wanders on the ground. A soaring glider leaves the barometer's band within seconds. */
const BARO_BAND_M = 3
const GNSS_BAND_M = 12
/** A gap in the log says nothing about what happened in it, so it counts only for this long. */
const LONGEST_STEP_S = 20

/** A time in which the pilot moved no faster than on foot: on the ground, or parked in the wind. */
export class CalmSpell {
    durationS = 0
    /** How long the height has now stayed within its band. */
    flatS = 0
    longestFlatS = 0

    private last: Motion
    private lowM = Infinity
    private highM = -Infinity

    /** `cameDown` says that it began at the end of a descent, as a landing does. */
    constructor(
        readonly first: Motion,
        readonly cameDown: boolean,
    ) {
        this.last = first
    }

    get walkedM(): number {
        const from = this.first.position
        const to = this.last.position
        return from && to ? distanceM(from, to) : 0
    }

    push(motion: Motion): void {
        const stepS = Math.min(LONGEST_STEP_S, (motion.t - this.last.t) / 1000)
        this.last = motion
        this.durationS += stepS
        this.flatS += stepS
        const { heightM } = motion
        if (heightM !== null) {
            this.lowM = Math.min(this.lowM, heightM)
            this.highM = Math.max(this.highM, heightM)
            const bandM = motion.isBarometric ? BARO_BAND_M : GNSS_BAND_M
            if (this.highM - this.lowM > bandM) {
                this.lowM = this.highM = heightM
                this.flatS = 0
            }
        }
        this.longestFlatS = Math.max(this.longestFlatS, this.flatS)
    }
}
