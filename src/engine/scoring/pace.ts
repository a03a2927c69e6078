/** A unit is about one distance calculation; this many take a millisecond on the phone's engine. */
const UNITS_PER_STEP = 3000

/** Loops over fixes go in runs of this length, with a chance to pause between them. */
export const RUN_LENGTH = 2000

/** How far short of the best a route of some length may be, once its search has taken so many steps. */
export type Tolerance = (metres: number, steps: number) => number

/** Counts work, so that nested searches pause at an even pace. */
export class Pace {
    /** Pauses so far: a clock that runs the same on every machine. */
    steps = 0
    private units = 0

    /** Books some work, and says whether it is time to yield. */
    spend(units: number): boolean {
        this.units += units
        if (this.units < UNITS_PER_STEP) return false
        this.units = 0
        this.steps++
        return true
    }
}
