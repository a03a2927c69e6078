import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { defineReading } from '@vario/services/data/cockpit/readings'
import { openBundledTerrain } from '@vario/services/device/bundled-terrain'
import { reportError } from '@vario/services/device/crash-reports'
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
import {
    type Bundle,
    type StoredTile,
    openBundle,
} from '@vario/formats/hgt/bundle'
import type { HeightGrid, TileInfo } from '@vario/types/terrain'
import {
    PIECE_BYTES,
    openImportedTiles,
} from '@vario/services/local/terrain-tiles'
import { blockBytes, prepareBlock } from '@vario/engine/terrain/block'
import { boundsAround, distanceM } from '@vario/engine/geo/sphere'
import {
    emptyGrid,
    latOfRow,
    sampleGrid,
} from '@vario/engine/terrain/height-grid'

/** The app's one elevation store. */
export const store = new ElevationStore()

/** Goes up when a tile is imported or removed: whatever was made from the old terrain is out of date. */
export const terrainRevision = defineReading('terrainRevision', 0)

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

let bundles: Promise<{ tiles: StoredTile[]; base: Bundle }> | null = null
const loading = new Map<number, Promise<void>>()

const openBundles = (): NonNullable<typeof bundles> =>
    (bundles ??= (async () => {
        const [region, base] = await Promise.all(
            (await openBundledTerrain()).map(openBundle),
        )
        return { tiles: [...region.tiles, ...base.tiles], base }
    })().catch(error => {
        bundles = null
        throw error
    }))

export const bundledTiles = async (): Promise<TileInfo[]> =>
    (await openBundles()).tiles.map(({ readBlock: _, ...info }) => info)

/** Where two tiles hold a block, the earlier counts: the pilot's own, then the publisher's. */
const openShelf = async (): Promise<StoredTile[]> => {
    // The pilot's own tiles need no bundle, and `loadSheets` reports its failure.
    const bundled = await openBundles().catch(() => null)
    return [...openImportedTiles(), ...(bundled?.tiles ?? [])]
}

const shelvedIn = async (bounds: Bounds): Promise<Shelved[]> => {
    const names = new Set(tileNamesIn(bounds))
    const found = new Map<number, Shelved>()
    for (const tile of await openShelf()) {
        if (!names.has(tile.name)) continue
        for (const index of tile.blocks) {
            const key = keyInTile(tile.name, index)
            if (!found.has(key) && blockTouches(key, bounds))
                found.set(key, {
                    key,
                    tile,
                    index,
                    revision: terrainRevision.get(),
                })
        }
    }
    return [...found.values()]
}

const loadSheets = async (bounds: Bounds): Promise<void> => {
    try {
        for (const sheet of sheetsIn(bounds)) {
            if (!store.hasSheet(sheet))
                store.addSheet(
                    sheet,
                    await (await openBundles()).base.readSheet(sheet),
                )
        }
    } catch (error) {
        reportError(error)
    }
}

const readBlock = async (shelved: Shelved): Promise<void> => {
    const { key, tile, index } = shelved
    const bytes = new Uint8Array(blockBytes(tile.cells))
    for (let start = 0; start < bytes.length; start += PIECE_BYTES)
        bytes.set(
            await tile.readBlock(
                index,
                start,
                Math.min(bytes.length, start + PIECE_BYTES),
            ),
            start,
        )
    const block = await runJob(
        prepareBlock(
            new Int16Array(bytes.buffer),
            tile.cells,
            store.fallbackFor(key),
        ),
    )
    // The tile may have been removed or replaced meanwhile.
    if (shelved.revision === terrainRevision.get()) store.add(key, block)
}

/** A block that cannot be read stays coarse, which every reader of the store allows for. */
const loadBlocks = async (
    blocks: readonly Shelved[],
    signal?: AbortSignal,
): Promise<void> => {
    let failure: unknown = null
    for (const block of blocks.filter(({ key }) => !store.touch(key))) {
        await loading.get(block.key)
        if (signal?.aborted || block.revision !== terrainRevision.get()) return
        if (store.touch(block.key)) continue
        const reading = readBlock(block).catch(
            error => void (failure ??= error),
        )
        loading.set(block.key, reading)
        await reading
        loading.delete(block.key)
    }
    if (failure) reportError(failure)
}

const load = async (bounds: Bounds, signal?: AbortSignal): Promise<void> => {
    await loadSheets(bounds)
    await loadBlocks(await shelvedIn(bounds), signal)
}

/** Loads the terrain around the pilot, nearest first, and keeps it when memory runs short. */
export const holdAround = async (
    centre: LatLon,
    radiusM: number,
    signal: AbortSignal,
): Promise<void> => {
    const bounds = boundsAround(centre, radiusM)
    await loadSheets(bounds)
    const nearestFirst = (await shelvedIn(bounds))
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
            (bytes += blockBytes(tile.cells)) < 0.9 * store.budgetBytes,
    )
    if (signal.aborted) return
    store.pinned = new Set(held.map(({ key }) => key))
    await loadBlocks(held, signal)
}

/** Drops from memory a tile that has been imported, replaced or removed. */
export const forgetTile = (name: string): void => {
    for (let index = 0; index < BLOCKS_PER_DEGREE ** 2; index++)
        store.remove(keyInTile(name, index))
    terrainRevision.set(terrainRevision.get() + 1)
}

export const elevation = {
    /** From the terrain in memory, at once. The ground within 50 km of the pilot is kept there. */
    groundAt: (lat: number, lon: number): Ground | null =>
        store.groundAt(lat, lon),

    /** Resolves once the terrain for `bounds` is in memory. For areas over a few tiles use `along` or `grid`. */
    load,

    /** The ground under each point of a track of any length. */
    along: async (
        points: readonly LatLon[],
        signal?: AbortSignal,
    ): Promise<(Ground | null)[]> => {
        const grounds: (Ground | null)[] = []
        let lastKey = NaN
        for (const point of points) {
            if (blockKeyAt(point) !== lastKey)
                await load(boundsAround(point, 1), signal)
            lastKey = blockKeyAt(point)
            grounds.push(store.groundAt(point.lat, point.lon))
        }
        return grounds
    },

    /** Heights over an area of any size, loaded a strip at a time. Rejects with `JobAborted` on `signal`. */
    grid: async (
        bounds: Bounds,
        columns: number,
        rows: number,
        signal?: AbortSignal,
    ): Promise<HeightGrid> => {
        const grid = emptyGrid(bounds, columns, rows)
        const step = (bounds.north - bounds.south) / (rows - 1)
        await loadSheets(bounds)
        if (!(step > 0) || step > COARSE_STEP)
            return runJob(sampleGrid(store, grid), signal)
        const stripRows = Math.ceil(1 / BLOCKS_PER_DEGREE / step)
        for (let first = 0; first < rows; first += stripRows) {
            const end = Math.min(rows, first + stripRows)
            const strip = {
                ...bounds,
                north: latOfRow(grid, first),
                south: latOfRow(grid, end - 1),
            }
            await loadBlocks(await shelvedIn(strip), signal)
            await runJob(sampleGrid(store, grid, first, end), signal)
        }
        return grid
    },
}
