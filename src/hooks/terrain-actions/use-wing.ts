import type { Wing } from '@vario/types/terrain'
import { wingSetting } from '@vario/services/data/terrain/wing'
import { type Preference, usePreference } from '@vario/hooks/use-preferences'

export const useWing = (): Preference<Wing> => usePreference(wingSetting)
