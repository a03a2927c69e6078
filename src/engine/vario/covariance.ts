/** The filter's states, in the order of the matrix. */
export const HEIGHT = 0
export const CLIMB = 1
export const BIAS = 2
export const TURN = 3
const SIZE = 4

/** The Kalman filter's covariance of height, climb, accelerometer bias and turn error. */
export class Covariance {
    /** Set by `measure`. */
    readonly gain = new Float64Array(SIZE)
    private readonly cells = new Float64Array(SIZE * SIZE)

    variance(state: number): number {
        return this.cells[state * (SIZE + 1)]
    }

    widen(state: number, variance: number): void {
        this.cells[state * (SIZE + 1)] += variance
    }

    /** Makes a state unrelated to the others. */
    restart(state: number, variance: number): void {
        for (let other = 0; other < SIZE; other++)
            this.cells[state * SIZE + other] = this.cells[
                other * SIZE + state
            ] = 0
        this.widen(state, variance)
    }

    /** Lets `dt` pass, in which a turn error of 1 would have given `turn` m/s of false climb. */
    predict(dt: number, turn: number, climbVariance: number): void {
        for (let line = 0; line < SIZE; line++) this.carry(line, SIZE, dt, turn)
        for (let line = 0; line < SIZE; line++)
            this.carry(line * SIZE, 1, dt, turn)
        const { cells } = this
        cells[0] += (climbVariance * dt * dt) / 3
        cells[1] += (climbVariance * dt) / 2
        cells[SIZE] += (climbVariance * dt) / 2
        cells[SIZE + 1] += climbVariance
    }

    /** Takes in a measurement of height with this variance. */
    measure(variance: number): void {
        const { cells, gain } = this
        const total = cells[0] + variance
        for (let row = 0; row < SIZE; row++) gain[row] = cells[row] / total
        for (let row = 0; row < SIZE; row++)
            for (let column = 0; column < SIZE; column++)
                cells[row * SIZE + column] -= gain[row] * gain[column] * total
    }

    /** Applies the state transition to one row or column. */
    private carry(
        first: number,
        stride: number,
        dt: number,
        turn: number,
    ): void {
        const { cells } = this
        const climb = first + CLIMB * stride
        const lost =
            cells[first + BIAS * stride] * dt +
            cells[first + TURN * stride] * turn
        cells[first] += (cells[climb] - lost / 2) * dt
        cells[climb] -= lost
    }
}
