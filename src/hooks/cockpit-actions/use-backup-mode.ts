import { enterBackupMode } from '@vario/services/data/cockpit/backup'
import { runtime } from '@vario/services/data/instance'
import { useEffect } from 'react'
import { useWatched } from '@vario/hooks/use-watched'
import { type Preference, usePreference } from '@vario/hooks/reads/preferences'

export const useSilentUntilTakeoff = (): Preference<boolean> =>
    usePreference(runtime.settings.silentUntilTakeoff)

/** Backup mode lasts as long as the calling screen. Gives whether the tone still waits for take-off. */
export const useBackupMode = (): boolean => {
    useEffect(() => enterBackupMode(runtime, runtime.tone), [])
    return useWatched(runtime.tone.heldBack)
}
