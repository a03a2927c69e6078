import { DeskFlight } from '../../../../fixtures/desk-flight'
import { FlightLogger } from '@vario/engine/logging/flight-logger'
import type { FlightState } from '@vario/types/flight'
import { MemoryFiles } from '../../../support/memory-files'
import { Random } from '@vario/engine/simulator/random'
import { Recorder } from '@vario/services/data/logbook/recorder'
import { igcFaults } from '../../../support/igc-conformance'
import { igcPathOf } from '@vario/services/local/flight-files'
import {
    NOON,
    SHORT_FLIGHT,
    flatGeoid,
    igcText,
    simulate,
    stand,
} from '../../../../fixtures/logs'
import { igcFixLine, wholeLines } from '@vario/formats/igc/write'

jest.mock('@vario/services/core/jobs', () => ({
    runJob: async (job: never) =>
        jest.requireActual('@vario/engine/job').finishJob(job),
}))

/** The flight computer's state at each second of one flight, and the log that it gives when nothing goes wrong. */
const states: FlightState[] = []
const desk = new DeskFlight(flatGeoid)
desk.computer.on(
    'second',
    state => state.hasNewFix && (states[Math.round(state.clockS)] = state),
)
desk.fly(simulate([stand(30), ...SHORT_FLIGHT, stand(900)]))
const [records] = desk.logs
const PERFECT = igcText(records)
const HEADING = PERFECT.slice(0, PERFECT.indexOf('\nB') + 1)
const LAST_S = (records.at(-1)!.t - NOON) / 1000
const linesOf = (fromS: number, toS: number) =>
    records
        .filter(({ t }) => t >= NOON + fromS * 1000 && t <= NOON + toS * 1000)
        .map(igcFixLine)
        .join('')

/** One run of the app, which writes to `id`. */
const launch = (store: MemoryFiles, id: string) => {
    const logger = new FlightLogger()
    const host = {
        begin: jest.fn(() => ({ id, heading: HEADING })),
        conclude: jest.fn(async () => {}),
        failed: jest.fn(),
        recovered: jest.fn(),
    }
    const recorder = new Recorder(logger, store, host)
    const fly = async (fromS: number, toS: number) => {
        for (let second = fromS; second <= toS; second++) {
            if (states[second]) logger.update(states[second])
            await recorder.flush()
        }
    }
    return { logger, recorder, host, fly }
}

const textOf = (store: MemoryFiles, id = 'a') =>
    Buffer.from(store.peek(igcPathOf(id)) ?? []).toString()

describe('Recorder', () => {
    it('pitfall android-kill, crash-resume: 1,000 kills lose at most the last second, and the flight goes on in the same file', async () => {
        const random = new Random(4)
        const whole = (low: number, high: number) =>
            Math.floor(random.between(low, high + 1))
        for (let flight = 0; flight < 250; flight++) {
            const store = new MemoryFiles()
            let expected = HEADING
            let fromS = 0
            for (let kill = 0; kill < 4; kill++) {
                const app = launch(store, kill === 0 ? 'a' : 'split')
                await app.recorder.offerResume('a', flatGeoid)
                const killS =
                    fromS + (kill === 0 ? whole(50, 100) : whole(1, 50))
                await app.fly(fromS, killS - 1)
                // The kill comes at any byte of the last write, from the first to after the last.
                store.fault = (_path, length) => whole(0, length)
                await app.fly(killS, killS)
                store.fault = () => null

                const saved = Buffer.from(
                    wholeLines(store.peek(igcPathOf('a'))!),
                ).toString()
                expected += linesOf(fromS, killS - 1)
                expect(
                    [expected, expected + linesOf(killS, killS)].includes(
                        saved,
                    ),
                ).toBe(true)
                expected = saved
                fromS = killS + whole(1, 15)
            }
            const app = launch(store, 'split')
            await app.recorder.offerResume('a', flatGeoid)
            await app.fly(fromS, LAST_S)
            expect(
                textOf(store).startsWith(expected + linesOf(fromS, 400)),
            ).toBe(true)
            expect(igcFaults(textOf(store))).toEqual([])
            expect(app.host.begin).not.toHaveBeenCalled()
        }
    })

    it('loses nothing to over 1,000 failed writes, torn or not, and reports each spell once', async () => {
        const random = new Random(4)
        let faults = 0
        for (let flight = 0; flight < 40; flight++) {
            const store = new MemoryFiles()
            const app = launch(store, 'a')
            let isFull = flight % 2 === 0
            let spells = Number(isFull)
            let hasFailed = false
            store.fault = (_path, length) => {
                if (hasFailed === isFull && random.between(0, 1) < 0.05) {
                    isFull = !isFull
                    if (isFull) spells++
                }
                hasFailed = isFull
                if (isFull) faults++
                return isFull ? Math.floor(random.between(0, length + 1)) : null
            }
            await app.fly(0, states.length)
            expect(textOf(store) === PERFECT).toBe(true)
            expect(app.host.conclude).toHaveBeenCalledTimes(1)
            expect(app.host.failed.mock.calls.length).toBeLessThanOrEqual(
                spells,
            )
            expect(app.host.recovered).toHaveBeenCalledTimes(
                app.host.failed.mock.calls.length,
            )
        }
        expect(faults).toBeGreaterThan(1000)
    })

    it('keeps a whole flight until the disk has room, and only then finishes it', async () => {
        const store = new MemoryFiles()
        const app = launch(store, 'a')
        store.fault = () => 0
        await app.fly(0, LAST_S + 60)
        await expect(app.recorder.release('a')).rejects.toThrow('No space')
        expect([
            app.host.failed.mock.calls.length,
            app.host.conclude.mock.calls.length,
        ]).toEqual([1, 0])
        store.fault = () => null
        await app.recorder.flush()
        expect([textOf(store), app.host.conclude.mock.calls.length]).toEqual([
            PERFECT,
            1,
        ])
    })

    const killedAt100 = async () => {
        const store = new MemoryFiles()
        await launch(store, 'a').fly(0, 100)
        const app = launch(store, 'b')
        await app.recorder.offerResume('a', flatGeoid)
        return app
    }

    it('gives the flight so far to the listeners when it resumes', async () => {
        const app = await killedAt100()
        const began = jest.fn()
        app.logger.on('flightBegan', began)
        await app.fly(130, 131)
        const times = began.mock.calls[0][0].map(
            ({ t }: { t: number }) => (t - NOON) / 1000,
        )
        expect([times[0], times.at(-1)]).toEqual([expect.closeTo(31, -1), 100])
    })

    it.each([
        [699, 'a'],
        [700, null],
    ])('with the next fix at %d s, the open log is %s', async (second, id) => {
        const app = await killedAt100()
        await app.fly(second, second)
        expect(app.recorder.openId).toBe(id)
    })

    it('does not resume a log that the pilot has finished', async () => {
        const app = await killedAt100()
        await app.recorder.release('a')
        await app.fly(130, 150)
        expect(app.recorder.openId).toBe('b')
    })
})
