import { finishJob } from '@vario/engine/job'
import { timeCirclingS } from '@vario/engine/analysis/circling'
import { utcOffsetMinAt } from '@vario/engine/book/local-time'
import {
    TWO_THERMALS,
    profileOf,
    trackOfLegs,
} from '../../../fixtures/profiles'
import { decodeParty, encodeParty } from '@vario/formats/globe/party'
import { timelineOf, whereaboutsAt } from '@vario/engine/book/together'

const HOUR = 3_600_000
const flown = (from: string, hours: number, utcOffsetMin = 120) => ({
    t: Float64Array.of(Date.parse(from), Date.parse(from) + hours * HOUR),
    utcOffsetMin,
})

it.each([
    ['Colombia', 4.4, -76.2, '2023-10-01T23:24Z', -300],
    ['Switzerland in summer', 46.4, 8.1, '2024-10-27T00:59Z', 120],
    ['Switzerland in winter', 46.4, 8.1, '2024-10-27T01:00Z', 60],
    ['Switzerland at midnight', 46.4, 8.1, '2024-12-31T23:00:30Z', 60],
    ['Nepal', 28.2, 83.9, '2024-03-01T05:00Z', 345],
    ['Forbes', -33.4, 148, '2024-01-02T02:00Z', 660],
])('knows the clocks of %s', (_, lat, lon, time, offset) =>
    expect(utcOffsetMinAt({ lat, lon }, Date.parse(time))).toBe(offset),
)

it('lines flights up by the local clock or by their take-offs', () => {
    const flights = [
        flown('2024-06-01T10:00Z', 3),
        flown('2024-06-01T09:00Z', 2, 60),
        flown('2024-06-03T12:00Z', 4),
        flown('2024-06-01T17:00Z', 1, -300),
    ]
    const noon = flights[0].t[0]
    expect(timelineOf(flights, 'clock')).toEqual({
        shiftsMs: [0, 0, 48 * HOUR, 7 * HOUR],
        startT: noon - HOUR,
        endT: noon + 6 * HOUR,
    })
    expect(timelineOf(flights, 'takeoff')).toMatchObject({
        startT: noon,
        endT: noon + 4 * HOUR,
    })
})

it('gives no height for a moment that was not logged', () => {
    const profile = profileOf(
        trackOfLegs([
            { seconds: 100, climbMs: -1 },
            { seconds: 300, climbMs: -1, unlogged: true },
            { seconds: 100, climbMs: -1 },
        ]),
    )
    expect(
        [-1, 50, 250, 501].map(
            s => whereaboutsAt(profile, profile.t[0] + 1000 * s).phase,
        ),
    ).toEqual(['waiting', 'flying', 'unlogged', 'landed'])
})

describe('time circling', () => {
    const circlingS = (...args: Parameters<typeof trackOfLegs>) =>
        finishJob(timeCirclingS(profileOf(trackOfLegs(...args))))

    it.each([0, 6])('counts whole circles, in a wind of %d m/s', windMs =>
        expect(circlingS(TWO_THERMALS, undefined, windMs)).toBeCloseTo(
            400,
            -1.3,
        ),
    )

    it('does not count a straight climb, nor half a turn', () =>
        expect(
            circlingS([
                { seconds: 200, climbMs: 2 },
                { seconds: 10, climbMs: 2, circling: true },
                { seconds: 200, climbMs: 2 },
            ]),
        ).toBe(0))

    it('is unknown for a fix every 20 s', () => {
        const profile = profileOf(trackOfLegs(TWO_THERMALS))
        profile.t = profile.t.map((_, i) => 20_000 * i)
        expect(finishJob(timeCirclingS(profile))).toBeNull()
    })
})

it('hands flights to the globe to a metre, under any name', () => {
    const profile = profileOf(
        trackOfLegs(TWO_THERMALS, { lat: -33, lon: -179.99 }),
    )
    const name = 'A\n"B"\u2028'
    const member = { name, color: '#123456', profile }
    const [, track] = decodeParty(finishJob(encodeParty([member, member])))
    expect(track).toMatchObject({ name, hasHeights: true })
    expect(track.fixes[500]).toEqual({
        t: profile.t[500],
        lat: expect.closeTo(profile.lat[500], 5),
        lon: expect.closeTo(profile.lon[500], 5),
        altM: expect.closeTo(profile.altM[500], 0),
    })
})
