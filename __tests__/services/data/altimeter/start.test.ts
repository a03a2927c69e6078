import { computer } from '@vario/services/data/cockpit/computer'
import { loggingStatus } from '@vario/services/data/logbook/status'
import { preflightItems } from '@vario/services/data/cockpit/notices'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import { replayStatus } from '@vario/services/data/cockpit/status'
import { shownAltitudeReading } from '@vario/services/data/altimeter/shown'
import { startAltimeter } from '@vario/services/data/altimeter/start'
import {
    altimeterSetting,
    chooseQfeSite,
    clearQnh,
    setAltimeterMode,
    setQnh,
} from '@vario/services/data/altimeter/setting'
import { saveSite, sitesSetting } from '@vario/services/data/altimeter/sites'

jest.mock('@vario/services/device/crash-reports', () => ({
    reportError: jest.fn(),
}))

const HOUR_MS = 3_600_000
let clockS = 0

/** Stands at 500 m on a day with this QNH. */
const stand = (seconds: number, qnhHpa = 1030) => {
    for (let step = 0; step < seconds * 10; step++) {
        clockS += 0.1
        computer.pressure(
            clockS,
            pressureAtAltitude(500, qnhHpa) + (step % 2) * 0.001,
        )
        if (step % 10 === 0)
            computer.fix(clockS, {
                t: 1.8e12 + Math.round(clockS * 1000),
                lat: 46,
                lon: 8,
                ellM: 500,
                speedMs: 0,
                trackDeg: null,
                satCount: 9,
            })
        computer.tick(clockS)
    }
    return shownAltitudeReading.get()
}

beforeAll(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    computer.geoid = () => 0
    await startAltimeter()
    await saveSite({
        name: 'Meadow',
        lat: 46,
        lon: 8,
        elevM: 500,
        kind: 'start',
    })
})
beforeEach(async () => {
    computer.reset()
    await clearQnh()
    await setAltimeterMode('QNH')
})

test('a site as the present position makes QFE read 0 in any weather', async () => {
    const [site] = sitesSetting.get()
    stand(10)
    await chooseQfeSite(site.id)
    expect(await setQnh({ source: 'site', site })).toBeCloseTo(1030, 1)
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
    computer.on('vario', listen)
    await setQnh({ source: 'manual', qnhHpa: 1000 })
    expect(stand(5).gapM).toBeCloseTo(-247, -1)
    computer.off('vario', listen)
    expect(climbs.length).toBeGreaterThan(200)
    expect(Math.max(...climbs)).toBeLessThan(0.05)
    expect(computer.state.altitudeM).toBeCloseTo(500, 0)
    expect(preflightItems.get().map(item => item.label)).toEqual(['Check QNH'])
})

test('a refusal keeps the old QNH', async () => {
    await setQnh({ source: 'metar', qnhHpa: 1021, metarStation: 'LSZH' })
    await expect(
        setQnh({ source: 'knownAlt', altitudeM: 500 }),
    ).rejects.toThrow('no pressure reading')
    stand(5)
    await expect(
        setQnh({ source: 'knownAlt', altitudeM: 5000 }),
    ).rejects.toThrow('between 900 and 1100')
    expect(altimeterSetting.get().qnh).toMatchObject({
        qnhHpa: 1021,
        metarStation: 'LSZH',
    })
})

test('a QNH lapses after 12 hours, but not in the air', async () => {
    await setQnh({ source: 'manual', qnhHpa: 1025 })
    jest.setSystemTime(Date.now() + 11 * HOUR_MS)
    expect(stand(5).label).toBe('QNH')
    loggingStatus.set({ flightId: 'a', airborne: true, since: 0 })
    jest.setSystemTime(Date.now() + 2 * HOUR_MS)
    expect(stand(2).label).toBe('QNH')
    loggingStatus.set({ flightId: null, airborne: false, since: null })
    expect(stand(2)).toMatchObject({
        label: 'GNSS',
        altitudeM: expect.closeTo(500, 0),
    })
})

test('a QNH worked out in a replay ends with it', async () => {
    replayStatus.set({ name: 'Demo', speed: 1, progress: 0 })
    stand(5)
    await setQnh({ source: 'knownAlt', altitudeM: 520 })
    expect(stand(2).label).toBe('QNH')
    replayStatus.set(null)
    expect(stand(2).label).toBe('GNSS')
})
