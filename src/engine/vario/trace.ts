export const STEP_HZ = 50
/** Ten seconds: the barometer's longest delay, and a late delivery on top. */
export const SLOTS = 512

/** A running value, with what it was at the last steps. */
export class Trace {
    now = 0
    readonly past = new Float64Array(SLOTS)

    /** The value at a step, which may be fractional. */
    at(step: number): number {
        const whole = Math.floor(step)
        const before = this.past[whole & (SLOTS - 1)]
        const after = this.past[(whole + 1) & (SLOTS - 1)]
        return before + (after - before) * (step - whole)
    }

    /** Sets the values up to `step`, from how many seconds before it they lie. */
    fill(step: number, valueAgo: (agoS: number) => number): void {
        this.now = valueAgo(0)
        for (let back = 0; back < SLOTS; back++)
            this.past[(step - back) & (SLOTS - 1)] = valueAgo(back / STEP_HZ)
    }
}
