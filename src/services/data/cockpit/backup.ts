import type { Base } from '@vario/services/data/base'
import type { VarioTone } from '@vario/services/data/sound/vario-tone'

/** Enters backup mode, and returns the way to leave it. Once released, the tone is never held back again by a landing. */
export const enterBackupMode = (
    { settings, status }: Base,
    { heldBack }: VarioTone,
): (() => void) => {
    heldBack.set(
        settings.silentUntilTakeoff.get() && !status.logging.get().airborne,
    )
    const stopWatching = status.logging.watch(({ airborne }) => {
        if (airborne) heldBack.set(false)
    })
    return () => {
        stopWatching()
        heldBack.set(false)
    }
}
