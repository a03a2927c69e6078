import type { FlightProfile } from '@vario/types/analysis'
import { bearingDeg } from '@vario/engine/geo/sphere'
import { kmhOf } from '@vario/engine/geo/speed'
import { GAP_MS, MAX_SPEED_MS, metresAcross, positionOf } from './series'

/** Slower than this, the direction between two fixes is noise. */
const MIN_MOVING_MS = 1

interface Motion {
    speedKmh: number
    trackDeg: number | undefined
}

/** The ground speed and track from one fix to a later one. Null across a gap or a leap. */
export const motionBetween = (
    profile: FlightProfile,
    from: number,
    to: number,
): Motion | null => {
    if (profile.valid?.[from] === 0 || profile.valid?.[to] === 0) return null
    const spanMs = profile.t[to] - profile.t[from]
    const speedMs = (metresAcross(profile, from, to) * 1000) / spanMs
    if (spanMs > GAP_MS || !(speedMs <= MAX_SPEED_MS)) return null
    return {
        speedKmh: kmhOf(speedMs),
        trackDeg:
            speedMs < MIN_MOVING_MS
                ? undefined
                : bearingDeg(
                      positionOf(profile, from),
                      positionOf(profile, to),
                  ),
    }
}

export const motionAt = (profile: FlightProfile, fix: number): Motion | null =>
    motionBetween(
        profile,
        Math.max(0, fix - 1),
        Math.min(profile.t.length - 1, fix + 1),
    )
