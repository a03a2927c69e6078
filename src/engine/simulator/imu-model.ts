import { GRAVITY } from '@vario/engine/geo/atmosphere'
import type { Motion } from './motion'
import type { Phone } from './script'
import { RAD } from '@vario/engine/geo/sphere'
import type { Random } from './random'
import { Rotation } from '@vario/engine/geo/rotation'
import type { SampleSink } from '@vario/types/samples'

/**
 * The accelerometer, gyroscope and attitude estimate of a phone tilted towards the pilot.
 * In a long turn the estimate leans towards the banked vertical, as phones' do.
 */
export class ImuModel {
    private readonly tilt: number
    private lostBank = 0
    private force = [0, 0, 0]
    private readonly attitude = new Rotation()
    private readonly trueAttitude = new Rotation()
    private readonly sampledAttitude = new Rotation()

    constructor(
        private readonly phone: Phone,
        private readonly random: Random,
    ) {
        this.tilt = random.between(20, 70) * RAD
    }

    /** Works out the noiseless readings for the motion's last step. */
    follow(motion: Motion): void {
        const { phone, tilt } = this
        const heading = motion.headingDeg * RAD
        const sin = Math.sin(heading)
        const cos = Math.cos(heading)
        const ahead = motion.eastAccel * sin + motion.northAccel * cos
        const right = motion.eastAccel * cos - motion.northAccel * sin
        const up = GRAVITY + motion.upAccel
        // The wing banks so that the pilot feels no sideways force.
        const bank = Math.atan2(right, up)
        const load = Math.hypot(right, up) * phone.accelScale + phone.accelBias
        this.force = [
            0,
            ahead * Math.cos(tilt) + load * Math.sin(tilt),
            load * Math.cos(tilt) - ahead * Math.sin(tilt),
        ]

        this.lostBank +=
            ((phone.attitudeDrift * bank - this.lostBank) * motion.stepS) /
            phone.attitudeDriftS
        this.orient(this.attitude, heading, bank - this.lostBank)
        if (phone.hasGyro) this.orient(this.trueAttitude, heading, bank)
    }

    sample(clockS: number, sink: SampleSink): void {
        const { force, attitude, random, phone } = this
        if (phone.hasGyro) {
            const { x, y, z } = this.trueAttitude.since(this.sampledAttitude)
            const hz = clockS > 0 ? phone.imuHz : 0
            this.sampledAttitude.copy(this.trueAttitude)
            sink.gyro?.(clockS, x * hz, y * hz, z * hz)
        }
        sink.imu(
            clockS,
            force[0] + phone.accelSd * random.normal(),
            force[1] + phone.accelSd * random.normal(),
            force[2] + phone.accelSd * random.normal(),
            attitude.x,
            attitude.y,
            attitude.z,
            attitude.w,
        )
    }

    /** Heading about z, then bank about y, then tilt about x. */
    private orient(out: Rotation, heading: number, bank: number): void {
        out.set(0, 0, Math.sin(-heading / 2), Math.cos(heading / 2))
            .turn(0, bank, 0)
            .turn(this.tilt, 0, 0)
    }
}
