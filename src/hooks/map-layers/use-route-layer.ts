import { boundsOverlap } from '@vario/engine/geo/bounds'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import type { MapShape, MapWindow } from '@vario/types/map'
import { useRoutes, useTarget } from '@vario/hooks/reads/waypoints'

/** A route that was traced from a track has thousands of points. */
const MAX_MARKERS = 40

export const useRouteLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const { enabled, active } = useRoutes()
    const { route: color } = useMapColors()
    const target = useTarget()
    return useMemo(() => {
        if (!enabled || !active || !window) return []
        const inView = active.waypoints.filter(({ lat, lon }) =>
            boundsOverlap(window.bounds, {
                south: lat,
                north: lat,
                west: lon,
                east: lon,
            }),
        )
        const places = new Map(
            inView
                .slice(0, MAX_MARKERS)
                .map(point => [`route-${point.lat}-${point.lon}`, point]),
        )
        return [
            {
                id: 'route',
                kind: 'line',
                points: active.waypoints,
                stroke: { color, width: 2, dash: [10, 5] },
            },
            ...[...places].map(([id, at]): MapShape => ({
                id,
                kind: 'marker',
                at,
                symbol: 'turnpoint',
                color,
                // The target has a label of its own.
                label:
                    target?.lat === at.lat && target.lon === at.lon
                        ? undefined
                        : at.name,
            })),
        ]
    }, [enabled, active, window, color, target])
}
