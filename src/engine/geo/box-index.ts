import type { Bounds } from '@vario/types/geo'
import { boundsOverlap } from './bounds'
import { wrap180 } from './sphere'

/** Each divides 360. The finest, about 2 km, holds a few dozen obstacles where they are densest. */
const CELL_SIZES_DEG = [1 / 50, 1 / 5, 2, 20, 360]

/**
 * Finds items by place. Each lies in one cell, by its south-west corner, of the finest grid whose cells are as large
 * as it is. Unlike a packed R-tree, it is built one item at a time, so loading can pause for the vario.
 */
export class BoxIndex<Item extends Bounds> {
    private readonly grids = CELL_SIZES_DEG.map(sizeDeg => ({
        sizeDeg,
        columns: Math.round(360 / sizeDeg),
        cells: new Map<number, Item[]>(),
    }))

    add(item: Item): void {
        const extent = Math.max(item.north - item.south, item.east - item.west)
        let level = 0
        while (
            level < CELL_SIZES_DEG.length - 1 &&
            extent > CELL_SIZES_DEG[level]
        )
            level++
        const { sizeDeg, columns, cells } = this.grids[level]
        const key =
            Math.floor((item.south + 90) / sizeDeg) * columns +
            (Math.floor((wrap180(item.west) + 180) / sizeDeg) % columns)
        const cell = cells.get(key)
        if (cell) cell.push(item)
        else cells.set(key, [item])
    }

    /** The items whose boxes meet `box`. */
    search(box: Bounds): Item[] {
        const found: Item[] = []
        const collect = (cell: Item[] | undefined): void => {
            if (!cell) return
            for (let i = 0; i < cell.length; i++)
                if (boundsOverlap(cell[i], box)) found.push(cell[i])
        }
        const west = wrap180(box.west) + 180
        for (const { sizeDeg, columns, cells } of this.grids) {
            const firstRow = Math.floor((box.south + 90) / sizeDeg) - 1
            const lastRow = Math.floor((box.north + 90) / sizeDeg)
            const firstColumn = Math.floor(west / sizeDeg) - 1
            const width = Math.min(
                columns,
                Math.floor((west + box.east - box.west) / sizeDeg) -
                    firstColumn +
                    1,
            )
            if ((lastRow - firstRow + 1) * width > cells.size) {
                cells.forEach(collect)
                continue
            }
            for (let row = firstRow; row <= lastRow; row++)
                for (let step = 0; step < width; step++)
                    collect(
                        cells.get(
                            row * columns +
                                ((firstColumn + step + columns) % columns),
                        ),
                    )
        }
        return found
    }
}
