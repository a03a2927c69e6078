import { METRES_PER_DEGREE } from '@vario/engine/geo/sphere'
import {
    BLOCKS_PER_DEGREE,
    BLOCK_COLUMNS,
    blockKey,
    blockX,
    blockY,
    pointInBlock,
} from './lattice'
import {
    type Block,
    type Fallback,
    SPREAD_STEP_M,
    UNKNOWN,
    WIDEST_SPREAD,
    coarseBlock,
} from './block'
import { COARSE_RESOLUTION_M, CoarseLayer } from './coarse-layer'
import type { Ground, GroundSource, HeightRange } from '@vario/types/geo'
import { HIGHEST_GROUND_M, LOWEST_GROUND_M } from './ground'

const MEMORY_BYTES = 64_000_000
/** More than any view needs at once. With their bookkeeping they take about a megabyte. */
const COARSE_BLOCKS_KEPT = 2000
const COARSE_BLOCKS_BYTES = 1_000_000
/** An estimate of exactly 0 m, which the coarse layer gives only at sea. */
const COARSE_SEA = 1
const NEIGHBOURS = [0, -1, 1, -BLOCK_COLUMNS, BLOCK_COLUMNS]

/** The ground without its range, which pictures have no time for. */
export interface Surface extends Omit<Ground, keyof HeightRange> {
    /** How far from `elevM` the ground may be, as far as a tile tells. */
    spreadM: number
    /** For pictures alone: it is a guess from the lie of the land. */
    isWater: boolean
}

const bytesOf = (block: Block): number =>
    block.samples.byteLength +
    2 * block.peaks.byteLength +
    (block.spreads?.byteLength ?? 0)

/** The terrain in memory: surveyed blocks, within a budget, over the coarse layer. */
export class ElevationStore implements GroundSource {
    private readonly coarse = new CoarseLayer()
    /** The one used longest ago comes first. */
    private readonly blocks = new Map<number, Block>()
    private readonly coarseBlocks = new Map<number, Block>()
    /** The blocks around the pilot, which are the last to go. */
    pinned: ReadonlySet<number> = new Set()
    /** What the surveyed blocks take. */
    bytes = 0

    constructor(
        readonly budgetBytes = MEMORY_BYTES -
            CoarseLayer.MAX_BYTES -
            COARSE_BLOCKS_BYTES,
    ) {}

    hasSheet(sheet: number): boolean {
        return this.coarse.has(sheet)
    }

    addSheet(sheet: number, codes: Uint8Array): void {
        this.coarse.add(sheet, codes)
        this.coarseBlocks.clear()
    }

    /** Whether the block is in memory. If so, it now counts as just used. */
    touch(key: number): boolean {
        const block = this.blocks.get(key)
        if (!block) return false
        this.blocks.delete(key)
        this.blocks.set(key, block)
        return true
    }

    add(key: number, block: Block): void {
        this.remove(key)
        const room = this.budgetBytes - bytesOf(block)
        for (const sparePinned of [true, false]) {
            for (const old of this.blocks.keys()) {
                if (this.bytes <= room) break
                if (!sparePinned || !this.pinned.has(old)) this.remove(old)
            }
        }
        this.blocks.set(key, block)
        this.bytes += bytesOf(block)
    }

    remove(key: number): void {
        const block = this.blocks.get(key)
        if (block) this.bytes -= bytesOf(block)
        this.blocks.delete(key)
    }

    fallbackFor(key: number): Fallback {
        return (east, south) => {
            const { lat, lon } = pointInBlock(key, east, south)
            return this.coarse.heightAt(lat, lon)
        }
    }

    /** The surveyed block, or else one of estimates or of unknowns. */
    blockAt(key: number): Block {
        let block = this.blocks.get(key) ?? this.coarseBlocks.get(key)
        if (!block) {
            if (this.coarseBlocks.size >= COARSE_BLOCKS_KEPT)
                this.coarseBlocks.clear()
            block = coarseBlock(this.fallbackFor(key))
            this.coarseBlocks.set(key, block)
        }
        return block
    }

    /** Whether level ground at this sample's height is water. A lake's tip may reach into a block from the next. */
    isWaterLevel(key: number, sample: number): boolean {
        if (sample === COARSE_SEA) return true
        for (const offset of NEIGHBOURS) {
            if (this.blocks.get(key + offset)?.waterLevel === sample)
                return true
        }
        return false
    }

    groundAt(lat: number, lon: number): Ground | null {
        const surface = this.surfaceAt(lat, lon)
        if (!surface) return null
        const { elevM, resolutionM, certain, spreadM } = surface
        const byRim = { lowM: elevM - spreadM, highM: elevM + spreadM }
        const coarse = certain ? null : this.coarse.rangeAt(lat, lon)
        const range =
            coarse && coarse.highM - coarse.lowM < 2 * spreadM ? coarse : byRim
        return {
            elevM,
            resolutionM,
            certain,
            lowM: Math.max(Math.min(elevM, range.lowM), LOWEST_GROUND_M),
            highM: Math.min(Math.max(elevM, range.highM), HIGHEST_GROUND_M),
        }
    }

    surfaceAt(lat: number, lon: number): Surface | null {
        if (!(lat >= -90 && lat <= 90 && lon > -540)) return null
        const x = blockX(lon)
        const y = blockY(lat)
        const column = x | 0
        const row = y | 0
        // A point on the southern or eastern edge of a tile belongs to that tile too.
        const above = y === row ? row - 1 : row
        const left = x === column ? column - 1 : column
        const ground =
            this.surveyed(x, y, column, row) ??
            (above === row && left === column
                ? null
                : (this.surveyed(x, y, column, above) ??
                  this.surveyed(x, y, left, row) ??
                  this.surveyed(x, y, left, above)))
        if (ground) return ground
        const elevM = this.coarse.heightAt(lat, lon)
        return elevM === null
            ? null
            : {
                  elevM,
                  resolutionM: COARSE_RESOLUTION_M,
                  certain: false,
                  spreadM: Infinity,
                  isWater: elevM === 0,
              }
    }

    private surveyed(
        x: number,
        y: number,
        column: number,
        row: number,
    ): Surface | null {
        const key = blockKey(column, row)
        const block = this.blocks.get(key)
        if (!block) return null
        const { cells, samples, spreads } = block
        const u = (x - column) * cells
        const v = (y - row) * cells
        const i = u < cells ? u | 0 : cells - 1
        const j = v < cells ? v | 0 : cells - 1
        const at = j * (cells + 1) + i
        const a = samples[at]
        const b = samples[at + 1]
        const c = samples[at + cells + 1]
        const d = samples[at + cells + 2]
        const certain = ((a | b | c | d) & 1) === 0
        if (!certain && Math.min(a, b, c, d) === UNKNOWN) return null
        const top = a + (b - a) * (u - i)
        const bottom = c + (d - c) * (u - i)
        const spread = certain
            ? 0
            : spreads
              ? Math.max(
                    spreads[at],
                    spreads[at + 1],
                    spreads[at + cells + 1],
                    spreads[at + cells + 2],
                )
              : WIDEST_SPREAD
        return {
            spreadM: spread < WIDEST_SPREAD ? spread * SPREAD_STEP_M : Infinity,
            elevM: (top + (bottom - top) * (v - j)) / 2,
            resolutionM: METRES_PER_DEGREE / BLOCKS_PER_DEGREE / cells,
            certain,
            isWater: a === b && a === c && a === d && this.isWaterLevel(key, a),
        }
    }
}
