import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { RUN_LENGTH } from './pace'
import { type Capsule, CapsuleFitter } from './capsule'

let clustersMade = 0

/** The fixes of one tree. Each cluster owns a range of the list, in flight order. */
interface Roll {
    fixes: Int32Array
    spare: Int32Array
    fitter: CapsuleFitter
}

const countUp = (
    list: Int32Array,
    from: number,
    to: number,
    offset: number,
): void => {
    for (let at = from; at < to; at++) list[at] = offset + at
}

/**
 * Fixes that lie near each other, whenever they were flown, and a capsule that
 * holds them. Grouping by place makes a hundred beats of a ridge no harder than
 * one. Clusters are split on demand, by one search at a time.
 */
export class Cluster implements Capsule {
    readonly id = ++clustersMade
    x = NaN
    y = NaN
    z = NaN
    halfX = NaN
    halfY = NaN
    halfZ = NaN
    radiusM = NaN
    /** From the centre to the farthest point of the capsule; -1 for a single fix. */
    sizeM = NaN
    /** The earliest fix, the latest, and one between. */
    readonly first: number
    readonly last: number
    readonly sample: number
    low: Cluster | null = null
    high: Cluster | null = null

    /** Where to cut the axis; NaN if all fixes lie at one place on it. */
    private cutM = NaN

    private constructor(
        private readonly roll: Roll,
        private readonly start: number,
        private readonly end: number,
    ) {
        this.first = roll.fixes[start]
        this.last = roll.fixes[end - 1]
        this.sample = roll.fixes[(start + end) >> 1]
    }

    /** The cluster of the fixes from `first` to `last`. */
    static *of(space: FixSpace, first: number, last: number): Job<Cluster> {
        const fixes = new Int32Array(last - first + 1)
        for (let from = 0; from < fixes.length; from += RUN_LENGTH) {
            const to = Math.min(fixes.length, from + RUN_LENGTH)
            countUp(fixes, from, to, first)
            if (space.pace.spend((to - from) >> 2)) yield
        }
        return yield* Cluster.around(space, fixes)
    }

    /** The cluster of some fixes, given in flight order. It reorders the list as it splits. */
    static *around(space: FixSpace, fixes: Int32Array): Job<Cluster> {
        const roll = {
            fixes,
            spare: new Int32Array(fixes.length),
            fitter: new CapsuleFitter(space, fixes),
        }
        const cluster = new Cluster(roll, 0, fixes.length)
        yield* cluster.wrap(space)
        return cluster
    }

    /** Two clusters as one, without touching their fixes. All of `earlier` was flown before `later`. */
    static join(earlier: Cluster, later: Cluster): Cluster {
        const { spare, fitter } = earlier.roll
        const both = new Cluster(
            { fixes: Int32Array.of(earlier.first, later.last), spare, fitter },
            0,
            2,
        )
        const apartM = Math.hypot(
            later.x - earlier.x,
            later.y - earlier.y,
            later.z - earlier.z,
        )
        both.x = earlier.x
        both.y = earlier.y
        both.z = earlier.z
        both.halfX = both.halfY = both.halfZ = 0
        both.sizeM = both.radiusM = Math.max(
            earlier.sizeM,
            apartM + Math.max(0, later.sizeM),
        )
        both.low = earlier
        both.high = later
        return both
    }

    /** Its fixes, in flight order until it is split. Not for a joined cluster. */
    get members(): Int32Array {
        return this.roll.fixes.subarray(this.start, this.end)
    }

    /** Sets `low` and `high`, cutting across the middle of the axis. Not for a single fix. */
    *split(space: FixSpace): Job<void> {
        const { roll, start, end } = this
        let cut = start
        if (Number.isNaN(this.cutM)) cut = (start + end) >> 1
        else {
            for (let from = start; from < end; from += RUN_LENGTH) {
                const to = Math.min(end, from + RUN_LENGTH)
                cut = this.sortOut(from, to, cut)
                if (space.pace.spend((to - from) >> 1)) yield
            }
            roll.fixes.set(roll.spare.subarray(0, end - cut), cut)
        }
        const low = new Cluster(roll, start, cut)
        const high = new Cluster(roll, cut, end)
        yield* low.wrap(space)
        yield* high.wrap(space)
        this.low = low
        this.high = high
    }

    /** Moves the fixes of the low half up to `cut`, and the others to the spare list. */
    private sortOut(from: number, to: number, cut: number): number {
        const { fixes, spare } = this.roll
        const { alongM } = this.roll.fitter
        const { cutM } = this
        let spared = from - cut
        for (let at = from; at < to; at++) {
            if (alongM[at] < cutM) fixes[cut++] = fixes[at]
            else spare[spared++] = fixes[at]
        }
        return cut
    }

    /** One or two fixes lie on a line, which needs no fitting. */
    private span(space: FixSpace): void {
        const { first, last } = this
        const { x, y, z } = space
        this.x = x[first] + (this.halfX = (x[last] - x[first]) / 2)
        this.y = y[first] + (this.halfY = (y[last] - y[first]) / 2)
        this.z = z[first] + (this.halfZ = (z[last] - z[first]) / 2)
        this.radiusM = 0
        this.sizeM = first === last ? -1 : space.chord(first, last) / 2
    }

    private *wrap(space: FixSpace): Job<void> {
        const { pace } = space
        const { start, end } = this
        const { fitter } = this.roll
        if (end - start <= 2) return this.span(space)
        fitter.aim(start, end)
        for (
            let pass = 0;
            pass === 0 || (pass === 1 && fitter.aimsAgain());
            pass++
        ) {
            for (let from = start; from < end; from += RUN_LENGTH) {
                const to = Math.min(end, from + RUN_LENGTH)
                fitter.measure(from, to)
                if (pace.spend(to - from + 30)) yield
            }
        }
        for (let from = start; from < end; from += RUN_LENGTH) {
            const to = Math.min(end, from + RUN_LENGTH)
            fitter.trim(from, to)
            if (pace.spend((to - from) >> 2)) yield
        }
        this.sizeM = fitter.shape(this)
        if (fitter.frontM - fitter.backM > 1e-6)
            this.cutM = (fitter.frontM + fitter.backM) / 2
    }
}
