import type { Bounds, LatLon } from '@vario/types/geo'
import { wrap180, wrap360 } from './sphere'

/** The box around some points, across the date line if they lie that way. Null for no points. */
export const boundsOf = (points: readonly LatLon[]): Bounds | null => {
    if (points.length === 0) return null
    const first = points[0]
    let south = first.lat
    let north = first.lat
    let least = 0
    let most = 0
    for (let i = 1; i < points.length; i++) {
        const { lat, lon } = points[i]
        const offset = wrap180(lon - first.lon)
        if (lat < south) south = lat
        if (lat > north) north = lat
        if (offset < least) least = offset
        if (offset > most) most = offset
    }
    const west = wrap180(first.lon + least)
    return { south, north, west, east: west + most - least }
}

export const centreOf = (bounds: Bounds): LatLon => ({
    lat: (bounds.south + bounds.north) / 2,
    lon: wrap180((bounds.west + bounds.east) / 2),
})

export const boundsOverlap = (a: Bounds, b: Bounds): boolean =>
    a.south <= b.north &&
    b.south <= a.north &&
    Math.abs(wrap180((a.west + a.east - b.west - b.east) / 2)) <=
        (a.east - a.west + b.east - b.west) / 2

export const isInBounds = ({ lat, lon }: LatLon, bounds: Bounds): boolean =>
    lat >= bounds.south &&
    lat <= bounds.north &&
    wrap360(lon - bounds.west) <= bounds.east - bounds.west
