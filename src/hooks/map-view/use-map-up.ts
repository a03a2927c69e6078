import { steadyTrack } from '@vario/engine/flight/steady-track'
import { useRef } from 'react'
import { useTrackUp } from '@vario/hooks/reads/cockpit'
import { wrap180 } from '@vario/engine/geo/sphere'
import { useCircling, useFlightState } from '@vario/hooks/reads/flight'

/** A wing yaws by a few degrees all the time, which the map should not follow. */
const STEADY_DEG = 8

/** The bearing at the top of the map in flight: none for north up. A map that spun with each circle could not be read, so there it is north. */
export const useMapUp = (): number | undefined => {
    const trackUp = useTrackUp()
    const circling = useCircling()
    const last = useRef(0)
    const upDeg = useFlightState(state => {
        if (!trackUp) return undefined
        if (circling) return 0
        const trackDeg = steadyTrack(state) ?? last.current
        return Math.abs(wrap180(trackDeg - last.current)) < STEADY_DEG
            ? last.current
            : Math.round(trackDeg)
    })
    last.current = upDeg ?? 0
    return upDeg
}
