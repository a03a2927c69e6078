import type { Job } from '@vario/engine/job'
import type { Tile } from '@vario/types/terrain'
import { VOID } from '@vario/engine/terrain/block'
import { tileCorner, tileNameAt } from '@vario/engine/terrain/lattice'

export const MAX_TILE_SIDE = 3601
export const TILE_SIDES = [1201, MAX_TILE_SIDE]
export const MAX_TILE_BYTES = 2 * MAX_TILE_SIDE ** 2

const DEEPEST_SEA_M = -11_100
const HIGHEST_PEAK_M = 9000
/** Stray samples become voids. With more than this share of them, the file is something else. */
const STRAY_SHARE = 0.01
/** Polders and the noise of a coastline stay above this. */
const LOWEST_COAST_M = -15

/** The tiles that hold land or lakes far below sea level, by the corners' south, north, west and east. */
const DEPRESSIONS = [
    [30, 33, 35, 35], // Jordan valley
    [36, 50, 44, 58], // Caspian Sea and Sarykamysh
    [28, 30, 25, 31], // Qattara and Faiyum
    [33, 34, 5, 8], // Chott Melrhir
    [27, 27, -13, -13], // Sebkha Tah
    [11, 14, 39, 42], // Danakil and Lake Assal
    [42, 42, 88, 90], // Turpan
    [32, 36, -118, -116], // Death Valley and Salton Sea
    [18, 18, -72, -72], // Lake Enriquillo
    [-50, -39, -69, -64], // Patagonia's basins
    [50, 51, 6, 6], // Rhineland open pits
]

const isDepression = (name: string): boolean => {
    const { lat, lon } = tileCorner(name)
    return DEPRESSIONS.some(
        ([south, north, west, east]) =>
            lat >= south && lat <= north && lon >= west && lon <= east,
    )
}

/** The tile that a file's name stands for: "n45e006 (1).HGT" and "Copernicus_DSM_COG_10_N45_00_E006_00_DEM.tif" are N45E006. */
export const tileNameIn = (path: string): string | null => {
    const found = /[NS]\d\d[EW]\d\d\d(?!\d)/.exec(
        path
            .toUpperCase()
            .replace(/^.*[/\\]/, '')
            .replace('_00_', ''),
    )
    return found && tileNameAt(tileCorner(found[0])) === found[0]
        ? found[0]
        : null
}

/** The samples along the side of a tile of so many bytes, if there is such a tile. */
export const sideOfTile = (bytes: number): number | undefined =>
    TILE_SIDES.find(size => 2 * size * size === bytes)

export const checkTileBytes = (bytes: number): number => {
    const size = sideOfTile(bytes)
    if (!size) {
        throw new Error(
            `it holds ${bytes} bytes, but an .hgt tile has ${2 * TILE_SIDES[0] ** 2} (3 arc seconds) or ${MAX_TILE_BYTES} (1 arc second)`,
        )
    }
    return size
}

/** Turns a tile's values into whole metres and voids, and refuses a file whose values are something else. */
export class HeightScreen {
    /** Some publishers give the depth of the sea, but a pilot's ground there is the water. */
    private readonly floorM: number
    private strays = 0
    private voids = 0

    constructor(tileName: string) {
        this.floorM = isDepression(tileName) ? -500 : LOWEST_COAST_M
    }

    copy(
        values: ArrayLike<number>,
        heights: Int16Array,
        start: number,
        noData: number | null,
    ): void {
        const { floorM } = this
        for (let at = 0, count = values.length; at < count; at++) {
            const value = values[at]
            if (
                value >= DEEPEST_SEA_M &&
                value <= HIGHEST_PEAK_M &&
                value !== noData
            )
                // The array drops the fraction, so this rounds.
                heights[start + at] =
                    value < floorM ? 0 : value + (value < 0 ? -0.5 : 0.5)
            else {
                if (value !== noData && !Number.isNaN(value)) this.strays++
                this.voids++
                heights[start + at] = VOID
            }
        }
    }

    conclude(count: number, hint = ''): void {
        if (this.strays > STRAY_SHARE * count)
            throw new Error(`its values are not heights on Earth${hint}`)
        if (this.voids === count) throw new Error('it holds only voids')
    }
}

/** Turns the bytes of an .hgt file into heights, in place. */
export function* decodeTile(name: string, bytes: Uint8Array): Job<Tile> {
    const size = checkTileBytes(bytes.length)
    const heights = new Int16Array(bytes.buffer, bytes.byteOffset, size * size)
    const screen = new HeightScreen(name)
    const line = new Int16Array(size)
    for (let start = 0; start < heights.length; start += size) {
        for (let at = 0, from = 2 * start; at < size; at++, from += 2)
            line[at] = (bytes[from] << 8) | bytes[from + 1]
        screen.copy(line, heights, start, VOID)
        yield
    }
    screen.conclude(
        heights.length,
        '; an .hgt tile holds big-endian 16-bit metres',
    )
    return { name, size, heights }
}
