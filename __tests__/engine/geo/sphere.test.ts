import fc from 'fast-check'
import {
    bearingDeg,
    boundsAround,
    distanceM,
    travel,
    wrap180,
} from '@vario/engine/geo/sphere'

const between = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true })
const trip = [
    fc.record({ lat: between(-80, 80), lon: between(-180, 180) }),
    between(0, 359.9),
    between(10, 500_000),
] as const

it('measures a degree of the FAI sphere', () => {
    expect(
        distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }),
    ).toBeCloseTo(111_194.93, 1)
})

it('travels the distance and bearing that it then measures', () => {
    fc.assert(
        fc.property(...trip, (from, bearing, metres) => {
            const to = travel(from, bearing, metres)
            expect(distanceM(from, to)).toBeCloseTo(metres, 2)
            expect(wrap180(bearingDeg(from, to) - bearing)).toBeCloseTo(0, 3)
        }),
        { seed: 1 },
    )
})

it('bounds everything within a radius, also across the date line', () => {
    fc.assert(
        fc.property(...trip, (centre, bearing, metres) => {
            const { south, north, west, east } = boundsAround(
                centre,
                metres * 1.000001,
            )
            const { lat, lon } = travel(centre, bearing, metres)
            return (
                lat >= south &&
                lat <= north &&
                [lon, lon + 360].some(each => each >= west && each <= east)
            )
        }),
        { seed: 2 },
    )
})
