import type { Bounds } from '@vario/types/geo'
import type { ElevationStore } from './elevation-store'
import type { HeightGrid } from '@vario/types/terrain'
import type { Job } from '@vario/engine/job'

export const emptyGrid = (
    bounds: Bounds,
    columns: number,
    rows: number,
): HeightGrid => ({
    bounds,
    columns,
    rows,
    heights: new Float32Array(columns * rows),
    certain: new Uint8Array(columns * rows),
    water: new Uint8Array(columns * rows),
})

export const latOfRow = ({ bounds, rows }: HeightGrid, row: number): number =>
    bounds.north - ((bounds.north - bounds.south) * row) / (rows - 1)

/** Fills the rows of a grid from `first` up to `end`, from the terrain in memory. */
export function* sampleGrid(
    source: ElevationStore,
    grid: HeightGrid,
    first = 0,
    end = grid.rows,
): Job<HeightGrid> {
    const { bounds, columns, heights, certain, water } = grid
    const step = (bounds.east - bounds.west) / (columns - 1)
    for (let row = first; row < end; row++) {
        const lat = latOfRow(grid, row)
        for (let column = 0; column < columns; column++) {
            const ground = source.surfaceAt(lat, bounds.west + column * step)
            heights[row * columns + column] = ground ? ground.elevM : NaN
            certain[row * columns + column] = ground?.certain ? 1 : 0
            water[row * columns + column] = ground?.isWater ? 1 : 0
        }
        yield
    }
    return grid
}

/** What a picture of the grid covers: each sample is the centre of a pixel. */
export const outerBounds = ({ bounds, columns, rows }: HeightGrid): Bounds => {
    const halfLat = (bounds.north - bounds.south) / (rows - 1) / 2
    const halfLon = (bounds.east - bounds.west) / (columns - 1) / 2
    return {
        south: bounds.south - halfLat,
        north: bounds.north + halfLat,
        west: bounds.west - halfLon,
        east: bounds.east + halfLon,
    }
}
