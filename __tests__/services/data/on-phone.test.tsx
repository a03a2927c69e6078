import { SimulatedFlight } from '@vario/engine/simulator/simulated-flight'
import {
    PhoneFlight,
    USUAL_PHONE,
    audio,
    installFakePhone,
    nativeSensors,
    newRun,
    phoneState,
    setAppState,
} from '../../support/fake-phone'
import { demoFeed, demoScript } from '@vario/engine/simulator/demo-flight'

installFakePhone()

const START_T = Date.UTC(2026, 5, 14, 15, 0, 0)
const geoid = () => -30

/** The phone app's services, with no screen mounted. Timers are fake and never run, as with Android's screen off. */
const startApp = async (
    state: Partial<typeof phoneState> = {},
    baroHz = 10,
) => {
    jest.clearAllMocks()
    jest.useFakeTimers({
        now: START_T,
        doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    })
    Object.assign(phoneState, USUAL_PHONE, state)
    audio.levels = []
    const app = newRun()
    const cues = jest.spyOn(app.cues, 'play')
    await app.start()
    // The first screen does this.
    if (phoneState.appState === 'active') await app.warmUp()
    await new Promise(setImmediate)
    stopLastApp = () => app.source.switchOff()
    const feed = new SimulatedFlight({
        ...demoScript(START_T, geoid),
        phone: { imuHz: 50, baroHz },
    })
    return {
        ...app,
        feed,
        cues,
        flight: new PhoneFlight(feed, START_T),
        bannerTexts: () => app.notices.banners.get().map(banner => banner.text),
        preflight: () => app.notices.preflight.get().map(item => item.label),
        loggedFixes: async () => {
            const { flightId } = app.status.logging.get()
            const bytes = await app.stores.files.read(`flights/${flightId}.igc`)
            return Buffer.from(bytes).toString().match(/^B/gm).length
        },
    }
}

let stopLastApp = async () => {}
afterEach(() => stopLastApp())

const beepsBetween = (fromS: number, toS: number) =>
    audio.levels.filter(
        ({ level, atS }) => level > 0 && atS >= fromS && atS < toS,
    ).length

it.each([
    { platform: 'android', baroHz: 10, pressureLateS: 0.05, fixLateS: 0.7 },
    { platform: 'ios', baroHz: 1, pressureLateS: 0, fixLateS: 0.1 },
    { platform: 'ios', baroHz: 1, pressureLateS: 4, fixLateS: 0.7 },
] as const)(
    'pitfall audio-background, android-kill: sounds and logs with no screen mounted and no timer firing: %j',
    async ({ platform, baroHz, ...lateness }) => {
        const app = await startApp({ platform }, baroHz)
        Object.assign(app.flight, lateness)
        setAppState('background')
        await app.flight.flyUntil(200)
        const fixesAt200 = await app.loggedFixes()
        await app.flight.flyUntil(260)

        expect(app.computer.state).toMatchObject({
            varioSource: 'fused',
            varioMs: expect.closeTo(app.feed.truth.climbMs, 0),
            altitudeM: expect.closeTo(app.feed.truth.altitudeM, -1.3),
        })
        expect(app.cues.mock.calls).toEqual([['ready'], ['loggingStarted']])
        expect(beepsBetween(200, 260)).toBeGreaterThan(40)
        expect((await app.loggedFixes()) - fixesAt200).toBe(60)
        expect(nativeSensors.setLogging).toHaveBeenLastCalledWith(true)
        expect(app.bannerTexts()).toEqual([])
        await expect(
            app.source.beginReplay(
                'x',
                demoFeed(0, () => 0),
                1,
            ),
        ).rejects.toThrow('A flight is being logged')
    },
)

it('raises a repeating alarm when the sensors die, restarts them, and calms down when they return', async () => {
    const app = await startApp()
    await app.flight.flyUntil(120)
    app.flight.sensorsDead = true
    await app.flight.flyUntil(150)

    expect(app.bannerTexts()).toEqual([
        expect.stringContaining('Barometer lost'),
    ])
    expect(
        app.cues.mock.calls.filter(([cue]) => cue === 'sensorLost').length,
    ).toBeGreaterThanOrEqual(2)
    expect(nativeSensors.revive.mock.calls.length).toBeGreaterThanOrEqual(4)

    app.flight.sensorsDead = false
    await app.flight.flyUntil(160)
    expect(app.bannerTexts()).toEqual([])
    expect(app.computer.state.varioSource).toBe('fused')
})

it('with location denied, runs the vario, logs nothing and says why', async () => {
    const app = await startApp({ location: false })
    await app.flight.flyUntil(230)

    expect(beepsBetween(200, 230)).toBeGreaterThan(20)
    expect(app.status.logging.get().flightId).toBeNull()
    expect(app.status.locationAllowed.get()).toBe(false)
    expect(app.preflight()).toEqual(
        expect.arrayContaining(['No location permission', 'No fix']),
    )
    const starts = nativeSensors.start.mock.calls.length

    phoneState.location = true
    await app.flight.flyUntil(245)
    expect(nativeSensors.start).toHaveBeenCalledTimes(starts + 1)
    expect(app.preflight()).not.toContain('No fix')
})

it('names what is not ready, and warns once at each step of a failing battery', async () => {
    const app = await startApp({
        batteryLevel: 0.19,
        lowPowerMode: true,
        volume: 0.1,
    })
    await app.flight.flyUntil(20)
    expect(app.preflight()).toEqual(
        expect.arrayContaining([
            'Battery 19 %',
            'Battery saver on',
            'Volume 10 %',
        ]),
    )
    expect(app.cues.mock.calls).toEqual([['batteryLow'], ['ready']])

    phoneState.batteryLevel = 0.09
    await app.flight.flyUntil(40)
    expect(app.cues.mock.calls).toEqual([
        ['batteryLow'],
        ['ready'],
        ['batteryLow'],
    ])
    expect(app.notices.banners.get()).toMatchObject([
        { headline: 'Battery 9 %' },
    ])
    expect(app.status.sparing.get()).toBe(true)

    app.battery.stopSparing()
    await app.flight.flyUntil(50)
    expect(app.status.sparing.get()).toBe(false)

    // Charged and unplugged again while nothing was looking.
    phoneState.batteryLevel = 1
    await app.flight.flyUntil(56)
    expect(app.notices.banners.get()).toEqual([])
    expect(app.preflight().join()).not.toContain('Battery 100')
})

it.each([true, false])(
    'can stay silent until take-off, with auto-start %s',
    async autoStart => {
        const app = await startApp()
        await app.settings.autoStart.set(autoStart)
        await app.settings.silentUntilTakeoff.set('always')
        await app.flight.flyUntil(55)
        // Standing still is within the pre-lift band, which would otherwise sound.
        expect(beepsBetween(5, 55)).toBe(0)
        await app.flight.flyUntil(70)
        expect(app.quiet.reason.get()).toBeNull()
    },
)

it('stops sensors and GNSS when it is switched off from outside', async () => {
    const app = await startApp()
    await app.flight.flyUntil(5)
    nativeSensors.onSwitchOff.emit()
    await new Promise(setImmediate)

    expect(nativeSensors.stop).toHaveBeenCalled()
    expect(app.status.state.get()).toMatchObject({
        position: null,
        varioMs: null,
    })
})

it('stays off when it is switched off during a restart of the sensors', async () => {
    const app = await startApp()
    await Promise.all([
        app.source.switchOn(),
        app.source.switchOff(),
        app.source.restartSensors(),
    ])
    expect(app.status.switchedOff.get()).toBe(true)
    expect(app.status.sensors.get()).toBeNull()
})

it('started with no window, knows its height above sea level, and asks for permissions once it is opened', async () => {
    const app = await startApp({ platform: 'android', appState: 'background' })
    const { requestMultiple } = require('react-native-permissions')
    await app.flight.flyUntil(10)
    expect(app.computer.state.altitudeM).toBeCloseTo(
        app.feed.truth.altitudeM,
        -1.3,
    )
    expect(requestMultiple).not.toHaveBeenCalled()

    setAppState('active')
    await app.flight.flyUntil(11)
    expect(requestMultiple).toHaveBeenCalledTimes(1)
})

it("logs from Android's receiver when location is allowed only while in use", async () => {
    const app = await startApp({
        platform: 'android',
        backgroundLocation: false,
    })
    await app.flight.flyUntil(100)
    expect(await app.loggedFixes()).toBeGreaterThan(60)
})

it("raises no alarm while the iPhone's barometer starts after a late permission", async () => {
    const app = await startApp({ motion: false }, 1)
    await app.flight.flyUntil(20)
    phoneState.motion = true
    app.flight.sensorsDead = true
    setAppState('active')
    await app.flight.flyUntil(23)
    app.flight.sensorsDead = false
    await app.flight.flyUntil(35)

    expect(app.computer.state.varioSource).toBe('fused')
    expect(app.cues.mock.calls).toEqual([['ready']])
})
