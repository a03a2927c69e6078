import { chartObstacles } from '@vario/engine/obstacles/chart'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useJobResult } from '@vario/hooks/use-job-result'
import { useMapColors } from '@vario/theme/map-colors'
import type { MapShape, MapWindow } from '@vario/types/map'
import { useCallback, useMemo } from 'react'

/** Orange, which no airspace has. */
const COLORS = { light: '#b34700', dark: '#ffa94d' }
/** On a wider view they would be one heap of symbols over the pilot. */
const COARSEST_M_PER_POINT = 60

export const useObstacleLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const { obstacles } = useAeroLibrary()
    const color = useMapColors().isDark ? COLORS.dark : COLORS.light
    const charted = useJobResult(
        useCallback(
            function* () {
                return window && window.metresPerPoint <= COARSEST_M_PER_POINT
                    ? yield* chartObstacles(obstacles, window)
                    : []
            },
            [obstacles, window],
        ),
    )
    return useMemo(
        () =>
            (charted ?? []).map(({ span, lat, lon }, index): MapShape => {
                const id = `obstacle-${index}`
                return span
                    ? {
                          id,
                          kind: 'line',
                          points: span.map(vertex => ({
                              lat: vertex[0],
                              lon: vertex[1],
                          })),
                          stroke: { color, width: 2.5 },
                      }
                    : {
                          id,
                          kind: 'marker',
                          at: { lat, lon },
                          symbol: 'obstacle',
                          color,
                      }
            }),
        [charted, color],
    )
}
