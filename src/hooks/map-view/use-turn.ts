import { steadyTrack } from '@vario/engine/flight/steady-track'
import { useFlightState } from '@vario/hooks/reads/flight'
import { wrap180 } from '@vario/engine/geo/sphere'

/** How far to turn for a bearing, in whole degrees, right being positive. Null while there is no track to turn from. */
export const useTurn = (bearingDeg: number | null | undefined): number | null =>
    useFlightState(state => {
        const trackDeg = steadyTrack(state)
        return trackDeg === null || typeof bearingDeg !== 'number'
            ? null
            : Math.round(wrap180(bearingDeg - trackDeg))
    })
