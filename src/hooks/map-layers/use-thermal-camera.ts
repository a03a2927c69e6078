import type { LatLon } from '@vario/types/geo'
import { distanceM } from '@vario/engine/geo/sphere'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import { boundsOf, centreOf } from '@vario/engine/geo/bounds'

/** The trail has a point a second, and this many hold the slowest of circles. */
const CIRCLE_POINTS = 30
/** The span in radii of the circle: it fills two thirds of the map, and leaves room for the pilot's mark. */
const SPAN_RADII = 2.7
/** The span changes in steps, so that the map does not breathe with each turn. */
const SPAN_STEP_M = 50
const LEAST_SPAN_M = 100

/** While circling, and if `wanted`: the view that holds the last circle still and large, with the pilot going round it. */
export const useThermalCamera = (
    wanted: boolean,
): { centre: LatLon; spanM: number } | null => {
    const picture = useReading(({ thermals }) =>
        wanted ? thermals.picture : null,
    )
    return useMemo(() => {
        const circle = picture?.trail.slice(-CIRCLE_POINTS) ?? []
        const bounds = boundsOf(circle)
        if (!bounds) return null
        const centre = centreOf(bounds)
        const radiusM = Math.max(
            ...circle.map(point => distanceM(centre, point)),
        )
        const steps = Math.ceil((SPAN_RADII * radiusM) / SPAN_STEP_M)
        return { centre, spanM: Math.max(LEAST_SPAN_M, steps * SPAN_STEP_M) }
    }, [picture])
}
