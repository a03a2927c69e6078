import type { LatLon } from '@vario/types/geo'
import type { MapShape } from '@vario/types/map'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'

export const useLastPosition = (): LatLon | null =>
    useReading(({ trail }) => trail.lastPosition)

/** The glide target and the pilot, who is drawn only while the position is fresh. */
export const usePilotLayer = (): readonly MapShape[] => {
    const colors = useMapColors()
    const target = useReading(({ flight }) => flight.target)
    const last = useLastPosition()
    const at = useFlightState(state => state.position !== null) ? last : null
    const headingDeg = useFlightState(state => steadyTrack(state) ?? undefined)
    return useMemo(() => {
        const shapes: MapShape[] = []
        if (target && at)
            shapes.push({
                id: 'glide-target-course',
                kind: 'line',
                points: [at, target],
                stroke: { color: colors.target, width: 2, dash: [8, 5] },
            })
        if (target)
            shapes.push({
                id: 'glide-target',
                kind: 'marker',
                at: target,
                symbol: 'target',
                color: colors.target,
                label: target.name,
            })
        if (at)
            shapes.push({
                id: 'own-position',
                kind: 'marker',
                at,
                symbol: 'pilot',
                color: colors.pilot,
                headingDeg,
            })
        return shapes
    }, [target, at, headingDeg, colors])
}
