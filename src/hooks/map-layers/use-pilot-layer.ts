import { useDrawnPilot } from '@vario/hooks/map-view/use-drawn-pilot'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useTarget } from '@vario/hooks/reads/waypoints'
import type { MapShape, MapWindow } from '@vario/types/map'

/** In either theme: yellow in black is like nothing else on the map. */
const OWN_MARK = { color: '#ffd600', rim: '#14181c' }

/** The target, the line to it, and the pilot, who is drawn only while the position is fresh. */
export const usePilotLayer = (
    window: MapWindow | null = null,
): readonly MapShape[] => {
    const colors = useMapColors()
    const target = useTarget()
    const pilot = useDrawnPilot(window)
    const mark = useMemo(
        (): MapShape | null =>
            target && {
                id: 'glide-target',
                kind: 'marker',
                at: target,
                symbol: 'target',
                color: colors.target,
                label: target.name,
            },
        [target, colors],
    )
    return useMemo(() => {
        const at = pilot.isFresh ? pilot.at : null
        const shapes: MapShape[] = []
        if (target && at)
            shapes.push({
                id: 'glide-target-course',
                kind: 'line',
                points: [at, target],
                stroke: { color: colors.target, width: 3, dash: [9, 6] },
            })
        if (mark) shapes.push(mark)
        if (at)
            shapes.push({
                id: 'own-position',
                kind: 'marker',
                at,
                symbol: 'pilot',
                ...OWN_MARK,
                headingDeg: pilot.headingDeg ?? undefined,
            })
        return shapes
    }, [target, mark, pilot, colors])
}
