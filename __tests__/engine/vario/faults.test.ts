import type { Phase } from '@vario/engine/simulator/script'
import { Random } from '@vario/engine/simulator/random'
import type { SampleSink } from '@vario/types/samples'
import fc from 'fast-check'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'
import {
    flightOf,
    flown,
    largest,
    sourcesOf,
    varioRun,
    worstError,
} from '../../support/vario-run'

type Spoil = (sink: SampleSink) => Partial<SampleSink>

const GLIDE: Phase[] = [
    { kind: 'straight', durationS: 70 },
    { kind: 'straight', durationS: 20, climbMs: 2 },
]
const PHONES = {
    fast: {},
    slow: { imuHz: 50, baroHz: 5, baroSdM: 0.2, baroDelayS: 0.4 },
    onehz: { baroHz: 1, baroSdM: 0.03, baroDelayS: 2.4 },
}
const during = (clockS: number, toS = 40): boolean =>
    clockS >= 30 && clockS < toS

const onPressure =
    (change: (clockS: number, hPa: number) => [number, number][]): Spoil =>
    sink => ({
        pressure: (clockS, hPa) =>
            change(clockS, hPa).forEach(sample => sink.pressure(...sample)),
    })
type Imu = Parameters<SampleSink['imu']>
const onImu =
    (change: (sample: Imu) => Imu[]): Spoil =>
    sink => ({
        imu: (...sample) => change(sample).forEach(each => sink.imu(...each)),
    })
const edited = (sample: Imu, values: Record<number, number>): Imu =>
    Object.assign([...sample], values) as Imu
const both =
    (one: Spoil, other: Spoil): Spoil =>
    sink => ({ ...one(sink), ...other(sink) })

const baroGap = onPressure((t, hPa) => (during(t) ? [] : [[t, hPa]]))
const imuGap = onImu(sample => (during(sample[0]) ? [] : [sample]))
const frozenBaro: Spoil = sink => {
    let held = NaN
    return onPressure((t, hPa) => [[t, (held = during(t) ? held : hPa)]])(sink)
}
const frozenImu: Spoil = sink => {
    let held: Imu
    return onImu(sample => {
        // It freezes on a bump, which would be 3 m/s more climb each second.
        if (!during(sample[0])) held = edited(sample, { 3: sample[3] + 3 })
        return [during(sample[0]) ? edited(held, { 0: sample[0] }) : sample]
    })(sink)
}

const FAULTS: Record<string, Spoil> = {
    'a gap in pressure': baroGap,
    'a gap in the IMU': imuGap,
    'a gap in everything': both(both(baroGap, imuGap), sink => ({
        tick: t => during(t) || sink.tick(t),
        fix: (t, fix) => during(t) || sink.fix(t, fix),
    })),
    'short gaps in the IMU': onImu(s => (s[0] % 3 < 0.35 ? [] : [s])),
    'a frozen barometer': frozenBaro,
    'a frozen IMU': frozenImu,
    'NaN pressure': onPressure((t, hPa) => [[t, during(t) ? NaN : hPa]]),
    'zero pressure': onPressure((t, hPa) => [[t, during(t) ? 0 : hPa]]),
    'NaN acceleration': onImu(s => [during(s[0]) ? edited(s, { 1: NaN }) : s]),
    'a zero quaternion': onImu(s => [
        during(s[0]) ? edited(s, { 4: 0, 5: 0, 6: 0, 7: 0 }) : s,
    ]),
    'one wild acceleration': onImu(s => [
        s[0] === 30 ? edited(s, { 3: s[3] + 150 }) : s,
    ]),
    'a pressure spike': onPressure((t, hPa) => [
        [t, t === 30 ? hPa - 50 : hPa],
    ]),
    'a lasting pressure jump': onPressure((t, hPa) => [
        [t, t >= 30 ? hPa - 1 : hPa],
    ]),
    'a long press': onPressure((t, hPa) => [
        [t, during(t, 34) ? hPa + 0.3 : hPa],
    ]),
    'every sample twice': both(
        onPressure((t, hPa) => [
            [t, hPa],
            [t, hPa],
        ]),
        onImu(s => [s, s]),
    ),
    'stamps from the past': both(
        onPressure((t, hPa) => [
            [t, hPa],
            [t - 1.5, hPa + 0.1],
        ]),
        onImu(s => [s, edited(s, { 0: s[0] - 0.5, 3: 20 })]),
    ),
    'wild stamps': both(
        onPressure((t, hPa) => [[t === 30 ? 1e9 : t === 33 ? NaN : t, hPa]]),
        onImu(s => [s[0] === 35 ? edited(s, { 0: 4000 }) : s]),
    ),
    'a stamp two seconds early': onImu(s => [
        s[0] === 35 ? edited(s, { 0: 37 }) : s,
    ]),
}

describe.each(Object.entries(PHONES))('with a %s barometer', (_name, phone) => {
    it.each(Object.entries(FAULTS))(
        'gives no false climb and recovers after %s',
        (_fault, spoil) => {
            const run = flown(flightOf(GLIDE, { phone }), spoil)
            const shown = run.between(5, 70).map(step => step.climbMs ?? -1)
            expect(largest(shown)).toBeLessThan(-0.2)
            expect(sourcesOf(run.between(50))).toEqual(['fused'])
            expect(worstError(run.between(60, 70))).toBeLessThan(0.25)
            expect(worstError(run.between(80))).toBeLessThan(0.3)
        },
    )

    it('starts on the ground without a beep', () => {
        const peaks = [1, 2, 3, 4, 5, 6].map(seed => {
            const ground: Phase = { kind: 'ground', durationS: 30 }
            const { steps } = flown(flightOf([ground], { phone, seed }))
            return largest(steps.map(step => step.climbMs ?? 0))
        })
        expect(largest(peaks)).toBeLessThan(0.1)
    })

    it('follows a sudden change of accelerometer bias', () => {
        const shift = onImu(s => [s[0] > 30 ? edited(s, { 3: s[3] + 0.2 }) : s])
        const run = flown(flightOf(GLIDE, { phone }), shift)
        expect(worstError(run.between(30, 50))).toBeLessThan(1)
        expect(worstError(run.between(55, 70))).toBeLessThan(0.3)
    })

    it('takes batches in any order between the sensors', () => {
        const flight = flightOf(GLIDE, { phone })
        const run = varioRun(flight)
        for (let batch = 1; batch <= 450; batch++) {
            const imus: (() => void)[] = []
            const others: (() => void)[] = []
            flight.advance(batch * 0.2, {
                imu: (...s) => imus.push(() => run.sink.imu(...s)),
                pressure: (...s) => others.push(() => run.sink.pressure(...s)),
                tick: (...s) => others.push(() => run.sink.tick(...s)),
                fix: () => {},
            })
            const calls =
                batch % 2 ? [...imus, ...others] : [...others, ...imus]
            calls.forEach(call => call())
        }
        expect(run.steps).toHaveLength(90 * 50 + 1)
        expect(sourcesOf(run.between(2))).toEqual(['fused'])
        expect(worstError(run.between(78))).toBeLessThan(0.2)
    })
})

describe.each(Object.entries(PHONES))('a %s barometer', (_name, phone) => {
    const calm: Phase[] = [{ kind: 'straight', durationS: 100 }]
    /** Four presses, 9 s apart, which begin at all phases of the filter's averaging. */
    const pressed = (lastsS: number, shape: (share: number) => number) =>
        onPressure((t, hPa) => {
            const inS = (t - 60) % 9.05
            const on = t >= 60 && inS < lastsS
            return [[t, on ? hPa + shape(inS / lastsS) : hPa]]
        })

    it.each([
        ['held for 3 s', pressed(3, () => 0.3)],
        ['held for 5 s', pressed(5, () => 0.3)],
        ['hard', pressed(1, () => 2)],
        ['gradual', pressed(3, share => 0.5 * Math.sin(Math.PI * share) ** 2)],
    ])('pitfall baro-touch: is deaf to presses that are %s', (_how, spoil) => {
        const run = flown(flightOf(calm, { phone }), spoil)
        expect(worstError(run.between(60))).toBeLessThan(0.2)
    })

    it('loses no step to a row stamped two seconds early', () => {
        const early = (t: number): number => (t === 69 ? 71 : t)
        const spoil = both(
            onPressure((t, hPa) => [[early(t), hPa]]),
            onImu(s => [edited(s, { 0: early(s[0]) })]),
        )
        const run = flown(flightOf(GLIDE, { phone }), spoil)
        expect(sourcesOf(run.between(60))).toEqual(['fused'])
        expect(worstError(run.between(71.2))).toBeLessThan(0.35)
    })
})

it.each([
    ['dies', baroGap, imuGap],
    ['freezes', frozenBaro, frozenImu],
])('falls back when a sensor %s', (_how, baroFault, imuFault) => {
    const sources = (spoil: Spoil, fromS: number, fixHz = 1) =>
        sourcesOf(
            flown(flightOf(GLIDE, { phone: { fixHz } }), spoil).between(
                fromS,
                40,
            ),
        )
    expect(sources(imuFault, 30.7)).toEqual(['baro'])
    expect(sources(baroFault, 34)).toEqual(['gnss'])
    expect(sources(baroFault, 34, 0)).toEqual(['none'])
})

it('pitfall baro-rate: uses pressure that is delivered seconds after its stamp', () => {
    const late: Spoil = sink => {
        const queue: [number, number][] = []
        return onPressure((t, hPa) => {
            queue.push([t, hPa])
            return queue.length > 4 ? queue.splice(0, 1) : []
        })(sink)
    }
    const phone = { baroHz: 1, baroSdM: 0.03, baroDelayS: 0 }
    const run = flown(flightOf(GLIDE, { phone }), late)
    expect(worstError(run.between(20))).toBeLessThan(0.5)
})

it('pitfall baro-rate: does not take a repeated reading for a new one', () => {
    const repeating: Spoil = sink => {
        let hPa = NaN
        return {
            pressure: (_clockS, measured) => (hPa = measured),
            tick: clockS => sink.pressure(clockS, hPa),
        }
    }
    const run = flown(flightOf(GLIDE, { phone: PHONES.onehz }), repeating)
    expect(worstError(run.between(45, 70))).toBeLessThan(0.08)
})

it('carries on when the clock starts again', () => {
    const run = varioRun()
    flightOf(GLIDE).advance(Infinity, run.sink)
    flightOf(GLIDE).advance(20, run.sink)
    expect(run.steps[run.steps.length - 1].clockS).toBe(20)
    expect(run.vario.climbMs).toBeCloseTo(-1.1, 0.7)
})

it('does not take noiseless, steady sensors for frozen ones', () => {
    const run = varioRun()
    for (let sample = 0; sample < 3000; sample++) {
        run.sink.pressure(sample / 50, pressureAtAltitude(500))
        run.sink.imu(sample / 50, 0, 0, 9.80665, 0, 0, 0, 1)
    }
    expect(sourcesOf(run.between(1))).toEqual(['fused'])
    expect(worstError(run.between(1))).toBeLessThan(1e-6)
    expect(run.vario.baroAltM).toBeCloseTo(500, 3)
})

it('never shows a number that is not finite, and recovers from any rubbish', () => {
    const value = fc.oneof(fc.double(), fc.double({ min: -50, max: 1200 }))
    const stamp = fc.oneof(fc.double(), fc.double({ min: 5, max: 15 }))
    const rubbish = fc.array(fc.tuple(fc.nat(5), stamp, value), {
        maxLength: 40,
    })
    fc.assert(
        fc.property(rubbish, calls => {
            const flight = flightOf(GLIDE, { phone: PHONES.slow })
            const { vario, sink, steps } = varioRun(flight)
            flight.advance(10, sink)
            for (const [kind, t, x] of calls) {
                if (kind === 0) vario.imu(t, 0, 0, x, 0, 0, 0, 1)
                if (kind === 1) vario.pressure(t, x)
                if (kind === 2) vario.gnssAltitude(t, x)
                if (kind === 3) vario.external(t, { hPa: x, climbMs: x })
                if (kind === 4) vario.tick(t)
                if (kind === 5) vario.gyro(t, x, 0, 0)
            }
            flight.advance(50, sink)
            expect(
                steps.every(({ climbMs, baroAltM }) =>
                    Number.isFinite((climbMs ?? 0) + (baroAltM ?? 0)),
                ),
            ).toBe(true)
            expect(worstError(steps.slice(-100))).toBeLessThan(0.3)
        }),
        { seed: 3, numRuns: 60 },
    )
})

it('stays quiet in a harness that swings by 15°', () => {
    const run = varioRun()
    const random = new Random(4)
    for (let sample = 0; sample <= 6000; sample++) {
        const t = sample / 50
        const half = 0.13 * Math.sin(1.25 * t) * (0.6 + 0.4 * Math.sin(t / 9))
        // In a swing the force stays along the lines, and the height is level here.
        const force = 9.80665 / Math.cos(2 * half) + 0.04 * random.normal()
        if (sample % 10 === 0)
            run.sink.pressure(
                t,
                pressureAtAltitude(500 + 0.2 * random.normal()),
            )
        run.sink.imu(t, 0, 0, force, Math.sin(half), 0, 0, Math.cos(half))
    }
    expect(worstError(run.between(40))).toBeLessThan(0.1)
})

it('believes a hard landing, which one sample can hold', () => {
    const run = varioRun()
    for (let sample = 0; sample <= 2010; sample++) {
        const t = sample / 50
        run.sink.pressure(t, pressureAtAltitude(500 - 0.8 * Math.min(t, 40)))
        run.sink.imu(t, 0, 0, 9.80665 + (sample === 2000 ? 40 : 0), 0, 0, 0, 1)
    }
    expect(run.vario.climbMs).toBeCloseTo(0, 1)
})
