import { DASH, bearingText, unitsFor } from '@vario/utils/units'

const metric = unitsFor({
    altitude: 'm',
    distance: 'km',
    speed: 'km/h',
    climb: 'm/s',
})
const imperial = unitsFor({
    altitude: 'ft',
    distance: 'nm',
    speed: 'mph',
    climb: 'ft/min',
})

it.each([
    [metric.climb.text(1.26), '+1.3 m/s'],
    [metric.climb.text(-0.04), '0.0 m/s'],
    [metric.altitude.text(-12.4), '−12 m'],
    [imperial.climb.text(5.08), '+1000 ft/min'],
    [imperial.altitude.text(3048), '10000 ft'],
    [imperial.distance.text(185.2), '100.0 nm'],
    [imperial.speed.text(80.4672), '50 mph'],
    [bearingText(359.7), '000°'],
])('writes %s', (text, expected) => expect(text).toBe(expected))

it.each([null, undefined, NaN, Infinity])('writes %s as a dash', value =>
    expect(metric.altitude.text(value)).toBe(DASH),
)
