import { Cluster } from './cluster'
import { EARTH_RADIUS_M } from '@vario/engine/geo/sphere'
import type { Job } from '@vario/engine/job'
import { type FixSpace, type Vector, arcOver } from './fix-space'

/** Up to so many candidates are simply compared one by one, which is all that a real flight needs. */
const PLAIN_LIMIT = 100
const GROUP_SIZE = 12
/** Only a drawn figure, such as a perfect line, leaves this many candidates, nearly all of them ties. */
const CROWD = 2000
/** In a crowd, legs within this are a tie: four of them stay under what an IGC file resolves. */
const CROWD_TIE_M = 0.4

/**
 * Candidates that lie together. No path from one of them to a fix is longer
 * than the longest that takes a detour over a waypoint of the group. The middle
 * makes that tight for a crowd of fixes, and the exit for a straight line.
 */
interface Group {
    middle: Vector
    exit: number
    toMiddleM: number
    toExitM: number
    parent: Group | null
    halves: [Group, Group] | null
    positions: number[]
}

/** The candidates that a leg may start from, each with the longest way to it. */
export class Departures {
    /** The position that the last answer of `longestTo` came from. */
    via = 0

    private readonly metres: number[] = []
    private readonly all: number[] = []
    private readonly groupOf = new Map<number, Group>()
    private root: Group | null = null
    private longestM = -Infinity
    private units = 0

    /** `fixes` run forward in time for a `direction` of 1, and backward for -1. */
    constructor(
        private readonly space: FixSpace,
        private readonly fixes: readonly number[],
        private readonly direction: number,
    ) {}

    /** Groups the candidates where there are many: after hours of laps or of standing still. */
    *prepare(): Job<void> {
        if (this.fixes.length <= PLAIN_LIMIT) return
        const fixes = Int32Array.from(this.fixes)
        if (this.direction < 0) fixes.reverse()
        this.root = yield* this.group(
            yield* Cluster.around(this.space, fixes),
            null,
        )
    }

    /** Makes the next candidate usable. */
    add(position: number, metres: number): void {
        this.metres.push(metres)
        const fix = this.fixes[position]
        const own = this.groupOf.get(fix)
        ;(own?.positions ?? this.all).push(position)
        for (let group = own ?? null; group; group = group.parent) {
            group.toMiddleM = Math.max(
                group.toMiddleM,
                metres + this.space.metresFrom(group.middle, fix),
            )
            group.toExitM = Math.max(
                group.toExitM,
                metres + this.space.metres(fix, group.exit),
            )
            this.units += 3
        }
    }

    longestTo(fix: number): number {
        this.longestM = -Infinity
        if (this.metres.length === 0) return this.longestM
        // The last answer is a good guess.
        this.longestM =
            this.metres[this.via] + this.space.metres(this.fixes[this.via], fix)
        if (this.root) this.descend(this.root, fix)
        else this.compare(this.all, fix)
        return this.longestM
    }

    isPauseDue(): boolean {
        const units = this.units + 2
        this.units = 0
        return this.space.pace.spend(units)
    }

    private compare(positions: readonly number[], fix: number): void {
        const { fixes, metres } = this
        const { x, y, z, arcGrowth } = this.space
        const toX = x[fix]
        const toY = y[fix]
        const toZ = z[fix]
        let { longestM } = this
        for (let at = positions.length - 1; at >= 0; at--) {
            const position = positions[at]
            const from = fixes[position]
            const dx = x[from] - toX
            const dy = y[from] - toY
            const dz = z[from] - toZ
            const square = dx * dx + dy * dy + dz * dz
            // Most candidates fall short, which shows without a square root.
            const neededM = (longestM - metres[position]) / arcGrowth
            if (neededM > 0 && square <= neededM * neededM) continue
            const totalM = metres[position] + arcOver(Math.sqrt(square))
            if (totalM <= longestM) continue
            this.longestM = longestM = totalM
            this.via = position
        }
        this.units += positions.length >> 1
    }

    private descend(group: Group, fix: number): void {
        const enoughM =
            this.longestM + (this.fixes.length > CROWD ? CROWD_TIE_M : 1e-6)
        this.units += 3
        if (
            group.toMiddleM + this.space.metresFrom(group.middle, fix) <=
            enoughM
        )
            return
        if (group.toExitM + this.space.metres(group.exit, fix) <= enoughM)
            return
        if (!group.halves) return this.compare(group.positions, fix)
        this.descend(group.halves[0], fix)
        this.descend(group.halves[1], fix)
    }

    private *group(cluster: Cluster, parent: Group | null): Job<Group> {
        const { x, y, z } = cluster
        const lift = EARTH_RADIUS_M / Math.hypot(x, y, z)
        const group: Group = {
            middle: { x: x * lift, y: y * lift, z: z * lift },
            exit: this.direction > 0 ? cluster.last : cluster.first,
            toMiddleM: -Infinity,
            toExitM: -Infinity,
            parent,
            halves: null,
            positions: [],
        }
        if (cluster.members.length > GROUP_SIZE)
            yield* cluster.split(this.space)
        if (cluster.low && cluster.high)
            group.halves = [
                yield* this.group(cluster.low, group),
                yield* this.group(cluster.high, group),
            ]
        else cluster.members.forEach(fix => this.groupOf.set(fix, group))
        return group
    }
}
