import type { Situation } from '@vario/engine/terrain/outlook'
import { kmhOf } from '@vario/engine/geo/speed'
import { runtime } from '@vario/services/data/instance'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import { useClimbReadings, useFlightState } from '@vario/hooks/reads/flight'

export interface Motion {
    speedKmh: number | null
    /** The rise of the flight path over the ground; negative in a glide. Null while circling. */
    slope: number | null
}

/** Null without a fresh position and height. */
export const useSituation = (): (Situation & Motion) | null => {
    const state = useFlightState(all => all)
    const { position, altitudeM, speedKmh, wind } = state
    const { glideRatio, averageMs, circling } = useClimbReadings()
    const wing = useWatched(runtime.settings.wing)
    const target = useReading(({ flight }) => flight.target)
    if (!position || altitudeM === null) return null

    const trackDeg = steadyTrack(state)
    const isStraight = speedKmh !== null && trackDeg !== null && !circling
    const flownRatio =
        isStraight && glideRatio !== null && glideRatio > 0 ? glideRatio : null
    const climbSlope =
        isStraight && averageMs !== null ? kmhOf(averageMs) / speedKmh : null
    return {
        pilot: { ...position, altitudeM },
        trackDeg,
        wind,
        wing,
        held: runtime.glides.held,
        flownRatio,
        target,
        speedKmh,
        slope: flownRatio === null ? climbSlope : -1 / flownRatio,
    }
}
