import { expectValidIgc } from '../../../support/igc-conformance'
import { flightFile } from '@vario/services/data/logbook/exports'
import { importFlights } from '@vario/services/data/logbook/import'
import { listFlights } from '@vario/services/data/logbook/flights'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { namedFile } from '../../../../fixtures/files'
import {
    NOON,
    SHORT_FLIGHT,
    overGround,
    simulate,
    stand,
} from '../../../../fixtures/logs'
import { Phone, REPLAY, phoneWith } from '../../../support/phone'
import {
    deleteFlight,
    makeRideAFlight,
    setFlightState,
} from '@vario/services/data/logbook/marks'

const dayOut = () => simulate([stand(30), ...SHORT_FLIGHT, stand(150)])
const DEAF = { imu() {}, pressure() {}, fix() {}, tick() {} }

describe('logging in the app', () => {
    it('logs a flight, tells the other features, and puts it in the book', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        await app.settings.pilot.set({
            name: 'Test Pilot',
            glider: 'Test Wing',
        })
        const heard: string[] = []
        app.logging.logger.on('flightBegan', () =>
            heard.push(`began ${app.status.logging.get().airborne}`),
        )
        app.logging.logger.on('flightEnded', () =>
            heard.push(`ended ${app.status.logging.get().airborne}`),
        )

        const flight = dayOut()
        await app.fly(flight, 100)
        expect(await listFlights(app.book)).toMatchObject([
            {
                id: app.status.logging.get().flightId,
                state: 'recording',
                endedAt: null,
            },
        ])
        await app.fly(flight)

        const [entry] = await listFlights(app.book)
        expect(entry).toMatchObject({
            state: 'finished',
            origin: 'logged',
            isRide: false,
            durationS: expect.closeTo(300, -1.3),
            openKm: expect.closeTo(2.2, 0),
        })
        expect((await loadFlight(app.book, entry.id)).score?.exact).toBe(true)
        const igc = await flightFile(app.book, entry.id, 'igc')
        expect(igc.name).toBe('2026-06-20-XXX-VFL-01.igc')
        expect(expectValidIgc(igc.bytes)).toMatchObject({
            pilot: 'Test Pilot',
            gliderType: 'Test Wing',
        })
        expect(
            Buffer.from(phone.files.peek(entry.kmlPath!)!).toString(),
        ).toContain('<gx:Track>')
        expect([heard, app.faults()]).toEqual([
            ['began true', 'ended false'],
            [],
        ])
        expect(
            (await importFlights(app.book, [namedFile(igc.name, igc.bytes)]))
                .duplicates,
        ).toEqual([igc.name])
    })

    it('is not upset by a unit that throws', async () => {
        const app = await new Phone().launch()
        jest.spyOn(app.trail, 'flightPoint').mockImplementation(() => {
            throw new Error('a bug elsewhere')
        })
        await app.fly(dayOut())
        expect(await listFlights(app.book)).toMatchObject([
            { state: 'finished', durationS: expect.closeTo(300, -1.3) },
        ])
    })

    it('logs a replay whatever the settings, marks it, and finishes it at the reset', async () => {
        const app = await new Phone().launch()
        await app.settings.autoStart.set(false)
        app.status.locationAllowed.set(false)
        app.status.replay.set(REPLAY)
        await app.fly(dayOut(), 200)
        app.computer.reset()
        app.status.replay.set(null)
        await app.idle()
        const [entry] = await listFlights(app.book)
        expect(entry).toMatchObject({ origin: 'replay', state: 'finished' })

        const { name, bytes } = await flightFile(app.book, entry.id, 'igc')
        await deleteFlight(app.logging, entry.id)
        await importFlights(app.book, [namedFile(name, bytes)])
        expect(await listFlights(app.book)).toMatchObject([
            { origin: 'replay' },
        ])
    })

    it('logs nothing without the location permission', async () => {
        const app = await new Phone().launch({
            phone: phoneWith({ location: 'denied' }),
        })
        await app.fly(dayOut())
        expect(await listFlights(app.book)).toEqual([])
    })

    it('keeps a ride apart until the pilot makes it a flight', async () => {
        const app = await new Phone().launch()
        await app.fly(simulate([stand(30), overGround(200, 20), stand(150)]))
        const [ride] = await listFlights(app.book)
        await makeRideAFlight(app.book, ride.id)
        expect([ride.isRide, (await listFlights(app.book))[0].isRide]).toEqual([
            true,
            false,
        ])
    })

    it('raises a banner while the disk is full, and then saves everything', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        const flight = dayOut()
        phone.files.fault = (_path, length) => length >> 1
        flight.advance(200, app.computer)
        await expect(app.logging.stopLog()).rejects.toThrow('No space')
        expect([app.notices.banners.get(), app.heard()]).toMatchObject([
            [{ level: 'danger' }],
            ['ready', 'loggingStarted', 'logFailed'],
        ])

        phone.files.fault = () => null
        await app.fly(flight, 202)
        const [entry] = await listFlights(app.book)
        expect([app.notices.banners.get(), entry.state]).toEqual([
            [],
            'finished',
        ])
        expect(
            expectValidIgc(
                (await flightFile(app.book, entry.id, 'igc')).bytes,
            ).fixes.at(-1)?.timestamp,
        ).toBe(NOON + 200_000)
    })

    it('deletes the flight that it is logging, for good', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        const flight = dayOut()
        await app.fly(flight, 100)
        await deleteFlight(app.logging, app.status.logging.get().flightId!)
        await app.fly(flight)
        expect([
            await listFlights(app.book),
            await phone.files.list('flights'),
        ]).toEqual([[], []])
    })
})

describe('after a kill', () => {
    const killed = async (replay: typeof REPLAY | null = null) => {
        const phone = new Phone()
        const flight = dayOut()
        const before = await phone.launch()
        before.status.replay.set(replay)
        await before.fly(flight, 150)
        const [{ id, igcPath }] = await listFlights(before.book)
        await phone.files.append(igcPath, Buffer.from('B1202314'))
        flight.advance(170, DEAF)
        return { phone, flight, id, app: await phone.launch() }
    }

    it('acceptance check 6: the flight reopens as recording, and can be finished', async () => {
        const { app, id } = await killed()
        expect(await listFlights(app.book)).toMatchObject([
            { state: 'recording', durationS: expect.closeTo(120, -1) },
        ])
        await setFlightState(app.logging, id, 'finished')
        expect(await listFlights(app.book)).toMatchObject([
            { state: 'finished', endedAt: '2026-06-20T12:02:30.000Z' },
        ])
    })

    it('a flight marked corrupt does not resume, and can still be exported', async () => {
        const { app, id, flight } = await killed()
        await setFlightState(app.logging, id, 'corrupt')
        await app.fly(flight)
        expect((await listFlights(app.book)).map(each => each.state)).toEqual([
            'finished',
            'corrupt',
        ])
        expectValidIgc((await flightFile(app.book, id, 'igc')).bytes)
        const { bytes } = await flightFile(app.book, id, 'kml')
        expect(Buffer.from(bytes).toString()).toContain('<gx:Track>')
    })

    it('pitfall crash-resume: the flight goes on in the same file', async () => {
        const { app, id, flight, phone } = await killed()
        await app.fly(flight)
        const flights = await listFlights(app.book)
        expect(flights).toMatchObject([
            { id, state: 'finished', durationS: expect.closeTo(300, -1.3) },
        ])
        expectValidIgc(phone.files.peek(flights[0].igcPath)!)
    })

    it.each([
        ['a replay is never resumed with real fixes', REPLAY, null],
        ['a real flight is never resumed by a replay', null, REPLAY],
    ])('%s', async (_name, first, second) => {
        const { app, flight } = await killed(first)
        app.status.replay.set(second)
        await app.fly(flight)
        expect((await listFlights(app.book)).map(each => each.state)).toEqual([
            'finished',
            'recording',
        ])
    })

    it('a log that was cut off in its header can be finished and opened', async () => {
        const phone = new Phone()
        const id = 'logged-20260620T120000Z-0000'
        await phone.files.write(
            `flights/${id}.igc`,
            Buffer.from('AXXXVFL\r\nHFDT'),
        )
        const app = await phone.launch()
        await setFlightState(app.logging, id, 'finished')
        await app.idle()
        expect(await loadFlight(app.book, id)).toMatchObject({
            flight: { state: 'finished', durationS: 0 },
            score: null,
        })
        expect(app.faults()).toEqual([])
    })
})
