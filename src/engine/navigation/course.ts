import type { LatLon } from '@vario/types/geo'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

/** More than a paraglider can count on. */
const SAFE_GLIDE = 8

/** A landing field is about this large, and a height on it this unsure. */
const FIELD_RADIUS_M = 200
const FIELD_HEIGHT_M = 30

/** Whether a pilot this far from a place, and this high above it, has no glide left to fly. */
export const isAtPlace = (awayM: number, heightM: number): boolean =>
    awayM < FIELD_RADIUS_M && Math.abs(heightM) < FIELD_HEIGHT_M

export interface Course {
    distanceKm: number
    bearingDeg: number
    /** The glide ratio needed; `below` at or under the target's elevation; null when either height is unknown, and on the place itself. */
    glide: number | 'below' | null
    outOfReach: boolean
}

export const courseTo = (
    from: LatLon,
    altitudeM: number | null,
    to: LatLon,
    elevM: number | null,
): Course => {
    const metres = distanceM(from, to)
    const heightM =
        altitudeM === null || elevM === null ? null : altitudeM - elevM
    const glide =
        heightM === null || isAtPlace(metres, heightM)
            ? null
            : heightM > 0
              ? metres / heightM
              : 'below'
    return {
        distanceKm: metres / 1000,
        bearingDeg: bearingDeg(from, to),
        glide,
        outOfReach: glide === 'below' || (glide !== null && glide > SAFE_GLIDE),
    }
}
