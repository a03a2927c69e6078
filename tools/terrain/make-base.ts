import { deflateSync } from 'fflate'
import { join } from 'node:path'
import { readFileSync } from 'node:fs'
import { tilesInFolder } from './folder'
import { writeBundle } from './write-bundle'
import {
    SHEET_CELLS,
    SHEET_COLUMNS,
    SHEET_ROWS,
} from '@vario/engine/terrain/coarse-layer'

const WIDTH = SHEET_COLUMNS * SHEET_CELLS
const HEIGHT = SHEET_ROWS * SHEET_CELLS
const SIDE = SHEET_CELLS + 1

const cutSheet = (world: Uint8Array, sheet: number): Uint8Array => {
    const top = Math.floor(sheet / SHEET_COLUMNS) * SHEET_CELLS
    const left = (sheet % SHEET_COLUMNS) * SHEET_CELLS
    return new Uint8Array(SIDE * SIDE).map((_, at) => {
        const row = Math.min(HEIGHT - 1, top + Math.floor(at / SIDE))
        return world[row * WIDTH + ((left + (at % SIDE)) % WIDTH)]
    })
}

/** Writes assets/terrain/base.bin from the folder that extract.py has filled. */
const main = async (folder: string): Promise<void> => {
    const world = readFileSync(join(folder, 'world.u8'))
    await writeBundle(
        join(__dirname, '../../assets/terrain/base.bin'),
        await tilesInFolder(folder),
        Array.from({ length: SHEET_COLUMNS * SHEET_ROWS }, (_, sheet) =>
            deflateSync(cutSheet(world, sheet), { level: 9 }),
        ),
    )
}

void main(process.argv[2])
