import { GRAVITY } from '@vario/engine/geo/atmosphere'
import { RAD } from '@vario/engine/geo/sphere'
import { AT_TRIM, type Command } from './programme'
import { type Random, Sway } from '@vario/engine/simulator/random'
import { Rotation, vector } from '@vario/engine/geo/rotation'

export const STEP_S = 0.01
const RUN_S = 5
const STRIDES_HZ = 2.8
/** The wing takes this long to answer its pilot, or rising air. */
const RESPONSE_S = 0.7
/** From the pilot to the point that wing and pilot swing about. */
const PENDULUM_M = 4

/**
 * A point mass under lift, drag and weight, carried by gusty air, with a pilot who swings below it. Force and
 * attitude follow from the path, so the sensors that read them agree with the true climb.
 */
export class Glider {
    heightM = 2500
    airspeedMs = 0
    readonly velocity = vector()
    /** What an accelerometer feels, on the earth's axes. */
    readonly force = vector(0, 0, GRAVITY)
    /** The pilot's: x to the right, y ahead, z along the lines. */
    readonly attitude = new Rotation()

    private readonly held = { ...AT_TRIM }
    private readonly trimMs: number
    private readonly glideRatio: number
    private readonly pitchDamping: number
    private readonly bounceMs: number
    private readonly gusts: Sway[]
    private readonly swings: Sway[]
    private readonly wind = vector()
    private readonly swingMs = vector()
    private speedMs: number
    private slope: number
    private heading: number
    private surge = 0

    constructor(
        random: Random,
        private readonly launchS: number,
    ) {
        const between = random.between.bind(random)
        this.speedMs = this.trimMs = between(9, 13)
        this.glideRatio = between(7.5, 10.5)
        this.slope = -1 / this.glideRatio
        this.heading = between(0, 2 * Math.PI)
        this.pitchDamping = between(0.5, 1.2)
        this.bounceMs = between(0.15, 0.4)
        const gustMs = random.logBetween(0.08, 0.5)
        this.gusts = [0, 1, 2].map(
            () => new Sway(random, gustMs, between(5, 14), 1, STEP_S),
        )
        const swing = random.logBetween(0.7, 4) * RAD
        // Pitch, roll and twist.
        this.swings = [1, 1, 2].map(
            times =>
                new Sway(random, times * swing, between(3, 5), 0.15, STEP_S),
        )
    }

    step(timeS: number, command: Command): void {
        const { held, velocity, force, wind, swingMs } = this
        const fresh = STEP_S / RESPONSE_S
        for (const key of Object.keys(held) as (keyof Command)[])
            held[key] += (command[key] - held[key]) * fresh
        const [east, north, up] = this.gusts.map(
            gust => gust.next() * held.roughness,
        )
        const gustAlongMs =
            (north - wind.y) * Math.cos(this.heading) -
            (east - wind.x) * Math.sin(this.heading)
        wind.x += (east - wind.x) * fresh
        wind.y += (north - wind.y) * fresh
        wind.z += (up + held.liftMs - wind.z) * fresh
        const airspeedMs = this.speedMs - gustAlongMs
        this.fly(airspeedMs)

        const run = Math.max(0, Math.min(1, (timeS - this.launchS) / RUN_S))
        const aloft = (1 - Math.cos(Math.PI * run)) / 2
        const [pitch, roll, twist] = this.swings.map(
            each => each.next() * aloft,
        )
        this.attitude
            .set(0, 0, 0, 1)
            .turn(0, 0, this.heading)
            .turn(this.slope, 0, 0)
            .turn(0, held.bank, 0)
        const ahead = this.attitude.toEarth(0, this.speedMs, 0, vector())
        this.attitude.turn(pitch, roll, twist)
        this.attitude.toEarth(
            -PENDULUM_M * this.swings[1].rate,
            PENDULUM_M * this.swings[0].rate,
            0,
            swingMs,
        )
        const strideMs =
            this.bounceMs *
            Math.sin(Math.PI * run) *
            Math.sin(2 * Math.PI * STRIDES_HZ * timeS)

        for (const axis of ['x', 'y', 'z'] as const) {
            const vertical = axis === 'z' ? 1 : 0
            const nowMs =
                aloft * (ahead[axis] + wind[axis] + swingMs[axis]) +
                vertical * strideMs
            force[axis] = (nowMs - velocity[axis]) / STEP_S + vertical * GRAVITY
            this.heightM += (vertical * (nowMs + velocity.z) * STEP_S) / 2
            velocity[axis] = nowMs
        }
        this.airspeedMs = aloft * airspeedMs
    }

    /** The wing pitches up as it gathers speed, which damps its dives and zooms. */
    private fly(airspeedMs: number): void {
        const { held, speedMs, slope } = this
        const lift =
            (airspeedMs / (this.trimMs * held.speed)) ** 2 *
            (GRAVITY + this.pitchDamping * this.surge)
        const accel =
            (-lift * held.drag) / this.glideRatio - GRAVITY * Math.sin(slope)
        this.surge = accel
        this.speedMs += accel * STEP_S
        this.slope +=
            ((lift * Math.cos(held.bank) - GRAVITY * Math.cos(slope)) *
                STEP_S) /
            speedMs
        this.heading -=
            (lift * Math.sin(held.bank) * STEP_S) / (speedMs * Math.cos(slope))
    }
}
