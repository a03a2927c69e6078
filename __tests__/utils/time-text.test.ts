import { durationText, minutesText } from '@vario/utils/time-text'

describe('durations', () => {
    it.each([
        [0, '0 min'],
        [12, '< 1 min'],
        [3569, '59 min'],
        [3590, '1 h 00'],
        [17_817, '4 h 57'],
    ])('%d s reads %s', (seconds, text) =>
        expect(durationText(seconds)).toBe(text),
    )

    it('never show 60 seconds', () => expect(minutesText(119.7)).toBe('2:00'))
})
