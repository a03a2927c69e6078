import { EARTH_RADIUS_M } from '@vario/engine/geo/sphere'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'

export interface Path {
    /** In flight order. A fix may repeat. */
    fixes: number[]
    metres: number
}

export const LEGS = 4

/** A path, held by its last point. */
interface Way {
    fix: number
    metres: number
    before: Way | null
}

/** For each direction, the way with some number of legs that is best to go on from in that direction. */
interface Rose {
    ways: Way[]
    /** Its length, less how far in that direction it ends. */
    leadsM: Float64Array
}

const { asin, cos, sin } = Math

/**
 * A nearly longest path, found fix by fix at a cost that no track can raise.
 * Only the best way for each direction of a compass is kept. A leg is at most
 * half a division off one of them, and the path loses only the cosine of that.
 */
export class CompassPath {
    private readonly cosines: Float64Array
    private readonly sines: Float64Array
    /** How far the present fix lies from take-off in each direction. */
    private readonly alongM: Float64Array
    private readonly roses: Rose[]
    private longest: Way | null = null

    /** The path falls short of the longest by at most `share` of its length. */
    constructor(
        private readonly space: FixSpace,
        private readonly isFromTakeOff: boolean,
        share: number,
    ) {
        const count = Math.ceil(Math.PI / Math.acos(1 - share))
        const angles = new Float64Array(count).map(
            (_, at) => (2 * Math.PI * at) / count,
        )
        this.cosines = angles.map(cos)
        this.sines = angles.map(sin)
        this.alongM = new Float64Array(count)
        this.roses = Array.from({ length: LEGS }, () => ({
            ways: Array<Way>(count),
            leadsM: new Float64Array(count).fill(-Infinity),
        }))
    }

    get path(): Path {
        const fixes: number[] = []
        for (let way = this.longest; way; way = way.before)
            fixes.unshift(way.fix)
        return { fixes, metres: this.longest?.metres ?? 0 }
    }

    /** The length that the path would have after some later fixes, which are not taken in. */
    metresAfter(fixes: readonly number[]): number {
        const roses = this.roses.map(({ ways, leadsM }) => ({
            ways: ways.slice(),
            leadsM: leadsM.slice(),
        }))
        return Math.max(
            this.longest?.metres ?? 0,
            ...fixes.map(fix => this.longestTo(fix, roses).metres),
        )
    }

    /** Takes in the fixes from `first` to `last`, which follow all earlier ones. */
    *add(first: number, last: number): Job<void> {
        for (let fix = first; fix <= last; fix++) {
            const way = this.longestTo(fix, this.roses)
            if (!this.longest || way.metres > this.longest.metres)
                this.longest = way
            if (this.space.pace.spend(2 * this.alongM.length)) yield
        }
    }

    private longestTo(fix: number, roses: readonly Rose[]): Way {
        this.project(fix)
        const isBarred = this.isFromTakeOff && fix > 0
        let way: Way = { fix, metres: isBarred ? -Infinity : 0, before: null }
        for (const rose of roses) way = this.goOn(rose, way)
        return way
    }

    /** Each direction leads to a point a quarter of the earth from take-off, so that distances towards it are true. */
    private project(fix: number): void {
        const { alongM, cosines, sines } = this
        const { x, y, z } = this.space
        const lon = Math.atan2(y[0], x[0])
        const east = (y[fix] * cos(lon) - x[fix] * sin(lon)) / EARTH_RADIUS_M
        const outM = x[fix] * cos(lon) + y[fix] * sin(lon)
        const north =
            (z[fix] * Math.hypot(x[0], y[0]) - outM * z[0]) /
            EARTH_RADIUS_M ** 2
        for (let at = alongM.length - 1; at >= 0; at--)
            alongM[at] =
                EARTH_RADIUS_M * asin(north * cosines[at] + east * sines[at])
    }

    /** Offers a way to a rose, and returns the longest to the same fix with a leg more. */
    private goOn({ ways, leadsM }: Rose, way: Way): Way {
        const { alongM } = this
        const { fix, metres } = way
        let mostM = -Infinity
        let best = 0
        for (let at = alongM.length - 1; at >= 0; at--) {
            const along = alongM[at]
            let reachM = leadsM[at] + along
            if (metres > reachM) {
                reachM = metres
                leadsM[at] = metres - along
                ways[at] = way
            }
            if (reachM > mostM) {
                mostM = reachM
                best = at
            }
        }
        const before = ways[best]
        return {
            fix,
            metres: before.metres + this.space.metres(before.fix, fix),
            before,
        }
    }
}
