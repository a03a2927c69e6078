import type { PhoneTraits } from '@vario/engine/vario/phone-traits'
import { computer } from '@vario/services/data/cockpit/computer'
import { defineSetting } from '@vario/services/local/settings'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { reportError } from '@vario/services/device/crash-reports'
import { z } from 'zod'

/** Often enough that a crash loses little, and seldom enough to cost nothing. */
const SAVE_EVERY_S = 120

export const phoneTraits = defineSetting<PhoneTraits | null>(
    'phoneTraits',
    z
        .object({
            baroDelayS: z.number(),
            baroSmoothingS: z.number(),
            turnError: z.number(),
        })
        .nullable(),
    null,
)

/** Keeps what the filter learns from the phone's own sensors, and starts it from there. Replays do neither. */
export const rememberPhone = (): void => {
    let saveAtS: number | null = null
    computer.on('reset', () => (saveAtS = null))
    // Whether the new source is a replay is known only after the reset.
    computer.on('tick', clockS => {
        if (replayStatus.get() || (saveAtS !== null && clockS < saveAtS)) return
        const { variometer } = computer
        const remembered = phoneTraits.get()
        if (saveAtS === null && remembered) variometer.recall(remembered)
        saveAtS = clockS + SAVE_EVERY_S
        const learned = variometer.traits
        if (learned) phoneTraits.set(learned).catch(reportError)
    })
}
