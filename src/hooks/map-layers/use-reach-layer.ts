import type { LatLon } from '@vario/types/geo'
import { chartReach } from '@vario/engine/terrain/reach/chart'
import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLiveResult } from '@vario/hooks/terrain-view/use-live-result'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { usePaintedState } from '@vario/hooks/terrain-view/use-painted-state'
import { useWing } from '@vario/hooks/reads/terrain'
import type { MapShape, MapStroke, MapWindow } from '@vario/types/map'

/** For a pilot who stands still while the terrain loads. */
const REACH_MS = 15_000
const NONE: readonly MapShape[] = []

const linesOf = (
    name: string,
    lines: LatLon[][],
    stroke: MapStroke,
): MapShape[] =>
    lines.map((points, index) => ({
        id: `${name}-${index}`,
        kind: 'line',
        points,
        stroke,
    }))

/** The outline of what can be reached: solid where that is checked, and dashed where it rests on a guess. */
export const useReachLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const color = useMapColors().ink
    const state = usePaintedState(window)
    const [wing] = useWing()
    const subject = useMemo(
        () => ({ state, wing, window }),
        [state, wing, window],
    )
    const reach = useLiveResult(
        window && state.position
            ? async signal => {
                  const conditions = runtime.glides.conditions()
                  return (
                      conditions &&
                      runJob(
                          chartReach(
                              runtime.elevation.store,
                              conditions,
                              window,
                          ),
                          signal,
                      )
                  )
              }
            : null,
        { subject, everyMs: REACH_MS, keepOld: true },
    )
    return useMemo(
        () =>
            reach && reach.checked.length + reach.estimated.length > 0
                ? [
                      ...linesOf('reach-unchecked', reach.estimated, {
                          color,
                          width: 1.5,
                          dash: [3, 5],
                      }),
                      ...linesOf('reach', reach.checked, { color, width: 2 }),
                  ]
                : NONE,
        [reach, color],
    )
}
