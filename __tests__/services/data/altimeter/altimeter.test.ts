import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import { type App, Phone, REPLAY } from '../../../support/phone'
import { deleteSite, saveSite } from '@vario/services/data/altimeter/sites'

const HOUR_MS = 3_600_000
let app: App
let clockS = 0

/** Stands at 500 m on a day with this QNH. */
const stand = (seconds: number, qnhHpa = 1030) => {
    for (let step = 0; step < seconds * 10; step++) {
        clockS += 0.1
        app.computer.pressure(
            clockS,
            pressureAtAltitude(500, qnhHpa) + (step % 2) * 0.001,
        )
        if (step % 10 === 0)
            app.computer.fix(clockS, {
                t: 1.8e12 + Math.round(clockS * 1000),
                lat: 46,
                lon: 8,
                ellM: 500,
                speedMs: 0,
                trackDeg: null,
                satCount: 9,
            })
        app.computer.tick(clockS)
    }
    return app.altimeter.readings.shown.get()
}

beforeEach(async () => {
    app = await new Phone().launch()
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    await saveSite(app.settings, {
        name: 'Meadow',
        lat: 46,
        lon: 8,
        elevM: 500,
        kind: 'start',
    })
})
afterEach(() => jest.useRealTimers())

test('a site as the present position makes QFE read 0 in any weather', async () => {
    const [site] = app.settings.sites.get()
    stand(10)
    await app.altimeter.chooseQfeSite(site.id)
    expect(await app.altimeter.setQnh({ source: 'site', site })).toBeCloseTo(
        1030,
        1,
    )
    expect(stand(2)).toEqual({
        altitudeM: expect.closeTo(0, 0),
        label: 'QFE',
        gapM: null,
    })
})

test('a change of QNH makes no beep, moves no glide altitude, and is flagged when far off', async () => {
    stand(20)
    const climbs: number[] = []
    const listen = (_clockS: number, climbMs: number | null) =>
        climbs.push(Math.abs(climbMs ?? NaN))
    app.computer.on('vario', listen)
    await app.altimeter.setQnh({ source: 'manual', qnhHpa: 1000 })
    expect(stand(5).gapM).toBeCloseTo(-247, -1)
    app.computer.off('vario', listen)
    expect(climbs.length).toBeGreaterThan(200)
    expect(Math.max(...climbs)).toBeLessThan(0.05)
    expect(app.computer.state.altitudeM).toBeCloseTo(500, 0)
    expect(app.preflight()).toEqual(['Check QNH'])
})

test('a refusal keeps the old QNH', async () => {
    await app.altimeter.setQnh({
        source: 'metar',
        qnhHpa: 1021,
        metarStation: 'LSZH',
    })
    await expect(
        app.altimeter.setQnh({ source: 'knownAlt', altitudeM: 500 }),
    ).rejects.toThrow('no pressure reading')
    stand(5)
    await expect(
        app.altimeter.setQnh({ source: 'knownAlt', altitudeM: 5000 }),
    ).rejects.toThrow('between 900 and 1100')
    expect(app.settings.altimeter.get().qnh).toMatchObject({
        qnhHpa: 1021,
        metarStation: 'LSZH',
    })
})

test('a QNH lapses after 12 hours, but not in the air', async () => {
    await app.altimeter.setQnh({ source: 'manual', qnhHpa: 1025 })
    jest.setSystemTime(Date.now() + 11 * HOUR_MS)
    expect(stand(5).label).toBe('QNH')
    app.logging.logger.flightSinceT = 0
    stand(2)
    jest.setSystemTime(Date.now() + 2 * HOUR_MS)
    expect(stand(2).label).toBe('QNH')
    app.logging.logger.flightSinceT = null
    expect(stand(2)).toMatchObject({
        label: 'GNSS',
        altitudeM: expect.closeTo(500, 0),
    })
})

test('a QNH worked out in a replay ends with it, and the one typed before is back', async () => {
    await app.altimeter.setQnh({ source: 'manual', qnhHpa: 1030 })
    app.status.replay.set(REPLAY)
    stand(5)
    await app.altimeter.setQnh({ source: 'knownAlt', altitudeM: 520 })
    expect(stand(2).altitudeM).toBeCloseTo(520, 0)
    // As the next replay begins.
    app.computer.reset()
    expect(stand(5)).toMatchObject({
        label: 'QNH',
        altitudeM: expect.closeTo(500, 0),
    })
})

test('being at one site leaves the QFE zero at another, and a deleted zero ends QFE', async () => {
    await saveSite(app.settings, {
        name: 'Valley',
        lat: 46,
        lon: 8,
        elevM: 200,
        kind: 'landing',
    })
    const [meadow, valley] = app.settings.sites.get()
    await app.altimeter.chooseQfeSite(valley.id)
    stand(10)
    await app.altimeter.setQnh({ source: 'site', site: meadow })
    expect(stand(2)).toMatchObject({
        label: 'QFE',
        altitudeM: expect.closeTo(300, 0),
    })
    await deleteSite(app.settings, valley.id)
    expect(app.altimeter.setting.get().mode).toBe('QNH')
    await app.altimeter.setQnh({ source: 'site', site: meadow })
    expect(app.altimeter.setting.get()).toMatchObject({
        mode: 'QNH',
        qfeSiteId: meadow.id,
    })
})

describe('a slow METAR answer', () => {
    let answers: (() => void)[]
    const qnhHpa = () => app.altimeter.setting.get().qnh?.qnhHpa

    beforeEach(() => {
        answers = []
        const { network } = app.devices
        jest.spyOn(network, 'builtInServerUrl').mockReturnValue(
            'http://localhost',
        )
        jest.spyOn(network, 'getStationQnh').mockImplementation(
            (_server, icao) =>
                new Promise(resolve => {
                    const report = {
                        icao,
                        qnhHpa: 1000 + answers.length,
                        observedAt: '',
                    }
                    answers.push(() => resolve(report))
                }),
        )
    })

    test('never overwrites a QNH typed after it', async () => {
        const lookup = app.altimeter.takeStationQnh('LSZH')
        await app.altimeter.setQnh({ source: 'manual', qnhHpa: 1025 })
        answers[0]()
        expect([await lookup, qnhHpa()]).toEqual([null, 1025])
    })

    test.each([[[0, 1]], [[1, 0]]])(
        'gives way to a later station, answering in order %j',
        async order => {
            const lookups = ['LSZH', 'LSZB'].map(icao =>
                app.altimeter.takeStationQnh(icao),
            )
            for (const index of order) {
                answers[index]()
                await lookups[index]
            }
            expect(qnhHpa()).toBe(1001)
        },
    )
})
