import type { Bounds, LatLon } from '@vario/types/geo'

/** The FAI sphere. */
export const EARTH_RADIUS_M = 6_371_000
export const RAD = Math.PI / 180
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RAD

/** An angle brought into [0, 360). */
export const wrap360 = (deg: number): number => ((deg % 360) + 360) % 360

/** An angle, or a difference of longitudes, brought into [-180, 180). */
export const wrap180 = (deg: number): number =>
    deg >= -180 && deg < 180 ? deg : wrap360(deg + 180) - 180

/** Great-circle metres between two coordinates, for loops over columns. */
export const metresBetween = (
    lat1: number,
    lon1: number,
    lat2: number,
    lon2: number,
): number => {
    const north = Math.sin(((lat2 - lat1) * RAD) / 2)
    const east = Math.sin(((lon2 - lon1) * RAD) / 2)
    const h =
        north * north +
        Math.cos(lat1 * RAD) * Math.cos(lat2 * RAD) * east * east
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)))
}

export const distanceM = (from: LatLon, to: LatLon): number =>
    metresBetween(from.lat, from.lon, to.lat, to.lon)

/** The true bearing at `from` of the great circle to `to`. */
export const bearingDeg = (from: LatLon, to: LatLon): number => {
    const lat1 = from.lat * RAD
    const lat2 = to.lat * RAD
    const dLon = (to.lon - from.lon) * RAD
    const east = Math.sin(dLon) * Math.cos(lat2)
    const north =
        Math.cos(lat1) * Math.sin(lat2) -
        Math.sin(lat1) * Math.cos(lat2) * Math.cos(dLon)
    return wrap360(Math.atan2(east, north) / RAD)
}

/** The point `metres` along the great circle that leaves `from` on `bearing`. */
export const travel = (
    from: LatLon,
    bearing: number,
    metres: number,
): LatLon => {
    const arc = metres / EARTH_RADIUS_M
    const sinLat = Math.sin(from.lat * RAD)
    const reach = Math.cos(from.lat * RAD) * Math.sin(arc)
    const sinEnd = sinLat * Math.cos(arc) + reach * Math.cos(bearing * RAD)
    const dLon = Math.atan2(
        reach * Math.sin(bearing * RAD),
        Math.cos(arc) - sinLat * sinEnd,
    )
    return { lat: Math.asin(sinEnd) / RAD, lon: wrap180(from.lon + dLon / RAD) }
}

/** The box that holds everything within `radiusM` of `centre`. */
export const boundsAround = (centre: LatLon, radiusM: number): Bounds => {
    const dLat = radiusM / METRES_PER_DEGREE
    const farthestLat = Math.min(90, Math.abs(centre.lat) + dLat)
    const dLon = Math.min(180, dLat / Math.cos(farthestLat * RAD))
    const west = wrap180(centre.lon - dLon)
    return {
        south: Math.max(-90, centre.lat - dLat),
        north: Math.min(90, centre.lat + dLat),
        west,
        east: west + 2 * dLon,
    }
}
