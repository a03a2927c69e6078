import { PRESETS } from '@vario/engine/tone/presets'
import fc from 'fast-check'
import { pointAt } from '@vario/engine/tone/curve'
import { toneZone } from '@vario/engine/tone/zone'
import { AUDIO_PATHS, sampleToSoundS } from '../../../fixtures/vario/sound-lag'
import { BeepPlanner, HORIZON_S, LEAD_S } from '@vario/engine/tone/beep-planner'
import type { ToneRule, ToneZone, Voice } from '@vario/types/sound'

const [classic] = PRESETS

class Schedule implements Voice {
    events: { level: number; atS: number }[] = []
    calls = 0
    cancelFrom(atS: number) {
        this.calls++
        this.events = this.events.filter(event => event.atS < atS)
    }
    level(level: number, atS: number) {
        this.calls++
        this.events.push({ level, atS })
    }
    pitch() {
        this.calls++
    }
}

describe('the tone rule', () => {
    test.each<[number | null, ToneZone, ToneZone]>([
        [0.1, 'silence', 'lift'],
        [0.099, 'preLift', 'preLift'],
        [0.051, 'lift', 'lift'],
        [0.049, 'lift', 'preLift'],
        [-0.2, 'silence', 'preLift'],
        [-0.201, 'silence', 'silence'],
        [-0.249, 'preLift', 'preLift'],
        [-0.251, 'preLift', 'silence'],
        [-1.999, 'silence', 'silence'],
        [-2, 'silence', 'sink'],
        [-1.951, 'sink', 'sink'],
        [-1.949, 'sink', 'silence'],
        [null, 'lift', 'silence'],
        [NaN, 'lift', 'silence'],
        [Infinity, 'lift', 'silence'],
    ])('%s m/s after %s is %s', (climbMs, before, zone) => {
        expect(toneZone(classic, climbMs, before)).toBe(zone)
    })

    test('the curve is linear between points and holds its ends', () => {
        expect(pointAt(classic.points, 2)).toEqual({
            climbMs: 2,
            freqHz: 830,
            cycleMs: 380,
            dutyPct: 50,
        })
        expect(pointAt(classic.points, 25).freqHz).toBe(1700)
        expect(pointAt(classic.points, -25).freqHz).toBe(200)
    })

    test('any two presets differ clearly in a moderate climb, and each rises with the climb', () => {
        expect(PRESETS.length).toBeGreaterThanOrEqual(5)
        PRESETS.forEach((preset, index) => {
            const pitches = preset.points.map(point => point.freqHz)
            expect(pitches).toEqual([...pitches].sort((a, b) => a - b))
            const mine = pointAt(preset.points, 1.5)
            for (const other of PRESETS.slice(0, index)) {
                const theirs = pointAt(other.points, 1.5)
                const apart =
                    Math.abs(Math.log(mine.freqHz / theirs.freqHz)) > 0.15 ||
                    Math.abs(mine.dutyPct - theirs.dutyPct) > 15
                expect([preset.name, other.name, apart]).toEqual([
                    preset.name,
                    other.name,
                    true,
                ])
            }
        })
    })
})

describe('BeepPlanner', () => {
    test('of the steps within one long audio buffer, the newest is heard', () => {
        const voice = new Schedule()
        const pitch = jest.spyOn(voice as Voice, 'pitch')
        const planner = new BeepPlanner(voice)
        for (let step = 0; step < 200; step++) {
            const climbMs = 1 + step / 100
            planner.update(Math.floor(step / 5) * 0.1, classic, climbMs, 1)
            expect(
                pitch.mock.lastCall![0] /
                    pointAt(classic.points, climbMs).freqHz,
            ).toBeGreaterThan(0.996)
        }
    })

    test.each(Object.entries(AUDIO_PATHS))(
        'lift is heard within 50 ms, as modelled for %s',
        (_name, path) => {
            const lagsS = Array.from({ length: 20 }, (_, seed) =>
                sampleToSoundS(path, seed),
            )
            expect(Math.min(...lagsS)).toBeGreaterThan(LEAD_S)
            expect(Math.max(...lagsS)).toBeLessThan(0.05)
        },
    )

    test('pitfall audio-background: every plan is in order, fits a phone’s queue of 64 and ends in silence', () => {
        const point = fc.record({
            freqHz: fc.integer({ min: 100, max: 2000 }),
            cycleMs: fc.oneof(
                fc.constant(10),
                fc.integer({ min: 10, max: 4000 }),
            ),
            dutyPct: fc.integer({ min: 0, max: 100 }),
        })
        const step = fc.tuple(
            fc.constantFrom(0, 0.003, 0.02, 0.02, 0.1, 0.7),
            fc.option(fc.double({ min: -12, max: 12, noNaN: true })),
            fc.constantFrom(0, 0.5, 1, 1),
        )
        fc.assert(
            fc.property(
                point,
                point,
                fc.array(step, { maxLength: 60 }),
                (low, high, steps) => {
                    const rule: ToneRule = {
                        ...classic,
                        points: [
                            { ...low, climbMs: -3 },
                            { ...high, climbMs: 5 },
                        ],
                    }
                    const voice = new Schedule()
                    const planner = new BeepPlanner(voice)
                    let nowS = 0
                    for (const [stepS, climbMs, gain] of steps) {
                        nowS += stepS
                        planner.update(nowS, rule, climbMs, gain)
                        const waiting = voice.events.filter(
                            event => event.atS >= nowS,
                        )
                        const last = voice.events.at(-1) ?? { level: 0, atS: 0 }
                        expect(waiting.length).toBeLessThanOrEqual(64)
                        expect(
                            waiting.every(
                                (event, index) =>
                                    index === 0 ||
                                    event.atS >= waiting[index - 1].atS,
                            ),
                        ).toBe(true)
                        expect(last.level).toBe(0)
                        expect(last.atS).toBeLessThanOrEqual(
                            nowS + LEAD_S + HORIZON_S + 1e-9,
                        )
                    }
                },
            ),
            { seed: 3, numRuns: 150 },
        )
    })

    test('a replay at 100 times the speed schedules no more than real time does', () => {
        const callsAt = (speed: number): number => {
            const voice = new Schedule()
            const planner = new BeepPlanner(voice)
            for (let step = 0; step < 100 * speed; step++)
                planner.update(
                    Math.floor(step / speed) * 0.02,
                    classic,
                    2 + Math.sin(step / 20),
                    1,
                )
            return voice.calls
        }
        expect(callsAt(100)).toBeLessThan(1.3 * callsAt(1))
    })

    test('silence costs no audio calls', () => {
        const voice = new Schedule()
        const planner = new BeepPlanner(voice)
        for (let step = 0; step < 500; step++)
            planner.update(step * 0.02, classic, -1, 1)
        expect(voice.calls).toBe(0)
    })
})
