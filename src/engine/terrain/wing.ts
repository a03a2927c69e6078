import { RAD } from '@vario/engine/geo/sphere'
import type { Wind } from '@vario/types/flight'
import type { Wing } from '@vario/types/terrain'

/** A little below what makers claim for an intermediate wing, since their figures are for calm air. */
export const WING_PRESETS: Record<Wing['kind'], Wing> = {
    paraglider: {
        kind: 'paraglider',
        glideRatio: 8,
        trimKmh: 37,
        marginM: 100,
    },
    hangGlider: {
        kind: 'hangGlider',
        glideRatio: 11,
        trimKmh: 45,
        marginM: 150,
    },
}

export type Air = Pick<Wind, 'dirDeg' | 'speedKmh'> | null

/** Metres over the ground for a metre of height, holding a track at trim speed. 0 where the wind forbids that track. */
export const ratioOverGround = (
    wing: Wing,
    wind: Air,
    trackDeg: number,
): number => {
    if (!wind) return wing.glideRatio
    const angle = (wind.dirDeg - trackDeg) * RAD
    const cross = (wind.speedKmh * Math.sin(angle)) / wing.trimKmh
    const head = (wind.speedKmh * Math.cos(angle)) / wing.trimKmh
    if (Math.abs(cross) >= 1) return 0
    return wing.glideRatio * Math.max(0, Math.sqrt(1 - cross * cross) - head)
}

/** The height lost over a stretch of ground. Infinity where the wind forbids that track. */
export type Sink = (eastM: number, northM: number) => number

/** `ratioOverGround` without angles, for a search that asks it of every cell. */
export const sinkOf = (wing: Wing, wind: Air): Sink => {
    const { glideRatio } = wing
    const share = (wind?.speedKmh ?? 0) / wing.trimKmh
    const east = -share * Math.sin((wind?.dirDeg ?? 0) * RAD)
    const north = -share * Math.cos((wind?.dirDeg ?? 0) * RAD)
    const spare = 1 - share * share
    const { sqrt } = Math
    return (eastM, northM) => {
        const square = eastM * eastM + northM * northM
        const tail = eastM * east + northM * north
        const gain = tail + sqrt(tail * tail + spare * square)
        return gain > 0 ? square / gain / glideRatio : square && Infinity
    }
}

/** How far the track lies to the right of where the wing points, in degrees. */
export const driftDeg = (
    wind: NonNullable<Air>,
    trackDeg: number,
    groundKmh: number,
): number => {
    const angle = (wind.dirDeg - trackDeg) * RAD
    const right = wind.speedKmh * Math.sin(angle)
    const forward = groundKmh + wind.speedKmh * Math.cos(angle)
    return -Math.atan2(right, forward) / RAD
}
