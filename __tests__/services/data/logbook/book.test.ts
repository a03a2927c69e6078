import { Phone } from '../../../support/phone'
import { backupFile } from '@vario/services/data/phone-backup/write'
import { fileOf } from '../../../../fixtures/aero'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { namedFile } from '../../../../fixtures/files'
import { picked } from '../../../support/whole-phone'
import {
    NOON,
    SHORT_FLIGHT,
    glide,
    overGround,
    simulatedIgc,
    stand,
} from '../../../../fixtures/logs'
import {
    deleteFlight,
    makeRideAFlight,
    setFlightState,
} from '@vario/services/data/logbook/marks'
import { unzipSync, zipSync } from 'fflate'

const flightOn = (day: number) =>
    simulatedIgc([stand(20), ...SHORT_FLIGHT, stand(20)], {
        startT: NOON + day * 86_400_000,
    })
const FIRST = flightOn(0)
const SECOND = flightOn(1)
const TWO_IN_ONE = simulatedIgc(
    [...SHORT_FLIGHT, stand(300), ...SHORT_FLIGHT],
    { startT: NOON + 2 * 86_400_000 },
)
const RIDE = simulatedIgc([overGround(200, 20)], { startT: NOON - 86_400_000 })

/** Two flights, one with notes, the other corrupt, and a ride made a flight. */
const filledBook = async () => {
    const phone = new Phone()
    const app = await phone.launch()
    const { added } = await importFlights(app.book, [
        namedFile('a.igc', FIRST),
        namedFile('b.igc', SECOND),
        namedFile('c.igc', RIDE),
    ])
    await app.book.change(added[0], {
        notes: 'Föhn,\n"rough" 🪂 \'); DROP TABLE flights',
    })
    await setFlightState(app.logging, added[1], 'corrupt')
    await makeRideAFlight(app.book, added[2])
    await app.idle()
    return { phone, app, added, flights: await listFlights(app.book) }
}

describe('import', () => {
    it('takes many files with progress, knows duplicates, and names what it refuses', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        const original = Buffer.from(
            `${FIRST.replace('Test Pilot', 'Zoë')}G0123`,
            'latin1',
        )
        const huge = { name: 'huge.igc', size: 50_000_001, read: jest.fn() }
        const progress: string[] = []
        const report = await importFlights(
            app.book,
            [
                namedFile('a.IGC', original),
                namedFile('copy.igc', FIRST.replaceAll('\r', '')),
                namedFile('notes.txt', 'Buy milk'),
                huge,
                namedFile('b.igc', SECOND),
            ],
            ({ done, total }) => progress.push(`${done}/${total}`),
        )
        expect(progress).toEqual(['0/5', '1/5', '2/5', '3/5', '4/5'])
        expect(report.duplicates).toEqual(['copy.igc'])
        expect(report.failed).toEqual([
            {
                name: 'notes.txt',
                message: expect.stringContaining('not a flight'),
            },
            { name: 'huge.igc', message: expect.stringContaining('50 MB') },
        ])
        expect(huge.read).not.toHaveBeenCalled()
        expect((await listFlights(app.book)).map(({ id }) => id)).toEqual(
            [...report.added].reverse(),
        )
        const exported = await flightFile(app.book, report.added[0], 'igc')
        expect([exported.name, original.equals(exported.bytes)]).toEqual([
            'a.igc',
            true,
        ])
    })

    it('makes an entry of each flight in a file', async () => {
        const app = await new Phone().launch()
        const { added } = await importFlights(app.book, [
            namedFile('day.igc', TWO_IN_ONE),
        ])
        await app.idle()
        const loaded = await Promise.all(
            added.map(id => loadFlight(app.book, id)),
        )
        expect(
            loaded.map(({ track }) => [
                (track.t[0] - NOON) / 1000 - 2 * 86_400,
                track.t.length,
            ]),
        ).toEqual(
            [0, 600].map(startS => [
                expect.closeTo(startS, -1.3),
                expect.closeTo(300, -1.3),
            ]),
        )
    })

    it('keeps a long ride beside a flight, since it may be misjudged', async () => {
        const app = await new Phone().launch()
        const day = [overGround(400, 20), stand(200), ...SHORT_FLIGHT]
        await importFlights(app.book, [namedFile('day.igc', simulatedIgc(day))])
        await app.idle()
        expect(await listFlights(app.book)).toMatchObject([
            { isRide: false, durationS: expect.closeTo(300, -1.3) },
            { isRide: true, durationS: expect.closeTo(400, -1.3) },
        ])
    })

    it('brings back the one flight of a file that the book lacks', async () => {
        const app = await new Phone().launch()
        const file = namedFile('day.igc', TWO_IN_ONE)
        await deleteFlight(
            app.logging,
            (await importFlights(app.book, [file])).added[1],
        )
        expect((await importFlights(app.book, [file])).added).toHaveLength(1)
        expect((await importFlights(app.book, [file])).duplicates).toEqual([
            'day.igc',
        ])
        expect(await listFlights(app.book)).toHaveLength(2)
    })

    it('keeps a day of many hops as one entry', async () => {
        const app = await new Phone().launch()
        const hops = Array.from({ length: 13 }, () => [
            glide(40),
            stand(120),
        ]).flat()
        const { added } = await importFlights(app.book, [
            namedFile('hill.igc', simulatedIgc(hops)),
        ])
        expect(added).toHaveLength(1)
    })

    it.each([0, 1, 2, 3])(
        'changes nothing when write %d fails',
        async failing => {
            const phone = new Phone()
            const app = await phone.launch()
            let writes = 0
            phone.files.fault = () => (writes++ >= failing ? 10 : null)
            const report = await importFlights(app.book, [
                namedFile('day.igc', TWO_IN_ONE),
            ])
            expect(report.failed).toHaveLength(1)
            expect([
                await listFlights(app.book),
                await phone.files.list('flights'),
            ]).toEqual([[], []])
        },
    )

    it('stops when cancelled', async () => {
        const app = await new Phone().launch()
        const stop = new AbortController()
        const { added } = await importFlights(
            app.book,
            [namedFile('a.igc', FIRST), namedFile('b.igc', SECOND)],
            () => stop.abort(),
            stop.signal,
        )
        expect(added).toHaveLength(1)
    })
})

describe('the flight book', () => {
    it('names flights after the nearest start site, also one that is added later', async () => {
        const { app } = await filledBook()
        const site = (
            name: string,
            lat: number,
            kind: 'start' | 'landing',
        ) => ({ id: name, name, lat, lon: 8.1, elevM: 2000, kind })
        const revision = app.book.revision.get()
        await app.settings.sites.set([
            site('Field', 46.5, 'landing'),
            site('Upper', 46.506, 'start'),
            site('Lower', 46.502, 'start'),
        ])
        expect(app.book.revision.get()).toBeGreaterThan(revision)
        expect((await listFlights(app.book))[0]).toMatchObject({
            siteId: 'Lower',
            siteName: 'Lower',
        })
        await app.settings.sites.set([site('Far', 46.52, 'start')])
        expect((await listFlights(app.book))[0].siteName).toBeNull()

        const launches =
            'name,code,country,lat,lon,elev,style\n"Listed",,CH,4630.100N,00806.000E,2000m,20\n'
        await app.dataFiles.add(fileOf(launches))
        expect((await listFlights(app.book))[0].siteName).toBe('Listed')
    })

    it('keeps the old notes when saving fails, and takes the next', async () => {
        const { phone, app, added, flights } = await filledBook()
        phone.files.fault = () => 20
        await expect(
            app.book.change(added[0], { notes: 'lost' }),
        ).rejects.toThrow('No space')
        phone.files.fault = () => null
        const again = await phone.launch()
        expect(await listFlights(again.book)).toEqual(flights)
        await again.book.change(added[0], { notes: 'kept' })
        expect((await loadFlight(again.book, added[0])).flight.notes).toBe(
            'kept',
        )
    })

    it('opens from the index, without reading the flights’ files', async () => {
        const { phone, flights } = await filledBook()
        const read = jest.spyOn(phone.files, 'read')
        expect(await listFlights((await phone.launch()).book)).toEqual(flights)
        expect(read.mock.calls).toEqual([['faults.json']])
    })

    const sql = (phone: Phone, text: string) =>
        phone.sqlite
            .openDatabaseAsync('flight-index.db')
            .then(db => db.execAsync(text))
    it.each<[string, (phone: Phone) => unknown]>([
        ['missing', phone => phone.sqlite.databases.clear()],
        [
            'not a database',
            phone =>
                phone.sqlite.databases.set(
                    'flight-index.db',
                    Buffer.alloc(4096, 7),
                ),
        ],
        ['garbled', phone => sql(phone, "UPDATE flights SET record = '{'")],
        [
            'holding something else',
            phone => sql(phone, "UPDATE flights SET record = '{}'"),
        ],
        [
            'out of date',
            phone =>
                sql(
                    phone,
                    "UPDATE flights SET record_bytes = 1, record = json_set(record, '$.notes', 'old')",
                ),
        ],
        [
            'from a newer version',
            phone => sql(phone, 'PRAGMA user_version = 99'),
        ],
        [
            'locked by another tab',
            phone =>
                phone.sqlite.openDatabaseAsync
                    .mockRejectedValueOnce(new Error('locked'))
                    .mockRejectedValueOnce(new Error('locked')),
        ],
    ])('is whole when the index is %s', async (_name, damage) => {
        const { phone, flights } = await filledBook()
        await damage(phone)
        expect(await listFlights((await phone.launch()).book)).toEqual(flights)
    })

    it('restores the figures from the IGC files alone', async () => {
        const { phone, flights } = await filledBook()
        for (const { id } of flights)
            await phone.files.remove(`flights/${id}.jsonl`)
        const figures = flights.map(({ id, startedAt, scoredKm }) => ({
            id,
            startedAt,
            scoredKm,
        }))
        expect(await listFlights((await phone.launch()).book)).toMatchObject(
            figures,
        )
    })
})

describe('the archive', () => {
    it('restores the whole book on another phone, and only once', async () => {
        const { app, flights } = await filledBook()
        const { name, bytes } = await picked(
            backupFile(app, { withImports: false }),
        )
        expect(
            Buffer.from(unzipSync(bytes)[flights[0].igcPath]).toString(),
        ).toBe(SECOND)

        const other = await new Phone().launch()
        await importFlights(other.book, [namedFile(name, bytes)])
        await other.idle()
        expect(await listFlights(other.book)).toEqual(flights)
        expect(
            await importFlights(other.book, [namedFile(name, bytes)]),
        ).toMatchObject({ added: [], failed: [] })
    })

    it('is written flight by flight, and not held in memory', async () => {
        const { app } = await filledBook()
        let bytes = 0
        const written: number[] = []
        await backupFile(app, {
            withImports: false,
            onProgress: () => written.push(bytes),
        }).writeTo(async piece => void (bytes += piece.length))
        expect(written[0]).toBeLessThan(500)
        expect(written[2]).toBeGreaterThan(bytes / 2)
    })

    it('mends a flight that a killed restore left cut short', async () => {
        const { app, flights } = await filledBook()
        const { name, bytes } = await picked(
            backupFile(app, { withImports: false }),
        )
        const phone = new Phone()
        await phone.files.write(
            flights[0].igcPath,
            Buffer.from(SECOND.slice(0, 5000)),
        )
        const other = await phone.launch()
        await importFlights(other.book, [namedFile(name, bytes)])
        await other.idle()
        expect(await listFlights(other.book)).toEqual(flights)
    })

    it('brings the notes to a flight that was imported on its own', async () => {
        const { app, flights } = await filledBook()
        const { name, bytes } = await picked(
            backupFile(app, { withImports: false }),
        )
        const other = await new Phone().launch()
        await importFlights(other.book, [
            namedFile('a.igc', FIRST),
            namedFile(name, bytes),
        ])
        expect(
            (await listFlights(other.book)).map(({ notes }) => notes),
        ).toEqual(flights.map(({ notes }) => notes))
    })

    it('takes any zip of IGC files, and refuses a damaged one', async () => {
        const app = await new Phone().launch()
        const zip = zipSync({
            '../2026/a.IGC': Buffer.from(FIRST),
            '__MACOSX/._a.IGC': Buffer.from('x'),
            'b.txt': Buffer.from('x'),
        })
        const flipped = zip.map((byte, at) => (at === 500 ? ~byte : byte))
        const report = await importFlights(app.book, [
            namedFile('cut.zip', zip.subarray(0, 900)),
            namedFile('bad.zip', flipped),
            namedFile('good.zip', zip),
        ])
        expect(report.added).toHaveLength(1)
        expect(report.failed.map(({ name }) => name)).toEqual([
            'cut.zip',
            'a.IGC',
        ])
    })
})
