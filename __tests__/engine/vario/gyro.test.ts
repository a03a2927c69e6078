import { geometricMean } from '../../../fixtures/vario/trial'
import { physicalErrors } from '../../../fixtures/vario/physical-trial'
import {
    type Filter,
    ourFilter,
    textbookFilter,
} from '../../../fixtures/vario/filters'
import { flightOf, flown, worstError } from '../../support/vario-run'

type Rates = [number, number, number]

const spoilt =
    (change: (clockS: number, rates: Rates) => Rates): Filter =>
    onClimb => {
        const sink = ourFilter(onClimb)
        return {
            imu: sink.imu.bind(sink),
            pressure: sink.pressure.bind(sink),
            gyro: (clockS, ...rates) =>
                sink.gyro!(clockS, ...change(clockS, rates)),
        }
    }

const FAULTS: Record<string, Parameters<typeof spoilt>[0]> = {
    'is stuck at zero': () => [0, 0, 0],
    'gives degrees': (_clockS, [x, y, z]) => [57.3 * x, 57.3 * y, 57.3 * z],
    'has other axes': (_clockS, [x, y, z]) => [y, x, -z],
    'has a bias of 3°/s': (_clockS, [x, y, z]) => [x + 0.05, y, z],
    'slips by a radian now and then': (clockS, rates) =>
        clockS % 100 > 99.95 ? [20, 0, 0] : rates,
    saturates: (_clockS, rates) =>
        rates.map(rate => Math.max(-0.5, Math.min(0.5, rate))) as Rates,
    'has a quarter of the accelerometer’s rate': (clockS, rates) =>
        clockS % 0.04 < 0.0101 ? rates : [NaN, 0, 0],
    'dies in the first thermal': (clockS, rates) =>
        clockS > 200 ? [NaN, 0, 0] : rates,
    'comes and goes': (clockS, rates) =>
        clockS % 30 > 27 ? [NaN, 0, 0] : rates,
}

it('is no worse than the textbook filter, whatever is wrong with the gyroscope', () => {
    const [textbook, ...errors] = physicalErrors(7100, 25, [
        textbookFilter,
        ...Object.values(FAULTS).map(spoilt),
    ])
    const worse = Object.keys(FAULTS).filter(
        (_, at) => !(geometricMean(errors[at]) < geometricMean(textbook)),
    )
    expect(worse).toEqual([])
})

it('does not read the lean of a long turn as lift', () => {
    const [without, withGyro] = [false, true].map(hasGyro => {
        const flight = flightOf(
            [
                { kind: 'straight', durationS: 60 },
                { kind: 'circle', durationS: 60, turnS: 16 },
                { kind: 'straight', durationS: 20 },
            ],
            { phone: { hasGyro, attitudeDrift: 0.5 } },
        )
        return worstError(flown(flight).between(60))
    })
    expect(withGyro).toBeLessThan(without / 3)
})
