import type { HeightAboveGround } from '@vario/services/data/terrain/ground-below'
import type { Wing } from '@vario/types/terrain'
import { runtime } from '@vario/services/data/instance'
import { useReading } from '@vario/hooks/use-reading'
import { type Preference, usePreference } from './preferences'

export const useHeightAboveGround = (): HeightAboveGround | null =>
    useReading(({ terrain }) => terrain.heightAboveGround)

/** The tile under the pilot, when only coarse terrain covers that place. */
export const useMissingTile = (): string | null =>
    useReading(({ terrain }) => terrain.missingTile)

export const useWing = (): Preference<Wing> =>
    usePreference(runtime.settings.wing)
