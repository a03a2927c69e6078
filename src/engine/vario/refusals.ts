/** A miss is judged by how it went on over this time, which outlasts a tap. */
const WATCH_S = 2
/** Pressure that fits no pattern for this long means that the filter is lost. */
const LONGEST_S = 6
/** A change within this share of the gate is noise. */
const STEADY_SHARE = 0.45

/** Tells, from a run of samples that missed the gate, a press from a new level and from a wrong climb. */
export class Refusals {
    private readonly run: { timeS: number; miss: number }[] = []

    clear(): void {
        this.run.length = 0
    }

    /** Null while it may be a press. Then the rate at which the miss grows, in m/s: 0 for a new level. */
    add(timeS: number, miss: number, gateM: number): number | null {
        const { run } = this
        run.push({ timeS, miss })
        const lastedS = timeS - run[0].timeS
        if (lastedS < WATCH_S) return null
        const before = (agoS: number) =>
            run.filter(each => each.timeS <= timeS - agoS).pop() ?? run[0]
        const first = before(WATCH_S)
        const middle = before(WATCH_S / 2)
        const steadyM = STEADY_SHARE * gateM
        const late = miss - middle.miss
        // The first sample alone proves no slope, as it may have caught half of a jump.
        if (Math.abs(late) < steadyM) return 0
        const slope = late / (timeS - middle.timeS)
        const earlySlope =
            (middle.miss - first.miss) / (middle.timeS - first.timeS)
        // A wrong climb carries the miss away evenly, while a finger comes and goes.
        const even = slope / earlySlope > 1 / 2 && slope / earlySlope < 3
        return (even && slope * miss > 0) || lastedS >= LONGEST_S ? slope : null
    }
}
