import { COARSE_PER_DEGREE } from '@vario/engine/terrain/coarse-layer'
import type { LatLon } from '@vario/types/geo'

const COLUMNS = 360 * COARSE_PER_DEGREE
/** The ground is kept this far under the track, since a distant mesh cuts corners. */
const CLEARANCE_M = 30
/** The ceiling rises by this with each sample away from the track, so the ground sinks as a wide valley. */
const RISE_M = 500
const REACH = 6
const NO_CEILING_M = 9000

const keyOf = (column: number, row: number): number =>
    row * COLUMNS + ((column + COLUMNS) % COLUMNS)
const xOf = (lon: number): number => (lon + 180) * COARSE_PER_DEGREE
const yOf = (lat: number): number => (90 - lat) * COARSE_PER_DEGREE

/**
 * Coarse terrain fills valleys by hundreds of metres, and would bury a flight in
 * them. The pilot was above the real ground, so the fixes set a ceiling on it.
 */
export const ceilingUnder = (
    fixes: readonly (LatLon & { altM: number })[],
): ((lat: number, lon: number) => number) => {
    const lowest = new Map<number, number>()
    for (const { lat, lon, altM } of fixes) {
        const key = keyOf(Math.floor(xOf(lon)), Math.floor(yOf(lat)))
        lowest.set(key, Math.min(altM, lowest.get(key) ?? Infinity))
    }
    const ceilings = new Map<number, number>()
    const at = (column: number, row: number): number =>
        ceilings.get(keyOf(column, row)) ?? NO_CEILING_M
    for (const [key, altM] of lowest) {
        for (let down = -REACH; down <= REACH + 1; down++) {
            for (let right = -REACH; right <= REACH + 1; right++) {
                const column = (key % COLUMNS) + right
                const row = Math.floor(key / COLUMNS) + down
                const away = Math.hypot(
                    Math.abs(right - 0.5) - 0.5,
                    Math.abs(down - 0.5) - 0.5,
                )
                ceilings.set(
                    keyOf(column, row),
                    Math.min(
                        at(column, row),
                        altM - CLEARANCE_M + away * RISE_M,
                    ),
                )
            }
        }
    }
    return (lat, lon) => {
        const column = Math.floor(xOf(lon))
        const row = Math.floor(yOf(lat))
        const east = xOf(lon) - column
        const south = yOf(lat) - row
        const along = (line: number): number =>
            at(column, line) * (1 - east) + at(column + 1, line) * east
        return along(row) * (1 - south) + along(row + 1) * south
    }
}
