import { Phone } from '../../../support/phone'
import { blankSummary } from '@vario/engine/book/summary'
import { deleteFlight } from '@vario/services/data/logbook/marks'
import { flightDay } from '@vario/utils/typed-date'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { isDated } from '@vario/engine/book/totals'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { namedFile } from '../../../../fixtures/files'
import { newFlightId } from '@vario/models/flight-id'
import {
    NOON,
    SHORT_FLIGHT,
    everySecond,
    glide,
    igcText,
    simulate,
    simulatedIgc,
    stand,
} from '../../../../fixtures/logs'
import { type RecordChange, encodeChange } from '@vario/models/flight-record'
import { dateFlight, trimFlight } from '@vario/services/data/logbook/times'
import { faultyFeed, faultyLog } from '../../../../fixtures/faults'
import { igcPathOf, recordPathOf } from '@vario/services/local/flight-files'

const DAY = [stand(60), ...SHORT_FLIGHT, ...SHORT_FLIGHT, stand(120)]
const FIXES = everySecond(simulate(DAY))
const HOPS = [stand(60), glide(60), stand(80), glide(60), stand(200)]
const AWAY = {
    kind: 'jump',
    fromS: 300,
    toS: 420,
    metres: 85_000,
    bearingDeg: 0,
} as const

/** A phone whose book has entries for one file, with figures from older rules. */
const oldBook = async (
    origin: 'logged' | 'imported',
    text: string,
    entries: [number, number, RecordChange][],
) => {
    const phone = new Phone()
    for (const [fromS, toS, marks] of entries) {
        const id = newFlightId(origin, NOON + fromS * 1000)
        const summary = {
            ...blankSummary(NOON + fromS * 1000),
            endedAt: new Date(NOON + toS * 1000).toISOString(),
            xcontestPoints: 243,
            fingerprint: 'by older rules',
        }
        await phone.files.write(igcPathOf(id), Buffer.from(text))
        await phone.files.write(
            recordPathOf(id),
            encodeChange({
                state: 'finished',
                stage: 'exact',
                summary,
                ...marks,
            }),
        )
    }
    return phone
}
const flightsOf = async ({
    book,
}: {
    book: Parameters<typeof listFlights>[0]
}) => (await listFlights(book)).reverse()
const about = (seconds: number) => expect.closeTo(seconds, -1.3)

describe('flights from older rules', () => {
    it('lose what was false, and keep notes and marks', async () => {
        const text = igcText(faultyLog(FIXES, [AWAY]))
        const marks = {
            notes: 'Jammed',
            state: 'corrupt',
            site: 'Fiesch',
        } as const
        const app = await (
            await oldBook('imported', text, [[60, 660, marks]])
        ).launch()
        const [flight, ...more] = await flightsOf(app)
        expect([flight, more]).toMatchObject([
            { notes: 'Jammed', state: 'corrupt', siteName: 'Fiesch' },
            [],
        ])
        expect(flight.xcontestPoints).toBeLessThan(6)
        expect((await loadFlight(app.book, flight.id)).faults).toMatchObject([
            { kind: 'position' },
        ])
        expect(
            (await importFlights(app.book, [namedFile('again.igc', text)]))
                .added,
        ).toEqual([])
    })

    it('become one where a frozen receiver had parted them', async () => {
        const text = igcText(
            faultyLog(FIXES, [{ kind: 'freeze', fromS: 250, toS: 450 }]),
        )
        const phone = await oldBook('imported', text, [
            [60, 250, { notes: 'First half' }],
            [450, 660, { notes: 'Second half', glider: 'Mentor' }],
        ])
        expect(await flightsOf(await phone.launch())).toMatchObject([
            {
                notes: 'First half\n\nSecond half',
                glider: 'Mentor',
                durationS: about(600),
            },
        ])
    })

    it.each([
        ['exact', 1],
        ['provisional', 2],
    ] as const)(
        'leave out a hop that was deleted, where figures that are %s tell so',
        async (stage, count) => {
            const phone = await oldBook('imported', simulatedIgc(HOPS), [
                [60, 120, { stage }],
            ])
            expect(await flightsOf(await phone.launch())).toHaveLength(count)
        },
    )

    it('gain the slow soaring that was missed', async () => {
        const dashes = [
            stand(20),
            glide(7),
            stand(20),
            glide(7),
            stand(20),
            glide(7),
        ]
        const text = simulatedIgc([
            stand(60),
            glide(60),
            stand(300),
            ...dashes,
            stand(200),
        ])
        const phone = await oldBook('imported', text, [[60, 120, {}]])
        expect(await flightsOf(await phone.launch())).toHaveLength(2)
    })

    it.each(['logged', 'imported'] as const)(
        'become two %s hops, of which a deleted one stays deleted',
        async origin => {
            const phone = await oldBook(origin, simulatedIgc(HOPS), [
                [60, 260, { notes: 'Hops', site: 'Dune' }],
            ])
            const app = await phone.launch()
            const flights = await flightsOf(app)
            expect(flights).toMatchObject([
                {
                    origin,
                    notes: 'Hops',
                    siteName: 'Dune',
                    durationS: about(60),
                    state: 'finished',
                },
                {
                    origin,
                    notes: '',
                    siteName: 'Dune',
                    durationS: about(60),
                    state: 'finished',
                },
            ])
            await deleteFlight(app.logging, flights[1].id)
            expect(await flightsOf(await phone.launch())).toHaveLength(1)
        },
    )
})

describe('in flight', () => {
    it('one log of two hops gives two flights', async () => {
        const app = await new Phone().launch()
        await app.fly(simulate(HOPS))
        expect(await flightsOf(app)).toMatchObject([
            { durationS: about(60) },
            { durationS: about(60) },
        ])
    })

    it('the live score takes back a false start', async () => {
        const app = await new Phone().launch()
        const feed = faultyFeed(simulate(DAY), [
            { ...AWAY, fromS: 0, toS: 200 },
        ])
        const farthest = () =>
            Math.max(
                ...app.scoring.readings.score
                    .get()!
                    .routes.threeTp!.points.map(({ lat }) => lat),
            )
        const scored = () =>
            new Promise(resolve => setTimeout(resolve, 0)).then(app.idle)
        await app.fly(feed, 190).then(scored)
        expect(farthest()).toBeGreaterThan(47)
        await app.fly(feed, 600).then(scored)
        expect(farthest()).toBeLessThan(47)
    })
})

describe('the pilot', () => {
    const withLog = async (text: string) => {
        const phone = new Phone()
        const app = await phone.launch()
        const [id] = (await importFlights(app.book, [namedFile('a.igc', text)]))
            .added
        return { phone, app, id }
    }

    it('moves take-off and landing, and back, with no change to the file', async () => {
        const text = igcText(FIXES)
        const { phone, app, id } = await withLog(text)
        await app.idle()
        const [found] = await flightsOf(app)
        await trimFlight(app.book, id, {
            fromT: NOON + 10_000,
            toT: NOON + 150_000,
        })
        const again = await phone.launch()
        const { flight, track, score, isTrimmed } = await loadFlight(
            again.book,
            id,
        )
        expect([flight.durationS, track.t[0], score?.exact, isTrimmed]).toEqual(
            [140, NOON + 10_000, true, true],
        )
        expect(flight.threeTpKm).toBeCloseTo(0.9, 0)
        expect(
            Buffer.from(
                (await flightFile(again.book, id, 'igc')).bytes,
            ).toString(),
        ).toBe(text)
        await trimFlight(again.book, id, null)
        await again.idle()
        expect(await flightsOf(again)).toEqual([found])
    })

    it('gives a date to all the flights of a log that has none', async () => {
        const text = simulatedIgc(HOPS).replace(/HFDTE.*/, 'HFDTE010170')
        const { app, id } = await withLog(text)
        expect((await flightsOf(app)).map(isDated)).toEqual([false, false])
        await dateFlight(app.book, id, '2025-06-15')
        await app.idle()
        expect(
            (await flightsOf(app)).map(({ startedAt }) =>
                startedAt.slice(0, 13),
            ),
        ).toEqual(['2025-06-15T12', '2025-06-15T12'])
        expect((await loadFlight(app.book, id)).track.t[0]).toBeCloseTo(
            Date.UTC(2025, 5, 15, 12, 1),
            -4,
        )
        expect(
            (await importFlights(app.book, [namedFile('b.igc', text)])).added,
        ).toEqual([])
    })

    it.each([
        '2025-06-05',
        ' 2025-6-5 ',
        '05.06.2025',
        '5 jun 2025',
        '5 JUNE 2025',
    ])('may type a date as %j', text =>
        expect(flightDay.parse(text)).toBe('2025-06-05'),
    )

    it.each(['5/6/2025', '2025-02-30', '1970-01-01', '2999-01-01', ''])(
        'may not type it as %j',
        text => expect(flightDay.safeParse(text).success).toBe(false),
    )
})
