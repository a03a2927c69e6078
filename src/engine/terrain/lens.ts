import type { LatLon } from '@vario/types/geo'
import type { Pilot } from './glide'
import {
    EARTH_RADIUS_M,
    RAD,
    bearingDeg,
    distanceM,
    wrap180,
} from '@vario/engine/geo/sphere'

/** A level camera at the pilot. Sizes are in points of the screen. */
export interface Lens {
    width: number
    height: number
    /** Points for a slope of 1. */
    focal: number
    /** The pilot's own height. */
    horizonY: number
}

export const lensFor = (width: number, height: number): Lens => ({
    width,
    height,
    // About 55° across an upright phone: wide enough for the drift, and a glide of 8 lies well below the horizon.
    focal: 0.95 * Math.min(width, 1.5 * height),
    horizonY: 0.33 * height,
})

/** How far the Earth's surface has fallen away, for each square metre of distance. */
export const CURVATURE = 1 / (2 * EARTH_RADIUS_M)

/** Where a direction shows. Beyond 80° to either side it is held there, far outside the picture. */
export const xOfAngle = (lens: Lens, rightDeg: number): number =>
    lens.width / 2 +
    lens.focal * Math.tan(Math.max(-80, Math.min(80, rightDeg)) * RAD)

/** Where a point of the land shows, and how far to the right it lies. */
export const project = (
    lens: Lens,
    pilot: Pilot,
    facingDeg: number,
    point: LatLon,
    elevM: number,
): { x: number; y: number; rightDeg: number } => {
    const rightDeg = wrap180(bearingDeg(pilot, point) - facingDeg)
    const awayM = Math.max(1, distanceM(pilot, point))
    const depthM = awayM * Math.max(0.1, Math.cos(rightDeg * RAD))
    const belowM = pilot.altitudeM - elevM + CURVATURE * awayM * awayM
    return {
        x: xOfAngle(lens, rightDeg),
        y: lens.horizonY + (lens.focal * belowM) / depthM,
        rightDeg,
    }
}
