import { BaroNoise } from './baro-noise'
import type { InertialPath } from './inertial-path'
import { JumpGate } from './jump-gate'
import type { PhoneTraits } from './phone-traits'
import { STEP_HZ } from './trace'
import { surprise } from './kalman'
import {
    BIAS,
    CLIMB,
    FRAME,
    HEIGHT,
    Hypothesis,
    type Observation,
} from './hypothesis'
import { DELAYS_S, DelayScores } from './delay-scores'

// The hypotheses trust each sensor, or doubt it by this factor of variance.
const ACCEL_DOUBTS = [1, 240]
const AIRFLOW_DOUBTS = [1, 12]
/** How long a hypothesis is judged by a sample. */
const MEMORY_S = 30
/** No hypothesis is exactly right, so likelihoods count to this power, and the weights change smoothly. */
const LIKELIHOOD_POWER = 1 / 3
/** The barometer's variance, in m², for each (m/s²)² of jolts: they come with eddies, and blur its timing. */
const BARO_NOISE_PER_JOLT = 0.004
// Past this, an innovation counts less and less: it may be the start of a press.
const FULL_WEIGHT_M = 0.3
const FULL_WEIGHT_PER_VARIANCE = 3
/** The longest time over which a phone smooths pressure. It is part of the delay. */
const SMOOTHING_S = 2

/**
 * Corrects the inertial path with the barometer. Four hypotheses trust or doubt each of the two sensors, and the
 * result is their mean, weighted by how well each has foreseen the last samples.
 */
export class Fusion {
    /** The best height at `measuredS`. */
    heightM = 0
    measuredS = NaN

    private readonly hypotheses = ACCEL_DOUBTS.flatMap(accelDoubt =>
        AIRFLOW_DOUBTS.map(
            airflowDoubt => new Hypothesis(accelDoubt, airflowDoubt),
        ),
    )
    private readonly delays: DelayScores
    private readonly noise = new BaroNoise()
    private gate = new JumpGate()
    private readonly gaps = new Float64Array(DELAYS_S.length)
    /** The weighted mean of the path's errors, at the best delay. */
    private readonly mean = new Float64Array(FRAME + 1)
    private startS = 0
    private climbOffset = 0

    constructor(
        private readonly path: InertialPath,
        traits: PhoneTraits | null,
    ) {
        this.delays = new DelayScores(traits?.baroDelayS ?? null)
    }

    /** Null until the flight has shown them. */
    get traits(): PhoneTraits | null {
        return this.delays.learned ? { baroDelayS: this.delays.delayS } : null
    }

    /** If both sensors can be trusted. */
    get climbVariance(): number {
        return this.hypotheses[0].kalman.variance(CLIMB)
    }

    /** The climb at the path's last step. */
    get climbMs(): number {
        const { causes } = this.path
        let climbMs = this.path.climbMs + this.climbOffset
        for (let index = 0; index < causes.length; index++)
            climbMs -= this.mean[BIAS + index] * causes[index].now
        return climbMs
    }

    /** Starts at `step`, from a rough height and climb. What is known of the phone stays. */
    restart(step: number, heightM: number, climbMs: number): void {
        const { path, hypotheses } = this
        path.restart(step)
        this.startS = this.measuredS = step / STEP_HZ
        hypotheses.forEach(each =>
            each.restart(heightM, climbMs, path.restingAccel),
        )
        this.gate = new JumpGate()
        this.weigh()
        this.carryToPresent()
    }

    /** Takes a barometric height, stamped no later than the path's last step. */
    measure(timeS: number, heightM: number): void {
        const { delays, gate } = this
        const dt = timeS - this.measuredS
        if (!(dt > 0)) return
        this.measuredS = timeS
        const observation = this.predict(dt, heightM)
        // Before that, the longer delays reach back to before the first sample.
        if (timeS - this.startS > DELAYS_S[DELAYS_S.length - 1])
            delays.score(this.hypotheses, dt)
        const innovation = this.weighted(each => delays.pick(each.innovations))
        if (
            gate.admits(
                timeS,
                innovation,
                this.weighted(each => each.variance),
            )
        ) {
            this.noise.add(
                innovation,
                this.weighted(each => observation.variance / each.variance),
            )
            this.correct(dt)
        } else {
            const wrongMs = gate.judge(timeS, innovation)
            if (wrongMs !== null)
                this.hypotheses.forEach(each =>
                    each.relevel(innovation, wrongMs),
                )
        }
        this.carryToPresent()
    }

    private predict(dt: number, heightM: number): Observation {
        const { path, gaps, measuredS } = this
        const { delayS } = this.delays
        const toS = measuredS - delayS
        const fromS = toS - dt
        const interval = {
            causes: path.causes.map(cause => cause.between(fromS, toS)),
            jolts: path.jolts.between(fromS, toS),
            unsettled: path.unsettled.between(fromS, toS),
            blindS: path.blind.between(fromS, toS),
        }
        for (let copy = 0; copy < gaps.length; copy++)
            gaps[copy] = heightM - path.height.at(measuredS - DELAYS_S[copy])
        const observation = {
            gaps,
            load: path.load.at(toS),
            bendM: path.bendAround(toS, Math.min(SMOOTHING_S, delayS)),
            variance:
                this.noise.variance +
                (BARO_NOISE_PER_JOLT * interval.jolts) / dt,
        }
        for (const each of this.hypotheses) {
            each.predict(interval)
            each.compare(observation)
        }
        return observation
    }

    private correct(dt: number): void {
        const { delays } = this
        for (const each of this.hypotheses) {
            const { innovations, variance } = each
            const innovation = delays.pick(innovations)
            const fullWeightM =
                FULL_WEIGHT_M + FULL_WEIGHT_PER_VARIANCE * variance
            each.cost =
                each.cost * Math.exp(-dt / MEMORY_S) +
                surprise(innovation, variance) +
                Math.log(variance)
            each.kalman.correct(
                innovations,
                variance * Math.max(1, (innovation / fullWeightM) ** 2),
            )
        }
        this.weigh()
    }

    private weigh(): void {
        const { hypotheses } = this
        const least = Math.min(...hypotheses.map(({ cost }) => cost))
        for (const each of hypotheses)
            each.weight = Math.exp(((least - each.cost) * LIKELIHOOD_POWER) / 2)
        const total = this.weighted(() => 1)
        for (const each of hypotheses) each.weight /= total
    }

    private weighted(valueOf: (each: Hypothesis) => number): number {
        return this.hypotheses.reduce(
            (sum, each) => sum + each.weight * valueOf(each),
            0,
        )
    }

    /** The states are those of a moment ago, by the barometer's delay. */
    private carryToPresent(): void {
        const { path, delays, mean, measuredS } = this
        for (let state = 0; state < mean.length; state++)
            mean[state] = this.weighted(({ kalman }) =>
                delays.pick(kalman.states[state]),
            )
        const falseClimbAt = (timeS: number): number =>
            path.causes.reduce(
                (sum, cause, index) =>
                    sum + mean[BIAS + index] * cause.at(timeS),
                0,
            )
        this.climbOffset = mean[CLIMB] + falseClimbAt(measuredS - delays.delayS)
        const lackedMs =
            (mean[CLIMB] + this.climbOffset - falseClimbAt(measuredS)) / 2
        this.heightM =
            path.height.at(measuredS) + mean[HEIGHT] + lackedMs * delays.delayS
        path.restingAccel = mean[BIAS]
    }
}
