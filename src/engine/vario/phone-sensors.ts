import { Fusion } from './fusion'
import { HeightTracker } from './height-tracker'
import { InertialPath } from './inertial-path'
import { JitterWatch } from './jitter-watch'
import type { PhoneTraits } from './phone-traits'
import { STEP_HZ } from './trace'

export const BARO_SMOOTHING_S = 1
/** Under half of a finger press, and five times the noise of a poor barometer. */
export const BARO_JUMP_M = 1.2

/** Longer than the wait for a batch of samples. */
export const IMU_LOST_S = 0.5
/** Three samples of a 1 Hz barometer; the accelerometer alone holds the climb that long. */
const BARO_LOST_S = 3.6
/** Pressure is averaged over about this time for the fusion: faster, its noise only repeats itself. */
const AVERAGE_S = 0.18
/** While the fusion finds its feet, changes within this many standard deviations are held back, so that starting makes no beep. */
const QUIET_START_SD = { up: 5.2, down: 1.5 }
const QUIET_START_S = 30
/** In this much lift, or after a change of this size, there is no silence to keep. */
const CLEAR_CHANGE_MS = 0.7
// On pressure alone, noise would chirp at rest. Near zero, changes within this
// play of the average wait for the average; in a glide or a climb there is no play.
const REST_PLAY_MS = 0.45
const REST_RANGE_MS = 0.6
const REST_AVERAGE_S = 4
/** Corrections of the height, unlike the motion itself, are spread over this time. */
const HEIGHT_EASE_S = 1
/** GNSS height has to move this far for an unchanging pressure to count as stuck. */
const STUCK_M = 30
/** A receiver that is finding its height jumps by this much between fixes, which is no motion. */
const GNSS_SETTLING_M = 5

/** Climb and pressure altitude from the phone's own barometer and, while it works, its IMU. */
export class PhoneSensors {
    source: 'fused' | 'baro' | 'none' = 'none'
    climbMs = 0
    heightM = 0
    readonly path = new InertialPath()

    private fusion = new Fusion(this.path, null)
    private readonly tracker = new HeightTracker(BARO_SMOOTHING_S, BARO_JUMP_M)
    private readonly jitter = new JitterWatch(0.003)
    /** Samples wait here for the step that they belong to, as they may come before the IMU's. */
    private readonly waiting: { timeS: number; metres: number }[] = []
    private lastM = NaN
    private gnssM = NaN
    /** Since the pressure last changed. */
    private gnssMovedM = 0
    private stuck = false
    private heardS = -Infinity
    private readonly sum = { count: 0, timeS: 0, metres: 0, closedS: -Infinity }
    private averageMs = 0
    private firstClimbMs = 0
    private quietUntilS = 0
    private heightMissM = 0

    get traits(): PhoneTraits | null {
        return this.fusion.traits
    }

    recall(traits: PhoneTraits | null): void {
        this.fusion = new Fusion(this.path, traits)
        this.interrupt()
    }

    /** Steps were missed, so the fusion must start again. */
    interrupt(): void {
        this.source = 'none'
    }

    pressureAltitude(timeS: number, metres: number): void {
        if (metres !== this.lastM) {
            this.lastM = metres
            this.gnssMovedM = 0
            this.stuck = false
        }
        if (this.jitter.isStale(metres) || this.stuck) return
        const { waiting } = this
        // A stamp that was too early would hold up all that follow it.
        const last = waiting[waiting.length - 1]
        if (last?.timeS > timeS && timeS > this.tracker.sampleS) waiting.pop()
        waiting.push({ timeS, metres })
    }

    /** Exposes a barometer that has been stuck since before its noise was known. */
    gnssAltitude(metres: number): void {
        const movedM = metres - this.gnssM
        this.gnssM = metres
        if (Math.abs(movedM) < GNSS_SETTLING_M) this.gnssMovedM += movedM
        if (Math.abs(this.gnssMovedM) > STUCK_M) this.stuck = true
    }

    step(step: number): void {
        const clockS = step / STEP_HZ
        const { fusion, path, tracker, waiting } = this
        const hasImu = clockS - path.sampleS <= IMU_LOST_S
        const fusing = hasImu && this.source === 'fused'
        if (fusing) path.record(step)
        while (waiting.length > 0 && waiting[0].timeS <= clockS + 1e-6) {
            const { timeS, metres } = waiting[0]
            waiting.shift()
            if (timeS <= tracker.sampleS) continue
            this.heardS = clockS
            tracker.measure(timeS, metres)
            if (fusing) this.average(timeS, metres, clockS)
        }

        if (clockS - this.heardS > BARO_LOST_S) this.source = 'none'
        else if (fusing) {
            this.climbMs = this.quietStart(fusion.climbMs, clockS)
            const easedM = this.heightMissM / (HEIGHT_EASE_S * STEP_HZ)
            this.heightMissM -= easedM
            this.heightM += this.climbMs / STEP_HZ + easedM
        } else {
            if (this.source !== 'baro') this.averageMs = tracker.climbMs
            this.source = hasImu ? 'fused' : 'baro'
            this.climbMs = this.quieten(tracker.climbMs)
            this.heightM = tracker.heightAt(clockS)
            if (hasImu) this.startFusion(step)
        }
    }

    private quieten(climbMs: number): number {
        const gapMs = climbMs - this.averageMs
        this.averageMs += gapMs / (REST_AVERAGE_S * STEP_HZ)
        const rest = Math.max(0, 1 - Math.abs(this.averageMs) / REST_RANGE_MS)
        const playMs = Math.min(Math.abs(gapMs), REST_PLAY_MS * rest)
        return climbMs - Math.sign(gapMs) * playMs
    }

    private startFusion(step: number): void {
        this.fusion.restart(step, this.heightM, this.climbMs)
        this.firstClimbMs = this.climbMs
        this.quietUntilS =
            step / STEP_HZ +
            (this.climbMs > CLEAR_CHANGE_MS ? 0 : QUIET_START_S)
        this.heightMissM = 0
        this.sum.count = this.sum.timeS = this.sum.metres = 0
    }

    private quietStart(climbMs: number, clockS: number): number {
        const left = (this.quietUntilS - clockS) / QUIET_START_S
        if (left <= 0) return climbMs
        const change = climbMs - this.firstClimbMs
        const sds = change > 0 ? QUIET_START_SD.up : QUIET_START_SD.down
        const doubt = sds ** 2 * this.fusion.climbVariance * left * (2 - left)
        const shown = change ** 2 > doubt ? change - doubt / change : 0
        if (Math.abs(shown) > CLEAR_CHANGE_MS) this.quietUntilS = clockS
        return this.firstClimbMs + shown
    }

    private average(timeS: number, metres: number, clockS: number): void {
        const { fusion, sum } = this
        sum.count++
        sum.timeS += timeS
        sum.metres += metres
        if (timeS - sum.closedS < AVERAGE_S) return
        fusion.measure(
            Math.min(clockS, sum.timeS / sum.count),
            sum.metres / sum.count,
        )
        sum.count = sum.timeS = sum.metres = 0
        sum.closedS = timeS

        const sinceS = clockS - 1 / STEP_HZ - fusion.measuredS
        this.heightMissM = fusion.heightM + this.climbMs * sinceS - this.heightM
    }
}
