import type { MotionSink } from '@vario/types/samples'
import { RAD } from '@vario/engine/geo/sphere'
import { ATTITUDE_KINDS, AttitudeFilter } from './attitude-filter'
import { AT_TRIM, type Stage, drawProgramme } from './programme'
import { Barometer, Triad } from './instruments'
import { Glider, STEP_S } from './glider'
import { Random, Sway } from '@vario/engine/simulator/random'
import { Rotation, vector } from '@vario/engine/geo/rotation'

const LAUNCH_S = 15

/**
 * Flies a wing, a phone and a day that are all drawn from `seed`, and gives the phone's samples to `sink`, with the
 * IMU at 100 Hz. Before each instant's samples, `onTruth` is told the true climb.
 */
export const flyPhysically = (
    seed: number,
    baroHz: number,
    sink: MotionSink,
    onTruth: (clockS: number, climbMs: number, stage: Stage) => void,
): void => {
    const random = new Random(seed)
    const between = random.between.bind(random)
    const logBetween = random.logBetween.bind(random)
    const programme = drawProgramme(random)
    const glider = new Glider(random, LAUNCH_S)
    const accelerometer = new Triad(
        random,
        logBetween(0.03, 0.25),
        logBetween(0.003, 0.02),
        logBetween(0.02, 0.15),
    )
    const gyroscope = new Triad(
        random,
        logBetween(0.0005, 0.01),
        logBetween(0.003, 0.03),
        logBetween(0.001, 0.01),
    )
    const fusion = new AttitudeFilter(
        ATTITUDE_KINDS[seed % ATTITUDE_KINDS.length],
        logBetween(2, 30),
    )
    const mount = vector(between(0, 1.5), between(-0.5, 0.5), between(-3, 3))
    const wobble = logBetween(0.2, 2.5) * RAD
    const wobbles = [0, 1, 2].map(
        () => new Sway(random, wobble, between(0.3, 1.2), 0.2, STEP_S),
    )
    const barometer = new Barometer(random, baroHz, glider.heightM)

    const phone = new Rotation()
    const before = new Rotation()
    let step = 0
    for (const { stage, durationS, at } of programme)
        for (let inS = 0; inS < durationS; inS += STEP_S, step++) {
            const clockS = step * STEP_S
            const lastClimbMs = glider.velocity.z
            glider.step(clockS, { ...AT_TRIM, ...at(inS) })
            phone
                .copy(glider.attitude)
                .turn(mount.x, mount.y, 0)
                .turn(0, 0, mount.z)
                .turn(wobbles[0].next(), wobbles[1].next(), wobbles[2].next())
            if (step === 0) fusion.attitude.copy(before.copy(phone))
            const turned = phone.since(before)
            before.copy(phone)

            const { x, y, z } = glider.force
            const force = accelerometer.read(phone.toBody(x, y, z, vector()))
            const rate = gyroscope.read(
                vector(turned.x / STEP_S, turned.y / STEP_S, turned.z / STEP_S),
            )
            fusion.update(force, rate, STEP_S)
            barometer.feel(glider.heightM, glider.airspeedMs)

            onTruth(clockS, (lastClimbMs + glider.velocity.z) / 2, stage)
            if (step % Math.round(1 / (baroHz * STEP_S)) === 0)
                sink.pressure(clockS, barometer.read())
            const q = fusion.attitude
            sink.gyro?.(clockS, rate.x, rate.y, rate.z)
            sink.imu(clockS, force.x, force.y, force.z, q.x, q.y, q.z, q.w)
        }
}
