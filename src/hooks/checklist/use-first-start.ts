import { runtime } from '@vario/services/data/instance'
import { type Preference, usePreference } from '@vario/hooks/reads/preferences'

export const useFirstStart = (): Preference<{
    isClosed: boolean
    hasHeardSound: boolean
}> => usePreference(runtime.settings.firstStart)
