import type { Job } from '@vario/engine/job'
import { BORDER, BY_MOVE, MOVES, type ReachField } from './field'

/** The moves that may follow each way of arriving. A sharper turn is made over several cells. */
const NEXT_MOVES = [[0, 0], [0, 0], ...MOVES].map(([x, y]) =>
    [...MOVES.keys()].filter(move => {
        const [dx, dy] = MOVES[move]
        return x * dx + y * dy >= 0.69 * Math.hypot(x, y) * Math.hypot(dx, dy)
    }),
)
/** The same moves in another order lose the same height, and are not worth a second look. */
const LEAST_GAIN_M = 0.01
/** Bounds the queue's length for a very flat glide. */
const MOST_BUCKETS = 2000
const CELLS_PER_STEP = 300
/** A cell in a shadow takes as long as this many in sight. */
const CELL_WORK = 4

/** Dijkstra's search, with its queue in buckets of height lost. */
class Spread {
    readonly buckets: number[][] = []
    private readonly bucketM: number
    private readonly offsets: Int32Array
    private readonly movesM: Float64Array
    /** A knight's move crosses two cells on its way: this one, and the one as far from its end. */
    private readonly crossed: Int32Array

    constructor(private readonly field: ReachField) {
        const { columns } = field.grid
        this.offsets = Int32Array.from(MOVES, ([dx, dy]) => dy * columns + dx)
        this.crossed = Int32Array.from(
            MOVES,
            ([dx, dy]) => ((dy / 2) | 0) * columns + ((dx / 2) | 0),
        )
        this.movesM = Float64Array.from(MOVES, ([dx, dy]) =>
            field.lossOver(dx, dy),
        )
        this.bucketM = Math.max(
            Math.min(...this.movesM),
            Math.abs(field.pilot.altitudeM) / MOST_BUCKETS,
        )
    }

    /** Queues cells that a straight glide reaches. */
    enter(cells: readonly number[]): void {
        const { field, buckets, bucketM } = this
        const { columns } = field.grid
        for (let index = 0; index < cells.length; index++) {
            const cell = cells[index]
            if (field.lossesM[cell] > 0) continue
            const x = cell % columns
            const lossM = field.lossOver(
                x + 0.5 - field.x,
                (cell - x) / columns + 0.5 - field.y,
            )
            field.lossesM[cell] = lossM
            ;(buckets[(lossM / bucketM) | 0] ??= []).push(cell)
        }
    }

    /** Makes the moves from queued cells. */
    leave(cells: readonly number[]): void {
        const { field, buckets, bucketM, offsets, movesM, crossed } = this
        const { grid, ways, lossesM, cornerM } = field
        const { columns, tops } = grid
        const floorM = field.pilot.altitudeM - field.margin.fullM
        const firstCell = BORDER * columns
        const endCell = ways.length - firstCell
        for (let index = 0; index < cells.length; index++) {
            const from = cells[index]
            const fromM = lossesM[from]
            if (fromM === 0) continue
            lossesM[from] = 0
            if (
                (from + BORDER) % columns < 2 * BORDER ||
                from < firstCell ||
                from >= endCell
            ) {
                ways[from] = 0
                continue
            }
            field.work += CELL_WORK
            const moves = NEXT_MOVES[ways[from]]
            for (let next = 0, count = moves.length; next < count; next++) {
                const move = moves[next]
                const to = from + offsets[move]
                const lossM = fromM + movesM[move]
                if (!(lossM + LEAST_GAIN_M < lossesM[to])) continue
                const lowM = floorM - lossM
                if (
                    lowM - cornerM < tops[to] &&
                    !field.clears(to, lossM + cornerM)
                ) {
                    lossesM[to] = lossM
                    continue
                }
                const side = crossed[move]
                if (
                    side !== 0 &&
                    ((lowM < tops[from + side] &&
                        !field.clears(from + side, lossM)) ||
                        (lowM < tops[to - side] &&
                            !field.clears(to - side, lossM)))
                )
                    continue
                ways[to] = BY_MOVE + move
                lossesM[to] = lossM
                ;(buckets[(lossM / bucketM) | 0] ??= []).push(to)
            }
        }
    }
}

function* inSteps(
    cells: readonly number[],
    take: (some: number[]) => void,
): Job<void> {
    // The list may grow meanwhile.
    for (let index = 0; index < cells.length;) {
        const some = cells.slice(index, index + CELLS_PER_STEP)
        index += some.length
        take(some)
        yield
    }
}

/** Marks what is reached by turning: the shadows are entered from their edges, the highest arrival first. */
export function* spread(field: ReachField): Job<void> {
    const search = new Spread(field)
    yield* inSteps(field.edges, cells => search.enter(cells))
    for (let level = 0; level < search.buckets.length; level++)
        yield* inSteps(search.buckets[level] ?? [], cells =>
            search.leave(cells),
        )
}
