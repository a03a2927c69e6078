import type { LatLon } from '@vario/types/geo'
import type { ReachGrid } from './grid'
import type { Sink } from '@vario/engine/terrain/wing'
import { type Margin, type Pilot, marginAt } from '@vario/engine/terrain/glide'

/** From cell to cell, in 24 directions: a way is at most 2.5 % longer than the straight line. */
export const MOVES = [-3, -2, -1, 0, 1, 2, 3]
    .flatMap(dx => [-3, -2, -1, 0, 1, 2, 3].map(dy => [dx, dy]))
    .filter(([dx, dy]) => [1, 2, 5, 10].includes(dx * dx + dy * dy))
/** No cell this near the grid's border is reached, so no move leaves the grid. */
export const BORDER = 3

/** How a cell was reached: by a straight glide, or by move number `way - BY_MOVE`. */
export const STRAIGHT = 1
export const BY_MOVE = 2

/** The cells of a grid that a glide reaches, each wholly and with the margin kept. `sweep` and `spread` fill it. */
export class ReachField {
    /** For each cell, how it is reached; 0 if it is not. */
    readonly ways: Uint8Array
    /** The height lost on the way to each cell's middle, which a new way must beat. Negated once none can, and 0 in plain sight. */
    readonly lossesM: Float32Array
    /** The cells in sight of the pilot that border on a shadow. */
    readonly edges: number[] = []
    /** For a cell that is reached over a col, the cell before it. */
    readonly beforeCols = new Map<number, number>()
    /** The pilot's place, in cells. */
    readonly x: number
    readonly y: number
    /** The most that is lost from the middle of a cell to a corner. */
    readonly cornerM: number

    constructor(
        readonly grid: ReachGrid,
        readonly pilot: Pilot,
        readonly sink: Sink,
        readonly margin: Margin,
    ) {
        const { columns, rows } = grid
        const place = grid.placeOf(pilot)
        this.x = place.x
        this.y = place.y
        this.ways = new Uint8Array(columns * rows)
        this.lossesM = new Float32Array(columns * rows).fill(Infinity)
        this.cornerM = this.worstCornerM(0, 0)
    }

    /** The reached cell that holds a place, or else the nearest within `radius` cells. */
    nearestCell(place: LatLon, radius = 0): number | null {
        const { columns, rows } = this.grid
        const { x, y } = this.grid.placeOf(place)
        let nearest: number | null = null
        let least = Infinity
        for (
            let j = Math.max(0, Math.floor(y) - radius);
            j <= y + radius && j < rows;
            j++
        ) {
            for (
                let i = Math.max(0, Math.floor(x) - radius);
                i <= x + radius && i < columns;
                i++
            ) {
                if (!this.ways[j * columns + i]) continue
                const square = (i + 0.5 - x) ** 2 + (j + 0.5 - y) ** 2
                if (square < least) nearest = j * columns + i
                least = Math.min(least, square)
            }
        }
        return nearest
    }

    /** The middles of the cells that lead to a place, from the last one in sight. Null if it is not reached. */
    wayTo(place: LatLon, radius = 0): LatLon[] | null {
        const { grid, ways } = this
        let cell = this.nearestCell(place, radius)
        if (cell === null) return null
        const way: LatLon[] = []
        for (;;) {
            const x: number = cell % grid.columns
            way.unshift(grid.pointAt(x + 0.5, (cell - x) / grid.columns + 0.5))
            if (ways[cell] === STRAIGHT) return way
            const move: number[] = MOVES[ways[cell] - BY_MOVE]
            cell =
                this.beforeCols.get(cell) ??
                cell - move[1] * grid.columns - move[0]
        }
    }

    /** The height lost on the way to a reached cell's middle. */
    lossTo(cell: number): number {
        if (this.ways[cell] !== STRAIGHT) return -this.lossesM[cell]
        const x = cell % this.grid.columns
        return this.lossOver(
            x + 0.5 - this.x,
            (cell - x) / this.grid.columns + 0.5 - this.y,
        )
    }

    /** The share of the next cell, along their whole common side, that is reached from a reached one. */
    fringeOf(cell: number, dx: number, dy: number): number {
        const { grid } = this
        const riseM = grid.steepestRiseM(cell, dx, dy)
        const spareM =
            this.pilot.altitudeM -
            this.margin.fullM -
            this.lossTo(cell) -
            this.cornerM -
            grid.tops[cell]
        return spareM > 0
            ? Math.min(1, spareM / (riseM + this.lossOver(dx, dy)))
            : 0
    }

    lossOver(dx: number, dy: number): number {
        return this.sink(dx * this.grid.cellWidthM, -dy * this.grid.cellHeightM)
    }

    worstCornerM(dx: number, dy: number): number {
        return Math.max(
            this.lossOver(dx - 0.5, dy - 0.5),
            this.lossOver(dx + 0.5, dy - 0.5),
            this.lossOver(dx - 0.5, dy + 0.5),
            this.lossOver(dx + 0.5, dy + 0.5),
        )
    }

    /** Whether the margin is kept over all of a cell, after losing `lossM`. */
    clears(cell: number, lossM: number): boolean {
        const { grid, margin } = this
        const floorM = this.pilot.altitudeM - lossM - margin.fullM
        const aboveM = floorM - grid.topAt(cell, floorM)
        if (aboveM >= 0) return true
        if (aboveM < margin.startM - margin.fullM) return false
        const x = cell % grid.columns
        const awayM = Math.hypot(
            (Math.abs(x + 0.5 - this.x) + 0.5) * grid.cellWidthM,
            (Math.abs((cell - x) / grid.columns + 0.5 - this.y) + 0.5) *
                grid.cellHeightM,
        )
        return aboveM + margin.fullM >= marginAt(margin, awayM)
    }
}
