import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { RUN_LENGTH } from './pace'

/** So many fixes tell which way a cluster points. A poor guess costs time, never accuracy. */
const AXIS_SAMPLES = 8

/** The fixes of one tree. Each cluster owns a range of it, in flight order. */
interface Roll {
    fixes: Int32Array
    /** Where each lies on its cluster's axis, from the first guess at the centre. */
    alongM: Float64Array
    spare: Int32Array
}

/**
 * Fixes that lie near each other, whenever they were flown, inside a capsule:
 * all that is within `radiusM` of a piece of a line. Grouping by place makes a
 * hundred beats of a ridge no harder than one. Clusters are split on demand.
 */
export class Cluster {
    // NaN, not 0, so that the engine lays these out as fractions from the start.
    /** The centre. */
    x = NaN
    y = NaN
    z = NaN
    /** From the centre to one end of the line. */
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

    private leastM = Infinity
    private mostM = -Infinity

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
        const count = last - first + 1
        const fixes = new Int32Array(count)
        for (let start = 0; start < count; start += 4 * RUN_LENGTH) {
            countUp(
                fixes,
                start,
                Math.min(count, start + 4 * RUN_LENGTH),
                first,
            )
            if (space.pace.spend(Math.min(count, RUN_LENGTH))) yield
        }
        return yield* Cluster.around(space, fixes)
    }

    /** The cluster of some fixes, given in flight order. It reorders the list as it splits. */
    static *around(space: FixSpace, fixes: Int32Array): Job<Cluster> {
        const count = fixes.length
        const roll = {
            fixes,
            alongM: new Float64Array(count),
            spare: new Int32Array(count),
        }
        const cluster = new Cluster(roll, 0, count)
        yield* cluster.wrap(space)
        return cluster
    }

    /** Two clusters as one, without touching their fixes. All of `earlier` was flown before `later`. */
    static join(earlier: Cluster, later: Cluster): Cluster {
        const fixes = Int32Array.of(earlier.first, later.last)
        const both = new Cluster({ ...earlier.roll, fixes }, 0, 2)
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
        if (this.mostM - this.leastM < 1e-6) cut = (start + end) >> 1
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
        const { fixes, alongM, spare } = this.roll
        const middleM = (this.leastM + this.mostM) / 2
        let spared = from - cut
        for (let at = from; at < to; at++) {
            if (alongM[at] < middleM) fixes[cut++] = fixes[at]
            else spare[spared++] = fixes[at]
        }
        return cut
    }

    private *wrap(space: FixSpace): Job<void> {
        this.aim(space)
        for (let from = this.start; from < this.end; from += RUN_LENGTH) {
            const to = Math.min(this.end, from + RUN_LENGTH)
            this.measure(space, from, to)
            if (space.pace.spend(to - from + 30)) yield
        }
        this.fit()
    }

    /** Guesses the centre, and leaves the direction of the axis in the half vector. */
    private aim({ x, y, z }: FixSpace): void {
        const { fixes } = this.roll
        const { start, end, first } = this
        const step = Math.ceil((end - start) / AXIS_SAMPLES)
        let sumX = 0
        let sumY = 0
        let sumZ = 0
        let samples = 0
        for (let at = start + (step >> 1); at < end; at += step, samples++) {
            sumX += x[fixes[at]] - x[first]
            sumY += y[fixes[at]] - y[first]
            sumZ += z[fixes[at]] - z[first]
        }
        const cx = (this.x = x[first] + sumX / samples)
        const cy = (this.y = y[first] + sumY / samples)
        const cz = (this.z = z[first] + sumZ / samples)

        // Offsets from the centre, each turned to point the way of their sum so far.
        sumX = sumY = sumZ = 0
        for (let at = start + (step >> 1); at < end; at += step) {
            const dx = x[fixes[at]] - cx
            const dy = y[fixes[at]] - cy
            const dz = z[fixes[at]] - cz
            const square = dx * dx + dy * dy + dz * dz
            const weight =
                dx * sumX + dy * sumY + dz * sumZ < 0 ? -square : square
            sumX += weight * dx
            sumY += weight * dy
            sumZ += weight * dz
        }
        const length = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ)
        this.halfX = length > 0 ? sumX / length : 1
        this.halfY = length > 0 ? sumY / length : 0
        this.halfZ = length > 0 ? sumZ / length : 0
        this.radiusM = 0
    }

    private measure({ x, y, z }: FixSpace, from: number, to: number): void {
        const { fixes, alongM } = this.roll
        const { x: cx, y: cy, z: cz, halfX, halfY, halfZ } = this
        let { leastM, mostM } = this
        let widest = this.radiusM * this.radiusM
        for (let at = from; at < to; at++) {
            const fix = fixes[at]
            const dx = x[fix] - cx
            const dy = y[fix] - cy
            const dz = z[fix] - cz
            const along = (alongM[at] = dx * halfX + dy * halfY + dz * halfZ)
            const across = dx * dx + dy * dy + dz * dz - along * along
            if (along < leastM) leastM = along
            if (along > mostM) mostM = along
            if (across > widest) widest = across
        }
        this.leastM = leastM
        this.mostM = mostM
        this.radiusM = Math.sqrt(widest)
    }

    private fit(): void {
        const middleM = (this.leastM + this.mostM) / 2
        const halfM = (this.mostM - this.leastM) / 2
        this.x += middleM * this.halfX
        this.y += middleM * this.halfY
        this.z += middleM * this.halfZ
        this.halfX *= halfM
        this.halfY *= halfM
        this.halfZ *= halfM
        this.sizeM = this.first === this.last ? -1 : halfM + this.radiusM
    }
}

const countUp = (
    list: Int32Array,
    from: number,
    to: number,
    offset: number,
): void => {
    for (let at = from; at < to; at++) list[at] = offset + at
}

/** No fix of `a` has a shorter chord than this to a fix of `b`. It may be negative. */
export const leastChord = (a: Cluster, b: Cluster): number => {
    const dx = a.x - b.x
    const dy = a.y - b.y
    const dz = a.z - b.z
    const square = dx * dx + dy * dy + dz * dz
    if (square === 0) return -a.radiusM - b.radiusM
    const leanA = dx * a.halfX + dy * a.halfY + dz * a.halfZ
    const leanB = dx * b.halfX + dy * b.halfY + dz * b.halfZ
    const clear =
        square - (leanA < 0 ? -leanA : leanA) - (leanB < 0 ? -leanB : leanB)
    return clear / Math.sqrt(square) - a.radiusM - b.radiusM
}
