import { Factory } from 'fishery'
import type { Flight } from '@vario/types/book'
import { blankSummary } from '@vario/engine/book/summary'
import { blankTrack } from '@vario/engine/logging/track'
import { searchFlights } from '@vario/engine/book/search'
import { thumbnailOf } from '@vario/engine/book/thumbnail'
import { personalBests, yearTotals } from '@vario/engine/book/totals'

const flights = Factory.define<Flight>(({ sequence }) => ({
    ...blankSummary(Date.UTC(2026, 5, 20, 12)),
    id: String(sequence),
    state: 'finished',
    origin: 'logged',
    isRide: false,
    notes: '',
    siteId: null,
    siteName: null,
    igcPath: '',
    kmlPath: null,
    durationS: 600,
    scoredKm: 5,
}))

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

    it.each([
        ['ANDRE', [long]],
        [' june (gusts ', [long]],
        ['fai', [high]],
        ['10.2.2024', [old]],
        ['february 2026', []],
        ['', BOOK],
    ])('searches for %j', (query, found) =>
        expect(searchFlights(BOOK, query)).toEqual(found),
    )

    it('draws a thumbnail in proportion, north up, across the date line', () => {
        const track = blankTrack(3, 'unknown')
        track.lat.set([60, 60, 60.01])
        track.lon.set([179.98, -179.98, -179.98])
        expect(thumbnailOf(track)).toMatch(/^M0 75L100 75L100 25$/)
    })
})
