import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import { getsThrough } from './exact'
import { BORDER, type ReachField, STRAIGHT } from './field'

/** A pilot on a slope is lower than the top of the cells around. This many are crossed on the true ground instead. */
const NEAR_CELLS = 2
const NEAR_RAYS = 16

/** Part of a quarter of the compass, as slopes against its axis. */
interface Beam {
    from: number
    to: number
}

const clearsAround = (field: ReachField): boolean => {
    const { columns, rows } = field.grid
    const x = field.x | 0
    const y = field.y | 0
    if (Math.min(x, y, columns - 1 - x, rows - 1 - y) < NEAR_CELLS) return false
    for (let j = y - NEAR_CELLS; j <= y + NEAR_CELLS; j++)
        for (let i = x - NEAR_CELLS; i <= x + NEAR_CELLS; i++)
            if (
                !field.clears(
                    j * columns + i,
                    field.worstCornerM(i + 0.5 - field.x, j + 0.5 - field.y),
                )
            )
                return false
    return true
}

/** One quarter of the compass, swept outwards a line of cells at a time. */
class Quarter {
    /** The pilot's place along the axis and across it. */
    private readonly along: number
    private readonly across: number
    private readonly step: number
    /** The first line that casts shadows. */
    private readonly firstFar: number

    constructor(
        private readonly field: ReachField,
        private readonly dx: number,
        private readonly dy: number,
    ) {
        this.along = dx ? field.x : field.y
        this.across = dx ? field.y : field.x
        this.step = dx + dy
        this.firstFar = (this.along | 0) + this.step * (NEAR_CELLS + 1)
    }

    /** The beams in which a glide gets past the near cells, over the true ground. */
    *beamsOut(store: ElevationStore): Job<Beam[]> {
        const { field, dx, dy } = this
        const depth = this.depthOf(this.firstFar) - 0.5
        const beams: Beam[] = []
        let beam: Beam | null = null
        for (let ray = 0; ray <= NEAR_RAYS; ray++) {
            const slope = (2 * ray) / NEAR_RAYS - 1
            const eastM = (dx || slope) * depth * field.grid.cellWidthM
            const northM = -(dy || slope) * depth * field.grid.cellHeightM
            if (!(yield* getsThrough(store, field, field.pilot, eastM, northM)))
                beam = null
            else if (beam) beam.to = slope
            else beams.push((beam = { from: slope, to: slope }))
            yield
        }
        return beams.filter(({ from, to }) => to > from)
    }

    *sweep(start: Beam[]): Job<void> {
        const { columns, rows } = this.field.grid
        const end = (this.dx ? columns : rows) - BORDER
        let beams = start
        for (
            let line = this.along | 0;
            beams.length > 0 && line >= BORDER && line < end;
            line += this.step
        ) {
            if (this.depthOf(line) < 0) continue
            const next: Beam[] = []
            for (let beam = 0; beam < beams.length; beam++)
                this.cross(line, beams[beam], next)
            beams = next
            if (line % 2 === 0) yield
        }
    }

    private depthOf(line: number): number {
        return this.step * (line + 0.5 - this.along)
    }

    /** Marks the cells of a line that a beam reaches, and adds what is left of the beam to `next`. */
    private cross(line: number, { from, to }: Beam, next: Beam[]): void {
        const { field, dx, across, step } = this
        const { grid, ways, lossesM, edges, cornerM } = field
        const { columns, tops } = grid
        const floorM = field.pilot.altitudeM - field.margin.fullM - cornerM
        const stride = dx ? columns : 1
        const end = (dx ? grid.rows : columns) - BORDER
        const nextM = dx ? field.lossOver(0, 1) : field.lossOver(1, 0)
        const depth = this.depthOf(line)
        const near = depth - 0.5
        const far = depth + 0.5
        const first = Math.floor(across + from * (from < 0 ? far : near))
        const last = Math.floor(across + to * (to > 0 ? far : near))
        const firstSeen = across + from * depth - 0.5
        const lastSeen = across + to * depth - 0.5

        let open = from
        let lowM = -Infinity
        // The cell in sight that the present run of them has come to.
        let seen = 0
        let cell = line * (dx ? 1 : columns) + first * stride
        for (let place = first; place <= last; place++, cell += stride) {
            let isCleared = place >= BORDER && place < end
            // Far above the ground, a bound on the loss will do.
            lowM -= nextM
            if (isCleared && !(lowM >= tops[cell])) {
                const x = dx ? step * depth : place + 0.5 - across
                const y = dx ? place + 0.5 - across : step * depth
                const lossM = field.lossOver(x, y)
                lowM = floorM - lossM
                isCleared =
                    lowM >= tops[cell] ||
                    field.clears(cell, lossM + cornerM) ||
                    (field.clears(cell, lossM) &&
                        field.clears(cell, field.worstCornerM(x, y)))
            }
            if (isCleared) {
                if (place < firstSeen || place > lastSeen) continue
                ways[cell] = STRAIGHT
                lossesM[cell] = 0
                if (!seen) edges.push(cell)
                seen = cell
                continue
            }
            if (seen) edges.push(seen)
            seen = 0
            if (step * (line - this.firstFar) < 0) continue
            const aside = place + 0.5 - across
            const shadeFrom = (aside - 0.5) / (aside < 0.5 ? near : far)
            const shadeTo = (aside + 0.5) / (aside > -0.5 ? near : far)
            if (shadeFrom > open && open < to)
                next.push({ from: open, to: Math.min(to, shadeFrom) })
            if (shadeTo > open) open = shadeTo
        }
        if (seen) edges.push(seen)
        if (open < to) next.push({ from: open, to })
    }
}

/** Marks what a straight glide reaches. Each cell that is in the way casts a shadow. */
export function* sweep(store: ElevationStore, field: ReachField): Job<void> {
    const isClose = !clearsAround(field)
    for (const [dx, dy] of [
        [1, 0],
        [-1, 0],
        [0, 1],
        [0, -1],
    ]) {
        const quarter = new Quarter(field, dx, dy)
        yield* quarter.sweep(
            isClose ? yield* quarter.beamsOut(store) : [{ from: -1, to: 1 }],
        )
    }
}
