import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { RUN_LENGTH } from './pace'

/**
 * A part of the track, stood in for by the straight line between its ends. A
 * point that only ever moves forward on that line can stay within `slackM` of
 * the pilot, so no path gains more than that per leg by using the fixes inside.
 */
export class Shortcut {
    slackM = 0
    halves: [Shortcut, Shortcut] | null = null

    /** The fix that strays farthest, where it is best to split. */
    private corner: number
    private cornerSquare = -1
    private worstSquare = 0
    private progressM = 0

    private constructor(
        readonly from: number,
        readonly to: number,
    ) {
        this.corner = from
    }

    static *between(space: FixSpace, from: number, to: number): Job<Shortcut> {
        const shortcut = new Shortcut(from, to)
        for (let start = from + 1; start < to; start += RUN_LENGTH) {
            const end = Math.min(to, start + RUN_LENGTH)
            shortcut.measure(space, start, end)
            if (space.pace.spend(end - start + 10)) yield
        }
        return shortcut
    }

    /** Only for a shortcut with slack. */
    *split(space: FixSpace): Job<[Shortcut, Shortcut]> {
        this.halves = [
            yield* Shortcut.between(space, this.from, this.corner),
            yield* Shortcut.between(space, this.corner, this.to),
        ]
        return this.halves
    }

    private measure({ x, y, z }: FixSpace, start: number, end: number): void {
        const { from, to } = this
        const ox = x[from]
        const oy = y[from]
        const oz = z[from]
        let ux = x[to] - ox
        let uy = y[to] - oy
        let uz = z[to] - oz
        const lengthM = Math.sqrt(ux * ux + uy * uy + uz * uz)
        const scale = lengthM > 0 ? 1 / lengthM : 0
        ux *= scale
        uy *= scale
        uz *= scale
        // A corner near an end would make the tree deep, and building it quadratic.
        const margin = (to - from) >> 3
        const earliest = from + margin
        const latest = to - margin

        let { progressM, worstSquare, cornerSquare, corner } = this
        for (let fix = start; fix < end; fix++) {
            let dx = x[fix] - ox
            let dy = y[fix] - oy
            let dz = z[fix] - oz
            const alongM = dx * ux + dy * uy + dz * uz
            if (alongM > progressM)
                progressM = alongM < lengthM ? alongM : lengthM
            dx -= progressM * ux
            dy -= progressM * uy
            dz -= progressM * uz
            const square = dx * dx + dy * dy + dz * dz
            if (square > worstSquare) worstSquare = square
            if (square > cornerSquare && fix >= earliest && fix <= latest) {
                cornerSquare = square
                corner = fix
            }
        }
        this.progressM = progressM
        this.worstSquare = worstSquare
        this.cornerSquare = cornerSquare
        this.corner = corner
        this.slackM = Math.sqrt(worstSquare)
    }
}
