import type { GlidePlan } from '@vario/engine/terrain/glide-planner'
import type { Job } from '@vario/engine/job'
import { RANGE_M } from '@vario/engine/terrain/glide'
import { boundsAround } from '@vario/engine/geo/sphere'
import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useCallback } from 'react'
import { useJobResult } from '@vario/hooks/use-job-result'
import { useLiveJob } from './use-live-job'
import { useLiveResult } from './use-live-result'
import { useReading } from '@vario/hooks/use-reading'
import type { Field, Landing } from '@vario/engine/terrain/landings'
import type { LatLon, Site } from '@vario/types/geo'

/** A plan for each fix. */
const PLAN_MS = 900
/** Arrival heights move by a few metres in this time. */
export const LANDINGS_MS = 4000
/** The best of these is the best of all, unless all lie behind ridges. */
const MOST_LANDINGS = 12
const WORLD = { south: -90, north: 90, west: -180, east: 180 }
const NO_FIELDS: Field[] = []

/** The best glide to the target. Null without a target, a position or a height. */
export const useTargetPlan = (): GlidePlan | null => {
    const target = useReading(({ flight }) => flight.target)
    return useLiveResult<GlidePlan | null>(
        target && (signal => runJob(runtime.glides.planToTarget(), signal)),
        { subject: target, everyMs: PLAN_MS },
    )
}

const nearestLandings = (): Job<Landing[]> => {
    const centre = runtime.trail.readings.lastPosition.get()
    return runtime.glides.landings({
        centre: centre ?? { lat: 0, lon: 0 },
        bounds: centre ? boundsAround(centre, RANGE_M) : WORLD,
        count: MOST_LANDINGS,
    })
}

/** The nearest landings, the best first. Null until they are known. */
export const useNearestLandings = (): Landing[] | null =>
    useLiveJob(nearestLandings, LANDINGS_MS)

/** The nearest landing and the nearest launch under a finger. */
export const useFieldsAt = (centre: LatLon, reachM: number): Field[] =>
    useJobResult(
        useCallback(
            function* () {
                const area = {
                    centre,
                    bounds: boundsAround(centre, reachM),
                    count: 1,
                }
                return [
                    ...(yield* runtime.glides.fields('landing', area)),
                    ...(yield* runtime.glides.fields('start', area)),
                ]
            },
            [centre, reachM],
        ),
    ) ?? NO_FIELDS

function* sitesOnOffer(): Job<Site[]> {
    const centre = runtime.trail.readings.lastPosition.get()
    return centre ? yield* runtime.glides.sitesOnOffer(centre) : []
}

/** Launches and landings of waypoint files near the pilot, the nearest first. */
export const useSitesOnOffer = (): Site[] => useJobResult(sitesOnOffer) ?? []
