import type { CockpitChoices } from '@vario/types/cockpit'
import { FIELD_PRESETS } from '@vario/utils/field-presets'
import { useSyncExternalStore } from 'react'

let choices: CockpitChoices = {
    fields: FIELD_PRESETS['Cross-country'],
    trackUp: false,
    spanM: 8000,
}
const listeners = new Set<() => void>()
const watch = (listener: () => void): (() => void) => {
    listeners.add(listener)
    return () => listeners.delete(listener)
}
const choose = (change: Partial<CockpitChoices>): void => {
    choices = { ...choices, ...change }
    listeners.forEach(listener => listener())
}

export const useCockpitChoices = (): CockpitChoices =>
    useSyncExternalStore(watch, () => choices)

export const useChooseCockpit = (): typeof choose => choose
