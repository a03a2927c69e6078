import type { LatLon } from '@vario/types/geo'
import type { ThermalPicture } from '@vario/engine/thermal/thermal-assistant'
import { climbColor } from '@vario/utils/climb-colors'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import type { MapShape, MapWindow } from '@vario/types/map'

/** On a wider view, a whole circle would be a blob of 20 points. */
const COARSEST_M_PER_POINT = 5
/** Lift is drawn bolder than sink, so that the trail reads without its colours too. */
const LIFT_WIDTH = 5
const SINK_WIDTH = 2.5
/** A rim keeps the colours apart from the terrain's. */
const RIM_WIDTH = 8

const shapesOf = (
    { trail, core }: ThermalPicture,
    ink: string,
    rim: string,
): MapShape[] => {
    const runs: { points: LatLon[]; color: string; width: number }[] = []
    trail.slice(1).forEach((point, index) => {
        const color = climbColor(point.climbMs)
        const width = point.climbMs > 0 ? LIFT_WIDTH : SINK_WIDTH
        const run = runs[runs.length - 1]
        if (run?.color === color && run.width === width) run.points.push(point)
        else runs.push({ points: [trail[index], point], color, width })
    })
    const shapes = runs.map(({ points, ...stroke }, index): MapShape => ({
        id: `thermal-trail-${index}`,
        kind: 'line',
        points,
        stroke,
    }))
    shapes.unshift({
        id: 'thermal-rim',
        kind: 'line',
        points: trail,
        stroke: { color: rim, width: RIM_WIDTH },
    })
    if (core)
        shapes.push({
            id: 'thermal-core',
            kind: 'marker',
            at: core,
            symbol: 'core',
            color: ink,
        })
    return shapes
}

/** While circling: the trail through the air, coloured by lift, and the estimated core. */
export const useThermalLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const close = !!window && window.metresPerPoint <= COARSEST_M_PER_POINT
    const picture = useReading(({ thermals }) =>
        close ? thermals.picture : null,
    )
    const { ink, ground } = useMapColors()
    return useMemo(
        () => (picture ? shapesOf(picture, ink, ground) : []),
        [picture, ink, ground],
    )
}
