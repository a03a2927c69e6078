import type { Setting } from '@vario/services/local/settings'
import type { UnitChoice } from '@vario/types/units'
import { useMemo } from 'react'
import { type Units, unitsFor } from '@vario/utils/units'
import {
    autoStartSetting,
    pilotSetting,
    themeSetting,
    unitsSetting,
} from '@vario/services/data/settings/general'
import { useSaveSetting, useSetting } from '@vario/hooks/use-setting'

export type Preference<Value> = [
    value: Value,
    save: ReturnType<typeof useSaveSetting<Value>>['mutate'],
]

/** A setting, and the way to change it. */
export const usePreference = <Value>(
    setting: Setting<Value>,
): Preference<Value> => [useSetting(setting), useSaveSetting(setting).mutate]

export const useThemeChoice = (): Preference<'dark' | 'light' | 'system'> =>
    usePreference(themeSetting)
export const useUnitChoice = (): Preference<UnitChoice> =>
    usePreference(unitsSetting)
export const useAutoStart = (): Preference<boolean> =>
    usePreference(autoStartSetting)
export const usePilot = (): Preference<{ name: string; glider: string }> =>
    usePreference(pilotSetting)

export const useUnits = (): Units => {
    const choice = useSetting(unitsSetting)
    return useMemo(() => unitsFor(choice), [choice])
}
