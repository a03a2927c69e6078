import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { PATCHES } from '@vario/engine/terrain/block'
import {
    BLOCKS_PER_DEGREE,
    blockKey,
    blockX,
    blockY,
} from '@vario/engine/terrain/lattice'
import type { Bounds, LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE, RAD, wrap180 } from '@vario/engine/geo/sphere'
import { type Reading, WALL, patchOf, poolPatch, surePeakOf } from './patch'

const PATCHES_PER_DEGREE = BLOCKS_PER_DEGREE * PATCHES
/** Cells of about 12 m, a fraction of the finest survey's. */
const MOST_CELLS_PER_PATCH = 64
/**
 * Cells over an area, each with the highest ground in it. They divide the blocks' patches evenly, so a cell that is
 * cleared by its patch's peak never has its samples read.
 */
export class ReachGrid {
    readonly columns: number
    readonly rows: number
    readonly cellWidthM: number
    readonly cellHeightM: number
    /** Never below the cell's highest ground. `topAt` sharpens it. */
    readonly tops: Int16Array
    /** Some ground was read that may be far lower than it was taken. */
    metUnsure = false

    /** Its north-west corner, in patches. */
    private readonly west: number
    private readonly north: number
    /** Cells along a patch. */
    private readonly across: number = 1
    private readonly down: number = 1
    /** Whether each patch's cells have their own tops. */
    private readonly isRead: Uint8Array

    /** As fine as `mostCells` within `bounds` allow, down to `finestM`. */
    constructor(
        private readonly store: ElevationStore,
        readonly reading: Reading,
        bounds: Bounds,
        mostCells: number,
        finestM: number,
    ) {
        this.west = Math.floor(blockX(bounds.west) * PATCHES)
        this.north = Math.floor(blockY(bounds.north) * PATCHES)
        const wide = Math.floor(blockX(bounds.east) * PATCHES) + 1 - this.west
        const high = Math.floor(blockY(bounds.south) * PATCHES) + 1 - this.north
        const patchHeightM = METRES_PER_DEGREE / PATCHES_PER_DEGREE
        // Taken where cells are widest, so that no way is measured too short.
        const widestLat = Math.max(0, bounds.south, -bounds.north)
        const patchWidthM = patchHeightM * Math.cos(widestLat * RAD)
        while (
            2 * wide * this.across * high * this.down <= mostCells &&
            this.down < MOST_CELLS_PER_PATCH &&
            Math.max(patchWidthM / this.across, patchHeightM / this.down) >
                2 * finestM
        ) {
            if (patchWidthM / this.across > patchHeightM / this.down)
                this.across *= 2
            else this.down *= 2
        }
        this.columns = wide * this.across
        this.rows = high * this.down
        this.cellWidthM = patchWidthM / this.across
        this.cellHeightM = patchHeightM / this.down
        this.tops = new Int16Array(this.columns * this.rows).fill(WALL)
        this.isRead = new Uint8Array(wide * high)
    }

    /** In cells from the north-west corner. */
    placeOf({ lat, lon }: LatLon): { x: number; y: number } {
        const westLon = this.west / PATCHES_PER_DEGREE - 180
        return {
            x: wrap180(lon - westLon) * PATCHES_PER_DEGREE * this.across,
            y: (blockY(lat) * PATCHES - this.north) * this.down,
        }
    }

    pointAt(x: number, y: number): LatLon {
        return {
            lat: 90 - (this.north + y / this.down) / PATCHES_PER_DEGREE,
            lon: wrap180(
                (this.west + x / this.across) / PATCHES_PER_DEGREE - 180,
            ),
        }
    }

    /** The cell's highest ground, or any bound of it that is no higher than `enoughM`. */
    topAt(cell: number, enoughM: number): number {
        const { tops, columns, across, down } = this
        const i = ((cell % columns) / across) | 0
        const j = (cell / columns / down) | 0
        const index = (j * columns) / across + i
        if (this.isRead[index]) return tops[cell]

        const x = this.west + i
        const y = this.north + j
        const block = this.store.blockAt(
            blockKey((x / PATCHES) | 0, (y / PATCHES) | 0),
        )
        const first = j * down * columns + i * across
        const peakM = surePeakOf(block, x % PATCHES, y % PATCHES)
        if (peakM <= enoughM) {
            for (let row = 0; row < down; row++)
                tops.fill(
                    peakM,
                    first + row * columns,
                    first + row * columns + across,
                )
        } else {
            const patch = patchOf(block, x % PATCHES, y % PATCHES, this.reading)
            poolPatch(patch, across, down, tops, first, columns)
            this.metUnsure ||= patch.isUnsure
            this.isRead[index] = 1
        }
        return tops[cell]
    }
}
