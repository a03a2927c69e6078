import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { ReachField } from './field'

/** In cells. The outline may lie this far inside the reach, and never outside. */
const TOLERANCE = 1
const CORNERS_PER_STEP = 200

interface Corner {
    x: number
    y: number
}

/** For a border that runs north, east, south or west: the way out of the reach. */
const OUT_X = [-1, 0, 1, 0]
const OUT_Y = [0, -1, 0, 1]

/**
 * The border that runs north from the cell's south-west corner, with the reach on its right. Each cell's side gives a
 * corner, pushed out as far as the fringes that meet there allow.
 */
function* traceBorder(
    field: ReachField,
    start: number,
    seen: Uint8Array,
): Job<Corner[]> {
    const { ways } = field
    const { columns } = field.grid
    // By heading: a step from corner to corner, and the cell ahead on the right.
    const steps = [-columns, 1, columns, -1]
    const ahead = [-columns, 0, -1, -columns - 1]
    const corners: Corner[] = []
    let at = start + columns
    let heading = 0
    let fringe = field.fringeOf(start, OUT_X[0], OUT_Y[0])
    do {
        at += steps[heading]
        if (heading === 0) seen[at] = 1
        const turn = !ways[at + ahead[heading]]
            ? 1
            : ways[at + ahead[(heading + 3) % 4]]
              ? 3
              : 0
        const next = (heading + turn) % 4
        const nextFringe = field.fringeOf(
            at + ahead[next],
            OUT_X[next],
            OUT_Y[next],
        )
        const out =
            turn === 0 ? Math.min(fringe, nextFringe) : turn === 3 ? fringe : 0
        const nextOut = turn === 3 ? nextFringe : 0
        corners.push({
            x: (at % columns) + out * OUT_X[heading] + nextOut * OUT_X[next],
            y:
                ((at / columns) | 0) +
                out * OUT_Y[heading] +
                nextOut * OUT_Y[next],
        })
        heading = next
        fringe = nextFringe
        if (corners.length % CORNERS_PER_STEP === 0) yield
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
        if (checked > 10 * CORNERS_PER_STEP) {
            checked = 0
            yield
        }
    }
    return kept
}

/** The borders of a reach, around it and around the peaks in it. Each ends where it begins. */
export function* outlinesOf(field: ReachField): Job<LatLon[][]> {
    const { ways, grid } = field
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
            const ring = yield* straighten(yield* traceBorder(field, at, seen))
            if (ring.length > 3)
                outlines.push(ring.map(({ x, y }) => grid.pointAt(x, y)))
            yield
        }
        if (row % 8 === 0) yield
    }
    return outlines
}
