import { FIELD_PRESETS } from '@vario/utils/field-presets'
import { installFakePhone } from '../../../support/fake-phone'

installFakePhone()
const { FIELDS } = require('@vario/components/organisms/cockpit/fields')
const { appStore } = require('@vario/store')
const { feedStore } = require('@vario/store/feed')
const { runtime } = require('@vario/services/data/instance')

it('has every field that a preset names', () => {
    const named = Object.values(FIELD_PRESETS).flatMap(({ first, map }) => [
        ...first,
        ...map,
    ])
    expect(Object.keys(FIELDS)).toEqual(expect.arrayContaining(named))
})

it('shows real lift, a change of sign and a lost vario at once, and a small change with the next fix', () => {
    jest.useFakeTimers()
    feedStore()
    const { climbMs, state } = runtime.status
    const shownAfter = (change: () => void) => {
        change()
        jest.advanceTimersByTime(250)
        return appStore.getState().flight.climbMs
    }
    expect(shownAfter(() => climbMs.set(-1))).toBe(-1)
    expect(shownAfter(() => climbMs.set(-0.9))).toBe(-1)
    expect(shownAfter(() => state.set({ ...state.get() }))).toBe(-0.9)
    expect(shownAfter(() => climbMs.set(-0.6))).toBe(-0.6)
    expect(shownAfter(() => climbMs.set(-0.1))).toBe(-0.1)
    expect(shownAfter(() => climbMs.set(0.1))).toBe(0.1)
    expect(shownAfter(() => climbMs.set(null))).toBeNull()
})
