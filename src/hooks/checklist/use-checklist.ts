import { boundsAround } from '@vario/engine/geo/sphere'
import { runtime } from '@vario/services/data/instance'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useAsyncResult } from '@vario/hooks/use-job-result'
import { useCallback } from 'react'
import { useCoverage } from '@vario/hooks/terrain-view/use-coverage'
import { useFirstStart } from './use-first-start'
import { usePreflightItems } from '@vario/hooks/reads/notices'
import { useWatched } from '@vario/hooks/use-watched'
import {
    AIRSPACE_RADIUS_M,
    type ChecklistStep,
    checklistSteps,
} from '@vario/utils/checklist'

const PERMISSION_IDS = ['location', 'motion']

export const useChecklist = (): ChecklistStep[] => {
    const { settings, towns } = runtime
    const { places, missing } = useCoverage()
    const { airspaces, classCounts } = useAeroLibrary()
    const wing = useWatched(settings.wing)
    const here = places.at(0)
    const town = useAsyncResult(
        useCallback(async () => {
            if (!here) return null
            await towns.learn([here])
            return towns.nameNear(here)
        }, [towns, here]),
    )
    return checklistSteps({
        pilotName: useWatched(settings.pilot).name,
        wing: useWatched(settings.wing.health) === 'sound' ? wing : null,
        refusals: usePreflightItems().filter(({ id }) =>
            PERMISSION_IDS.includes(id),
        ),
        hasAirspaceFile: classCounts.size > 0,
        region: here
            ? {
                  name: `around ${town ?? here.name}`,
                  missingTiles: missing.filter(({ under, near }) =>
                      [...under, ...near].includes(here.name),
                  ),
                  airspaceCount: airspaces.search(
                      boundsAround(here, AIRSPACE_RADIUS_M),
                  ).length,
              }
            : null,
        hasHeardSound: useFirstStart()[0].hasHeardSound,
    })
}
