import { GRAVITY } from '@vario/engine/geo/atmosphere'
import { Rotation, type Vector, vector } from '@vario/engine/geo/rotation'

/**
 * How a phone's rotation vector follows the accelerometer: in proportion to the gap, the same while it learns the
 * gyroscope's bias (Mahony), only near 1 g, or at a fixed rate (Madgwick).
 */
export const ATTITUDE_KINDS = [
    'plain',
    'learning',
    'gated',
    'fixedRate',
] as const
export type AttitudeKind = (typeof ATTITUDE_KINDS)[number]

const GATE_G = 0.1
/** The gap, in radians, at which the fixed rate equals the proportional one. */
const FIXED_RATE_GAP = 0.15
/** The bias is learned over this many time constants. */
const LEARNING_TIMES = 10

export class AttitudeFilter {
    readonly attitude = new Rotation()
    private readonly bias = vector()
    private readonly up = vector()

    constructor(
        private readonly kind: AttitudeKind,
        private readonly followS: number,
    ) {}

    update(force: Vector, rate: Vector, dt: number): void {
        const { kind, followS, bias } = this
        const up = this.attitude.toBody(0, 0, 1, this.up)
        const load = Math.hypot(force.x, force.y, force.z)
        const x = (force.y * up.z - force.z * up.y) / load
        const y = (force.z * up.x - force.x * up.z) / load
        const z = (force.x * up.y - force.y * up.x) / load
        let gain = 1 / followS
        if (kind === 'gated' && Math.abs(load / GRAVITY - 1) > GATE_G) gain = 0
        if (kind === 'fixedRate')
            gain *= FIXED_RATE_GAP / (Math.hypot(x, y, z) + 1e-6)
        if (kind === 'learning') {
            const learned = dt / (LEARNING_TIMES * followS ** 2)
            bias.x -= x * learned
            bias.y -= y * learned
            bias.z -= z * learned
        }
        this.attitude.turn(
            (rate.x - bias.x + gain * x) * dt,
            (rate.y - bias.y + gain * y) * dt,
            (rate.z - bias.z + gain * z) * dt,
        )
    }
}
