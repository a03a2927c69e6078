/** Seeded noise (xorshift32), cheap enough to draw several times per sample. */
export class Random {
    private state: number

    constructor(seed: number) {
        // Neighbouring seeds would start alike, and the state must not be 0.
        this.state = Math.imul(seed + 1, 0x9e3779b1) || 1
        for (let i = 0; i < 8; i++) this.bits()
    }

    between(low: number, high: number): number {
        return low + ((high - low) * this.bits()) / 2 ** 32
    }

    /** As likely in each octave of the range. */
    logBetween(low: number, high: number): number {
        return low * (high / low) ** this.between(0, 1)
    }

    /** Close to a standard normal: the sum of four random bytes, centred and scaled. */
    normal(): number {
        const bits = this.bits()
        const sum =
            (bits & 255) +
            ((bits >>> 8) & 255) +
            ((bits >>> 16) & 255) +
            (bits >>> 24)
        return (sum - 510) / 147.8
    }

    private bits(): number {
        let x = this.state
        x ^= x << 13
        x ^= x >>> 17
        x ^= x << 5
        this.state = x
        return x >>> 0
    }
}

/** Noise of a given standard deviation that forgets its past in `tauS`. */
export class Wander {
    private value: number
    private readonly kept: number
    private readonly fresh: number

    constructor(
        private readonly random: Random,
        sd: number,
        tauS: number,
        stepS: number,
    ) {
        this.value = sd * random.normal()
        this.kept = Math.exp(-stepS / tauS)
        this.fresh = sd * Math.sqrt(1 - this.kept ** 2)
    }

    next(): number {
        this.value = this.kept * this.value + this.fresh * this.random.normal()
        return this.value
    }
}

/** A damped oscillator that noise keeps swinging, with a given standard deviation. */
export class Sway {
    value = 0
    rate = 0
    private readonly omega: number

    constructor(
        private readonly random: Random,
        private readonly sd: number,
        periodS: number,
        private readonly damping: number,
        private readonly stepS: number,
    ) {
        this.omega = (2 * Math.PI) / periodS
    }

    next(): number {
        const { omega, damping, stepS } = this
        const kick = 2 * this.sd * Math.sqrt(damping * omega ** 3 * stepS)
        this.rate +=
            kick * this.random.normal() -
            (2 * damping * this.rate + omega * this.value) * omega * stepS
        return (this.value += this.rate * stepS)
    }
}
