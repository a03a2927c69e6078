import type { Site } from '@vario/types/geo'
import type { Wing } from '@vario/types/terrain'
import { sitesSetting } from '@vario/services/data/altimeter/sites'
import { useReading } from '@vario/hooks/use-reading'
import { useSetting } from '@vario/hooks/use-setting'
import { wingSetting } from '@vario/services/data/terrain/wing'
import { type Preference, usePreference } from './preferences'
import {
    heightAboveGround,
    missingTile,
} from '@vario/services/data/terrain/start'

/** Where `certain` is false the ground is coarse or void: never show that height as a plain number. */
export const useHeightAboveGround = (): {
    heightM: number
    certain: boolean
} | null => useReading(heightAboveGround)

/** The tile under the pilot, when only coarse terrain covers that place. */
export const useMissingTile = (): string | null => useReading(missingTile)

export const useLandingSites = (): Site[] =>
    useSetting(sitesSetting).filter(site => site.kind === 'landing')

export const useWing = (): Preference<Wing> => usePreference(wingSetting)
