import { BaroNoise } from './baro-noise'
import type { InertialPath } from './inertial-path'
import type { PhoneTraits } from './phone-traits'
import { Refusals } from './refusals'
import { BIAS, CLIMB, Covariance, HEIGHT, TURN } from './covariance'
import {
    DELAY_COUNT,
    DELAY_STEP_S,
    DelayScores,
    RIVAL_COST,
} from './delay-scores'
import { SLOTS, STEP_HZ, Trace } from './trace'

const DELAY_STEPS = DELAY_STEP_S * STEP_HZ
const LONGEST_DELAY_S = DELAY_COUNT * DELAY_STEP_S

/** Until then, misses say more about the start than about the barometer. */
const SETTLING_S = 10

// How uncertain each state is at the start.
const UNKNOWN_HEIGHT = 100 ** 2
const UNKNOWN_CLIMB = 1.5 ** 2
const UNKNOWN_BIAS = 0.15 ** 2
const UNKNOWN_TURN_ERROR = 0.15 ** 2
const REMEMBERED_TURN_ERROR = 0.05 ** 2
/** The turn error wanders by this variance per m/s of the turn integral. */
const TURN_ERROR_NOISE = 5e-6

/** A miss beyond both of these is not the pilot's motion: a finger press gives 2.5 m. */
const GATE_SD = 4
const GATE_M = 0.9
/** For some seconds after a tilt the bias is in doubt, and refusing the barometer would let it run away. */
const TILTED_GATE_M = 2.2
const TILTED_S = 10
/** Between here and the gate, a sample counts less and less. */
const FULL_WEIGHT_SD = 2.5

// Misses that keep one sign mean that the accelerometer is worse than assumed.
const DRIFT_MEMORY_S = 2
/** The mean miss, in its own standard deviations, that chance explains. */
const DRIFT_SD = 3
const DRIFT_CLIMB_NOISE = 0.01
const DRIFT_BIAS_NOISE = 0.004

const perDelay = (): Float64Array => new Float64Array(DELAY_COUNT)

/**
 * The Kalman filter that corrects the inertial path with the barometer. Its
 * states are the path's errors in height and climb, the accelerometer's bias,
 * and the turn error, all at the moment that the barometer reports on.
 *
 * How long ago that is differs between phones, so the states are kept once for
 * each possible delay. They share one covariance, which makes that cheap, and
 * the copy that agrees best with the barometer is carried on to the present.
 */
export class Kalman {
    /** The best height at `measuredS`. */
    heightM = 0
    measuredS = NaN
    /** What the accelerometer reads at rest. */
    bias = 0

    private readonly covariance = new Covariance()
    private readonly noise = new BaroNoise()
    private readonly refusals = new Refusals()
    private readonly delays: DelayScores
    private readonly heights = perDelay()
    private readonly climbs = perDelay()
    private readonly biases = perDelay()
    private readonly turnErrors = perDelay()
    /** The path's turn integral at each copy's moment. */
    private readonly turns = perDelay()
    private readonly misses = perDelay()

    /** The path as a barometer with this smoothing would follow it. */
    private readonly seenHeight = new Trace()
    private readonly seenTurn = new Trace()

    private startS = 0
    private turnError: number
    private climbOffset = 0
    private drift = 0

    constructor(
        private readonly path: InertialPath,
        readonly smoothingS: number,
        traits: PhoneTraits | null,
    ) {
        const remembered = traits?.baroSmoothingS === smoothingS
        this.delays = new DelayScores(remembered ? traits.baroDelayS : null)
        this.turnError = traits?.turnError ?? 0
        this.covariance.restart(
            TURN,
            traits ? REMEMBERED_TURN_ERROR : UNKNOWN_TURN_ERROR,
        )
    }

    /** Null until the flight has shown them. */
    get traits(): PhoneTraits | null {
        return this.delays.learned
            ? {
                  baroDelayS: this.delays.delayS,
                  baroSmoothingS: this.smoothingS,
                  turnError: this.turnError,
              }
            : null
    }

    get climbVariance(): number {
        return this.covariance.variance(CLIMB)
    }

    /** The climb at the path's last step, whose time is `clockS`. */
    climbAt(clockS: number): number {
        const { path } = this
        return (
            path.climbMs +
            this.climbOffset -
            this.bias * (clockS - this.measuredS) -
            this.turnError * path.turn.now
        )
    }

    /** Starts at `step`, as the path just has, from a rough height and climb. What is known of the phone stays. */
    restart(step: number, heightM: number, climbMs: number): void {
        const { covariance, seenHeight, smoothingS } = this
        const bias = (this.bias = this.path.restingAccel)
        seenHeight.fill(step, agoS => (bias * (agoS + smoothingS) ** 2) / 2)
        this.seenTurn.fill(step, () => 0)
        this.startS = this.measuredS = step / STEP_HZ
        for (let index = 0; index < DELAY_COUNT; index++) {
            this.heights[index] =
                heightM - seenHeight.at(step - index * DELAY_STEPS)
            this.climbs[index] = climbMs + bias * this.lagS(index)
        }
        this.biases.fill(bias)
        this.turnErrors.fill(this.turnError)
        this.turns.fill(0)
        covariance.restart(HEIGHT, UNKNOWN_HEIGHT)
        covariance.restart(CLIMB, UNKNOWN_CLIMB)
        covariance.restart(BIAS, UNKNOWN_BIAS)
        this.heightM = heightM
        this.climbOffset = climbMs
        this.drift = 0
        this.refusals.clear()
    }

    /** Follows the path to `step`. */
    record(step: number): void {
        const { path, seenHeight, seenTurn } = this
        const fresh = 1 / (1 + this.smoothingS * STEP_HZ)
        const slot = step & (SLOTS - 1)
        seenHeight.past[slot] = seenHeight.now +=
            (path.height.now - seenHeight.now) * fresh
        seenTurn.past[slot] = seenTurn.now +=
            (path.turn.now - seenTurn.now) * fresh
    }

    /**
     * Takes a barometric height, stamped no later than the path's last step.
     * Returns how surprising it was, as twice the negative log likelihood.
     */
    measure(timeS: number, heightM: number): number {
        const dt = timeS - this.measuredS
        if (dt < 0) return 0
        this.predict(timeS, dt, heightM)

        const { covariance, delays, misses, noise } = this
        const spread = covariance.variance(HEIGHT)
        const sd = Math.sqrt(spread + noise.variance)
        const tilted = timeS - this.path.tiltedS < TILTED_S
        const gateM = Math.max(tilted ? TILTED_GATE_M : GATE_M, GATE_SD * sd)
        const leastMiss = Math.abs(delays.leastMiss(misses))
        const expected = spread + noise.whiteVariance
        const lastMiss = delays.pick(index => misses[index])
        if (leastMiss > gateM) this.refuse(timeS, gateM)
        else {
            this.refusals.clear()
            const discount = Math.max(1, (leastMiss / sd / FULL_WEIGHT_SD) ** 2)
            const variance = noise.whiteVariance * discount
            // Before that, the longer delays reach back to before the first sample.
            if (timeS - this.startS > LONGEST_DELAY_S)
                delays.score(misses, expected * discount)
            const miss = delays.pick(index => misses[index])
            if (spread < UNKNOWN_CLIMB)
                noise.add(timeS, miss, noise.variance / sd ** 2)
            this.correct(variance)
            // After a surge, a wrong guess at the delay must not pass for drift.
            const guessing =
                !delays.learned && timeS - this.path.surgedS < LONGEST_DELAY_S
            const driftM = guessing
                ? delays.leastMiss(misses, RIVAL_COST)
                : miss
            this.watchDrift(dt, driftM / Math.sqrt(expected))
        }
        this.carryToPresent()
        if (timeS - this.startS < SETTLING_S) return 0
        const surprise = Math.min(GATE_SD ** 2, lastMiss ** 2 / expected)
        return surprise + Math.log(expected)
    }

    /** How far behind the present a copy's states are. */
    private lagS(index: number): number {
        return index * DELAY_STEP_S + this.smoothingS
    }

    private predict(timeS: number, dt: number, heightM: number): void {
        const { path, heights, climbs, biases, turnErrors, turns } = this
        const { misses, seenHeight, seenTurn } = this
        const step = timeS * STEP_HZ
        for (let index = 0; index < DELAY_COUNT; index++) {
            const then = step - index * DELAY_STEPS
            const turn = seenTurn.at(then)
            const lost =
                biases[index] * dt + turnErrors[index] * (turn - turns[index])
            turns[index] = turn
            heights[index] += (climbs[index] - lost / 2) * dt
            climbs[index] -= lost
            misses[index] = heightM - seenHeight.at(then) - heights[index]
        }

        const to = step - (this.delays.delayS + this.smoothingS) * STEP_HZ
        const from = to - dt * STEP_HZ
        const grown = (trace: Trace): number =>
            Math.max(0, trace.at(to) - trace.at(from))
        const turn = grown(path.turn)
        this.covariance.widen(BIAS, grown(path.biasVariance))
        this.covariance.widen(TURN, TURN_ERROR_NOISE * turn)
        this.covariance.predict(dt, turn, grown(path.climbVariance))
        this.measuredS = timeS
    }

    private correct(variance: number): void {
        const { heights, climbs, biases, turnErrors, misses } = this
        this.covariance.measure(variance)
        const { gain } = this.covariance
        for (let index = 0; index < DELAY_COUNT; index++) {
            const miss = misses[index]
            heights[index] += gain[HEIGHT] * miss
            climbs[index] += gain[CLIMB] * miss
            biases[index] += gain[BIAS] * miss
            turnErrors[index] += gain[TURN] * miss
        }
    }

    /** Sits out a press. If the miss lasts, takes the new level without reading the jump as climb. */
    private refuse(timeS: number, gateM: number): void {
        const { covariance } = this
        const miss = this.delays.pick(index => this.misses[index])
        const slope = this.refusals.add(timeS, miss, gateM)
        if (slope === null) return
        if (slope !== 0) {
            covariance.restart(CLIMB, UNKNOWN_CLIMB + slope ** 2)
            covariance.restart(BIAS, UNKNOWN_BIAS + (slope / 4) ** 2)
            this.delays.doubt()
        }
        covariance.restart(HEIGHT, UNKNOWN_HEIGHT + miss ** 2 * 100)
        this.correct(this.noise.whiteVariance)
        this.refusals.clear()
    }

    private watchDrift(dt: number, missSd: number): void {
        const fresh = 1 - Math.exp(-dt / DRIFT_MEMORY_S)
        const capped = Math.max(-GATE_SD, Math.min(GATE_SD, missSd))
        this.drift += (capped - this.drift) * fresh
        const chance = (DRIFT_SD ** 2 * fresh) / (2 - fresh)
        const excess = (this.drift ** 2 / chance - 1) * dt
        if (!(excess > 0)) return
        this.covariance.widen(CLIMB, DRIFT_CLIMB_NOISE * excess)
        this.covariance.widen(BIAS, DRIFT_BIAS_NOISE * excess)
    }

    private carryToPresent(): void {
        const { delays, path, heights, climbs, biases, turnErrors, turns } =
            this
        const step = this.measuredS * STEP_HZ
        const turn = path.turn.at(step)
        const lostSince = (index: number): number =>
            biases[index] * this.lagS(index) +
            turnErrors[index] * (turn - turns[index])
        this.bias = delays.pick(index => biases[index])
        this.turnError = delays.pick(index => turnErrors[index])
        this.climbOffset =
            delays.pick(index => climbs[index] - lostSince(index)) +
            this.turnError * turn
        this.heightM =
            path.height.at(step) +
            delays.pick(
                index =>
                    heights[index] +
                    (climbs[index] - lostSince(index) / 2) * this.lagS(index),
            )
    }
}
