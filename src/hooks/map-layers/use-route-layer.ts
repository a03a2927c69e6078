import { boundsOverlap } from '@vario/engine/geo/bounds'
import { radiusOf } from '@vario/engine/navigation/route'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import type { MapShape, MapWindow } from '@vario/types/map'
import { useRoutes, useStop, useTarget } from '@vario/hooks/reads/waypoints'

/** A route that was traced from a track has thousands of points. */
const MAX_MARKERS = 40
const MAX_CIRCLES = 12

export const useRouteLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const { enabled, active } = useRoutes()
    const { route: color } = useMapColors()
    const target = useTarget()
    const stop = useStop()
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
            // The cylinders still to fly to, the next one boldly.
            ...active.waypoints
                .slice(stop ?? 0, (stop ?? 0) + MAX_CIRCLES)
                .map((centre, ahead): MapShape => ({
                    id: `route-circle-${ahead}`,
                    kind: 'circle',
                    centre,
                    radiusM: radiusOf(centre),
                    stroke: {
                        color,
                        width: stop !== null && ahead === 0 ? 3 : 1,
                    },
                })),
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
    }, [enabled, active, window, color, target, stop])
}
