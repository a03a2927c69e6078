/** A middling phone's, until this one's is measured. */
const FIRST_SD_M = 0.15
/** The air around a phone is never stiller than this, and an estimate near zero could not grow again. */
const LEAST_SD_M = 0.03
const MEMORY_SAMPLES = 100

/**
 * Measures the barometer's white noise from the differences between successive innovations.
 * A slow error of the filter cancels in them, so it is not taken for noise.
 */
export class BaroNoise {
    variance = FIRST_SD_M ** 2
    private count = 2
    private last = 0

    /** `share` is the part of the innovation's variance that is due to this noise. */
    add(innovation: number, share: number): void {
        const seen = (share * (innovation - this.last) ** 2) / 2
        this.last = innovation
        this.count = Math.min(MEMORY_SAMPLES, this.count + 1)
        this.variance = Math.max(
            LEAST_SD_M ** 2,
            this.variance + (seen - this.variance) / this.count,
        )
    }
}
