import type { Job } from '@vario/engine/job'
import { LANDINGS_MS } from '@vario/hooks/terrain-view/use-glides'
import type { LatLon } from '@vario/types/geo'
import { centreOf } from '@vario/engine/geo/bounds'
import { runtime } from '@vario/services/data/instance'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useCallback } from 'react'
import { useLiveJob } from '@vario/hooks/terrain-view/use-live-job'
import { useMapColors } from '@vario/theme/map-colors'
import { useSites } from '@vario/hooks/reads/altimeter'
import { useTarget } from '@vario/hooks/reads/waypoints'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { MapShape, MapWindow } from '@vario/types/map'
import { arrivalText, verdictWords } from '@vario/utils/glide-words'

/** Of each kind. More would hide the map under their labels. */
const MOST_FIELDS = 12
const NONE: readonly MapShape[] = []

/** Launches, and landings with their arrival height in the colour of their verdict. */
export const useFieldLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const sites = useSites()
    const { waypoints } = useAeroLibrary()
    const target = useTarget()
    const { ink: plain, verdicts } = useMapColors()

    const units = useUnits()
    const chart = useCallback(
        function* (): Job<MapShape[]> {
            if (!window) return []
            const area = {
                centre: centreOf(window.bounds),
                bounds: window.bounds,
                count: MOST_FIELDS,
            }
            const launches = yield* runtime.glides.fields('start', area)
            const landings = yield* runtime.glides.landings(area)
            // The target has a label of its own.
            const isTarget = ({ lat, lon }: LatLon): boolean =>
                target?.lat === lat && target.lon === lon
            return [
                ...landings,
                ...launches.map(field => ({ ...field, plan: null })),
            ].map(({ id, kind, target: at, plan }) => ({
                id: `field-${id}`,
                kind: 'marker',
                at,
                symbol: kind,
                color: plan ? verdicts[verdictWords(plan, units).tone] : plain,
                label:
                    [!isTarget(at) && at.name, plan && arrivalText(plan, units)]
                        .filter(Boolean)
                        .join(' ') || undefined,
            }))
        },
        [window, target, plain, verdicts, units],
    )
    const hasPlaces = sites.length + waypoints.length > 0
    return useLiveJob(hasPlaces ? chart : null, LANDINGS_MS, true) ?? NONE
}
