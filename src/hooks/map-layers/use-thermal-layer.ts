import type { MapWindow } from '@vario/types/map'
import type { SingleShape } from '@vario/types/scene'
import type { ThermalPicture } from '@vario/engine/thermal/thermal-assistant'
import { climbColor } from '@vario/utils/climb-colors'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'

/** On a wider view, a whole circle would be a blob of 20 points. */
const COARSEST_M_PER_POINT = 5
/** For the weakest, middle and best third of this thermal's lift, which may all be of one colour. */
const WIDTHS = [2, 5, 10]
/** Lift that varies less than this is even all round. */
const LEAST_RANGE_MS = 0.6

const shapesOf = (
    { trail, core }: ThermalPicture,
    ink: string,
    casing: string,
): SingleShape[] => {
    const climbs = trail.map(point => point.climbMs)
    const [least, most] = [Math.min(...climbs), Math.max(...climbs)]
    const thirdMs = Math.max(LEAST_RANGE_MS, most - least) / 3
    const middleMs = (least + most) / 2
    const shapes: SingleShape[] = [
        {
            id: 'thermal-trail',
            kind: 'ribbon',
            points: trail,
            colors: climbs.map(climbColor),
            width: WIDTHS[1],
            widths: climbs.map(
                climbMs =>
                    WIDTHS[
                        Math.abs(climbMs - middleMs) <= thirdMs / 2
                            ? 1
                            : climbMs > middleMs
                              ? 2
                              : 0
                    ],
            ),
            casing,
        },
    ]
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

/** While circling: the trail through the air, coloured by lift and boldest where that is best, and the estimated core. */
export const useThermalLayer = (
    window: MapWindow | null,
): readonly SingleShape[] => {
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
