import type { Wind } from '@vario/types/flight'
import { RAD, wrap180 } from '@vario/engine/geo/sphere'

/** In km/h. */
export interface Velocity {
    east: number
    north: number
}

export const STILL: Velocity = { east: 0, north: 0 }

export const velocityOf = (speedKmh: number, trackDeg: number): Velocity => ({
    east: speedKmh * Math.sin(trackDeg * RAD),
    north: speedKmh * Math.cos(trackDeg * RAD),
})

/** Which way the air moves; no wind while it is unknown. */
export const driftOf = (wind: Wind | null): Velocity =>
    wind ? velocityOf(-wind.speedKmh, wind.dirDeg) : STILL

export const airspeedKmh = (ground: Velocity, drift: Velocity): number => {
    const east = ground.east - drift.east
    const north = ground.north - drift.north
    return Math.sqrt(east * east + north * north)
}

export const headingDeg = (ground: Velocity, drift: Velocity): number =>
    Math.atan2(ground.east - drift.east, ground.north - drift.north) / RAD

/** The headings through the air, counted on past 360° so that their differences are turns. */
export const unwrappedHeadings = (
    ground: readonly Velocity[],
    drift: Velocity,
): number[] => {
    let last = 0
    return ground.map(each => (last += wrap180(headingDeg(each, drift) - last)))
}

export const meanOf = (velocities: readonly Velocity[]): Velocity => ({
    east:
        velocities.reduce((sum, { east }) => sum + east, 0) / velocities.length,
    north:
        velocities.reduce((sum, { north }) => sum + north, 0) /
        velocities.length,
})

export const spanOf = (values: readonly number[]): number =>
    Math.max(...values) - Math.min(...values)
