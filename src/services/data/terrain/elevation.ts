import type { Base } from '@vario/services/data/base'
import type { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { loadOnce } from '@vario/services/core/promises'
import { observable } from '@vario/services/core/observable'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import { sheetsIn } from '@vario/engine/terrain/coarse-layer'
import {
    BLOCKS_PER_DEGREE,
    blockKeyAt,
    blockTouches,
    keyInTile,
    pointInBlock,
    tileNamesIn,
} from '@vario/engine/terrain/lattice'
import type { Bounds, Ground, LatLon } from '@vario/types/geo'
import type { HeightGrid, TileInfo } from '@vario/types/terrain'
import {
    ImportedTiles,
    readWholeBlock,
} from '@vario/services/local/terrain-tiles'
import { type StoredTile, openBundle } from '@vario/formats/hgt/bundle'
import { blockBytes, prepareBlock } from '@vario/engine/terrain/block'
import { boundsAround, distanceM } from '@vario/engine/geo/sphere'
import {
    emptyGrid,
    latOfRow,
    sampleGrid,
} from '@vario/engine/terrain/height-grid'

/** Half the diagonal of a block, at most. */
const BLOCK_RADIUS_M = 7900
/** A grid with wider steps than this, in degrees, gains nothing from surveyed tiles. */
const COARSE_STEP = 0.02

interface Shelved {
    key: number
    tile: StoredTile
    index: number
    revision: number
}

/** The ground, from the pilot's tiles, the app's own, and the coarse layer beneath them. */
export class Elevation {
    readonly store: ElevationStore
    readonly imported: ImportedTiles
    /** Goes up when a tile is imported or removed: whatever was made from the old terrain is out of date. */
    readonly revision = observable(0)
    private readonly loading = new Map<number, Promise<void>>()
    private readonly openBundles = loadOnce(async () => {
        const files = await this.base.stores.openBundledTerrain()
        const bundles = await Promise.all(files.map(openBundle))
        return {
            tiles: bundles.flatMap(({ tiles }) => tiles),
            base: bundles.at(-1),
        }
    })

    constructor(private readonly base: Base) {
        this.store = base.stores.ground
        this.imported = new ImportedTiles(
            base.stores.files,
            base.settings.terrainTiles,
        )
    }

    /** From the terrain in memory, at once. The ground within 50 km of the pilot is kept there. */
    groundAt(lat: number, lon: number): Ground | null {
        return this.store.groundAt(lat, lon)
    }

    async bundledTiles(): Promise<TileInfo[]> {
        return (await this.openBundles()).tiles.map(
            ({ readBlock: _, ...info }) => info,
        )
    }

    /** Loads the terrain around the pilot, nearest first, and keeps it when memory runs short. */
    async holdAround(
        centre: LatLon,
        radiusM: number,
        signal: AbortSignal,
    ): Promise<void> {
        const bounds = boundsAround(centre, radiusM)
        await this.loadSheets(bounds)
        const nearestFirst = (await this.shelvedIn(bounds))
            .map(block => ({
                ...block,
                awayM: distanceM(centre, pointInBlock(block.key)),
            }))
            .filter(({ awayM }) => awayM < radiusM + BLOCK_RADIUS_M)
            .sort((one, other) => one.awayM - other.awayM)
        // Far north, blocks are narrow and many. What does not fit stays coarse, and leaves room for the map.
        let bytes = 0
        const held = nearestFirst.filter(
            ({ tile }) =>
                (bytes += blockBytes(tile.cells)) <
                0.9 * this.store.budgetBytes,
        )
        if (signal.aborted) return
        this.store.pinned = new Set(held.map(({ key }) => key))
        await this.loadBlocks(held, signal)
    }

    /** Drops from memory a tile that has been imported, replaced or removed. */
    forgetTile(name: string): void {
        for (let index = 0; index < BLOCKS_PER_DEGREE ** 2; index++)
            this.store.remove(keyInTile(name, index))
        this.revision.set(this.revision.get() + 1)
    }

    /** Resolves once the terrain for `bounds` is in memory. For areas over a few tiles use `along` or `grid`. */
    async load(bounds: Bounds, signal?: AbortSignal): Promise<void> {
        await this.loadSheets(bounds)
        await this.loadBlocks(await this.shelvedIn(bounds), signal)
    }

    /** The ground under each point of a track of any length. */
    async along(
        points: readonly LatLon[],
        signal?: AbortSignal,
    ): Promise<(Ground | null)[]> {
        const grounds: (Ground | null)[] = []
        let lastKey = NaN
        for (const point of points) {
            if (blockKeyAt(point) !== lastKey)
                await this.load(boundsAround(point, 1), signal)
            lastKey = blockKeyAt(point)
            grounds.push(this.store.groundAt(point.lat, point.lon))
        }
        return grounds
    }

    /** Heights over an area of any size, loaded a strip at a time. Rejects with `JobAborted` on `signal`. */
    async grid(
        bounds: Bounds,
        columns: number,
        rows: number,
        signal?: AbortSignal,
    ): Promise<HeightGrid> {
        const grid = emptyGrid(bounds, columns, rows)
        const step = (bounds.north - bounds.south) / (rows - 1)
        await this.loadSheets(bounds)
        if (!(step > 0) || step > COARSE_STEP)
            return runJob(sampleGrid(this.store, grid), signal)
        const stripRows = Math.ceil(1 / BLOCKS_PER_DEGREE / step)
        for (let first = 0; first < rows; first += stripRows) {
            const end = Math.min(rows, first + stripRows)
            const strip = {
                ...bounds,
                north: latOfRow(grid, first),
                south: latOfRow(grid, end - 1),
            }
            await this.loadBlocks(await this.shelvedIn(strip), signal)
            await runJob(sampleGrid(this.store, grid, first, end), signal)
        }
        return grid
    }

    /** Where two tiles hold a block, the earlier counts: the pilot's own, then the publisher's. */
    private async openShelf(): Promise<StoredTile[]> {
        // The pilot's own tiles need no bundle, and `loadSheets` reports its failure.
        const bundled = await this.openBundles().catch(() => null)
        return [...this.imported.open(), ...(bundled?.tiles ?? [])]
    }

    private async shelvedIn(bounds: Bounds): Promise<Shelved[]> {
        const names = new Set(tileNamesIn(bounds))
        const found = new Map<number, Shelved>()
        for (const tile of await this.openShelf()) {
            if (!names.has(tile.name)) continue
            for (const index of tile.blocks) {
                const key = keyInTile(tile.name, index)
                if (!found.has(key) && blockTouches(key, bounds))
                    found.set(key, {
                        key,
                        tile,
                        index,
                        revision: this.revision.get(),
                    })
            }
        }
        return [...found.values()]
    }

    private async loadSheets(bounds: Bounds): Promise<void> {
        try {
            const { base } = await this.openBundles()
            for (const sheet of sheetsIn(bounds))
                if (base && !this.store.hasSheet(sheet))
                    this.store.addSheet(sheet, await base.readSheet(sheet))
        } catch (error) {
            reportError(error)
        }
    }

    private async readBlock(shelved: Shelved): Promise<void> {
        const { key, tile, index } = shelved
        const bytes = await readWholeBlock(tile, index)
        const block = await runJob(
            prepareBlock(
                new Int16Array(bytes.buffer),
                tile.cells,
                this.store.fallbackFor(key),
            ),
        )
        // The tile may have been removed or replaced meanwhile.
        if (shelved.revision === this.revision.get()) this.store.add(key, block)
    }

    /** A block that cannot be read stays coarse, which every reader of the store allows for. */
    private async loadBlocks(
        blocks: readonly Shelved[],
        signal?: AbortSignal,
    ): Promise<void> {
        let failure: unknown = null
        for (const block of blocks.filter(
            ({ key }) => !this.store.touch(key),
        )) {
            await this.loading.get(block.key)
            if (signal?.aborted || block.revision !== this.revision.get())
                return
            if (this.store.touch(block.key)) continue
            const reading = this.readBlock(block).catch(
                error => void (failure ??= error),
            )
            this.loading.set(block.key, reading)
            await reading
            this.loading.delete(block.key)
        }
        if (failure) reportError(failure)
    }
}
