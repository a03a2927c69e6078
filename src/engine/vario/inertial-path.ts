import { GRAVITY } from '@vario/engine/geo/atmosphere'
import { JitterWatch } from './jitter-watch'
import { SLOTS, STEP_HZ, Trace } from './trace'

/** A sample stands for this long. After that the acceleration is unknown. */
const HOLD_S = 0.12
/** Past the range of any phone's accelerometer (16 g). */
const MAX_FORCE = 160
/** A lone sample this far from the last is a knock or a glitch: summed, it would be a false climb. */
const KNOCK_ACCEL = 25
/** Force that lasts this long is a turn or a surge, not a shake. */
const SWING_S = 0.7
/** A surge of more than this is no error of the accelerometer. */
const REAL_SURGE = 1.2
/** About how long phones' attitude filters take to lean towards a banked vertical. */
const LEAN_S = 8

// How fast the errors of the integral grow, as variance per second.
/** Climb: sensor noise, at several times that of a data sheet. */
const CLIMB_NOISE = 5e-5
/** Climb: a scale error of a few percent of an acceleration that lasts. */
const CLIMB_NOISE_PER_ACCEL = 8e-4
/** Climb: an iPhone shaken at 3 m/s² drifts by only 0.02 m/s, as the errors of a shake cancel. */
const CLIMB_NOISE_PER_SHAKE = 1e-5
/** Climb: unmeasured turbulence, while samples are missing. */
const CLIMB_NOISE_BLIND = 0.5
/** Climb: the seconds before the first sample, which are usually calm. */
const CLIMB_NOISE_UNSEEN = 0.2
/** Bias: warming and ageing. */
const BIAS_NOISE = 1e-6
/** Bias: the part of the attitude error that the turn term does not explain. */
const BIAS_NOISE_PER_SIDEWAYS = 3e-6
/** Bias: each axis has its own, so it changes as the phone tilts; per unit of tilt. */
const BIAS_NOISE_PER_TILT = 0.012
/** Tilt is averaged over this time, and counted in steps of this size (in radians), so that a swinging harness adds nothing. */
const TILT_S = 1
const LEAST_TILT = 0.25
const TILT_STEPS = 10

/**
 * Integrates the phone's vertical acceleration, errors and all, and keeps the
 * last seconds, so that a late barometer is compared with the right moment.
 */
export class InertialPath {
    climbMs = 0
    readonly height = new Trace()
    /** The integral of the false lift that a turn gives for a turn error of 1. */
    readonly turn = new Trace()
    readonly climbVariance = new Trace()
    readonly biasVariance = new Trace()
    /** The time of the last usable sample. */
    sampleS = -Infinity
    /** When the climb last changed beyond doubt. */
    surgedS = -Infinity
    /** When the phone last tilted to stay, as it does into a turn. */
    tiltedS = -Infinity
    /** What the accelerometer is believed to read at rest; it fills gaps. */
    restingAccel = 0

    private timeS = -Infinity
    private accel = 0
    private knocked = false
    private east = 0
    private north = 0
    private swingEast = 0
    private swingNorth = 0
    private surge = 0
    private lean = 0
    /** Earth's "up" on the phone's axes: now, on average, and when the tilt was last counted. */
    private readonly up = [0, 0, 0]
    private readonly meanUp = [0, 0, 0]
    private readonly countedUp = [0, 0, 0]
    private readonly jitter = new JitterWatch(0.001)

    /** Takes a sample in Android's conventions, unless it is impossible, out of order or stale. */
    sample(
        clockS: number,
        ax: number,
        ay: number,
        az: number,
        x: number,
        y: number,
        z: number,
        w: number,
    ): void {
        const norm = x * x + y * y + z * z + w * w
        const force = ax * ax + ay * ay + az * az
        const possible =
            norm > 0.8 && norm < 1.2 && force > 0 && force < MAX_FORCE ** 2
        if (!possible || clockS <= this.sampleS) return
        if (this.jitter.isStale(ax + ay + az)) return

        const s = 2 / norm
        const { up } = this
        up[0] = s * (x * z - w * y)
        up[1] = s * (y * z + w * x)
        up[2] = 1 - s * (x * x + y * y)
        const accel = up[0] * ax + up[1] * ay + up[2] * az - GRAVITY
        this.knocked =
            !this.knocked && Math.abs(accel - this.accel) > KNOCK_ACCEL
        if (this.knocked) return
        this.east =
            ax +
            s * ((x * y - w * z) * ay + (x * z + w * y) * az) -
            s * (y * y + z * z) * ax
        this.north =
            ay +
            s * ((x * y + w * z) * ax + (y * z - w * x) * az) -
            s * (x * x + z * z) * ay

        this.integrate(clockS)
        const sinceS = clockS - this.sampleS
        // The last value was held until now; this makes it the mean of the two.
        if (sinceS <= HOLD_S)
            this.climbMs += ((accel - this.accel) * sinceS) / 2
        this.accel = accel
        this.sampleS = clockS
    }

    /** Starts the sums at `step`. What came before counts as unmeasured. */
    restart(step: number): void {
        this.timeS = step / STEP_HZ
        this.climbMs = 0
        this.height.fill(step, agoS => (this.restingAccel * agoS ** 2) / 2)
        this.turn.fill(step, () => 0)
        this.biasVariance.fill(step, () => 0)
        this.climbVariance.fill(step, agoS => -agoS * CLIMB_NOISE_UNSEEN)
        this.meanUp.splice(0, 3, ...this.up)
        this.countedUp.splice(0, 3, ...this.up)
    }

    /** Brings the sums to `step`, the one after the last, and records them. */
    record(step: number): void {
        this.integrate(step / STEP_HZ)
        const { east, north, accel, turn, climbVariance, biasVariance } = this
        const dt = 1 / STEP_HZ
        const sideways2 = east * east + north * north
        const swingEast = (this.swingEast +=
            ((east - this.swingEast) * dt) / SWING_S)
        const swingNorth = (this.swingNorth +=
            ((north - this.swingNorth) * dt) / SWING_S)
        const held = Math.sqrt(swingEast * swingEast + swingNorth * swingNorth)
        const surge = (this.surge += ((accel - this.surge) * dt) / SWING_S)
        if (Math.abs(surge) > REAL_SURGE) this.surgedS = step / STEP_HZ
        this.lean += ((held / GRAVITY - this.lean) * dt) / LEAN_S

        turn.now += Math.sqrt(sideways2) * this.lean * dt
        climbVariance.now +=
            dt *
            (CLIMB_NOISE +
                CLIMB_NOISE_PER_ACCEL * surge * surge +
                CLIMB_NOISE_PER_SHAKE * (accel * accel + sideways2))
        biasVariance.now +=
            dt * (BIAS_NOISE + BIAS_NOISE_PER_SIDEWAYS * held * held)
        if (step % TILT_STEPS === 0) this.countTilt()

        const slot = step & (SLOTS - 1)
        this.height.past[slot] = this.height.now
        turn.past[slot] = turn.now
        climbVariance.past[slot] = climbVariance.now
        biasVariance.past[slot] = biasVariance.now
    }

    private countTilt(): void {
        const { up, meanUp, countedUp } = this
        for (let axis = 0; axis < 3; axis++)
            meanUp[axis] +=
                ((up[axis] - meanUp[axis]) * TILT_STEPS) / (TILT_S * STEP_HZ)
        const tilt = Math.hypot(
            meanUp[0] - countedUp[0],
            meanUp[1] - countedUp[1],
            meanUp[2] - countedUp[2],
        )
        if (tilt < LEAST_TILT) return
        this.tiltedS = this.timeS
        this.biasVariance.now += BIAS_NOISE_PER_TILT * tilt
        countedUp.splice(0, 3, ...meanUp)
    }

    private integrate(clockS: number): void {
        const dt = clockS - this.timeS
        if (!(dt > 0 && dt < 1)) return
        const blind = clockS - this.sampleS > HOLD_S
        const gain = (blind ? this.restingAccel : this.accel) * dt
        if (blind) this.climbVariance.now += CLIMB_NOISE_BLIND * dt
        this.height.now += (this.climbMs + gain / 2) * dt
        this.climbMs += gain
        this.timeS = clockS
    }
}
