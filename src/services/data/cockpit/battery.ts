import type { Base } from '@vario/services/data/base'
import type { Cues } from '@vario/services/data/sound/cues'
import type { PhoneStatus } from '@vario/types/devices'
import { batteryText } from '@vario/utils/battery-text'
import {
    BatteryGauge,
    isLow,
    isNearlyFlat,
} from '@vario/engine/flight/battery-gauge'

const ID = 'battery'

/** Warns once at each stage of a falling battery, and has the extras shed when it is nearly flat. */
export class Battery {
    private readonly gauge = new BatteryGauge()
    private stage = 0
    private isSparingRefused = false

    constructor(
        private readonly base: Base,
        private readonly cues: Cues,
    ) {}

    read({ batteryLevel, charging }: PhoneStatus): void {
        if (batteryLevel === null) return
        const { status, notices } = this.base
        // The wall clock: a battery does not drain faster in a replay.
        const outlook = this.gauge.update(
            Date.now() / 1000,
            batteryLevel,
            charging,
        )
        const { stage, isCharging } = outlook
        const text = batteryText(outlook)
        this.isSparingRefused &&= isNearlyFlat(outlook)
        const isSparing = isNearlyFlat(outlook) && !this.isSparingRefused

        status.battery.set(outlook)
        status.sparing.set(isSparing)
        notices.setPreflight(
            ID,
            isLow(outlook)
                ? {
                      label: `Battery ${text}`,
                      detail: 'Charge the phone, or use backup mode, which needs the least.',
                  }
                : null,
        )
        if (status.switchedOff.get()) return
        const isWorse = stage > this.stage
        const isBetter = stage < this.stage
        this.stage = stage
        if (isCharging || isBetter) return notices.clear(ID)
        if (isWorse) this.cues.play('batteryLow')
        // A banner that is still up keeps its figures true.
        if (isWorse || notices.banners.get().some(({ id }) => id === ID))
            notices.raise({
                id: ID,
                level: 'warning',
                headline: `Battery ${text}`,
                text: isSparing
                    ? 'The map is off and the screen may sleep, to keep the tone and the log going'
                    : 'Charge the phone, or use backup mode',
            })
    }

    /** The pilot needs the map more than the minutes that it costs. */
    readonly stopSparing = (): void => {
        this.isSparingRefused = true
        this.base.status.sparing.set(false)
    }
}
