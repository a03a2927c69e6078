import type { Site } from '@vario/types/geo'
import type { Wing } from '@vario/types/terrain'
import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import { type Preference, usePreference } from './preferences'

/** Where `certain` is false the ground is coarse or void: never show that height as a plain number. */
export const useHeightAboveGround = (): {
    heightM: number
    certain: boolean
} | null => useReading(({ terrain }) => terrain.heightAboveGround)

/** The tile under the pilot, when only coarse terrain covers that place. */
export const useMissingTile = (): string | null =>
    useReading(({ terrain }) => terrain.missingTile)

export const useLandingSites = (): Site[] =>
    useWatched(runtime.settings.sites).filter(site => site.kind === 'landing')

export const useWing = (): Preference<Wing> =>
    usePreference(runtime.settings.wing)
