import type { SampleSink } from '@vario/types/samples'
import { SimulatedFlight } from '@vario/engine/simulator/simulated-flight'
import type { VarioSource } from '@vario/types/flight'
import { Variometer } from '@vario/engine/vario/variometer'
import type { FlightScript, Phase } from '@vario/engine/simulator/script'

export const flightOf = (
    phases: Phase[],
    script: Partial<FlightScript> = {},
): SimulatedFlight =>
    new SimulatedFlight({
        seed: 1,
        startT: Date.UTC(2026, 5, 1, 12),
        start: { lat: 46, lon: 8, altitudeM: 2000 },
        phases,
        ...script,
    })

export interface Step {
    clockS: number
    climbMs: number | null
    baroAltM: number | null
    source: VarioSource
    trueMs: number
}

export interface VarioRun {
    vario: Variometer
    sink: SampleSink
    steps: Step[]
    between(fromS: number, toS?: number): Step[]
}

/** A vario whose steps are recorded, beside the truth of `flight` if there is one. */
export const varioRun = (flight?: SimulatedFlight): VarioRun => {
    const steps: Step[] = []
    const vario: Variometer = new Variometer(clockS => {
        const { climbMs, baroAltM, source } = vario
        const trueMs = flight?.truth.climbMs ?? 0
        steps.push({ clockS, climbMs, baroAltM, source, trueMs })
    })
    return {
        vario,
        steps,
        sink: {
            imu: vario.imu.bind(vario),
            gyro: vario.gyro.bind(vario),
            pressure: vario.pressure.bind(vario),
            tick: vario.tick.bind(vario),
            fix: (clockS, { ellM }) => vario.gnssAltitude(clockS, ellM ?? NaN),
        },
        between: (fromS, toS = Infinity) =>
            steps.filter(({ clockS }) => clockS >= fromS && clockS < toS),
    }
}

/** Flies the whole flight. `spoil` replaces some of the ways in which samples reach the vario. */
export const flown = (
    flight: SimulatedFlight,
    spoil: (sink: SampleSink) => Partial<SampleSink> = () => ({}),
): VarioRun => {
    const run = varioRun(flight)
    flight.advance(Infinity, { ...run.sink, ...spoil(run.sink) })
    return run
}

export const largest = (values: readonly number[]): number =>
    values.reduce((most, value) => Math.max(most, value), -Infinity)

/** NaN, which fails every comparison, if there are no steps or one has no climb. */
export const worstError = (steps: readonly Step[]): number =>
    steps.length === 0
        ? NaN
        : largest(
              steps.map(step => Math.abs((step.climbMs ?? NaN) - step.trueMs)),
          )

export const sourcesOf = (steps: readonly Step[]): VarioSource[] => [
    ...new Set(steps.map(step => step.source)),
]
