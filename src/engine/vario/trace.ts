export const STEP_HZ = 50
/** Ten seconds: the barometer's longest delay, and a late delivery on top. */
const SLOTS = 512

/** A running value, with what it was at the last steps. */
export class Trace {
    now = 0
    protected readonly past = new Float64Array(SLOTS)

    record(step: number, value: number): void {
        this.past[step & (SLOTS - 1)] = this.now = value
    }

    /** The value at a time up to that of the last step. */
    at(timeS: number): number {
        const step = timeS * STEP_HZ
        const whole = Math.floor(step)
        const before = this.past[whole & (SLOTS - 1)]
        const after = this.past[(whole + 1) & (SLOTS - 1)]
        return before + (after - before) * (step - whole)
    }

    /** Sets the values up to `step`, from how many seconds before it they lie. */
    fill(step: number, valueAgo: (agoS: number) => number): void {
        for (let back = SLOTS - 1; back >= 0; back--)
            this.record(step - back, valueAgo(back / STEP_HZ))
    }
}

/** The integral of a value over the steps. */
export class Integral extends Trace {
    add(step: number, value: number): void {
        this.past[step & (SLOTS - 1)] = this.now += value / STEP_HZ
    }

    between(fromS: number, toS: number): number {
        return this.at(toS) - this.at(fromS)
    }
}
