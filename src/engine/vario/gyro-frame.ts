import { GRAVITY } from '@vario/engine/geo/atmosphere'
import { Kalman } from './kalman'
import { Rotation, type Vector, vector } from '@vario/engine/geo/rotation'

// The states. The first three have an east and a north part; the bias has the phone's three axes.
const TILT = 0
const VELOCITY = 2
const FLOWN = 4
const BIAS = 6
const SIZE = 9
/** The measurement, east and north: velocity − flown velocity = 0. */
const GAPS = [0, 1].map(axis =>
    Array.from(
        { length: SIZE },
        (_, state) => +(state === VELOCITY + axis) - +(state === FLOWN + axis),
    ),
)

// Standard deviations at the start.
const FIRST_TILT = 0.03
const FIRST_BIAS = 0.01
const FIRST_SPEED_MS = 10

// Variances a second.
const TILT_NOISE = 3e-6
/** For each (rad/s)² of turning: the gyroscope's scale error. */
const TILT_NOISE_PER_RATE = 3e-5
const BIAS_NOISE = 1e-9
const AIRSPEED_NOISE = 0.03
/** For each (m/s²)² of level force: a wing changes speed as it banks. */
const AIRSPEED_NOISE_PER_FORCE = 0.05
/** The measurement's, in (m/s)² over one second: the pilot's swing under the wing. */
const SWING_NOISE = 2

const LEVEL_EVERY_S = 0.25
/** After this long without a sample, the turn since is unknown. */
const LOST_S = 0.12
/** Past the range of any phone's gyroscope (2000°/s). */
const MAX_RATE = 35
/** How far, in rad/s, a sound gyroscope may differ from the rotation vector, which follows the force at 0.5 at most. */
const MOST_GAP = 1
/** A further share of the turn, for sensors that are not read at one moment. */
const GAP_SHARE = 0.4
/** A frame that has the wing faster than this has lost its way. */
const MAX_SPEED_MS = 60
/** A lost frame starts again, and is used once it has held for this long. */
const DOUBT_S = 20

/**
 * The phone's attitude, from the gyroscope. A phone's own rotation vector takes the force for the vertical, and so
 * leans into a long turn. This one knows that a wing's velocity turns with it, so that the force of a turn is expected,
 * and only what is left over tilts the frame. The equations are in docs/methods/vario.md.
 */
export class GyroFrame {
    private readonly attitude = new Rotation()
    private readonly kalman = new Kalman(SIZE)
    private readonly rate = vector()
    private rateS = -Infinity
    private turnedS = -Infinity
    private forceS = -Infinity
    private doubtedUntilS = -Infinity
    /** Both attitudes at the last levelling, and the velocity gained since. */
    private readonly phonesLevelled = new Rotation()
    private readonly levelled = new Rotation()
    private levelledS = 0
    private readonly gained = vector()

    constructor() {
        this.restartBias()
    }

    gyro(clockS: number, x: number, y: number, z: number): void {
        if (!(x * x + y * y + z * z < MAX_RATE * MAX_RATE)) return
        const { rate } = this
        const { states } = this.kalman
        rate.x = x - states[BIAS][0]
        rate.y = y - states[BIAS + 1][0]
        rate.z = z - states[BIAS + 2][0]
        this.rateS = clockS
        if (clockS - this.forceS < LOST_S) this.turnUntil(clockS)
    }

    /** Sets `out` to a force on the earth's axes. False while there is no gyroscope, or none to be believed. */
    toEarth(
        clockS: number,
        force: Vector,
        rotationVector: Rotation,
        out: Vector,
    ): boolean {
        if (!(Math.abs(clockS - this.rateS) < LOST_S)) return false
        if (clockS - this.forceS > LOST_S) this.restart(clockS, rotationVector)
        this.turnUntil(clockS)
        this.attitude.toEarth(force.x, force.y, force.z, out)
        this.gained.x += out.x * (clockS - this.forceS)
        this.gained.y += out.y * (clockS - this.forceS)
        this.gained.z += out.z * (clockS - this.forceS)
        this.forceS = clockS

        const dt = clockS - this.levelledS
        if (dt >= LEVEL_EVERY_S) {
            const turn = this.attitude.since(this.levelled)
            if (
                this.isLost(turn, rotationVector.since(this.phonesLevelled), dt)
            ) {
                this.doubtedUntilS = clockS + DOUBT_S
                this.restartBias()
                this.restart(clockS, rotationVector)
            } else {
                this.predict(turn, dt)
                this.level(dt)
                this.mark(clockS, rotationVector)
            }
        }
        return clockS > this.doubtedUntilS
    }

    /** The gyroscope has slipped or has other units, or the frame has drifted away. */
    private isLost(own: Vector, phones: Vector, dt: number): boolean {
        const { states } = this.kalman
        const gap = Math.hypot(
            own.x - phones.x,
            own.y - phones.y,
            own.z - phones.z,
        )
        const allowed =
            MOST_GAP * dt + GAP_SHARE * Math.hypot(phones.x, phones.y, phones.z)
        return !(
            gap < allowed &&
            Math.hypot(states[FLOWN][0], states[FLOWN + 1][0]) < MAX_SPEED_MS
        )
    }

    private turnUntil(clockS: number): void {
        const { rate } = this
        const dt = clockS - this.turnedS
        if (!(dt > 0)) return
        this.attitude.turn(rate.x * dt, rate.y * dt, rate.z * dt)
        this.turnedS = clockS
    }

    private restartBias(): void {
        for (let axis = 0; axis < 3; axis++)
            this.kalman.restart(BIAS + axis, 0, FIRST_BIAS ** 2)
    }

    private restart(clockS: number, rotationVector: Rotation): void {
        const { kalman } = this
        this.attitude.copy(rotationVector)
        this.turnedS = this.forceS = clockS
        this.mark(clockS, rotationVector)
        for (let axis = 0; axis < 2; axis++) {
            kalman.restart(TILT + axis, 0, FIRST_TILT ** 2)
            kalman.restart(FLOWN + axis, 0, FIRST_SPEED_MS ** 2)
            kalman.restart(VELOCITY + axis, 0, 0)
            kalman.add(VELOCITY + axis, 1, FLOWN + axis)
        }
    }

    private mark(clockS: number, rotationVector: Rotation): void {
        this.phonesLevelled.copy(rotationVector)
        this.levelled.copy(this.attitude)
        this.levelledS = clockS
        this.gained.x = this.gained.y = this.gained.z = 0
    }

    private predict(turn: Vector, dt: number): void {
        const { kalman, attitude, gained } = this
        // The rates already allow for the estimated bias, so only its uncertainty tilts the frame.
        for (let axis = 0; axis < 3; axis++) {
            const along = attitude.toEarth(
                +(axis === 0),
                +(axis === 1),
                +(axis === 2),
                vector(),
            )
            kalman.add(TILT, -along.x * dt, BIAS + axis)
            kalman.add(TILT + 1, -along.y * dt, BIAS + axis)
            kalman.widen(BIAS + axis, BIAS_NOISE * dt)
        }
        kalman.states[TILT][0] = kalman.states[TILT + 1][0] = 0

        kalman.states[VELOCITY][0] += gained.x
        kalman.states[VELOCITY + 1][0] += gained.y
        kalman.add(VELOCITY, GRAVITY * dt, TILT + 1)
        kalman.add(VELOCITY + 1, -GRAVITY * dt, TILT)

        // Three shears turn the flown velocity with the heading.
        const {
            x,
            y,
            z: heading,
        } = attitude.toEarth(turn.x, turn.y, turn.z, turn)
        const tangent = heading / 2
        kalman.add(FLOWN, -tangent, FLOWN + 1)
        kalman.add(FLOWN + 1, heading / (1 + tangent ** 2), FLOWN)
        kalman.add(FLOWN, -tangent, FLOWN + 1)

        const rate2 = (x ** 2 + y ** 2 + heading ** 2) / dt ** 2
        // A tilted frame shows a level force too, but no change of load: it must not pass for a change of speed.
        const level2 = (gained.x ** 2 + gained.y ** 2) / dt ** 2
        const force2 = Math.min(
            level2,
            Math.abs(level2 + (gained.z / dt) ** 2 - GRAVITY ** 2),
        )
        for (let axis = 0; axis < 2; axis++) {
            kalman.widen(
                TILT + axis,
                (TILT_NOISE + TILT_NOISE_PER_RATE * rate2) * dt,
            )
            kalman.widen(
                FLOWN + axis,
                (AIRSPEED_NOISE + AIRSPEED_NOISE_PER_FORCE * force2) * dt,
            )
        }
    }

    private level(dt: number): void {
        const { kalman, attitude } = this
        const { states } = kalman
        for (let axis = 0; axis < 2; axis++)
            kalman.correct(
                [states[FLOWN + axis][0] - states[VELOCITY + axis][0]],
                kalman.expect(GAPS[axis]) + SWING_NOISE / dt,
            )
        const { x, y, z } = attitude.toBody(
            states[TILT][0],
            states[TILT + 1][0],
            0,
            vector(),
        )
        attitude.turn(x, y, z)
    }
}
