import { toneHeldBack } from '@vario/services/data/sound/silence'
import { useEffect } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import { type Preference, usePreference } from '@vario/hooks/reads/preferences'
import {
    enterBackupMode,
    silentUntilTakeoffSetting,
} from '@vario/services/data/cockpit/backup'

export const useSilentUntilTakeoff = (): Preference<boolean> =>
    usePreference(silentUntilTakeoffSetting)

/** Backup mode lasts as long as the calling screen. Gives whether the tone still waits for take-off. */
export const useBackupMode = (): boolean => {
    useEffect(() => enterBackupMode(), [])
    return useReading(toneHeldBack)
}
