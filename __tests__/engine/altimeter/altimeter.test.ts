import { TrueAltitude } from '@vario/engine/altimeter/true-altitude'
import { altitudeAtPressure } from '@vario/engine/geo/atmosphere'
import fc from 'fast-check'
import {
    type AltimeterDial,
    flightLevel,
    qnhAltitude,
    qnhForAltitude,
    shownAltitude,
} from '@vario/engine/altimeter/altimeter'

describe('the altimeter', () => {
    test('QNH altitude is the barometric formula, and a flight level is hundreds of feet', () => {
        expect(qnhAltitude(altitudeAtPressure(850), 1030)).toBeCloseTo(
            44330 * (1 - (850 / 1030) ** 0.1903),
            6,
        )
        expect(flightLevel(3048)).toBeCloseTo(100)
    })

    test('a QNH from a known altitude reads that altitude', () => {
        const metres = fc.integer({ min: -400, max: 8000 })
        fc.assert(
            fc.property(
                metres,
                metres,
                (baroM, knownM) =>
                    Math.abs(
                        qnhAltitude(baroM, qnhForAltitude(baroM, knownM)) -
                            knownM,
                    ) < 1e-6,
            ),
            { seed: 1 },
        )
    })

    const both = { baroAltM: 1000, gnssMslM: 1052, altitudeM: 1050 }
    const baroOnly = { baroAltM: 1000, gnssMslM: null, altitudeM: null }
    const gnssOnly = { baroAltM: null, gnssMslM: 1052, altitudeM: 1052 }
    test.each<
        [
            string,
            typeof both | typeof baroOnly | typeof gnssOnly,
            Partial<AltimeterDial>,
            number | null,
            string,
            number | null,
        ]
    >([
        ['GNSS until a QNH is set', both, {}, 1050, 'GNSS', null],
        ['QNH once set', both, { qnhHpa: 1013.25 }, 1000, 'QNH', null],
        ['a gap over 100 m', both, { qnhHpa: 1000 }, 891, 'QNH', -159],
        [
            'QNE whatever the QNH',
            both,
            { mode: 'QNE', qnhHpa: 1000 },
            1000,
            'QNE',
            null,
        ],
        [
            'QFE',
            both,
            { mode: 'QFE', qnhHpa: 1013.25, qfeElevM: 400 },
            600,
            'QFE',
            null,
        ],
        [
            'QFE from GNSS',
            both,
            { mode: 'QFE', qfeElevM: 400 },
            650,
            'QFE',
            null,
        ],
        [
            'QFE whose site is gone',
            both,
            { mode: 'QFE', qnhHpa: 1013.25 },
            1000,
            'QNH',
            null,
        ],
        ['pressure alone is called QNE', baroOnly, {}, 1000, 'QNE', null],
        ['no barometer', gnssOnly, { qnhHpa: 1020 }, 1052, 'GNSS', null],
        ['QNE with no barometer', gnssOnly, { mode: 'QNE' }, null, 'QNE', null],
    ])('%s', (_name, state, dial, altitudeM, label, gapM) => {
        const near = (value: number | null) =>
            value === null ? null : expect.closeTo(value, -0.3)
        expect(
            shownAltitude(state, {
                mode: 'QNH',
                qnhHpa: null,
                qfeElevM: null,
                ...dial,
            }),
        ).toEqual({
            altitudeM: near(altitudeM),
            label,
            gapM: near(gapM),
        })
    })
})

describe('TrueAltitude', () => {
    const run = (
        altitude: TrueAltitude,
        fromS: number,
        toS: number,
        gnssAt: (clockS: number) => number | null,
    ) => {
        for (let clockS = fromS; clockS < toS; clockS++)
            altitude.update(clockS, 1000, gnssAt(clockS))
        return altitude.altitudeM(1000, gnssAt(toS))
    }

    test('it is right from the first fix, whatever the QNH, and smooths GNSS noise', () => {
        const altitude = new TrueAltitude()
        altitude.qnhHpa = 950
        expect(run(altitude, 0, 1, () => 1200)).toBe(1200)
        expect(
            Math.abs(
                run(altitude, 1, 300, clockS => 1200 + 15 * Math.sin(clockS))! -
                    1200,
            ),
        ).toBeLessThan(1)
        expect(Math.abs(altitude.altitudeM(1005, 1200)! - 1205)).toBeLessThan(1)
    })

    test('it stays within 15 m through a 2000 m climb in air 20 K warmer than standard', () => {
        const altitude = new TrueAltitude()
        for (let clockS = 0; clockS < 667; clockS++) {
            const [baroM, trueM] = [900 + 3 * clockS * 0.93, 1000 + 3 * clockS]
            altitude.update(clockS, baroM, trueM)
            expect(
                Math.abs(altitude.altitudeM(baroM, trueM)! - trueM),
            ).toBeLessThan(15)
        }
    })

    test('a GNSS glitch moves nothing, but wrong first fixes are given up', () => {
        const altitude = new TrueAltitude()
        run(altitude, 0, 5, () => 1500)
        expect(run(altitude, 5, 100, () => 1200)).toBe(1200)
        expect(run(altitude, 100, 120, () => 0)).toBe(1200)
    })

    test('it is unknown on pressure alone, but an old correction is better than none', () => {
        const altitude = new TrueAltitude()
        expect(run(altitude, 0, 60, () => null)).toBeNull()
        run(altitude, 60, 120, () => 1200)
        expect(run(altitude, 120, 4000, () => null)).toBe(1200)
    })

    test('without GNSS height it keeps its correction for half an hour, then rests on the QNH', () => {
        const altitude = new TrueAltitude()
        altitude.qnhHpa = 1020
        expect(altitude.altitudeM(1000, null)).toBeCloseTo(
            qnhAltitude(1000, 1020),
        )
        run(altitude, 0, 60, () => 1200)
        expect(run(altitude, 60, 1800, () => null)).toBe(1200)
        expect(run(altitude, 1800, 1900, () => null)).toBeCloseTo(
            qnhAltitude(1000, 1020),
        )
        expect(altitude.altitudeM(null, null)).toBeNull()
    })
})
