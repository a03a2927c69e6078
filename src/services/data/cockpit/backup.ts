import { defineSetting } from '@vario/services/local/settings'
import { loggingStatus } from '@vario/services/data/logbook/status'
import { toneHeldBack } from '@vario/services/data/sound/silence'
import { z } from 'zod'

export const silentUntilTakeoffSetting = defineSetting(
    'silentUntilTakeoff',
    z.boolean(),
    false,
)

/** Enters backup mode, and returns the way to leave it. Once released, the tone is never held back again by a landing. */
export const enterBackupMode = (): (() => void) => {
    toneHeldBack.set(
        silentUntilTakeoffSetting.get() && !loggingStatus.get().airborne,
    )
    const stopWatching = loggingStatus.watch(({ airborne }) => {
        if (airborne) toneHeldBack.set(false)
    })
    return () => {
        stopWatching()
        toneHeldBack.set(false)
    }
}
