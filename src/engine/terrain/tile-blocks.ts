import type { ElevationStore } from './elevation-store'
import type { Job } from '@vario/engine/job'
import { BLOCKS_PER_DEGREE, BLOCKS_PER_TILE, keyInTile } from './lattice'
import type { Tile, TileInfo } from '@vario/types/terrain'
import { VOID, prepareBlock } from './block'

/** One of a tile's hundred blocks, as stored heights. */
export const cutBlock = (
    { size, heights }: Tile,
    index: number,
): Int16Array => {
    const cells = (size - 1) / BLOCKS_PER_DEGREE
    const top = Math.floor(index / BLOCKS_PER_DEGREE) * cells
    const left = (index % BLOCKS_PER_DEGREE) * cells
    const block = new Int16Array((cells + 1) ** 2)
    for (let row = 0; row <= cells; row++) {
        const start = (top + row) * size + left
        block.set(heights.subarray(start, start + cells + 1), row * (cells + 1))
    }
    return block
}

export function* describeTile({ name, size, heights }: Tile): Job<TileInfo> {
    const cells = (size - 1) / BLOCKS_PER_DEGREE
    const found = new Uint32Array(BLOCKS_PER_TILE)
    for (let row = 0; row < size - 1; row++) {
        const first = Math.floor(row / cells) * BLOCKS_PER_DEGREE
        for (let column = 0; column < BLOCKS_PER_DEGREE; column++) {
            const end = row * size + (column + 1) * cells
            let count = 0
            for (let at = end - cells; at < end; at++)
                if (heights[at] !== VOID) count++
            found[first + column] += count
        }
        yield
    }
    return {
        name,
        cells,
        blocks: [...found.keys()].filter(index => found[index] > 0),
        voidShare:
            1 - found.reduce((sum, count) => sum + count) / (size - 1) ** 2,
    }
}

/** Puts a whole tile, or the blocks of it that `wanted` picks, into a store. */
export function* addTile(
    store: ElevationStore,
    tile: Tile,
    wanted: (key: number) => boolean = () => true,
): Job<void> {
    const cells = (tile.size - 1) / BLOCKS_PER_DEGREE
    for (let index = 0; index < BLOCKS_PER_TILE; index++) {
        const key = keyInTile(tile.name, index)
        if (!wanted(key)) continue
        const heights = cutBlock(tile, index)
        store.add(
            key,
            yield* prepareBlock(heights, cells, store.fallbackFor(key)),
        )
    }
}
