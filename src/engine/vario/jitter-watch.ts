/** Of white noise's second differences, about 70 % change sign; of a smooth or interpolated signal's, few do. */
const NOISY_SHARE = 0.35
const MEMORY_SAMPLES = 30
/** The first verdict needs three flips. */
const FIRST_SAMPLES = 4

/**
 * Tells a stale reading from a steady one. A sensor that is known to jitter
 * never gives the same value twice by measuring, while a replayed or coarsely
 * rounded one does whenever nothing moves.
 */
export class JitterWatch {
    private value = NaN
    private change = NaN
    private bend = NaN
    private share = 0
    private count = FIRST_SAMPLES

    /** Wiggles under `floor` are rounding, not noise. */
    constructor(private readonly floor: number) {}

    isStale(value: number): boolean {
        if (value === this.value) return this.share > NOISY_SHARE
        const change = value - this.value
        const bend = change - this.change
        const flipped = bend * this.bend < -this.floor * this.floor
        if (!Number.isNaN(this.bend))
            this.count = Math.min(MEMORY_SAMPLES, this.count + 1)
        this.share += ((flipped ? 1 : 0) - this.share) / this.count
        this.value = value
        this.change = change
        this.bend = bend
        return false
    }
}
