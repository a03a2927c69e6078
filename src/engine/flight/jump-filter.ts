/** Multipath spikes last a few seconds. What stays longer is the truth, and the older value was wrong. */
const LONGEST_SPIKE_S = 10
/** Assumed until a speed is measured: a sailplane with a tail wind. */
const UNKNOWN_SPEED_MS = 100

/** Tells a spike in a position or height from movement, by how fast it was changing before. */
export class JumpFilter {
    /** The last sample was accepted only because its jump had lasted. */
    jumped = false

    private lastS = NaN
    private speedMs = UNKNOWN_SPEED_MS
    private doubtedSinceS = NaN

    /** `slackM` allows for noise, and `surgeMs` for a true change of speed between two samples. */
    constructor(
        private readonly slackM: number,
        private readonly surgeMs: number,
    ) {}

    /** `movedM` is measured from the last sample that was accepted. */
    accepts(timeS: number, movedM: number): boolean {
        const elapsedS = timeS - this.lastS
        this.jumped =
            movedM > this.slackM + (this.speedMs + this.surgeMs) * elapsedS
        if (this.jumped) {
            if (Number.isNaN(this.doubtedSinceS)) this.doubtedSinceS = timeS
            if (timeS - this.doubtedSinceS < LONGEST_SPIKE_S) return false
        }
        if (elapsedS > 0) this.speedMs = movedM / elapsedS
        this.lastS = timeS
        this.doubtedSinceS = NaN
        return true
    }
}

/** Turning from a head wind to a tail wind between sparse fixes adds up to 25 m/s. */
export const positionFilter = (): JumpFilter => new JumpFilter(25, 25)

/** A spiral dive reaches 20 m/s, but takes seconds to build up. */
export const heightFilter = (): JumpFilter => new JumpFilter(20, 10)
