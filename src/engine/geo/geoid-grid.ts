import type { Geoid } from './geoid'

/** The grid holds centimetres as little-endian 16-bit integers, in rows from the north pole, each going east from Greenwich. */
export const NODES_PER_DEGREE = 4
export const ROWS = 180 * NODES_PER_DEGREE + 1
export const COLUMNS = 360 * NODES_PER_DEGREE

/** The geoid between the nodes of its grid. */
export const geoidOfGrid = (bytes: Uint8Array): Geoid => {
    if (bytes.length !== 2 * ROWS * COLUMNS)
        throw new Error('The geoid’s grid is damaged')
    const grid = new DataView(bytes.buffer, bytes.byteOffset)
    const centimetres = (row: number, column: number): number =>
        grid.getInt16(2 * (row * COLUMNS + (column % COLUMNS)), true)

    return (lat, lon) => {
        const down = (90 - lat) * NODES_PER_DEGREE
        const across = (((lon % 360) + 360) % 360) * NODES_PER_DEGREE
        const row = Math.min(ROWS - 2, Math.max(0, Math.floor(down)))
        const column = Math.floor(across)
        const east = across - column
        const south = down - row
        const along = (at: number): number =>
            centimetres(at, column) * (1 - east) +
            centimetres(at, column + 1) * east
        return (along(row) * (1 - south) + along(row + 1) * south) / 100
    }
}
