import type { ExternalSample } from '@vario/types/samples'
import { HeightTracker } from './height-tracker'
import { pressureAltitude } from './pressure-altitude'
import { BARO_JUMP_M, BARO_SMOOTHING_S } from './phone-sensors'

const LOST_S = 5
/** Faster than any pilot climbs or dives. */
const MAX_CLIMB_MS = 50
/** A sentence further than this from its expected time is not merely bunched. */
const BUNCHING_S = 0.5
const PACE_MEMORY = 20
/** Heights further apart than this show a change of climb later than the device's own figure does. */
const SLOW_S = 0.4

/** Climb and pressure altitude from an external vario's sentences. */
export class ExternalVario {
    private readonly tracker = new HeightTracker(BARO_SMOOTHING_S, BARO_JUMP_M)
    private reportedMs = 0
    private reportedS = -Infinity
    /** Some firmware fills the field with 0. */
    private reportsClimb = false
    private arrivedS = -Infinity
    private intervalS = 0
    private count = 0

    take(clockS: number, { hPa, climbMs }: ExternalSample): void {
        const metres = hPa === null ? null : pressureAltitude(hPa)
        if (metres !== null) this.tracker.measure(this.evenOut(clockS), metres)
        if (climbMs !== null && Math.abs(climbMs) <= MAX_CLIMB_MS) {
            this.reportedMs = climbMs
            this.reportedS = clockS
            this.reportsClimb ||= climbMs !== 0
        }
    }

    climbAt(clockS: number): number | null {
        const hasReport = clockS - this.reportedS < LOST_S
        const isReportBetter =
            hasReport && this.reportsClimb && this.intervalS > SLOW_S
        if (clockS - this.arrivedS < LOST_S && !isReportBetter)
            return this.tracker.climbMs
        return hasReport ? this.reportedMs : null
    }

    heightAt(clockS: number): number | null {
        return clockS - this.arrivedS < LOST_S
            ? this.tracker.heightAt(clockS)
            : null
    }

    /** Sentences are measured at an even pace but arrive in bunches, which would read as jerks. */
    private evenOut(clockS: number): number {
        const sinceS = clockS - this.arrivedS
        this.arrivedS = clockS
        if (sinceS > LOST_S) {
            this.count = 0
            return clockS
        }
        this.count = Math.min(PACE_MEMORY, this.count + 1)
        this.intervalS += (sinceS - this.intervalS) / this.count
        const expectedS = this.tracker.sampleS + this.intervalS
        const lateS = clockS - expectedS
        return Math.abs(lateS) > BUNCHING_S
            ? clockS
            : expectedS + lateS / Math.min(this.count, PACE_MEMORY / 2)
    }
}
