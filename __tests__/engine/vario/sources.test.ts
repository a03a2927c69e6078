import type { ExternalSample } from '@vario/types/samples'
import type { Phase } from '@vario/engine/simulator/script'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import {
    type Step,
    flightOf,
    flown,
    largest,
    sourcesOf,
    varioRun,
    worstError,
} from '../../support/vario-run'

const STEP_UP: Phase[] = [
    { kind: 'straight', durationS: 40 },
    { kind: 'straight', durationS: 40, climbMs: 1.9 },
]

const largestStep = (steps: Step[], key: 'climbMs' | 'baroAltM'): number =>
    largest(
        steps
            .slice(1)
            .map((step, index) =>
                Math.abs((step[key] ?? NaN) - (steps[index][key] ?? NaN)),
            ),
    )

it('shows the height of now, not that of the late barometer', () => {
    const phone = { baroHz: 1, baroSdM: 0.03, baroDelayS: 3 }
    const flight = flightOf(STEP_UP, { phone })
    const { vario } = flown(flight)
    expect(vario.baroAltM).toBeCloseTo(flight.truth.altitudeM, 0)
})

describe('without an IMU', () => {
    it('smooths the barometer over a second, at 50 steps a second', () => {
        const phone = { imuHz: 0, baroSdM: 0, baroDelayS: 0 }
        const run = flown(flightOf(STEP_UP, { phone }))
        const reached = run.steps.find(({ climbMs }) => (climbMs ?? -1) > 0.79)
        expect(sourcesOf(run.between(0.1))).toEqual(['baro'])
        expect(run.between(10, 20)).toHaveLength(500)
        // The true climb itself passes 63 % of the step at 40.6 s.
        expect((reached?.clockS ?? NaN) - 40.6).toBeGreaterThan(0.8)
        expect((reached?.clockS ?? NaN) - 40.6).toBeLessThan(1.2)
    })

    it('pitfall baro-touch: a finger press makes no tone', () => {
        const script = { phone: { imuHz: 0 }, pressesS: [10, 20.3, 30.1] }
        const run = flown(flightOf(STEP_UP, script))
        expect(worstError(run.between(5, 40))).toBeLessThan(0.5)
    })

    it('pitfall baro-touch: letting go is no climb, even at one sample a second', () => {
        const phone = { imuHz: 0, baroHz: 1, baroSdM: 0.03, baroDelayS: 0 }
        const run = flown(flightOf(STEP_UP, { phone, pressesS: [9.9, 19.9] }))
        const shown = run.between(5, 40).map(step => step.climbMs ?? 0)
        expect(Math.min(...shown)).toBeLessThan(-2)
        expect(largest(shown)).toBeLessThan(-0.9)
    })

    it('is silent at rest, and still finds weak lift', () => {
        const phases: Phase[] = [
            { kind: 'straight', durationS: 120, climbMs: 0 },
            { kind: 'straight', durationS: 30, climbMs: 0.3 },
        ]
        const run = flown(flightOf(phases, { phone: { imuHz: 0 } }))
        const shown = (fromS: number, toS: number): number[] =>
            run.between(fromS, toS).map(step => step.climbMs ?? 0)
        expect(largest(shown(10, 120))).toBeLessThan(0.1)
        expect(Math.min(...shown(125, 150))).toBeGreaterThan(0.1)
    })

    it('follows a spiral dive', () => {
        const dive: Phase = { kind: 'circle', durationS: 20, climbMs: -20 }
        const phone = { imuHz: 0, baroHz: 5 }
        const run = flown(flightOf([STEP_UP[0], dive], { phone }))
        expect(worstError(run.between(48))).toBeLessThan(0.6)
    })

    it('leaves a barometer that was stuck from the start', () => {
        const run = flown(flightOf(STEP_UP, { phone: { imuHz: 0 } }), sink => ({
            pressure: clockS => sink.pressure(clockS, 900),
        }))
        expect(sourcesOf(run.between(38))).toEqual(['gnss'])
    })
})

it('takes the climb from GNSS without a barometer, and gives no pressure altitude', () => {
    const run = flown(flightOf(STEP_UP, { phone: { baroHz: 0 } }))
    expect(sourcesOf(run.between(0.1))).toEqual(['gnss'])
    expect(worstError(run.between(52))).toBeLessThan(0.7)
    expect(run.vario.baroAltM).toBeNull()
})

it('has no climb while nothing measures it', () => {
    const run = flown(flightOf(STEP_UP, { phone: { baroHz: 0, fixHz: 0 } }))
    expect(sourcesOf(run.steps)).toEqual(['none'])
    expect(run.vario.climbMs).toBeNull()
})

describe('an external vario', () => {
    const SENTENCES: Record<string, (clockS: number) => ExternalSample> = {
        pressure: clockS => ({
            hPa: pressureAtAltitude(1990 + 2 * (clockS - 10)),
            climbMs: null,
        }),
        climb: () => ({ hPa: null, climbMs: 2 }),
    }

    it.each(Object.entries(SENTENCES))(
        'pitfall ble: that sends %s takes over and hands back without a step',
        (_kind, sentenceAt) => {
            const flight = flightOf([STEP_UP[0]])
            const run = varioRun(flight)
            for (let tenth = 0; tenth <= 400; tenth++) {
                flight.advance(tenth / 10, run.sink)
                if (tenth >= 100 && tenth <= 250)
                    run.vario.external(tenth / 10, sentenceAt(tenth / 10))
            }
            expect(sourcesOf(run.between(10.1, 29.9))).toEqual(['external'])
            expect(run.between(24)[0].climbMs).toBeCloseTo(2, 1)
            expect(sourcesOf(run.between(30.1))).toEqual(['fused'])
            expect(worstError(run.between(34))).toBeLessThan(0.1)
            expect(largestStep(run.between(5), 'climbMs')).toBeLessThan(0.15)
            expect(largestStep(run.between(5), 'baroAltM')).toBeLessThan(0.2)
            expect(run.vario.traits).toBeNull()
        },
    )

    it.each([
        ['its own climb', (climbMs: number) => climbMs, 0.4],
        ['its heights, if its climb is always 0', () => 0, 2.5],
    ])(
        'follows one that sends once a second by %s',
        (_what, reported, afterS) => {
            const run = varioRun()
            for (let tenth = 0; tenth <= 300; tenth++) {
                const s = tenth / 10
                run.vario.tick(s)
                if (tenth % 10 === 0)
                    run.vario.external(s, {
                        hPa: pressureAtAltitude(1000 + 2 * Math.max(0, s - 20)),
                        climbMs: reported(s > 20 ? 2 : 0),
                    })
            }
            expect(run.between(21 + afterS)[0].climbMs).toBeGreaterThan(1.8)
        },
    )

    it('reads steadily although its sentences arrive in bunches', () => {
        const run = varioRun()
        for (let sent = 0; sent < 300; sent++) {
            const arrivesS = Math.ceil(sent / 3) * 0.3
            run.vario.tick(arrivesS)
            run.vario.external(arrivesS, SENTENCES.pressure(sent / 10))
        }
        const misses = run
            .between(15)
            .map(step => Math.abs((step.climbMs ?? 0) - 2))
        expect(largest(misses)).toBeLessThan(0.1)
    })
})
