import { batchReader } from '@vario/services/device/sample-batches'

const record = (platform: 'android' | 'ios') => {
    const calls: [string, ...number[]][] = []
    const note =
        (kind: string) =>
        (...values: unknown[]) =>
            void calls.push([kind, ...(values as number[])])
    return {
        calls,
        read: batchReader(platform, {
            imu: note('imu'),
            gyro: note('gyro'),
            pressure: note('pressure'),
            fix: note('fix'),
            tick: note('tick'),
        }),
    }
}
const faceUp = (stampS: number, az = 9.81) => [stampS, 0, 0, az, 0, 0, 0, 1]

it('passes a batch on in time order, and then a tick', () => {
    const { calls, read } = record('android')
    read({
        nowS: 10.03,
        imu: [...faceUp(10), ...faceUp(10.02)],
        gyro: [10.02, 1, 2, 3],
        pressure: [10.01, 900],
    })
    expect(calls).toEqual([
        ['imu', ...faceUp(10)],
        ['pressure', 10.01, 900],
        ['gyro', 10.02, 1, 2, 3],
        ['imu', ...faceUp(10.02)],
        ['tick', 10.03],
    ])
})

it('ticks while the sensors are silent', () => {
    const { calls, read } = record('android')
    read({ nowS: 3, imu: [], pressure: [] })
    expect(calls).toEqual([['tick', 3]])
})

it("turns the iPhone's g and kPa into Android's m/s² and hPa", () => {
    const { calls, read } = record('ios')
    read({ nowS: 1, imu: faceUp(0.99, -1), pressure: [1, 90.5] })
    expect(calls[0][4]).toBeCloseTo(9.80665, 5)
    expect(calls[1]).toEqual(['pressure', 1, 905])
})

it.each([-40_000, 1.7e9])(
    "moves stamps that are %d s off onto the batch's clock, keeping their spacing",
    offsetS => {
        const { calls, read } = record('android')
        read({ nowS: 50_000, imu: [], pressure: [50_000 + offsetS, 900] })
        read({ nowS: 50_000.06, imu: [], pressure: [50_000.04 + offsetS, 900] })
        expect(calls[0][1]).toBeCloseTo(50_000, 4)
        expect(calls[2][1]).toBeCloseTo(50_000.04, 4)
    },
)

it.each([
    ['IMU', 2, { imu: faceUp(98), pressure: [] }],
    ['pressure', 5.5, { imu: [], pressure: [94.5, 900] }],
])(
    'moves %s stamps that are %d s old, which the vario would not use',
    (_sensor, _ageS, samples) => {
        const { calls, read } = record('android')
        read({ nowS: 100, ...samples })
        expect(calls[0][1]).toBe(100)
    },
)
