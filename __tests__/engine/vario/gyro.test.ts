import { geometricMean } from '../../../fixtures/vario/trial'
import { physicalErrors } from '../../../fixtures/vario/physical-trial'
import {
    type Filter,
    ourFilter,
    textbookFilter,
} from '../../../fixtures/vario/filters'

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
