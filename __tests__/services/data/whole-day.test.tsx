import { FakeBackend } from '../../support/live-stand-ins'
import IGCParser from 'igc-parser'
import { MemoryTexts } from '../../../tools/desk/memory'
import type { Phase } from '@vario/engine/simulator/script'
import type { Runtime } from '@vario/services/data/runtime'
import { distanceM } from '@vario/engine/geo/sphere'
import { igcFaults } from '../../support/igc-conformance'
import { listFlights } from '@vario/services/data/logbook/flights'
import { NOON, glide, simulate, stand } from '../../../fixtures/logs'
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

installFakePhone()

const { disk } = require('@dr.pogodin/react-native-fs')

/** `LAPS=120` makes the first flight eight hours long. */
const LAPS = Number(process.env.LAPS ?? 3)
const LAP: Phase[] = [
    { kind: 'straight', durationS: 150, headingDeg: 180, climbMs: -1.2 },
    { kind: 'circle', durationS: 90, climbMs: 2 },
]
const TAKEOFF_S = 60
const DESCENT: Phase[] = [
    { kind: 'circle', durationS: 60, climbMs: -5 },
    glide(120),
]
const LANDING_S = TAKEOFF_S + 240 * LAPS + 180
const OFF_S = LANDING_S + 200
const SECOND_START_T = NOON + (OFF_S + 7200) * 1000
const FLAT_S = 400

/** A phone that outlives its app: what it has stored, sounded, shown and sent. */
class Pocket {
    app!: Runtime
    readonly cues: string[] = []
    readonly faults: unknown[] = []
    readonly backend = new FakeBackend()
    private readonly settings = new MemoryTexts()
    private readonly synced = new Map<string, number>()
    private tellOnline = (_isOnline: boolean) => {}

    constructor() {
        nativeSensors.syncFile.mockImplementation(
            async path => void this.synced.set(path, disk.peek(path).length),
        )
    }

    /** Timers are fake and never run, as with Android's screen off. */
    async launch(appState: string) {
        phoneState.appState = appState
        const { files } = require('@vario/services/device/files')
        const app = (this.app = newRun(
            {
                files,
                settings: this.settings,
                openBundledTerrain: async () => [],
            },
            {
                network: {
                    builtInServerUrl: () => 'https://track.test',
                    watchOnline: (listener: typeof this.tellOnline) =>
                        (this.tellOnline = listener),
                    postBatch: (_url: string, batch: never) =>
                        this.backend.postBatch(batch),
                } as never,
            },
        ))
        const play = app.cues.play.bind(app.cues)
        app.cues.play = cue => (this.cues.push(cue), play(cue))
        jest.spyOn(app.faultLog, 'add').mockImplementation(
            fault => void this.faults.push(fault.stack),
        )
        await app.start()
        await app.warmUp()
        await settle()
        setAppState('background')
    }

    kill() {
        nativeSensors.onBatch.clear()
        nativeSensors.onReceiverFix.clear()
    }

    /** Of the open flight's files, only what was synced is left. */
    async losePower() {
        const { flightId } = this.app.status.logging.get()
        this.kill()
        await settle()
        for (const path of disk.paths.filter((each: string) =>
            each.includes(flightId!),
        )) {
            const size = this.synced.get(path)
            await (size
                ? disk.write(path, disk.peek(path).slice(0, size))
                : disk.remove(path))
        }
    }

    setOnline(isOnline: boolean) {
        this.backend.failure = isOnline ? null : 'offline'
        this.tellOnline(isOnline)
    }

    get notification(): string {
        return nativeSensors.showStatus.mock.lastCall.join(' | ')
    }

    get lastSent() {
        const { shareCode } = this.app.live.readings.session.get()
        return this.backend.track(shareCode).toSorted((a, b) => b.t - a.t)[0]
    }
}

const settle = async () => {
    for (let turn = 0; turn < 200; turn++) await new Promise(setImmediate)
}

const beepsBetween = (fromS: number, toS: number) =>
    audio.levels.filter(
        ({ level, atS }) => level > 0 && atS >= fromS && atS < toS,
    ).length

const logOf = (id: string): string =>
    Buffer.from(disk.peek(`/documents/flights/${id}.igc`)).toString()

it.each([
    // Android restarts the app by itself, with no window. An iPhone waits for its pilot.
    { platform: 'android', baroHz: 10, closedS: 10, restartsAs: 'background' },
    { platform: 'ios', baroHz: 1, closedS: 100, restartsAs: 'active' },
] as const)(
    'flies a day with a call, a GNSS outage, a kill and a dying battery, with no screen and no timer: $platform',
    async ({ platform, baroHz, closedS, restartsAs }) => {
        jest.useFakeTimers({
            now: NOON,
            doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
        })
        performance.now = () => Date.now() - NOON
        Object.assign(phoneState, USUAL_PHONE, { platform })
        Object.assign(audio, { nowS: 0, lostS: 0, levels: [] })
        for (const path of disk.paths) await disk.remove(path)
        const phone = { imuHz: 25, baroHz }
        const first = simulate(
            [
                stand(TAKEOFF_S),
                ...Array(LAPS).fill(LAP).flat(),
                ...DESCENT,
                stand(300),
            ],
            { phone },
        )
        let flight = new PhoneFlight(first, NOON, 0.1)
        const pocket = new Pocket()

        await pocket.launch('active')
        await pocket.app.settings.silentUntilTakeoff.set('always')
        await pocket.app.live.setOn(true)
        await flight.flyUntil(TAKEOFF_S - 5)
        expect(pocket.cues).toEqual(['ready'])
        expect(beepsBetween(10, TAKEOFF_S - 5)).toBe(0)
        expect(pocket.notification).toMatch(
            /^Ready to log \| GNSS ok · Battery 90 %/,
        )

        // A call in the first thermal.
        await flight.flyUntil(230)
        expect(pocket.cues).toEqual(['ready', 'loggingStarted'])
        audio.isInCall = true
        await flight.flyUntil(260)
        expect(pocket.notification).toMatch(/^Logging 0:03 .*No sound/)
        audio.isInCall = false
        await flight.flyUntil(290)
        expect(beepsBetween(263, 290)).toBeGreaterThan(25)
        expect(pocket.notification).not.toContain('No sound')

        // No GNSS through the second.
        await flight.flyUntil(430)
        flight.gnssLost = true
        await flight.flyUntil(530)
        expect(beepsBetween(470, 530)).toBeGreaterThan(60)
        expect(pocket.notification).toMatch(/^Logging 0:07 \| No GNSS/)
        expect(pocket.app.live.readings.session.get().state).toBe('noFix')
        expect(pocket.lastSent.t).toBeLessThanOrEqual(NOON + 430_000)
        flight.gnssLost = false

        // Killed before the third.
        await flight.flyUntil(600)
        const { flightId } = pocket.app.status.logging.get()
        pocket.kill()
        await flight.flyUntil(600 + closedS)
        await pocket.launch(restartsAs)
        await flight.flyUntil(775)
        expect(pocket.app.status.logging.get().flightId).toBe(flightId)
        expect(beepsBetween(730, 775)).toBeGreaterThan(45)

        // A landing with no coverage, and Switch off.
        await flight.flyUntil(LANDING_S - 120)
        pocket.setOnline(false)
        await flight.flyUntil(OFF_S - 5)
        await settle()
        await flight.flyUntil(OFF_S)
        expect(pocket.cues.splice(0)).toEqual([
            'ready',
            'loggingStarted',
            'loggingStarted',
            'flightSaved',
        ])
        expect(pocket.notification).toMatch(/^Flight saved/)
        const { landing } = pocket.app.whereabouts.readings
        expect(distanceM(landing.get()!.at, first.truth)).toBeLessThan(20)
        nativeSensors.onSwitchOff.emit()
        await settle()
        expect(distanceM(pocket.lastSent, first.truth)).toBeGreaterThan(500)
        pocket.setOnline(true)
        await settle()
        expect(distanceM(pocket.lastSent, first.truth)).toBeLessThan(20)
        expect(pocket.lastSent.distKm).toBeGreaterThan(LAPS)

        const log = logOf(flightId!)
        expect(igcFaults(log)).toEqual([])
        const { fixes } = IGCParser.parse(log, { lenient: false })
        const gapsS = fixes
            .slice(1)
            .map((fix, at) => (fix.timestamp - fixes[at].timestamp) / 1000)
            // It takes 4 s to tell an outage from a late fix.
            .filter(gapS => gapS > 4)
        expect(gapsS).toEqual([expect.closeTo(closedS + 1, -0.7)])
        expect(fixes.filter(fix => !fix.valid).length).toBeCloseTo(100, -1)

        // Two hours later, a second flight, on a battery that does not last it.
        const second = simulate([stand(TAKEOFF_S), ...LAP, ...LAP], {
            phone,
            startT: SECOND_START_T,
        })
        flight = new PhoneFlight(second, SECOND_START_T, 0.1)
        jest.setSystemTime(SECOND_START_T)
        Object.assign(audio, { nowS: 0, lostS: 0, levels: [] })
        phoneState.batteryLevel = 0.22
        await pocket.launch('active')
        for (let atS = 5; atS <= FLAT_S; atS += 5) {
            phoneState.batteryLevel = Math.round(22 * (1 - atS / FLAT_S)) / 100
            await flight.flyUntil(atS)
        }
        expect(pocket.cues).toEqual([
            'ready',
            'batteryLow',
            'loggingStarted',
            'batteryLow',
            'batteryLow',
        ])
        expect(pocket.app.status.sparing.get()).toBe(true)
        expect(beepsBetween(250, 295)).toBeGreaterThan(45)
        const lastId = pocket.app.status.logging.get().flightId!
        await pocket.losePower()

        const flatT = SECOND_START_T + FLAT_S * 1000
        expect(flatT - pocket.lastSent.t).toBeLessThanOrEqual(120_000)
        expect(
            flatT - IGCParser.parse(logOf(lastId)).fixes.at(-1)!.timestamp,
        ).toBeLessThan(10_000)
        jest.setSystemTime(flatT + 4 * 3_600_000)
        phoneState.batteryLevel = 1
        await pocket.launch('active')
        expect(await listFlights(pocket.app.book)).toMatchObject([
            {
                id: lastId,
                state: 'recording',
                durationS: expect.closeTo(FLAT_S - TAKEOFF_S, -1.5),
            },
            {
                id: flightId,
                state: 'finished',
                durationS: expect.closeTo(LANDING_S - TAKEOFF_S, -1.5),
            },
        ])
        expect(pocket.faults).toEqual([])
        await pocket.app.source.switchOff()
    },
    LAPS * 30_000,
)
