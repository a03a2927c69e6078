import { fixReader } from '@vario/services/device/receiver-fixes'

const T = Date.UTC(2022, 11, 21, 12)
const NOW_S = 5000
const place = { lat: 46, lon: 7 }

const passed = (...fixes: object[]) => {
    const fix = jest.fn()
    const read = fixReader({ fix })
    for (const each of fixes)
        read({ clockS: NOW_S, t: T, ...place, ...each }, NOW_S, T)
    return fix.mock.calls
}

it('pitfall gnss-datum: takes the native ellipsoid height unchanged', () => {
    const known = { ellM: 1500, speedMs: 0, trackDeg: 0, satCount: 23 }
    expect(passed({ t: T + 0.4, ...known })).toEqual([
        [NOW_S, { t: T, ...place, ...known }],
    ])
})

it('reads what is left out as unknown', () =>
    expect(passed({})[0][1]).toMatchObject({
        ellM: null,
        speedMs: null,
        trackDeg: null,
        satCount: null,
    }))

it('drops a remembered position, an invalid one, one from cell towers, and a repeat', () =>
    expect(
        passed(
            { clockS: NOW_S - 3600, accuracyM: 5 },
            { clockS: NOW_S - 2, accuracyM: -1 },
            { clockS: NOW_S - 1, accuracyM: 900 },
            { accuracyM: 5 },
            { accuracyM: 5 },
        ).map(([clockS]) => clockS),
    ).toEqual([NOW_S]))

it('pitfall igc-gps-week: mends a date that is 1024 weeks old', () =>
    expect(passed({ t: T - 7168 * 86_400_000 })[0][1].t).toBe(T))
