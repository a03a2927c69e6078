/** A middling phone's, until this one's is measured. */
const FIRST_SD_M = 0.15
/** The air around a phone is never stiller than this. */
const LEAST_SD_M = 0.02
const MEMORY_SAMPLES = 100
/** Phone barometers' noise has forgotten its past after this long. */
const UNRELATED_S = 0.8
const MAX_CORRELATION = 0.7

/**
 * Measures the barometer's noise from differences between the filter's misses.
 * A slow error of the filter cancels in them, so it is not taken for noise.
 */
export class BaroNoise {
    /** Half the mean squared difference, between neighbours and between unrelated samples. */
    private near = FIRST_SD_M ** 2
    private far = FIRST_SD_M ** 2
    private count = 2
    private readonly recent: { timeS: number; miss: number }[] = []

    /** Of one sample. */
    get variance(): number {
        return Math.max(this.far, LEAST_SD_M ** 2)
    }

    /** That of white noise which would mislead the filter as much: related samples say less. */
    get whiteVariance(): number {
        const related = 1 - this.near / this.far
        const correlation = Math.max(0, Math.min(MAX_CORRELATION, related || 0))
        return (this.variance * (1 + correlation)) / (1 - correlation)
    }

    /** `share` is the part of the miss's variance that is due to the barometer. */
    add(timeS: number, miss: number, share: number): void {
        const { recent } = this
        while (recent.length > 1 && timeS - recent[1].timeS >= UNRELATED_S)
            recent.shift()
        if (recent.length > 0) {
            this.count = Math.min(MEMORY_SAMPLES, this.count + 1)
            // The cap keeps one odd sample from passing for noise.
            const measure = (other: number): number =>
                Math.min((share * (miss - other) ** 2) / 2, 9 * this.variance)
            const near = measure(recent[recent.length - 1].miss)
            const far = measure(recent[0].miss)
            this.near += (near - this.near) / this.count
            this.far += (far - this.far) / this.count
        }
        recent.push({ timeS, miss })
    }
}
