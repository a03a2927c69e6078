import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { ReachField } from './field'

/** In cells. The outline may lie this far inside the reach, and never outside. */
const TOLERANCE = 1
const CORNERS_PER_STEP = 500

interface Corner {
    x: number
    y: number
}

/** The corners of the border that runs north from the cell's south-west corner, with the reach on its right. */
function* traceBorder(
    ways: Uint8Array,
    columns: number,
    start: number,
    seen: Uint8Array,
): Job<Corner[]> {
    // North, east, south, west: a step from corner to corner, and the cell ahead on the right.
    const steps = [-columns, 1, columns, -1]
    const ahead = [-columns, 0, -1, -columns - 1]
    const corners: Corner[] = []
    let at = start + columns
    let heading = 0
    do {
        at += steps[heading]
        if (heading === 0) seen[at] = 1
        const turn = !ways[at + ahead[heading]]
            ? 1
            : ways[at + ahead[(heading + 3) % 4]]
              ? 3
              : 0
        if (turn === 0) continue
        heading = (heading + turn) % 4
        if (
            corners.push({ x: at % columns, y: (at / columns) | 0 }) %
                CORNERS_PER_STEP ===
            0
        )
            yield
    } while (at !== start + columns || heading !== 0)
    return corners
}

/** Douglas and Peucker's method, but with no short cut that leaves the reach. */
function* straighten(corners: Corner[]): Job<Corner[]> {
    const ring = [...corners, corners[0]]
    const kept = [ring[0]]
    const ends = [corners.length, corners.length >> 1]
    for (let from = 0, checked = 0; ends.length > 0;) {
        const to = ends[ends.length - 1]
        const { x, y } = ring[from]
        const dx = ring[to].x - x
        const dy = ring[to].y - y
        let inmost = 0
        let outmost = TOLERANCE * Math.sqrt(dx * dx + dy * dy)
        let split = 0
        for (let index = from + 1; index < to; index++) {
            const out = (ring[index].x - x) * dy - (ring[index].y - y) * dx
            if (out < inmost) inmost = out
            else if (inmost === 0 && out > outmost) outmost = out
            else continue
            split = index
        }
        checked += to - from
        if (split) ends.push(split)
        else {
            kept.push(ring[to])
            from = to
            ends.pop()
        }
        if (checked > 4 * CORNERS_PER_STEP) {
            checked = 0
            yield
        }
    }
    return kept
}

/** The borders of a reach, around it and around the peaks in it. Each ends where it begins. */
export function* outlinesOf({ ways, grid }: ReachField): Job<LatLon[][]> {
    const { columns, rows } = grid
    const seen = new Uint8Array(ways.length)
    const outlines: LatLon[][] = []
    for (let row = 1; row < rows - 1; row++) {
        for (
            let at = row * columns + 1, end = at + columns - 1;
            at < end;
            at++
        ) {
            if (!ways[at] || ways[at - 1] || seen[at]) continue
            const ring = yield* straighten(
                yield* traceBorder(ways, columns, at, seen),
            )
            if (ring.length > 3)
                outlines.push(ring.map(({ x, y }) => grid.pointAt(x, y)))
        }
        if (row % 8 === 0) yield
    }
    return outlines
}
