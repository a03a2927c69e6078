import { GRAVITY } from '@vario/engine/geo/atmosphere'
import type { Motion } from './motion'
import type { Phone } from './script'
import { RAD } from '@vario/engine/geo/sphere'
import type { Random } from './random'
import type { SampleSink } from '@vario/types/samples'

/**
 * The accelerometer and attitude estimate of a phone tilted towards the pilot.
 * In a long turn the estimate leans towards the banked vertical, as phones' do.
 */
export class ImuModel {
    private readonly tilt: number
    private lostBank = 0
    private force = [0, 0, 0]
    private attitude = [0, 0, 0, 1]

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
        // Heading about z, then bank about y, then tilt about x.
        const sz = Math.sin(-heading / 2)
        const cz = Math.cos(-heading / 2)
        const sy = Math.sin((bank - this.lostBank) / 2)
        const cy = Math.cos((bank - this.lostBank) / 2)
        const sx = Math.sin(tilt / 2)
        const cx = Math.cos(tilt / 2)
        this.attitude = [
            cz * cy * sx - sz * sy * cx,
            cz * sy * cx + sz * cy * sx,
            sz * cy * cx - cz * sy * sx,
            cz * cy * cx + sz * sy * sx,
        ]
    }

    sample(clockS: number, sink: SampleSink): void {
        const { force, attitude, random } = this
        const sd = this.phone.accelSd
        sink.imu(
            clockS,
            force[0] + sd * random.normal(),
            force[1] + sd * random.normal(),
            force[2] + sd * random.normal(),
            attitude[0],
            attitude[1],
            attitude[2],
            attitude[3],
        )
    }
}
