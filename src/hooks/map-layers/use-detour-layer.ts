import type { Job } from '@vario/engine/job'
import type { MapShape } from '@vario/types/map'
import { runtime } from '@vario/services/data/instance'
import { useCallback } from 'react'
import { useLiveJob } from '@vario/hooks/terrain-view/use-live-job'
import { useMapColors } from '@vario/theme/map-colors'
import { useTarget } from '@vario/hooks/reads/waypoints'

const DETOUR_MS = 2000
const NONE: readonly MapShape[] = []

/** The way to the target, when it is not straight. */
export const useDetourLayer = (): readonly MapShape[] => {
    const target = useTarget()
    const { target: color, ground } = useMapColors()
    const chart = useCallback(
        function* (): Job<MapShape[]> {
            const legs = (yield* runtime.glides.planToTarget())?.legs ?? []
            if (!target || legs.length < 2) return []
            const points = [...legs.map(({ from }) => from), target]
            return [
                {
                    id: 'detour-casing',
                    kind: 'line',
                    points,
                    stroke: { color: ground, width: 6 },
                },
                {
                    id: 'detour',
                    kind: 'line',
                    points,
                    stroke: { color, width: 3.5 },
                },
            ]
        },
        [target, color, ground],
    )
    return useLiveJob(target && chart, DETOUR_MS) ?? NONE
}
