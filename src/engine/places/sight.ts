import { CURVATURE } from '@vario/engine/terrain/lens'
import type { LatLon } from '@vario/types/geo'
import { distanceM, wrap180 } from '@vario/engine/geo/sphere'

type Point = LatLon & { altM: number }

const SAMPLES = 40
/** A place counts as seen when the air this far above it is, so that its own slope does not hide it. */
const LIFT_M = 60

/** Whether no ridge stands between. It is for labels, and too rough for a glide. */
export const isInSight = (
    eye: Point,
    place: Point,
    groundM: (at: LatLon) => number | undefined,
): boolean => {
    const bulgeM = CURVATURE * distanceM(eye, place) ** 2
    const eastDeg = wrap180(place.lon - eye.lon)
    for (let sample = 1; sample < SAMPLES; sample++) {
        const share = sample / SAMPLES
        const lineM =
            eye.altM +
            share * (place.altM + LIFT_M - eye.altM) -
            bulgeM * share * (1 - share)
        const at = {
            lat: eye.lat + share * (place.lat - eye.lat),
            lon: wrap180(eye.lon + share * eastDeg),
        }
        if ((groundM(at) ?? -Infinity) > lineM) return false
    }
    return true
}
