import type { BatteryOutlook } from '@vario/engine/flight/battery-gauge'

export const percent = (fraction: number): string =>
    `${Math.round(fraction * 100)} %`

/** No finer than the estimate is good, and rounded down: "3 h", "45 min". */
export const timeLeftText = (minutes: number): string =>
    minutes >= 115
        ? `${Math.floor((minutes + 5) / 60)} h`
        : `${Math.floor(minutes < 10 ? minutes : Math.floor(minutes / 5) * 5)} min`

/** "64 %", and once it is known the time left: "64 %, 3 h". */
export const batteryText = ({ level, minutesLeft }: BatteryOutlook): string =>
    percent(level) +
    (minutesLeft === null ? '' : `, ${timeLeftText(minutesLeft)}`)
