import type { Setting } from '@vario/services/local/settings'
import type { UnitChoice } from '@vario/types/units'
import { runtime } from '@vario/services/data/instance'
import { useMemo } from 'react'
import { useSaveSetting } from '@vario/hooks/use-save-setting'
import { useWatched } from '@vario/hooks/use-watched'
import { type Units, unitsFor } from '@vario/utils/units'

export type Preference<Value> = [
    value: Value,
    save: ReturnType<typeof useSaveSetting<Value>>['mutate'],
]

/** A setting, and the way to change it. */
export const usePreference = <Value>(
    setting: Setting<Value>,
): Preference<Value> => [useWatched(setting), useSaveSetting(setting).mutate]

export const useThemeChoice = (): Preference<'dark' | 'light' | 'system'> =>
    usePreference(runtime.settings.theme)
export const useUnitChoice = (): Preference<UnitChoice> =>
    usePreference(runtime.settings.units)
export const useAutoStart = (): Preference<boolean> =>
    usePreference(runtime.settings.autoStart)
export const useRecordSensors = (): Preference<boolean> =>
    usePreference(runtime.settings.recordSensors)
export const usePilot = (): Preference<{ name: string; glider: string }> =>
    usePreference(runtime.settings.pilot)

export const useUnits = (): Units => {
    const choice = useWatched(runtime.settings.units)
    return useMemo(() => unitsFor(choice), [choice])
}
