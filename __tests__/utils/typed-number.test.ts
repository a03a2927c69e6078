import { typedNumber } from '@vario/utils/typed-number'

const rule = typedNumber('Sink', -10, 1100)

it.each([
    ['1013,25', 1013.25],
    [' 1013.25 ', 1013.25],
    ['−2', -2],
    ['+0,3', 0.3],
    [',5', 0.5],
    ['7.', 7],
])('reads "%s"', (text, value) => expect(rule.parse(text)).toBe(value))

it.each([
    ['', 'Sink is missing'],
    ['1,013.25', 'Sink must be a number'],
    ['1e3', 'Sink must be a number'],
    ['12 m', 'Sink must be a number'],
    ['1101', 'Sink must be between -10 and 1100'],
])('refuses "%s"', (text, message) =>
    expect(
        rule.safeParse(text).error.issues.map(issue => issue.message),
    ).toEqual([message]),
)
