import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import { saveSite } from '@vario/services/data/altimeter/sites'
import { type App, Phone } from '../../../support/phone'
import { chooseQfeSite, setQnh } from '@vario/services/data/altimeter/setting'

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
    await chooseQfeSite(app.settings, site.id)
    expect(await setQnh(app, { source: 'site', site })).toBeCloseTo(1030, 1)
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
    await setQnh(app, { source: 'manual', qnhHpa: 1000 })
    expect(stand(5).gapM).toBeCloseTo(-247, -1)
    app.computer.off('vario', listen)
    expect(climbs.length).toBeGreaterThan(200)
    expect(Math.max(...climbs)).toBeLessThan(0.05)
    expect(app.computer.state.altitudeM).toBeCloseTo(500, 0)
    expect(app.preflight()).toEqual(['Check QNH'])
})

test('a refusal keeps the old QNH', async () => {
    await setQnh(app, { source: 'metar', qnhHpa: 1021, metarStation: 'LSZH' })
    await expect(
        setQnh(app, { source: 'knownAlt', altitudeM: 500 }),
    ).rejects.toThrow('no pressure reading')
    stand(5)
    await expect(
        setQnh(app, { source: 'knownAlt', altitudeM: 5000 }),
    ).rejects.toThrow('between 900 and 1100')
    expect(app.settings.altimeter.get().qnh).toMatchObject({
        qnhHpa: 1021,
        metarStation: 'LSZH',
    })
})

test('a QNH lapses after 12 hours, but not in the air', async () => {
    await setQnh(app, { source: 'manual', qnhHpa: 1025 })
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

test('a QNH worked out in a replay ends with it', async () => {
    app.status.replay.set({ name: 'Demo', speed: 1, progress: 0 })
    stand(5)
    await setQnh(app, { source: 'knownAlt', altitudeM: 520 })
    expect(stand(2).label).toBe('QNH')
    app.status.replay.set(null)
    expect(stand(2).label).toBe('GNSS')
})
