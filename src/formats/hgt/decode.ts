import type { Job } from '@vario/engine/job'
import type { Tile } from '@vario/types/terrain'
import { VOID } from '@vario/engine/terrain/block'
import { tileCorner, tileNameAt } from '@vario/engine/terrain/lattice'

const SIZES = [1201, 3601]
export const MAX_TILE_BYTES = 2 * 3601 ** 2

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

/** The tile that a file's name stands for: "n45e006 (1).HGT" and "N45E006.SRTMGL1.hgt.zip" are N45E006. */
export const tileNameIn = (path: string): string | null => {
    const found = /[NS]\d\d[EW]\d\d\d(?!\d)/.exec(
        path.toUpperCase().replace(/^.*[/\\]/, ''),
    )
    return found && tileNameAt(tileCorner(found[0])) === found[0]
        ? found[0]
        : null
}

/** The samples along the side of a tile of so many bytes, if there is such a tile. */
export const sideOfTile = (bytes: number): number | undefined =>
    SIZES.find(size => 2 * size * size === bytes)

export const checkTileBytes = (bytes: number): number => {
    const size = sideOfTile(bytes)
    if (!size) {
        throw new Error(
            `it holds ${bytes} bytes, but an .hgt tile has ${2 * SIZES[0] ** 2} (3 arc seconds) or ${MAX_TILE_BYTES} (1 arc second)`,
        )
    }
    return size
}

/** Turns the bytes of an .hgt file into heights, in place. */
export function* decodeTile(name: string, bytes: Uint8Array): Job<Tile> {
    const size = checkTileBytes(bytes.length)
    const heights = new Int16Array(bytes.buffer, bytes.byteOffset, size * size)
    // Some publishers give the depth of the sea, but a pilot's ground there is the water.
    const floorM = isDepression(name) ? -500 : LOWEST_COAST_M
    let strays = 0
    let voids = 0
    for (let row = 0; row < size; row++) {
        for (let at = row * size, end = at + size; at < end; at++) {
            let heightM = ((bytes[2 * at] << 24) >> 16) | bytes[2 * at + 1]
            if (heightM < DEEPEST_SEA_M || heightM > HIGHEST_PEAK_M) {
                if (heightM !== VOID) strays++
                voids++
                heightM = VOID
            } else if (heightM < floorM) heightM = 0
            heights[at] = heightM
        }
        yield
    }
    if (strays > STRAY_SHARE * heights.length)
        throw new Error(
            'its values are not heights on Earth; an .hgt tile holds big-endian 16-bit metres',
        )
    if (voids === heights.length) throw new Error('it holds only voids')
    return { name, size, heights }
}
