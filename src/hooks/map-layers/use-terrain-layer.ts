import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLiveResult } from '@vario/hooks/terrain-view/use-live-result'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useReliefRaster } from '@vario/hooks/terrain-view/use-relief-raster'
import { useSituation } from '@vario/hooks/terrain-view/use-situation'
import type { MapShape, MapWindow } from '@vario/types/map'
import {
    type Reach,
    findReach,
    outlineOf,
    rangeToCover,
} from '@vario/engine/terrain/reach'

/** Two seconds of glide move the outline by about 20 m. */
const REACH_MS = 2000

/** Solid where the ground is surveyed; dashed where the glide goes on over coarse ground or voids. */
const reachShapes = (
    { centre, checkedM, estimatedM }: Reach,
    color: string,
): MapShape[] => {
    const shapes: MapShape[] = []
    if (estimatedM.some((lengthM, ray) => lengthM > checkedM[ray])) {
        const ring = outlineOf(centre, estimatedM)
        shapes.push({
            id: 'terrain-reach-unchecked',
            kind: 'line',
            points: [...ring, ring[0]],
            stroke: { color, width: 1.5, dash: [3, 5] },
        })
    }
    if (checkedM.some(lengthM => lengthM > 0)) {
        shapes.push({
            id: 'terrain-reach',
            kind: 'area',
            ring: outlineOf(centre, checkedM),
            stroke: { color, width: 2 },
            fill: '#ffffff24',
        })
    }
    return shapes
}

/** Hill shading, coloured against the pilot's height, and the outline of what can be reached. */
export const useTerrainLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const situation = useSituation()
    const color = useMapColors().ink
    const raster = useReliefRaster(
        window,
        situation && {
            altitudeM: situation.pilot.altitudeM,
            marginM: situation.wing.marginM,
        },
    )
    // Most of a high pilot's reach lies far outside the flight screen's map.
    const rangeM =
        window && situation && rangeToCover(situation.pilot, window.bounds)
    const wing = situation?.wing
    const subject = useMemo(() => ({ wing, rangeM }), [wing, rangeM])
    const reach = useLiveResult<Reach>(
        rangeM !== null && situation
            ? signal =>
                  runJob(
                      findReach(
                          runtime.elevation.store,
                          situation.pilot,
                          situation.wing,
                          situation.wind,
                          rangeM,
                      ),
                      signal,
                  )
            : null,
        { subject, everyMs: REACH_MS },
    )
    const outlines = useMemo(
        () => (reach ? reachShapes(reach, color) : []),
        [reach, color],
    )
    return useMemo(
        () => (raster ? [raster, ...outlines] : outlines),
        [raster, outlines],
    )
}
