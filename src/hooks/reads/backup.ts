import type { BatteryOutlook } from '@vario/engine/flight/battery-gauge'
import { isUnsaid } from '@vario/services/data/cockpit/signs-of-life'
import { runtime } from '@vario/services/data/instance'
import { usePreflightItems } from './notices'
import { useReading } from '@vario/hooks/use-reading'
import { useWatched } from '@vario/hooks/use-watched'
import type { LifeSign, PreflightItem } from '@vario/types/notices'

export const useLifeSigns = (): readonly LifeSign[] =>
    useReading(({ life }) => life.signs)

/** Null where the phone does not tell its level. */
export const useBattery = (): BatteryOutlook | null =>
    useReading(({ flight }) => flight.battery)

/** Whether a nearly flat battery has the extras shed, and the way to have them back. */
export const useSparing = (): [isSparing: boolean, stop: () => void] => [
    useWatched(runtime.status.sparing),
    runtime.battery.stopSparing,
]

/** The pre-flight items that the signs of life do not tell already. */
export const useUnsaidPreflight = (): PreflightItem[] =>
    usePreflightItems().filter(isUnsaid)
