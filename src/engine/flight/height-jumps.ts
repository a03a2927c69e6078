export const HEIGHT_NOISE_M = 20
/** A spiral dive reaches 20 m/s, but takes seconds to build up. */
const SURGE_MS = 10
/** Multipath spikes last a few seconds. What stays longer is the truth, and the older value was wrong. */
const LONGEST_SPIKE_S = 10

/** Below the Dead Sea on a day of high pressure, or above the record for sailplanes, a height is no height. */
export const isPossibleHeight = (metres: number): boolean =>
    metres > -1000 && metres < 24_000

/** By how far a change of height exceeds what a glider can do that was climbing or sinking at `rateMs`. */
export const heightJumpM = (
    changeM: number,
    stepS: number,
    rateMs: number,
): number => Math.abs(changeM) - HEIGHT_NOISE_M - (rateMs + SURGE_MS) * stepS

/** Tells a spike in a height from movement, as the heights come in. */
export class HeightFilter {
    private lastS = NaN
    private lastM = NaN
    private rateMs = SURGE_MS
    private doubtedSinceS = NaN

    accepts(timeS: number, metres: number): boolean {
        if (!isPossibleHeight(metres)) return false
        const stepS = timeS - this.lastS
        if (heightJumpM(metres - this.lastM, stepS, this.rateMs) > 0) {
            if (Number.isNaN(this.doubtedSinceS)) this.doubtedSinceS = timeS
            if (timeS - this.doubtedSinceS < LONGEST_SPIKE_S) return false
        } else if (stepS > 0)
            this.rateMs = Math.abs(metres - this.lastM) / stepS
        this.lastS = timeS
        this.lastM = metres
        this.doubtedSinceS = NaN
        return true
    }
}
