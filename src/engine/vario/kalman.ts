/** Real innovations have heavy tails, like Student's t with about this many degrees of freedom. */
const FREEDOM = 8

/** An innovation's part in twice the negative log-likelihood: its square in variances, or less for an outlier. */
export const surprise = (innovation: number, variance: number): number =>
    FREEDOM * Math.log(1 + (innovation * innovation) / (variance * FREEDOM))

/**
 * A linear Kalman filter, whose transition is applied one term at a time. It can run on several series of
 * measurements at once: each has its own copy of the states, and they share the covariance.
 */
export class Kalman {
    /** `states[state][copy]`. */
    readonly states: Float64Array[]
    private readonly covariance: Float64Array
    /** Each state's covariance with the expected measurement. */
    private readonly shared: Float64Array

    constructor(
        private readonly size: number,
        private readonly copies = 1,
    ) {
        this.states = Array.from(
            { length: size },
            () => new Float64Array(copies),
        )
        this.covariance = new Float64Array(size * size)
        this.shared = new Float64Array(size)
    }

    variance(state: number): number {
        return this.covariance[state * (this.size + 1)]
    }

    /** Process noise. */
    widen(state: number, variance: number): void {
        this.covariance[state * (this.size + 1)] += variance
    }

    /** Sets a state anew, unrelated to the others. */
    restart(state: number, value: number, variance: number): void {
        this.scale(state, 0)
        this.states[state].fill(value)
        this.widen(state, variance)
    }

    /** `state *= factor` */
    scale(state: number, factor: number): void {
        this.add(state, factor - 1, state)
    }

    /** `state += factor * other` */
    add(state: number, factor: number, other: number): void {
        const { size, copies, covariance } = this
        if (factor === 0) return
        const to = this.states[state]
        const from = this.states[other]
        for (let copy = 0; copy < copies; copy++)
            to[copy] += factor * from[copy]
        const row = state * size
        const otherRow = other * size
        const variance =
            covariance[row + state] +
            factor *
                (2 * covariance[row + other] +
                    factor * covariance[otherRow + other])
        for (let at = 0; at < size; at++)
            covariance[at * size + state] = covariance[row + at] +=
                factor * covariance[otherRow + at]
        covariance[row + state] = variance
    }

    /** Prepares for a measurement of the states' sum with these weights. Returns the variance of that sum. */
    expect(weights: readonly number[]): number {
        const { size, covariance, shared } = this
        let variance = 0
        shared.fill(0)
        for (let other = 0; other < size; other++)
            if (weights[other] !== 0)
                for (let state = 0; state < size; state++)
                    shared[state] +=
                        weights[other] * covariance[other * size + state]
        for (let state = 0; state < size; state++)
            variance += weights[state] * shared[state]
        return variance
    }

    /** Takes in what `expect` prepared for: each copy's innovation, and the variance of an innovation. */
    correct(innovations: ArrayLike<number>, variance: number): void {
        const { size, copies, covariance, shared } = this
        for (let state = 0; state < size; state++) {
            const gain = shared[state] / variance
            const values = this.states[state]
            for (let copy = 0; copy < copies; copy++)
                values[copy] += gain * innovations[copy]
            for (let other = 0; other <= state; other++)
                covariance[other * size + state] = covariance[
                    state * size + other
                ] -= gain * shared[other]
        }
    }
}
