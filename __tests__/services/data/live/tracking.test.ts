import { FakeBackend } from '../../../support/live-stand-ins'
import type { FlightState } from '@vario/types/flight'
import type { Network } from '@vario/types/runtime'
import { liveText } from '@vario/utils/live-text'
import { Phone, REPLAY } from '../../../support/phone'

let phone: Phone
let server: string | null
let setOnline = (_isOnline: boolean) => {}
const backOnline = () => setOnline(true)

const settle = () => jest.advanceTimersByTimeAsync(0)

/** Starts the app anew on the same phone. */
const launch = async () => {
    const backend = new FakeBackend()
    const app = await phone.launch({
        network: {
            builtInServerUrl: () => server,
            watchOnline: listener => (setOnline = listener),
            postBatch: (_url, batch) => backend.postBatch(batch),
        } as Network,
    })
    await app.settings.autoStart.set(false)
    const session = app.live.readings.session.get
    let clockS = 0
    return {
        ...app,
        backend,
        session,
        sent: () => backend.track(session().shareCode),
        replay: (on: boolean) => {
            app.computer.reset()
            app.status.replay.set(on ? REPLAY : null)
        },
        /** No timer runs: only the wall clock and the computer's events move. */
        fly: async (
            seconds: number,
            state: Partial<FlightState> = {},
            speed = 1,
        ) => {
            for (let i = 0; i < seconds; i++) {
                jest.setSystemTime(Date.now() + 1000 / speed)
                app.second({
                    clockS: ++clockS,
                    t: Date.now(),
                    position: { lat: 46, lon: 8 },
                    hasNewFix: true,
                    altitudeM: 1000 + clockS,
                    ...state,
                })
                for (let turn = 0; turn < 60; turn++) await null
            }
        },
    }
}

const launchTracking = async () => {
    const app = await launch()
    await app.live.setOn(true)
    await settle()
    return app
}

beforeEach(() => {
    jest.useFakeTimers({
        doNotFake: ['nextTick', 'setImmediate'],
        now: Date.UTC(2026, 5, 1, 12),
    })
    phone = new Phone()
    server = 'https://track.test'
})

it('sends nothing until it is turned on, nor after it is turned off', async () => {
    const app = await launch()
    await app.fly(60)
    expect(app.backend.attempts).toEqual([])

    await app.live.setOn(true)
    app.backend.failure = 'offline'
    await app.fly(60)
    await app.live.setOn(false)
    const { length } = app.backend.attempts
    backOnline()
    await app.fly(60)
    expect(app.backend.attempts).toHaveLength(length)
})

it('sends a fix at once, one each interval, and one on landing', async () => {
    const app = await launchTracking()
    await app.fly(61)
    await app.settings.liveTracking.set({ intervalS: 10, serverUrl: null })
    await app.fly(12)
    app.logging.logger.emit('flightEnded')
    await app.fly(1)
    expect(app.sent().map(fix => fix.altM)).toEqual([
        1001, 1031, 1061, 1071, 1074,
    ])
})

it('sends no stale position, and no wild altitude', async () => {
    const app = await launchTracking()
    await app.fly(3, { hasNewFix: false })
    await app.fly(60, { position: null })
    await app.fly(1, { altitudeM: NaN })
    expect(app.sent()).toEqual([
        { t: Date.now(), lat: 46, lon: 8, altM: null, distKm: null },
    ])
})

it('keeps the latest 200 fixes over a restart, and sends the latest first', async () => {
    const before = await launchTracking()
    await before.settings.liveTracking.set({ intervalS: 10, serverUrl: null })
    before.backend.failure = 'offline'
    await before.fly(2050)
    expect(before.session()).toMatchObject({
        pendingCount: 200,
        problem: 'Offline',
    })
    expect(before.backend.attempts.length).toBeLessThan(2050 / 25)

    const app = await launch()
    backOnline()
    await settle()
    expect(app.session()).toMatchObject({
        shareCode: before.session().shareCode,
        state: 'noFix',
        pendingCount: 0,
    })
    expect(app.sent().map(fix => fix.altM)).toEqual(
        Array.from({ length: 200 }, (_, index) => 3041 - index * 10),
    )
    const { writeSecret } = app.backend.attempts[0]
    expect([...phone.settings.texts.values()].join()).not.toContain(writeSecret)
})

it('keeps one request in flight to a slow server, and loses nothing meanwhile', async () => {
    const app = await launchTracking()
    const release = app.backend.hold()
    await app.fly(91)
    expect(
        app.backend.attempts.filter(batch => batch.fixes.length),
    ).toHaveLength(1)
    release()
    await settle()
    expect(app.sent().map(fix => fix.altM)).toEqual([1001, 1091, 1061, 1031])
})

it.each([429, 500, 404, 400])(
    'tries again by itself after a %i',
    async status => {
        const app = await launchTracking()
        app.backend.failure = status
        await app.fly(60)
        app.backend.failure = null
        await app.fly(30)
        expect(app.sent()).toHaveLength(3)
        expect(app.session()).toMatchObject({ state: 'live', problem: null })
    },
)

it.each([false, true])(
    'loses only a bad fix, and says so once (a server of 0.1.0: %s)',
    async isOld => {
        const app = await launchTracking()
        app.backend.refusesWholeBatches = isOld
        app.backend.failure = 'offline'
        await app.fly(600)
        await app.fly(30, { t: Date.now() + 86_400_000 })
        await app.fly(600)
        app.backend.failure = null
        backOnline()
        await settle()
        expect(app.sent()).toHaveLength(40)
        expect(app.session()).toMatchObject({ state: 'live', pendingCount: 0 })
        expect(app.bannerTexts()).toEqual([
            expect.stringContaining('dropped a position'),
        ])
    },
)

it('is green only while viewers see where the pilot is', async () => {
    const app = await launchTracking()
    const stateAfter = async (seconds: number, state = {}) => {
        await app.fly(seconds, state)
        return liveText(app.session())
    }
    expect(await stateAfter(2, { position: null })).toBe('No fix')
    const release = app.backend.hold()
    expect(await stateAfter(1)).toBe('Sending')
    release()
    expect(await stateAfter(1)).toBe('Live on')
    setOnline(false)
    app.backend.failure = 'offline'
    expect(await stateAfter(1)).toBe('Offline')
    expect(await stateAfter(30)).toBe('1 queued')
    app.backend.failure = null
    backOnline()
    expect(await stateAfter(1)).toBe('Live on')
    app.backend.clockAheadMs = -600_000
    expect(await stateAfter(60)).toBe('Not sent')
    app.backend.clockAheadMs = 0
    expect(await stateAfter(30)).toBe('Live on')

    const { length } = app.sent()
    const doubtfulFix = { t: Date.now(), lat: 47, lon: 9 }
    expect(await stateAfter(60, { position: null, doubtfulFix })).toBe('No fix')
    expect(app.sent()).toHaveLength(length)
})

it('sends the very last position after Switch off, though the phone never tells of a lost network', async () => {
    const app = await launchTracking()
    await app.fly(10)
    app.backend.failure = 'offline'
    await app.fly(5, { position: { lat: 46.5, lon: 8 } })
    await app.source.switchOff()
    await jest.advanceTimersByTimeAsync(600_000)
    expect(app.session().pendingCount).toBe(1)

    app.backend.failure = null
    await jest.advanceTimersByTimeAsync(35_000)
    expect(app.sent().at(-1)).toMatchObject({ lat: 46.5, altM: 1015 })
    expect(app.session().pendingCount).toBe(0)
})

it('keeps the distance flown over Switch off and a restart, and not into the next day', async () => {
    const before = await launchTracking()
    before.scoring.readings.score.set({ openKm: 42.5 } as never)
    await before.fly(1)
    await before.source.switchOff()
    await before.source.switchOn()
    await before.fly(1)
    expect(before.sent().map(fix => fix.distKm)).toEqual([42.5, 42.5])

    const app = await launch()
    await app.fly(1)
    jest.setSystemTime(Date.now() + 14 * 3_600_000)
    await app.fly(30)
    expect(app.sent().map(fix => fix.distKm)).toEqual([42.5, null])
})

it.each([401, 403])(
    'stops with a banner on a %i, until there is a new code',
    async status => {
        const app = await launchTracking()
        const { shareCode } = app.session()
        app.backend.failure = status
        await app.fly(120)
        expect(app.backend.attempts).toHaveLength(2)
        expect(app.notices.banners.get()[0].text).toMatch(
            /^Live tracking stopped: /,
        )
        expect(app.session().state).toBe('off')

        const next = await launch()
        expect(next.session().state).toBe('off')
        await next.live.renewCode()
        await next.live.setOn(true)
        await next.fly(1)
        expect(next.session().shareCode).not.toBe(shareCode)
        expect(next.sent()).toHaveLength(1)
        expect(next.backend.track(shareCode)).toEqual([])
    },
)

it('tracks a fast replay of an old flight as happening now, under a throwaway code', async () => {
    const app = await launchTracking()
    const own = app.session().shareCode
    app.replay(true)
    const startT = Date.now()
    await app.fly(1000, { t: Date.UTC(2003, 4, 7) }, 100)
    expect(app.session()).toMatchObject({ isReplay: true, state: 'live' })
    expect(app.sent().map(fix => (fix.t - startT) / 1000)).toEqual([
        0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ])
    expect(app.backend.track(own)).toEqual([])

    app.replay(false)
    await app.fly(1)
    expect(app.backend.track(own)).toHaveLength(1)
})

it('does not start the real code when it is turned on for a replay', async () => {
    const app = await launch()
    app.replay(true)
    await app.live.setOn(true)
    await app.fly(1)
    expect(app.sent()).toHaveLength(1)
    app.replay(false)
    await app.fly(60)
    expect(app.session().state).toBe('off')
    expect(app.sent()).toEqual([])
})

it('never replaces keys that cannot be read for the moment', async () => {
    const { shareCode } = (await launchTracking()).session()
    jest.spyOn(phone.secrets, 'getItem').mockRejectedValueOnce(
        new Error('The phone is locked'),
    )
    const app = await launch()
    expect(app.notices.banners.get()).toHaveLength(1)
    await app.live.setOn(true)
    expect(app.session()).toMatchObject({ shareCode, state: 'noFix' })
    expect(app.notices.banners.get()).toEqual([])
})

it('says what is missing on a phone without a server', async () => {
    server = null
    const app = await launch()
    await expect(app.live.setOn(true)).rejects.toThrow('No server is set')
    expect(app.session().state).toBe('off')
})
