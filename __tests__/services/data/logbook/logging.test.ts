import { Phone } from '../../../support/logbook-app'
import { expectValidIgc } from '../../../support/igc-conformance'
import { namedFile } from '../../../../fixtures/files'
import {
    NOON,
    SHORT_FLIGHT,
    overGround,
    simulate,
    stand,
} from '../../../../fixtures/logs'

const dayOut = () => simulate([stand(30), ...SHORT_FLIGHT, stand(150)])
const REPLAY = { name: 'demo', speed: 100, progress: 0 }
const DEAF = { imu() {}, pressure() {}, fix() {}, tick() {} }

describe('logging in the app', () => {
    it('logs a flight, tells the other features, and puts it in the book', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        await app.pilotSetting.set({ name: 'Test Pilot', glider: 'Test Wing' })
        const heard: string[] = []
        app.computer.on('flightBegan', () =>
            heard.push(`began ${app.loggingStatus.get().airborne}`),
        )
        app.computer.on('flightEnded', () =>
            heard.push(`ended ${app.loggingStatus.get().airborne}`),
        )

        const flight = dayOut()
        await app.fly(flight, 100)
        expect(await app.listFlights()).toMatchObject([
            {
                id: app.loggingStatus.get().flightId,
                state: 'recording',
                endedAt: null,
            },
        ])
        await app.fly(flight)

        const [entry] = await app.listFlights()
        expect(entry).toMatchObject({
            state: 'finished',
            origin: 'logged',
            isRide: false,
            durationS: expect.closeTo(300, -1.3),
            openKm: expect.closeTo(2.2, 0),
        })
        expect((await app.loadFlight(entry.id)).score?.exact).toBe(true)
        const igc = await app.flightFile(entry.id, 'igc')
        expect(igc.name).toBe('2026-06-20-XXX-VFL-01.igc')
        expect(expectValidIgc(igc.bytes)).toMatchObject({
            pilot: 'Test Pilot',
            gliderType: 'Test Wing',
        })
        expect(
            Buffer.from(phone.files.peek(entry.kmlPath!)!).toString(),
        ).toContain('<gx:Track>')
        expect([heard, app.errors]).toEqual([['began true', 'ended false'], []])
        expect(
            (await app.importFlights([namedFile(igc.name, igc.bytes)]))
                .duplicates,
        ).toEqual([igc.name])
    })

    it('is not upset by a listener that throws', async () => {
        const app = await new Phone().launch()
        app.computer.on('flightPoint', () => {
            throw new Error('a bug elsewhere')
        })
        await app.fly(dayOut())
        expect(await app.listFlights()).toMatchObject([
            { state: 'finished', durationS: expect.closeTo(300, -1.3) },
        ])
    })

    it('logs a replay whatever the settings, marks it, and finishes it at the reset', async () => {
        const app = await new Phone().launch()
        await app.autoStartSetting.set(false)
        app.locationAllowed.set(false)
        app.replayStatus.set(REPLAY)
        await app.fly(dayOut(), 200)
        app.computer.reset()
        app.replayStatus.set(null)
        await app.idle()
        const [entry] = await app.listFlights()
        expect(entry).toMatchObject({ origin: 'replay', state: 'finished' })

        const { name, bytes } = await app.flightFile(entry.id, 'igc')
        await app.deleteFlight(entry.id)
        await app.importFlights([namedFile(name, bytes)])
        expect(await app.listFlights()).toMatchObject([{ origin: 'replay' }])
    })

    it('logs nothing without the location permission', async () => {
        const app = await new Phone().launch()
        app.locationAllowed.set(false)
        await app.fly(dayOut())
        expect(await app.listFlights()).toEqual([])
    })

    it('keeps a ride apart until the pilot makes it a flight', async () => {
        const app = await new Phone().launch()
        await app.fly(simulate([stand(30), overGround(200, 20), stand(150)]))
        const [ride] = await app.listFlights()
        await app.makeRideAFlight(ride.id)
        expect([ride.isRide, (await app.listFlights())[0].isRide]).toEqual([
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
        await expect(app.stopLogging()).rejects.toThrow('No space')
        expect([app.banners.get(), app.cues]).toMatchObject([
            [{ level: 'danger' }],
            ['logFailed'],
        ])

        phone.files.fault = () => null
        await app.fly(flight, 202)
        const [entry] = await app.listFlights()
        expect([app.banners.get(), entry.state]).toEqual([[], 'finished'])
        expect(
            expectValidIgc(
                (await app.flightFile(entry.id, 'igc')).bytes,
            ).fixes.at(-1)?.timestamp,
        ).toBe(NOON + 200_000)
    })

    it('deletes the flight that it is logging, for good', async () => {
        const phone = new Phone()
        const app = await phone.launch()
        const flight = dayOut()
        await app.fly(flight, 100)
        await app.deleteFlight(app.loggingStatus.get().flightId!)
        await app.fly(flight)
        expect([
            await app.listFlights(),
            await phone.files.list('flights'),
        ]).toEqual([[], []])
    })
})

describe('after a kill', () => {
    const killed = async (replay: typeof REPLAY | null = null) => {
        const phone = new Phone()
        const flight = dayOut()
        const before = await phone.launch()
        before.replayStatus.set(replay)
        await before.fly(flight, 150)
        const [{ id, igcPath }] = await before.listFlights()
        await phone.files.append(igcPath, Buffer.from('B1202314'))
        flight.advance(170, DEAF)
        return { phone, flight, id, app: await phone.launch() }
    }

    it('acceptance check 6: the flight reopens as recording, and can be finished', async () => {
        const { app, id } = await killed()
        expect(await app.listFlights()).toMatchObject([
            { state: 'recording', durationS: expect.closeTo(120, -1) },
        ])
        await app.finishFlight(id)
        expect(await app.listFlights()).toMatchObject([
            { state: 'finished', endedAt: '2026-06-20T12:02:30.000Z' },
        ])
    })

    it('a flight marked corrupt does not resume, and can still be exported', async () => {
        const { app, id, flight } = await killed()
        await app.markCorrupt(id)
        await app.fly(flight)
        expect((await app.listFlights()).map(each => each.state)).toEqual([
            'finished',
            'corrupt',
        ])
        expectValidIgc((await app.flightFile(id, 'igc')).bytes)
        const { bytes } = await app.flightFile(id, 'kml')
        expect(Buffer.from(bytes).toString()).toContain('<gx:Track>')
    })

    it('pitfall crash-resume: the flight goes on in the same file', async () => {
        const { app, id, flight, phone } = await killed()
        await app.fly(flight)
        const flights = await app.listFlights()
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
        app.replayStatus.set(second)
        await app.fly(flight)
        expect((await app.listFlights()).map(each => each.state)).toEqual([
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
        await app.finishFlight(id)
        await app.idle()
        expect(await app.loadFlight(id)).toMatchObject({
            flight: { state: 'finished', durationS: 0 },
            score: null,
        })
        expect(app.errors).toEqual([])
    })
})
