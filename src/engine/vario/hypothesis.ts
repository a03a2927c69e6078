import { DELAYS_S } from './delay-scores'
import { Kalman } from './kalman'

// The states. What the inertial path lacks, at the moment that the barometer reports on:
export const HEIGHT = 0
export const CLIMB = 1
// The false lift for each unit of the path's six causes:
export const BIAS = 2
const LEAN = 3
const TILT_EAST = 4
const TILT_NORTH = 5
const SCALE = 6
export const FRAME = 7
// The barometer's false height: in the airflow, for each g (a loaded wing flies faster), and from smoothing.
const AIRFLOW = 8
const AIRFLOW_PER_G = 9
const SMOOTHING = 10
/** Each state's standard deviation at the start. */
const FIRST_SDS = [100, 1.5, 0.15, 0, 0.02, 0.02, 0.04, 0.2, 0, 0.8, 0.3]

// Process noise, as variance a second or for each unit of the path's integrals.
const CLIMB_NOISE = 3e-5
const CLIMB_NOISE_PER_JOLT = 2.5e-5
const CLIMB_NOISE_PER_SIDEWAYS = 7e-5
/** Unmeasured turbulence. */
const CLIMB_NOISE_BLIND = 0.1
const BIAS_NOISE = 1.8e-6
const LEAN_NOISE = 2e-6
const LEAN_NOISE_PER_UNSETTLED = 7e-6
const TILT_NOISE = 1e-5
const AIRFLOW_NOISE = 0.0145
const AIRFLOW_NOISE_PER_JOLT = 0.005
// How long a tilt and a false height last.
const TILT_S = 30
const AIRFLOW_S = 8
/** What is learned as constant is unlearned over this time, since the phone may be moved. */
const CONSTANT_S = 600

/** What the path went through between two barometer samples. */
export interface Interval {
    causes: number[]
    jolts: number
    unsettled: number
    blindS: number
}

/** A barometer sample, beside the path. */
export interface Observation {
    /** The barometer's height less the path's, for each delay. */
    gaps: Float64Array
    load: number
    bendM: number
    /** Of the barometer's white noise. */
    variance: number
}

/**
 * One view of how far the accelerometer and the barometer can be trusted, as a Kalman filter of the inertial path's
 * errors. It has a copy of the states for each possible delay. The equations are in docs/methods/vario.md.
 */
export class Hypothesis {
    readonly kalman = new Kalman(FIRST_SDS.length, DELAYS_S.length)
    /** Of the last sample, for each delay. */
    readonly innovations = new Float64Array(DELAYS_S.length)
    /** An innovation's variance. */
    variance = 0
    /** Twice the negative log-likelihood of the recent samples. */
    cost = 0
    /** Its share in the result. */
    weight = 0

    private readonly measured = FIRST_SDS.map(
        (_, state) => +(state === HEIGHT || state === AIRFLOW),
    )

    /** The doubts multiply the process noise of climb and bias, and of the airflow. */
    constructor(
        private readonly accelDoubt: number,
        private readonly airflowDoubt: number,
    ) {}

    restart(heightM: number, climbMs: number, bias: number): void {
        const { kalman } = this
        const values = [heightM, climbMs, bias]
        FIRST_SDS.forEach((sd, state) =>
            kalman.restart(state, values[state] ?? 0, sd ** 2),
        )
        kalman.states[CLIMB].set(
            DELAYS_S.map(delayS => climbMs + bias * delayS),
        )
        this.cost = 0
    }

    predict({ causes, jolts, unsettled, blindS }: Interval): void {
        const { kalman, accelDoubt, airflowDoubt } = this
        const [dt, sideways] = causes
        const climbNoise =
            CLIMB_NOISE * dt +
            CLIMB_NOISE_PER_JOLT * jolts +
            CLIMB_NOISE_PER_SIDEWAYS * sideways
        kalman.add(HEIGHT, dt / 2, CLIMB)
        causes.forEach((cause, index) =>
            kalman.add(CLIMB, -cause, BIAS + index),
        )
        kalman.widen(
            CLIMB,
            accelDoubt * climbNoise + CLIMB_NOISE_BLIND * blindS,
        )
        kalman.add(HEIGHT, dt / 2, CLIMB)

        kalman.widen(BIAS, accelDoubt * BIAS_NOISE * dt)
        kalman.widen(
            LEAN,
            LEAN_NOISE * dt + LEAN_NOISE_PER_UNSETTLED * unsettled,
        )
        for (const tilt of [TILT_EAST, TILT_NORTH]) {
            kalman.scale(tilt, Math.exp(-dt / TILT_S))
            kalman.widen(tilt, TILT_NOISE * dt)
        }
        kalman.scale(AIRFLOW, Math.exp(-dt / AIRFLOW_S))
        kalman.widen(
            AIRFLOW,
            airflowDoubt *
                (AIRFLOW_NOISE * dt + AIRFLOW_NOISE_PER_JOLT * jolts),
        )
        for (const state of [SCALE, FRAME, AIRFLOW_PER_G, SMOOTHING])
            if (kalman.variance(state) < FIRST_SDS[state] ** 2)
                kalman.widen(state, (FIRST_SDS[state] ** 2 * dt) / CONSTANT_S)
    }

    /** Sets the innovations and their variance. */
    compare({ gaps, load, bendM, variance }: Observation): void {
        const { kalman, innovations, measured } = this
        const heights = kalman.states[HEIGHT]
        const airflows = kalman.states[AIRFLOW]
        const perG = kalman.states[AIRFLOW_PER_G]
        const smoothings = kalman.states[SMOOTHING]
        for (let copy = 0; copy < gaps.length; copy++)
            innovations[copy] =
                gaps[copy] -
                heights[copy] -
                airflows[copy] -
                perG[copy] * load -
                smoothings[copy] * bendM
        measured[AIRFLOW_PER_G] = load
        measured[SMOOTHING] = bendM
        this.variance = kalman.expect(measured) + variance
    }

    /** Takes the compared sample as a new level, with no climb between it and the last. The climb may be `wrongMs` out. */
    relevel(jumpM: number, wrongMs: number): void {
        const { kalman } = this
        const added = (100 * jumpM) ** 2
        kalman.widen(HEIGHT, added)
        kalman.expect(this.measured)
        kalman.correct(this.innovations, this.variance + added)
        kalman.widen(CLIMB, wrongMs ** 2)
        // A wrong bias would have made it so within seconds.
        kalman.widen(BIAS, (wrongMs / 4) ** 2)
    }
}
