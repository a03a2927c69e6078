import { CUE_NOTES } from '@vario/engine/tone/cue-notes'
import type { Cue } from '@vario/types/notices'
import { PRESETS } from '@vario/engine/tone/presets'
import { Phone } from '../../../support/phone'
import { chooseProfile } from '@vario/services/data/sound/profiles'
import { openToneEngine } from '@vario/services/device/tone-engine'
import { RATE, RenderedContext } from '../../../support/rendered-audio'
import { findBeeps, peakOf, pitchOf, roughnessOf } from '../../../support/beeps'

const mockSession = {
    setAudioSessionOptions: jest.fn(),
    addSystemEventListener: jest.fn(),
    setAudioSessionActivity: jest.fn(),
}
jest.mock('react-native-audio-api', () => ({
    AudioContext: require('../../../support/rendered-audio').RenderedContext,
    get AudioManager() {
        return mockSession
    },
}))

/** The whole sound service, newly started, with no screen. Timers are fake and never run. */
const start = async (volumes = { varioVol: 100, generalVol: 100 }) => {
    RenderedContext.made = []
    const app = await new Phone().launch({ openToneEngine })
    await app.settings.volumes.set(volumes)
    app.computer.emit('tick', 0)
    const context = RenderedContext.made[0]
    const fly = (
        untilS: number,
        climbAt: (clockS: number) => number | null,
    ) => {
        for (; context.currentTime < untilS - 1e-9; context.currentTime += 0.02)
            app.computer.emit(
                'vario',
                context.currentTime,
                climbAt(context.currentTime),
            )
    }
    const beeps = async () => findBeeps(await context.render(), RATE)
    return {
        ...app,
        context,
        fly,
        beeps,
        muted: app.tone.speaker.muted,
        alertsOnly: app.settings.alertsOnly,
        playCue: (cue: Cue) => app.cues.play(cue),
    }
}

const between = (samples: Float32Array, fromS: number, toS: number) =>
    samples.subarray(fromS * RATE, toS * RATE)

beforeEach(() => {
    jest.useFakeTimers({
        doNotFake: [
            'nextTick',
            'setImmediate',
            'queueMicrotask',
            'performance',
        ],
    })
    mockSession.setAudioSessionActivity.mockReset().mockResolvedValue(undefined)
})
afterEach(() => jest.restoreAllMocks())

describe('the rendered tone', () => {
    test('does not wait for the step in which the lift will arrive', async () => {
        const { fly, beeps, computer } = await start()
        jest.spyOn(computer.variometer, 'comingMs', 'get').mockReturnValue(1.5)
        fly(1, () => 0.5)
        expect((await beeps())[0].freqHz).toBeCloseTo(830, -1)
    })

    test.each([
        [0.5, 630, 0.53],
        [2, 830, 0.38],
        [6, 1320, 0.2],
    ])(
        'at %s m/s it beeps at %s Hz every %s s, for half the cycle',
        async (climbMs, freqHz, cycleS) => {
            const { fly, beeps } = await start()
            fly(4, () => climbMs)
            const heard = (await beeps()).slice(0, -1)
            expect(heard.length).toBeGreaterThanOrEqual(
                Math.floor(3.5 / cycleS),
            )
            heard.forEach((beep, index) => {
                expect(Math.abs(beep.freqHz / freqHz - 1)).toBeLessThan(0.005)
                expect(beep.startS - heard[0].startS).toBeCloseTo(
                    index * cycleS,
                    2,
                )
                expect(beep.endS - beep.startS).toBeCloseTo(cycleS / 2, 2)
            })
        },
    )

    test('the duty follows the curve', async () => {
        const { fly, beeps, settings } = await start()
        await chooseProfile(settings, 'crisp')
        fly(2, () => 2)
        const [first, second] = await beeps()
        expect(
            (first.endS - first.startS) / (second.startS - first.startS),
        ).toBeCloseTo(0.3, 1)
    })

    test.each([
        ['silence', -1],
        ['a pause of pre-lift', 0],
    ])('entering lift from %s sounds within 20 ms', async (_from, beforeMs) => {
        const { fly, beeps } = await start()
        fly(2, clockS => (clockS < 0.99 ? beforeMs : 1))
        const onset = (await beeps()).find(beep => beep.peak > 0.5)!
        expect(onset.startS).toBeGreaterThan(1)
        expect(onset.startS).toBeLessThan(1.02)
        expect(onset.endS - onset.startS).toBeCloseTo(0.23, 2)
    })

    test('the pitch follows within a beep', async () => {
        const { fly, context } = await start()
        fly(1, clockS => (clockS < 0.05 ? 0.2 : 1))
        const samples = await context.render()
        expect(findBeeps(samples, RATE)[0].endS).toBeGreaterThan(0.2)
        expect(
            Math.abs(pitchOf(between(samples, 0.02, 0.06), RATE) - 588),
        ).toBeLessThan(4)
        expect(
            Math.abs(pitchOf(between(samples, 0.11, 0.2), RATE) - 700),
        ).toBeLessThan(4)
    })

    test('pre-lift is soft and short, sink is low and continuous, and between them is silence', async () => {
        const { fly, beeps } = await start()
        fly(4, clockS => (clockS < 1 ? 0 : clockS < 2 ? -1 : -2))
        const [tick, second, sink, ...rest] = await beeps()
        expect(tick.peak).toBeLessThan(0.4)
        expect(second.endS - second.startS).toBeCloseTo(0.09, 2)
        expect(sink.startS).toBeCloseTo(2, 1)
        expect(sink.endS).toBeGreaterThan(3.99)
        expect(sink.freqHz).toBeCloseTo(330, 0)
        expect(rest).toEqual([])
    })

    test('a wavering climb makes no stutter', async () => {
        const { fly, beeps } = await start()
        fly(4, clockS => 1.5 + 0.5 * Math.sin(clockS * 40))
        const heard = (await beeps()).slice(0, -1)
        expect(heard).toHaveLength(9)
        for (const beep of heard)
            expect(beep.endS - beep.startS).toBeGreaterThan(0.18)
    })

    test('nothing clicks, whatever the climb and Mute do', async () => {
        const { fly, context, muted } = await start()
        fly(4, clockS => {
            muted.set(clockS % 0.7 > 0.6)
            return [0.3, -2.5, 0, null, 0.8, -1, 0.12][
                Math.floor(clockS / 0.13) % 7
            ]
        })
        const samples = await context.render()
        expect(peakOf(samples)).toBeGreaterThan(0.8)
        // An edge with no ramp would give about 2.
        expect(roughnessOf(samples)).toBeLessThan(0.12)
    })

    test('pitfall audio-background: it keeps its rhythm with no JS timer, through a stall, and ends when samples do', async () => {
        const { fly, beeps, context } = await start()
        fly(1, () => 6)
        context.currentTime += 0.3
        fly(2, () => 6)
        expect(jest.getTimerCount()).toBe(0)
        const heard = await beeps()
        heard.forEach((beep, index) =>
            expect(beep.startS - heard[0].startS).toBeCloseTo(index * 0.2, 2),
        )
        expect(heard.at(-1)!.endS).toBeGreaterThan(2.2)
        expect(heard.at(-1)!.endS).toBeLessThan(2.52)
    })

    test('the test slider plays over Mute with no hysteresis, and the real tone returns by itself', async () => {
        const { fly, beeps, muted, tone } = await start()
        const rule = { ...PRESETS[0], liftMs: 0.3, preLiftMs: 0.29 }
        muted.set(true)
        fly(2, clockS => {
            tone.test(rule, clockS < 1 ? 0.3 : 0.28)
            return 6
        })
        muted.set(false)
        fly(3, () => 6)
        const heard = await beeps()
        expect(
            heard
                .filter(beep => beep.startS < 2.3)
                .map(beep => Math.round(beep.freqHz)),
        ).toEqual([602, 602])
        expect(heard[1].endS).toBeLessThan(1.03)
        expect(heard[2].freqHz).toBeCloseTo(1320, -1)
    })
})

describe('volumes and cues', () => {
    test('both volumes apply from the first sound', async () => {
        const { fly, beeps, playCue } = await start({
            varioVol: 50,
            generalVol: 80,
        })
        fly(0.1, () => 1)
        fly(1, () => null)
        playCue('batteryLow')
        const [tone, cue] = await beeps()
        expect(tone.peak).toBeCloseTo(0.95 * 0.25, 1)
        expect(cue.peak).toBeCloseTo(0.75 * 0.64, 1)
    })

    test.each(['muted', 'alertsOnly'])(
        '%s silences the tone but never an alert',
        async name => {
            const app = await start()
            await app[name].set(true)
            app.fly(1, () => 3)
            app.playCue('airspaceNear')
            app.fly(3, () => 3)
            const heard = await app.beeps()
            expect(heard).toHaveLength(4)
            expect(heard[0].startS).toBeCloseTo(1, 1)
        },
    )

    test('every cue has its own sound, and none clips over the tone', async () => {
        const sounds = new Set<string>()
        for (const cue of Object.keys(CUE_NOTES) as Cue[]) {
            const alone = await start()
            alone.playCue(cue)
            const heard = await alone.beeps()
            expect(heard.length).toBeGreaterThan(0)
            sounds.add(
                heard
                    .map(beep => Math.round((beep.endS - beep.startS) * 20))
                    .join(),
            )

            const mixed = await start()
            mixed.fly(0.5, () => -5)
            mixed.playCue(cue)
            mixed.fly(3, () => 4)
            expect(peakOf(await mixed.context.render())).toBeLessThanOrEqual(1)
        }
        expect(sounds.size).toBe(Object.keys(CUE_NOTES).length)
    })

    test('cues take turns, and a repeated one is played once', async () => {
        const { playCue, beeps } = await start()
        for (let count = 0; count < 50; count++)
            ['airspaceNear', 'batteryLow'].forEach(playCue)
        expect(await beeps()).toHaveLength(4 + 3)
    })

    test('the pre-flight line tells of a silent vario', async () => {
        const { muted, settings, preflight } = await start()
        expect(preflight()).toEqual([])
        muted.set(true)
        expect(preflight()).toEqual(['Muted'])
        muted.set(false)
        await settings.volumes.set({ varioVol: 0, generalVol: 0 })
        expect(preflight()).toEqual(['Vario volume 0', 'Alert volume 0'])
    })
})

describe('pitfall audio-call', () => {
    const startWithClock = async () => {
        let nowMs = 0
        jest.spyOn(performance, 'now').mockImplementation(() => nowMs)
        const app = await start()
        const wait = async (seconds: number, each = () => {}) => {
            for (let tick = 0; tick < seconds * 10; tick++) {
                nowMs += 100
                each()
                app.computer.emit('tick', nowMs / 1000)
                await new Promise(setImmediate)
            }
        }
        return { ...app, wait }
    }

    test('the session is claimed again and the sound resumed once a call has ended', async () => {
        const { context, wait, preflight } = await startWithClock()
        await wait(2, () => (context.currentTime += 0.1))
        expect(mockSession.setAudioSessionActivity).not.toHaveBeenCalled()

        mockSession.setAudioSessionActivity.mockRejectedValue(
            new Error('insufficient priority'),
        )
        await wait(60)
        expect(preflight()).toEqual(['No sound'])
        expect(context.resume).not.toHaveBeenCalled()

        mockSession.setAudioSessionActivity.mockResolvedValue(undefined)
        await wait(
            1.5,
            () =>
                (context.currentTime +=
                    context.resume.mock.calls.length > 0 ? 0.1 : 0),
        )
        expect(context.resume).toHaveBeenCalledTimes(1)
        expect(preflight()).toEqual([])
        expect(RenderedContext.made).toHaveLength(1)
    })

    test('a context that says it runs but plays nothing is replaced, and the tone goes on in the new one', async () => {
        const { context, fly, wait, computer } = await startWithClock()
        fly(1, () => -3)
        await wait(3.2)
        expect(context.close).toHaveBeenCalled()
        const [, fresh] = RenderedContext.made
        for (; fresh.currentTime < 1; fresh.currentTime += 0.02)
            computer.emit('vario', 0, -3)
        const [sink] = findBeeps(await fresh.render(), RATE)
        expect(sink.startS).toBeLessThan(0.02)
        expect(sink.freqHz).toBeCloseTo(314, -1)
    })

    test('a change of headset that stops the sound resumes it at once', async () => {
        const { context } = await startWithClock()
        const [event, onChange] =
            mockSession.addSystemEventListener.mock.lastCall
        context.state = 'suspended'
        onChange()
        await new Promise(setImmediate)
        expect(event).toBe('routeChange')
        expect(context.resume).toHaveBeenCalledTimes(1)
    })

    test('a vario that is switched off lets go of the sound until it is switched on', async () => {
        const { context, wait, status } = await startWithClock()
        status.switchedOff.set(true)
        await wait(5)
        expect(context.suspend).toHaveBeenCalledTimes(1)
        expect(context.resume).not.toHaveBeenCalled()
        status.switchedOff.set(false)
        await wait(0.1)
        expect(context.resume).toHaveBeenCalledTimes(1)
    })

    test('a failing audio call never reaches the flight computer', async () => {
        const { context, playCue, faults, bannerTexts } = await start()
        context.createOscillator = () => {
            throw new Error('no output')
        }
        expect(() => playCue('obstacle')).not.toThrow()
        expect(faults()).toHaveLength(1)
        expect(bannerTexts()).toEqual([
            expect.stringMatching(/^The sound failed/),
        ])
    })
})
