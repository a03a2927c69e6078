/** A sensor that has been silent this long starts afresh. */
const RESTART_S = 5
/** A jump that lasts this long is the new level. */
const LONGEST_JUMP_S = 1.2
/** The most that a pilot's climb can differ from the tracked one: in m/s, and in m/s more for each second. */
const SURPRISE_MS = 3

/**
 * Height and climb from heights alone, by a critically damped tracker. It shows
 * 63 % of a change of climb after `smoothingS`, and ignores jumps.
 */
export class HeightTracker {
    climbMs = 0
    /** The stamp of the last sample. */
    sampleS = -Infinity

    private heightM = 0
    private takenS = -Infinity
    private takenM = 0
    private jumpS: number | null = null
    private levelledS = -Infinity
    private ungatedUntilS = -Infinity
    /** The track before a sample that may have been a press. */
    private before: { timeS: number; metres: number; climbMs: number } | null =
        null

    /** `jumpM` is more than noise can explain between two samples. */
    constructor(
        private readonly smoothingS: number,
        private readonly jumpM: number,
    ) {}

    heightAt(clockS: number): number {
        return this.heightM + this.climbMs * (clockS - this.takenS)
    }

    measure(timeS: number, metres: number): void {
        const gapS = timeS - this.sampleS
        if (gapS <= 0) return
        this.sampleS = timeS
        this.takeBackPress(timeS, metres)
        const dt = timeS - this.takenS
        const jump = metres - this.takenM - this.climbMs * dt
        const allowedM = this.jumpM + SURPRISE_MS * gapS * (1 + gapS)

        if (gapS > RESTART_S) {
            // Until the next samples, the last sink is a better guess than level flight; lift is never guessed.
            this.climbMs = Math.min(0, this.climbMs)
            this.heightM = metres
        } else if (Math.abs(jump) > allowedM && timeS > this.ungatedUntilS) {
            this.jumpS ??= timeS
            if (timeS - this.jumpS < LONGEST_JUMP_S) return
            // One jump straight after another is a slope, such as a spiral dive.
            if (this.jumpS - this.levelledS < 1.5 * gapS)
                this.ungatedUntilS = timeS + 3 * this.smoothingS
            this.levelledS = timeS
            this.heightM = metres
        } else {
            if (Math.abs(jump) > this.jumpM)
                this.before = {
                    timeS: this.takenS,
                    metres: this.heightM,
                    climbMs: this.climbMs,
                }
            // A double pole at 2.15 / T reaches 63 % at T.
            const kept = Math.exp((-2.15 * dt) / this.smoothingS)
            const miss = metres - this.heightAt(timeS)
            this.heightM = metres - kept * kept * miss
            this.climbMs += ((1 - kept) ** 2 * miss) / dt
        }
        this.jumpS = null
        this.takenS = timeS
        this.takenM = metres
    }

    /** One sample of a slow sensor cannot tell a press from a gust. The next can, and the way back is no climb. */
    private takeBackPress(timeS: number, metres: number): void {
        const { before } = this
        this.before = null
        if (!before) return
        const expectedM =
            before.metres + before.climbMs * (timeS - before.timeS)
        if (Math.abs(metres - expectedM) > this.jumpM / 2) return
        this.takenS = before.timeS
        this.heightM = this.takenM = before.metres
        this.climbMs = before.climbMs
    }
}
