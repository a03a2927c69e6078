import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import type { Extent } from './extent'
import { HIGHEST_GROUND_M } from '@vario/engine/terrain/ground'
import type { LatLon } from '@vario/types/geo'
import { blockY } from '@vario/engine/terrain/lattice'
import { type Block, PATCHES } from '@vario/engine/terrain/block'
import {
    PATCHES_PER_DEGREE,
    PATCH_HEIGHT_M,
    type Reading,
    WALL,
    blockOfPatch,
    patchOf,
    poolPatch,
    surePeakOf,
} from './patch'
import { RAD, wrap180 } from '@vario/engine/geo/sphere'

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

    /** With at most `mostPerPatch` cells to a patch, and none much finer than `finestM`. */
    constructor(
        private readonly store: ElevationStore,
        readonly reading: Reading,
        { west, north, wide, high }: Extent,
        mostPerPatch: number,
        finestM: number,
    ) {
        this.west = west
        this.north = north
        const northLat = 90 - north / PATCHES_PER_DEGREE
        // Taken where cells are widest, so that no way is measured too short.
        const widestLat = Math.max(
            0,
            northLat - high / PATCHES_PER_DEGREE,
            -northLat,
        )
        const patchWidthM = PATCH_HEIGHT_M * Math.cos(widestLat * RAD)
        while (
            2 * this.across * this.down <= mostPerPatch &&
            this.down < MOST_CELLS_PER_PATCH &&
            Math.max(patchWidthM / this.across, PATCH_HEIGHT_M / this.down) >
                2 * finestM
        ) {
            if (patchWidthM / this.across > PATCH_HEIGHT_M / this.down)
                this.across *= 2
            else this.down *= 2
        }
        this.columns = wide * this.across
        this.rows = high * this.down
        this.cellWidthM = patchWidthM / this.across
        this.cellHeightM = PATCH_HEIGHT_M / this.down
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

    /**
     * Going into the next cell, the ground is nowhere above a ramp that starts at this cell's top and rises by this
     * much a cell. Ground is straight between samples, so at worst it gets to the next top at the first line of them.
     */
    steepestRiseM(cell: number, dx: number, dy: number): number {
        const next = cell + dy * this.columns + dx
        const topM = this.topAt(cell, -Infinity)
        const nextM = this.topAt(next, -Infinity)
        const block = this.blockOf(cell)
        // Two blocks may be of different surveys, which differ along their common side.
        if (nextM > HIGHEST_GROUND_M || block !== this.blockOf(next))
            return Infinity
        let lines = block.patches === PATCHES ? block.cells / PATCHES : 1
        for (
            let cells = dx ? this.across : this.down;
            cells > 1 && lines % 2 === 0;
            cells /= 2
        )
            lines /= 2
        return lines * Math.max(0, nextM - topM)
    }

    private blockOf(cell: number): Block {
        return blockOfPatch(
            this.store,
            this.west + (((cell % this.columns) / this.across) | 0),
            this.north + ((cell / this.columns / this.down) | 0),
        )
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
        const block = blockOfPatch(this.store, x, y)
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
