import { Phone } from '../../../support/phone'

it.each([
    ['never', [null, null, null]],
    ['inBackupMode', [null, 'untilTakeoff', null]],
    ['always', ['untilTakeoff', 'untilTakeoff', 'untilTakeoff']],
] as const)(
    'silent until take-off %s: before, in and after backup mode',
    async (when, expected) => {
        const { settings, quiet } = await new Phone().launch()
        await settings.silentUntilTakeoff.set(when)
        const reasons = [false, true, false].map(isOn => {
            quiet.setBackupMode(isOn)
            return quiet.reason.get()
        })
        expect(reasons).toEqual(expected)
    },
)
