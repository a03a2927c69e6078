import { FixMerger } from '@vario/services/device/fix-merger'

const T = Date.UTC(2022, 11, 21, 12)

const merger = (platform: 'android' | 'ios') => {
    const fix = jest.fn()
    return { fixes: new FixMerger(platform, { fix }), passed: fix.mock.calls }
}
const location = (timestamp: number, coords = {}) => ({
    timestamp,
    coords: {
        latitude: 46,
        longitude: 7,
        altitude: 1500,
        accuracy: 5,
        altitudeAccuracy: 3,
        speed: 9,
        heading: 90,
        ...coords,
    },
})
const receiverFix = (clockS: number, t: number) => ({
    clockS,
    t,
    lat: 46,
    lon: 7,
    ellM: 1500,
    satCount: 23,
})

it.each(['android', 'ios'] as const)(
    "pitfall gnss-datum: takes the task's height on %s as ellipsoid height, unchanged",
    platform => {
        const { fixes, passed } = merger(platform)
        fixes.fromLocationTask([location(T)], 100, T + 200)
        expect(passed).toEqual([
            [
                99.8,
                {
                    t: T,
                    lat: 46,
                    lon: 7,
                    ellM: 1500,
                    speedMs: 9,
                    trackDeg: 90,
                    satCount: null,
                },
            ],
        ])
    },
)

it.each([
    ['ios', { altitudeAccuracy: -1, speed: -1, heading: -1 }],
    ['android', { altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0 }],
] as const)('reads what %s lacks as unknown', (platform, coords) => {
    const { fixes, passed } = merger(platform)
    fixes.fromLocationTask([location(T, coords)], 100, T)
    expect(passed[0][1]).toMatchObject({
        ellM: null,
        speedMs: null,
        trackDeg: null,
    })
})

it('drops a remembered position, one from cell towers, and a repeat', () => {
    const { fixes, passed } = merger('ios')
    fixes.fromLocationTask(
        [
            location(T - 3_600_000),
            location(T - 1000, { accuracy: 900 }),
            location(T),
            location(T),
        ],
        100,
        T,
    )
    expect(passed.map(([, fix]) => fix.t)).toEqual([T])
})

it("prefers Android's receiver while it is fresh", () => {
    const { fixes, passed } = merger('android')
    fixes.fromReceiver(receiverFix(100, T), T)
    fixes.fromLocationTask([location(T + 1000)], 101, T + 1000)
    fixes.fromLocationTask([location(T + 3000)], 103, T + 3000)
    expect(passed.map(([, fix]) => fix.satCount)).toEqual([23, null])
})

it('pitfall igc-gps-week: mends a date that is 1024 weeks old, from either source', () => {
    const { fixes, passed } = merger('android')
    const old = T - 7168 * 86_400_000
    fixes.fromReceiver(receiverFix(100, old), T)
    fixes.fromLocationTask([location(old + 5000)], 105, T + 5000)
    expect(passed.map(([, fix]) => fix.t)).toEqual([T, T + 5000])
})
