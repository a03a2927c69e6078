/** A finger press gives 2.5 m. */
const LEAST_GATE_M = 0.9
/** The gate grows with the variance, not with its root: a filter that is unsure of itself refuses next to nothing. */
const GATE_PER_VARIANCE = 6
/** A finger's tap is over by then. */
const REFUSE_S = 1.1
/** A jump this soon after the last, and the same way, is no jump. */
const AGAIN_S = 2.5

/** Sits out pressure that jumps while the accelerometer is calm, but never for long: the barometer has the last word. */
export class JumpGate {
    private refusedS: number | null = null
    private gateM = 0
    private levelledS = -Infinity
    private levelledM = 0

    /** The gate does not widen during a refusal, or a held finger would come to pass for a dive. */
    admits(timeS: number, innovationM: number, variance: number): boolean {
        if (this.refusedS === null)
            this.gateM = LEAST_GATE_M + GATE_PER_VARIANCE * variance
        this.refusedS =
            Math.abs(innovationM) < this.gateM ? null : (this.refusedS ?? timeS)
        return this.refusedS === null
    }

    /** Null while a refused sample may be a press. Then it is the new level, and this is how wrong the climb seems: 0 for a lone jump. */
    judge(timeS: number, jumpM: number): number | null {
        const refusedS = this.refusedS ?? timeS
        const again =
            refusedS - this.levelledS < AGAIN_S && jumpM * this.levelledM > 0
        if (!again && timeS - refusedS < REFUSE_S) return null
        const wrongMs = again ? jumpM / (timeS - this.levelledS) : 0
        this.refusedS = null
        this.levelledS = timeS
        this.levelledM = jumpM
        return wrongMs
    }
}
