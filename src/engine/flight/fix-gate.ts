import type { Fix } from '@vario/types/samples'
import { HeightFilter } from './height-jumps'
import { PositionJudge } from './position-judge'
import { msOf } from '@vario/engine/geo/speed'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'

/** A late delivery puts fix time this far out of step without any jump. */
const CLOCK_SLACK_MS = 3000
/** Over a longer step, the way between two fixes says nothing of speed and track. */
const OUTAGE_S = 30
/** Ten fixes at take-off speed show a flight. It lasts until the pilot has been slow and level for ten minutes. */
const FLYING_MS = msOf(15)
const FLYING_FIXES = 10
const LEVEL_M = 15
const LANDED_S = 600
/** On the ground nothing is at stake, so a new position is taken once it has lasted this long. */
const SETTLING_S = 10
/** A shorter move has no direction worth the name. */
const SHORTEST_MOVE_M = 1

export interface GatedFix extends Fix {
    isDoubtful: boolean
}

const isPlace = ({ lat, lon }: Fix): boolean =>
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)

const finite = (value: number | null): number | null =>
    Number.isFinite(value) ? value : null

/** Drops 0/0, mends clock jumps, doubts positions that were not flown, and derives speed and track where the receiver gave none. */
export class FixGate {
    private positions = new PositionJudge()
    private heights = new HeightFilter()
    private last: GatedFix | null = null
    private lastS = 0
    private believedS = 0
    private shiftMs = 0
    private fastFixes = 0
    private quietS = 0
    private levelM = NaN

    accept(
        clockS: number,
        reported: Fix,
        baroAltM: number | null = null,
    ): GatedFix | null {
        if (!isPlace(reported) || !(reported.t > 0 && reported.t < Infinity))
            return null
        const t = this.timeOf(clockS, reported.t)
        if (t === null) return null
        const fix = { ...reported, t, ellM: finite(reported.ellM) }
        const isDoubtful = this.doubts(clockS, fix, baroAltM ?? NaN)

        const { last } = this
        const stepS = last ? (t - last.t) / 1000 : Infinity
        const from =
            stepS <= OUTAGE_S && !isDoubtful && this.positions.goesOn
                ? last
                : null
        const movedM = from ? distanceM(from, fix) : 0
        const speedMs = finite(fix.speedMs) ?? (from && movedM / stepS)
        const trackDeg =
            finite(fix.trackDeg) ??
            (from && movedM >= SHORTEST_MOVE_M ? bearingDeg(from, fix) : null)
        if (fix.ellM !== null && !isDoubtful)
            if (!this.heights.accepts(t / 1000, fix.ellM)) fix.ellM = null

        const isFast = (speedMs ?? 0) > FLYING_MS
        if (isFast && !isDoubtful) this.fastFixes++
        this.watchForLanding(isFast, baroAltM ?? NaN, Math.min(OUTAGE_S, stepS))
        this.lastS = clockS
        return (this.last = { ...fix, speedMs, trackDeg, isDoubtful })
    }

    reset(): void {
        this.forgetPositions()
        this.fastFixes = this.shiftMs = this.quietS = 0
    }

    private get isFlying(): boolean {
        return this.fastFixes >= FLYING_FIXES
    }

    private forgetPositions(): void {
        this.positions = new PositionJudge()
        this.heights = new HeightFilter()
        this.last = null
    }

    private doubts(clockS: number, fix: Fix, baroM: number): boolean {
        const { t, lat, lon, ellM, speedMs } = fix
        const believes = (): boolean => {
            this.positions.push(t, lat, lon, ellM ?? NaN, baroM, speedMs ?? NaN)
            return this.positions.believesLast
        }
        if (!believes()) {
            const hasSettled =
                !this.isFlying &&
                !this.positions.isFrozen &&
                clockS - this.believedS > SETTLING_S
            if (!hasSettled) return true
            this.forgetPositions()
            believes()
        }
        this.believedS = clockS
        return false
    }

    private watchForLanding(
        isFast: boolean,
        baroM: number,
        stepS: number,
    ): void {
        if (Number.isNaN(this.levelM)) this.levelM = baroM
        if (isFast || Math.abs(baroM - this.levelM) > LEVEL_M) {
            this.levelM = baroM
            this.quietS = 0
        } else if ((this.quietS += stepS) > LANDED_S)
            this.fastFixes = this.shiftMs = 0
    }

    /** In flight, sample time has the last word. On the ground, the receiver's new time is taken. Null for a repeat. */
    private timeOf(clockS: number, reportedT: number): number | null {
        const t = reportedT + this.shiftMs
        const { last } = this
        if (!last) return t
        const stepMs = t - last.t
        const elapsedMs = (clockS - this.lastS) * 1000
        if (Math.abs(stepMs - elapsedMs) < CLOCK_SLACK_MS && stepMs > 0)
            return t
        if (
            elapsedMs < CLOCK_SLACK_MS &&
            stepMs > -CLOCK_SLACK_MS &&
            stepMs <= 0
        )
            return null
        // Fixes that were held up, and then come in a batch.
        if (stepMs > 0 && stepMs < elapsedMs && elapsedMs < OUTAGE_S * 1000)
            return t

        if (!this.isFlying) {
            this.forgetPositions()
            return t
        }
        const expectedT =
            last.t + Math.max(1, Math.round(elapsedMs / 1000)) * 1000
        const isRightAgain =
            Math.abs(expectedT - reportedT) < CLOCK_SLACK_MS &&
            reportedT > last.t
        this.shiftMs = isRightAgain ? 0 : expectedT - reportedT
        return reportedT + this.shiftMs
    }
}
