import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Job } from '@vario/engine/job'
import { getsThrough } from './exact'
import { BORDER, BY_MOVE, MOVES, type ReachField } from './field'

/** The moves that may follow each way of arriving. A sharper turn is made over several cells. */
const NEXT_MOVES = [[0, 0], [0, 0], ...MOVES].map(([x, y]) =>
    [...MOVES.keys()].filter(move => {
        const [dx, dy] = MOVES[move]
        return x * dx + y * dy >= 0.8 * Math.hypot(x, y) * Math.hypot(dx, dy)
    }),
)
/** The same moves in another order lose the same height, and are not worth a second look. */
const LEAST_GAIN_M = 0.01
/** Bounds the queue's length for a very flat glide. */
const MOST_BUCKETS = 2000
const CELLS_PER_STEP = 200

/** Over a col, a cell's top can be this much higher than the way through it. */
const COL_M = 15
/** A col is tried with a move made up to this many times over. */
const COL_MOVES = 6

/** A move that only just failed. */
interface NearMiss {
    from: number
    fromM: number
    move: number
}

/** Dijkstra's search, with its queue in buckets of height lost. */
class Spread {
    readonly buckets: number[][] = []
    readonly misses: NearMiss[] = []
    private readonly bucketM: number
    private readonly offsets: Int32Array
    private readonly movesM: Float64Array
    /** A long move crosses two cells on its way: this one, and the one as far from its end. */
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
        const { field } = this
        for (let index = 0; index < cells.length; index++) {
            const cell = cells[index]
            if (field.lossesM[cell] === 0) this.queue(cell, field.lossTo(cell))
        }
    }

    /** How many times a failed move must be made to end on a clear cell that is not yet reached. 0 if there is none. */
    timesOver({ from, fromM, move }: NearMiss): number {
        const { field } = this
        const { columns } = field.grid
        for (let times = 2; times <= COL_MOVES; times++) {
            const to = from + times * this.offsets[move]
            const x = (from % columns) + times * MOVES[move][0]
            if (x < 0 || x >= columns || field.ways[to] !== 0) return 0
            const lossM = fromM + times * this.movesM[move]
            if (!field.clears(to, lossM - COL_M)) return 0
            if (field.clears(to, lossM + field.cornerM)) return times
        }
        return 0
    }

    /** Tries that longer move on the true ground. */
    *tryCol(
        store: ElevationStore,
        { from, fromM, move }: NearMiss,
        times: number,
    ): Job<void> {
        const { field } = this
        const { grid, pilot } = field
        const [dx, dy] = MOVES[move]
        const start = {
            ...grid.pointAt(
                (from % grid.columns) + 0.5,
                Math.floor(from / grid.columns) + 0.5,
            ),
            altitudeM: pilot.altitudeM - fromM,
        }
        if (
            !(yield* getsThrough(
                store,
                field,
                start,
                times * dx * grid.cellWidthM,
                -times * dy * grid.cellHeightM,
            ))
        )
            return
        const to = from + times * this.offsets[move]
        field.ways[to] = BY_MOVE + move
        field.beforeCols.set(to, from)
        this.queue(to, fromM + times * this.movesM[move])
    }

    private queue(cell: number, lossM: number): void {
        this.field.lossesM[cell] = lossM
        ;(this.buckets[(lossM / this.bucketM) | 0] ??= []).push(cell)
    }

    /** Makes the moves from queued cells. */
    leave(cells: readonly number[]): void {
        const { field, offsets, movesM, crossed } = this
        const { grid, ways, lossesM, cornerM } = field
        const { columns, tops } = grid
        const floorM = field.pilot.altitudeM - field.margin.fullM
        const firstCell = BORDER * columns
        const endCell = ways.length - firstCell
        for (let index = 0; index < cells.length; index++) {
            const from = cells[index]
            const fromM = lossesM[from]
            if (fromM <= 0) continue
            lossesM[from] = -fromM
            if (
                (from + BORDER) % columns < 2 * BORDER ||
                from < firstCell ||
                from >= endCell
            ) {
                ways[from] = 0
                continue
            }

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
                    if (lowM + COL_M > tops[to])
                        this.misses.push({ from, fromM, move })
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
                this.queue(to, lossM)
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

/**
 * Marks what is reached by turning: the shadows are entered from their edges, the highest arrival first. A whole
 * valley may lie behind a col that is only just cleared, so the search then goes on beyond those.
 */
export function* spread(store: ElevationStore, field: ReachField): Job<void> {
    const search = new Spread(field)
    const { buckets, misses } = search
    yield* inSteps(field.edges, cells => search.enter(cells))
    while (buckets.length > 0) {
        for (let level = 0; level < buckets.length; level++)
            if (buckets[level])
                yield* inSteps(buckets[level], cells => search.leave(cells))
        buckets.length = 0
        for (let index = 0; index < misses.length; index++) {
            const times = search.timesOver(misses[index])
            if (times > 0) yield* search.tryCol(store, misses[index], times)
            if (times > 0 || index % CELLS_PER_STEP === 0) yield
        }
        misses.length = 0
    }
}
