/** Of white noise's second differences, about 70 % change sign; of a smooth or interpolated signal's, few do. */
const NOISY_SHARE = 0.35
const MEMORY_SAMPLES = 30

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

    /** Wiggles under `floor` are rounding, not noise. */
    constructor(private readonly floor: number) {}

    isStale(value: number): boolean {
        if (value === this.value) return this.share > NOISY_SHARE
        const change = value - this.value
        const bend = change - this.change
        const flipped = bend * this.bend < -this.floor * this.floor
        this.share += ((flipped ? 1 : 0) - this.share) / MEMORY_SAMPLES
        this.value = value
        this.change = change
        this.bend = bend
        return false
    }
}
