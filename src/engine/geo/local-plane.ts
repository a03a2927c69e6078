import type { LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE, RAD, wrap180 } from './sphere'

// Metres east and north on a flat earth, which is exact enough within a few kilometres.

export const eastOf = (from: LatLon, to: LatLon): number =>
    wrap180(to.lon - from.lon) * METRES_PER_DEGREE * Math.cos(from.lat * RAD)

export const northOf = (from: LatLon, to: LatLon): number =>
    (to.lat - from.lat) * METRES_PER_DEGREE

/** Moves `point` itself. */
export const shift = (point: LatLon, eastM: number, northM: number): void => {
    const metresPerLon = METRES_PER_DEGREE * Math.cos(point.lat * RAD)
    point.lon = wrap180(point.lon + eastM / metresPerLon)
    point.lat += northM / METRES_PER_DEGREE
}

export const shifted = (
    from: LatLon,
    eastM: number,
    northM: number,
): LatLon => {
    const point = { lat: from.lat, lon: from.lon }
    shift(point, eastM, northM)
    return point
}
