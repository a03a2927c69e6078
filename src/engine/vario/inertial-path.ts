import { GRAVITY } from '@vario/engine/geo/atmosphere'
import { GyroFrame } from './gyro-frame'
import { JitterWatch } from './jitter-watch'
import { Integral, STEP_HZ, Trace } from './trace'
import { Rotation, type Vector, vector } from '@vario/engine/geo/rotation'

/** A sample stands for this long. After that the acceleration is unknown. */
const HOLD_S = 0.12
/** Past the range of any phone's accelerometer (16 g). */
const MAX_FORCE = 160
/** A lone sample this far from the last is a glitch, past any hard landing: summed, it would be a false climb. */
const KNOCK_ACCEL = 60
/** Faster changes of force are vibration. */
const QUICK_S = 0.1
/** Force that lasts this long is a turn or a surge, not a jolt. */
const HELD_S = 0.7
/** A rotation vector's lean goes on changing for about this long after the bank has changed. */
const SETTLED_S = 8

const follow = (slow: Vector, { x, y, z }: Vector, timeS: number): void => {
    const fresh = 1 / (timeS * STEP_HZ)
    slow.x += (x - slow.x) * fresh
    slow.y += (y - slow.y) * fresh
    slow.z += (z - slow.z) * fresh
}

const squaredGap = (one: Vector, other: Vector): number => {
    const x = one.x - other.x
    const y = one.y - other.y
    const z = one.z - other.z
    return x * x + y * y + z * z
}

/**
 * Integrates the phone's vertical acceleration, errors and all. It keeps the last seconds of that path, and of what
 * causes its errors, so that a late barometer is compared with the right moment.
 */
export class InertialPath {
    climbMs = 0
    readonly height = new Trace()
    /** The load beyond 1 g, in g. */
    readonly load = new Trace()
    /** Of what false lift grows with: time, the size of the level force, the acceleration east, north and up, and `frameGap`. */
    readonly causes = Array.from({ length: 6 }, () => new Integral())
    /** Of the square of the force that is neither vibration nor held. */
    readonly jolts = new Integral()
    /** Of the square of the recent change in level force, while there is no gyroscope. */
    readonly unsettled = new Integral()
    /** Of the time without samples. */
    readonly blind = new Integral()
    readonly frame = new GyroFrame()
    /** The time of the last usable sample. */
    sampleS = -Infinity
    /** What the accelerometer is believed to read at rest; it fills gaps. */
    restingAccel = 0

    private heightM = 0
    private timeS = -Infinity
    private hasGyro = false
    /** How much more lift the gyroscope's frame shows than the rotation vector. */
    private frameGap = 0
    private knocked = false
    /** On the earth's axes, without gravity: the last sample, and two averages. */
    private readonly accel = vector()
    private readonly quick = vector()
    private readonly held = vector()
    private settledSideways = 0
    /** The last sample, on the phone's axes and on the earth's. */
    private readonly sensed = vector()
    private readonly force = vector()
    private readonly rotationVector = new Rotation()
    private readonly jitter = new JitterWatch(0.001)

    /** The last vertical acceleration, less what it reads at rest. */
    get liftAccel(): number {
        return this.accel.z - this.restingAccel
    }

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
        const size = ax * ax + ay * ay + az * az
        const possible =
            norm > 0.8 && norm < 1.2 && size > 0 && size < MAX_FORCE * MAX_FORCE
        if (!possible || clockS <= this.sampleS) return
        if (this.jitter.isStale(ax + ay + az)) return

        const { sensed, force, accel, rotationVector } = this
        sensed.x = ax
        sensed.y = ay
        sensed.z = az
        rotationVector.set(x, y, z, w)
        this.hasGyro = this.frame.toEarth(clockS, sensed, rotationVector, force)
        const phones = rotationVector.toEarth(
            ax,
            ay,
            az,
            this.hasGyro ? sensed : force,
        )
        this.frameGap = force.z - phones.z
        const change = force.z - GRAVITY - accel.z
        this.knocked = !this.knocked && Math.abs(change) > KNOCK_ACCEL
        if (this.knocked) return

        this.integrate(clockS)
        const sinceS = clockS - this.sampleS
        // The last value was held until now; this makes it the mean of the two.
        if (sinceS <= HOLD_S) this.climbMs += (change * sinceS) / 2
        accel.x = force.x
        accel.y = force.y
        accel.z += change
        this.sampleS = clockS
    }

    /** Starts the sums at `step`. What came before counts as unmeasured. */
    restart(step: number): void {
        this.timeS = step / STEP_HZ
        this.climbMs = this.heightM = 0
        const { load, causes, jolts, unsettled, blind } = this
        for (const each of [load, ...causes, jolts, unsettled])
            each.fill(step, () => 0)
        for (const each of [causes[0], blind]) each.fill(step, agoS => -agoS)
        this.height.fill(step, agoS => (this.restingAccel * agoS ** 2) / 2)
    }

    /** Brings the sums to `step`, the one after the last, and records them. */
    record(step: number): void {
        const { accel, quick, held, causes } = this
        const clockS = step / STEP_HZ
        this.integrate(clockS)
        follow(quick, accel, QUICK_S)
        follow(held, accel, HELD_S)
        const change =
            Math.sqrt(held.x * held.x + held.y * held.y) - this.settledSideways
        this.settledSideways += change / (SETTLED_S * STEP_HZ)
        const { x, y, z } = quick
        const sideways2 = x * x + y * y

        this.height.record(step, this.heightM)
        this.load.record(
            step,
            Math.sqrt(sideways2 + (z + GRAVITY) * (z + GRAVITY)) / GRAVITY - 1,
        )
        causes[0].add(step, 1)
        causes[1].add(step, Math.sqrt(sideways2))
        causes[2].add(step, accel.x)
        causes[3].add(step, accel.y)
        causes[4].add(step, this.liftAccel)
        causes[5].add(step, this.frameGap)
        this.jolts.add(step, squaredGap(quick, held))
        this.unsettled.add(step, this.hasGyro ? 0 : change * change)
        this.blind.add(step, clockS - this.sampleS > HOLD_S ? 1 : 0)
    }

    /** How far the mean of the heights `spanS` before and after a time lies above the height then, as smoothing would show it. */
    bendAround(timeS: number, spanS: number): number {
        const { height } = this
        const sumM = height.at(timeS - spanS) + height.at(timeS + spanS)
        return (sumM - this.restingAccel * spanS ** 2) / 2 - height.at(timeS)
    }

    private integrate(clockS: number): void {
        const dt = clockS - this.timeS
        if (!(dt > 0 && dt < 1)) return
        const blind = clockS - this.sampleS > HOLD_S
        const gain = (blind ? this.restingAccel : this.accel.z) * dt
        this.heightM += (this.climbMs + gain / 2) * dt
        this.climbMs += gain
        this.timeS = clockS
    }
}
