import type { ExternalSample } from '@vario/types/samples'
import { ExternalVario } from './external-vario'
import { HeightTracker } from './height-tracker'
import type { PhoneTraits } from './phone-traits'
import { STEP_HZ } from './trace'
import type { VarioSource } from '@vario/types/flight'
import { pressureAltitude } from './pressure-altitude'
import { IMU_LOST_S, PhoneSensors } from './phone-sensors'

/** GNSS height is ten times noisier than a barometer's. */
const GNSS_SMOOTHING_S = 3
const GNSS_JUMP_M = 8
const GNSS_LOST_S = 3.5

// A stamp this far from the present is an error, unless more like it follow.
const MAX_AHEAD_S = 2.5
/** iOS delivers pressure up to 4 s after its stamp. */
const MAX_BEHIND_S = 5
const JUMP_PROOF_S = 0.25
/** An IMU stamp further than this from the one before waits for the next to bear it out. */
const IMU_LEAP_S = 0.25
/** Room for epoch seconds. Far beyond it, steps could no longer be counted. */
const MAX_CLOCK_S = 1e10

// After a change of source, the difference between the two fades with these time constants.
const CLIMB_HANDOVER_S = 0.5
/** Two barometers can be 10 m apart, which must not be logged as a climb. */
const HEIGHT_HANDOVER_S = 60
/** Sources that change only with each sample are smoothed over this time, so that the tone glides. */
const STAIR_S = 0.12

const ROUNDING_STEPS = 1e-4

/**
 * The climb rate, 50 times a second of sample time, from the best source that
 * works: an external vario, IMU and barometer fused, the barometer, or GNSS.
 * Each step uses only samples stamped up to its own time.
 */
export class Variometer {
    climbMs: number | null = null
    /** Filtered pressure altitude against 1013.25 hPa; null without pressure. */
    baroAltM: number | null = null
    source: VarioSource = 'none'

    private phone = new PhoneSensors()
    private device = new ExternalVario()
    private gnss = new HeightTracker(GNSS_SMOOTHING_S, GNSS_JUMP_M)
    /** The latest stamp. */
    private nowS = NaN
    private nextStep = NaN
    private lastImuS = NaN
    private lastPressureS = Infinity
    private jump: { fromS: number; lastS: number } | null = null
    private heightSource: VarioSource = 'none'
    private climbOffset = 0
    private heightOffset = 0

    /** `onStep` runs 50 times a second of sample time. */
    constructor(private readonly onStep: (clockS: number) => void) {}

    /** What this flight has shown about the phone; null until it is known well. */
    get traits(): PhoneTraits | null {
        return this.phone.traits
    }

    /** What the accelerometer says that the climb will gain by the next step. The tone adds it, so as not to wait for that step. */
    get comingMs(): number {
        return this.source === 'fused' ? this.phone.path.liftAccel / STEP_HZ : 0
    }

    /** Starts from what an earlier flight showed. */
    recall(traits: PhoneTraits): void {
        this.phone.recall(traits)
    }

    imu(
        clockS: number,
        ax: number,
        ay: number,
        az: number,
        qx: number,
        qy: number,
        qz: number,
        qw: number,
    ): void {
        if (!this.admit(clockS)) return
        const leaps =
            Math.abs(clockS - this.lastImuS) > IMU_LEAP_S &&
            clockS - this.phone.path.sampleS > IMU_LEAP_S
        this.lastImuS = clockS
        if (leaps) return
        this.stepUntil(clockS * STEP_HZ - ROUNDING_STEPS)
        this.phone.path.sample(clockS, ax, ay, az, qx, qy, qz, qw)
        this.stepUntil(clockS * STEP_HZ + ROUNDING_STEPS)
    }

    gyro(clockS: number, gx: number, gy: number, gz: number): void {
        this.phone.path.frame.gyro(clockS, gx, gy, gz)
    }

    pressure(clockS: number, hPa: number): void {
        const metres = pressureAltitude(hPa)
        if (metres === null || !this.admit(clockS)) return
        this.phone.pressureAltitude(clockS, metres)
        // One stamp that is too early must not pass for a silent IMU.
        if (this.lastPressureS - this.phone.path.sampleS > IMU_LOST_S)
            this.stepWithoutImu(clockS)
        this.lastPressureS = clockS
    }

    gnssAltitude(clockS: number, metres: number): void {
        if (!Number.isFinite(metres) || !this.admit(clockS)) return
        this.gnss.measure(clockS, metres)
        this.phone.gnssAltitude(metres)
    }

    /** Takes precedence until it has been silent for 5 s; both hand-overs are free of steps. */
    external(clockS: number, sample: ExternalSample): void {
        if (this.admit(clockS)) this.device.take(clockS, sample)
    }

    tick(clockS: number): void {
        // Ticks are the clock itself, so a leap forward needs no proof.
        if (clockS - this.nowS > MAX_AHEAD_S && clockS < MAX_CLOCK_S)
            this.leapTo(clockS)
        if (this.admit(clockS)) this.stepWithoutImu(clockS)
    }

    /** Forgets everything, also about the phone. */
    reset(): void {
        this.phone = new PhoneSensors()
        this.device = new ExternalVario()
        this.gnss = new HeightTracker(GNSS_SMOOTHING_S, GNSS_JUMP_M)
        this.nowS = this.lastImuS = NaN
        this.climbMs = this.baroAltM = this.jump = null
        this.source = this.heightSource = 'none'
    }

    /** Whether a stamp can be believed. One wild stamp must not carry the clock away. */
    private admit(clockS: number): boolean {
        const aheadS = clockS - this.nowS
        if (aheadS <= MAX_AHEAD_S && aheadS >= -MAX_BEHIND_S) {
            if (aheadS > 0) this.nowS = clockS
            this.jump = null
            return true
        }
        if (!(Math.abs(clockS) < MAX_CLOCK_S)) return false
        if (!Number.isNaN(aheadS)) {
            const { jump } = this
            if (!jump || Math.abs(clockS - jump.lastS) > MAX_BEHIND_S) {
                this.jump = { fromS: clockS, lastS: clockS }
                return false
            }
            jump.lastS = clockS
            if (clockS - jump.fromS < JUMP_PROOF_S) return false
        }
        this.leapTo(clockS)
        return true
    }

    private leapTo(clockS: number): void {
        if (clockS < this.nowS) {
            const { traits } = this
            this.reset()
            if (traits) this.recall(traits)
        }
        this.phone.interrupt()
        this.climbMs = this.baroAltM = this.jump = null
        this.source = 'none'
        this.nowS = clockS
        this.nextStep = Math.ceil(clockS * STEP_HZ - ROUNDING_STEPS)
    }

    /** While the IMU works, its samples alone move the steps on, as its batch may be the last to arrive. */
    private stepWithoutImu(clockS: number): void {
        if (clockS - this.phone.path.sampleS > IMU_LOST_S)
            this.stepUntil(clockS * STEP_HZ + ROUNDING_STEPS)
    }

    private stepUntil(lastStep: number): void {
        while (this.nextStep <= lastStep) {
            const step = this.nextStep++
            const clockS = step / STEP_HZ
            this.phone.step(step)
            this.chooseClimb(clockS)
            this.chooseHeight(clockS)
            this.onStep(clockS)
        }
    }

    private chooseClimb(clockS: number): void {
        const { phone, gnss, climbMs: last } = this
        let source: VarioSource = 'external'
        let climbMs = this.device.climbAt(clockS)
        if (climbMs === null) {
            if (phone.source !== 'none') {
                source = phone.source
                climbMs = phone.climbMs
            } else if (clockS - gnss.sampleS <= GNSS_LOST_S) {
                source = 'gnss'
                climbMs = gnss.climbMs
            } else source = 'none'
        }

        if (climbMs === null || last === null) this.climbOffset = 0
        else {
            if (source !== this.source) this.climbOffset = last - climbMs
            this.climbOffset *= 1 - 1 / (CLIMB_HANDOVER_S * STEP_HZ)
            climbMs += this.climbOffset
            if (source !== 'fused')
                climbMs = last + (climbMs - last) / (STAIR_S * STEP_HZ)
        }
        this.source = source
        this.climbMs = climbMs
    }

    private chooseHeight(clockS: number): void {
        const { phone, baroAltM: last } = this
        const externalM = this.device.heightAt(clockS)
        const source = externalM === null ? phone.source : 'external'
        const heightM = externalM ?? phone.heightM
        if (last === null) this.heightOffset = 0
        else if (source !== this.heightSource)
            this.heightOffset = last - heightM
        this.heightOffset *= 1 - 1 / (HEIGHT_HANDOVER_S * STEP_HZ)
        this.heightSource = source
        this.baroAltM = source === 'none' ? null : heightM + this.heightOffset
    }
}
