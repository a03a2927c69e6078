import { blankTrack } from '@vario/engine/logging/track'
import { flightFactory as flights } from '../../../fixtures/flights'
import { thumbnailOf } from '@vario/engine/book/thumbnail'
import {
    bestOfSeasons,
    personalBests,
    totalsBy,
    yearTotals,
} from '@vario/engine/book/totals'

const long = flights.build({
    durationS: 9000,
    scoredKm: 40,
    siteName: 'Saint-André',
    notes: 'Windy (gusts)',
})
const high = flights.build({
    maxAltM: 3000,
    origin: 'imported',
    scoredAs: 'fai',
})
const old = flights.build({ startedAt: '2024-02-10T12:00:00.000Z' })
const outside = [
    { origin: 'replay' },
    { isRide: true },
    { isOthers: true },
    { state: 'corrupt' },
    { state: 'recording' },
] as const
const BOOK = [
    long,
    high,
    old,
    ...outside.map(mark =>
        flights.build({ ...mark, durationS: 99_999, maxAltM: 9999 }),
    ),
]

describe('the flight book’s sums', () => {
    it('totals real, finished flights by year and month', () => {
        const years = yearTotals(BOOK)
        expect(years).toMatchObject([
            { year: 2026, flights: 2, durationS: 9600, scoredKm: 45 },
            { year: 2024, flights: 1 },
        ])
        expect([
            years[0].months[5].flights,
            years[1].months[1].scoredKm,
        ]).toEqual([2, 5])
    })

    it('finds bests among the same flights', () =>
        expect(personalBests(BOOK)).toMatchObject({
            duration: long,
            maxAlt: high,
            triangle: null,
        }))

    it('goes by the day at the take-off', () =>
        expect(
            yearTotals([
                flights.build({
                    startedAt: '2024-12-31T22:00:00.000Z',
                    utcOffsetMin: 660,
                }),
            ]),
        ).toMatchObject([{ year: 2025, months: { 0: { flights: 1 } } }]))

    it('totals by a name, however it is spelt', () =>
        expect(
            totalsBy(
                [
                    ...['Rush 6', 'RUSH6', 'Iota'].map(glider =>
                        flights.build({ glider }),
                    ),
                    ...BOOK,
                ],
                flight => flight.glider,
            ),
        ).toMatchObject([
            { name: '', flights: 3 },
            { name: 'Rush 6', flights: 2, durationS: 1200 },
            { name: 'Iota', flights: 1 },
        ]))

    it('sums the best six of each season, from October on', () =>
        expect(
            bestOfSeasons([
                ...[1, 7, 2, 6, 3, 5, 4].map(points =>
                    flights.build({ points }),
                ),
                flights.build({ points: 50, isOthers: true }),
                flights.build({
                    points: 9,
                    startedAt: '2026-09-30T23:00:00.000Z',
                }),
            ]).map(({ year, best, points }) => [year, best.length, points]),
        ).toEqual([
            [2027, 1, 9],
            [2026, 6, 27],
        ]))

    it('draws a thumbnail in proportion, north up, across the date line', () => {
        const track = blankTrack(3, 'unknown')
        track.lat.set([60, 60, 60.01])
        track.lon.set([179.98, -179.98, -179.98])
        expect(thumbnailOf(track)).toMatch(/^M0 75L100 75L100 25$/)
    })
})
