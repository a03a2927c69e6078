import type { Site } from '@vario/types/geo'
import { missingTile } from '@vario/services/data/terrain/start'
import { sitesSetting } from '@vario/services/data/altimeter/sites'
import { useReading } from '@vario/hooks/use-reading'
import { useSetting } from '@vario/hooks/use-setting'

/** The tile under the pilot, when only coarse terrain covers that place. */
export const useMissingTile = (): string | null => useReading(missingTile)

export const useLandingSites = (): Site[] =>
    useSetting(sitesSetting).filter(site => site.kind === 'landing')
