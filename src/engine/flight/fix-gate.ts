import type { Fix } from '@vario/types/samples'
import { bearingDeg, distanceM } from '@vario/engine/geo/sphere'
import { heightFilter, positionFilter } from './jump-filter'

/** Two providers, or a late delivery, put fix time this far out of step without any jump. */
const CLOCK_SLACK_MS = 3000
/** Sample time may stand still in a longer outage, so the receiver is believed after one. */
const OUTAGE_S = 30
/** Ten fixes at take-off speed show a flight, which is taken to last until ten minutes after the last. */
const FLYING_MS = 15 / 3.6
const FLYING_FIXES = 10
const FLYING_MEMORY_S = 600
/** A shorter move has no direction worth the name. */
const SHORTEST_MOVE_M = 1

const isPlace = ({ lat, lon }: Fix): boolean =>
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)

const finite = (value: number | null): number | null =>
    Number.isFinite(value) ? value : null

/** Drops spikes and 0/0, mends clock jumps, and derives speed and track where the receiver gave none. */
export class FixGate {
    private positions = positionFilter()
    private heights = heightFilter()
    private last: Fix | null = null
    private lastS = 0
    private lastEllM = NaN
    private shiftMs = 0
    private fastFixes = 0
    private lastFastS = -Infinity

    accept(clockS: number, reported: Fix): Fix | null {
        if (!isPlace(reported) || !(reported.t > 0 && reported.t < Infinity))
            return null
        if (clockS - this.lastFastS > FLYING_MEMORY_S)
            this.fastFixes = this.shiftMs = 0
        const t = this.timeOf(clockS, reported.t)
        if (t === null) return null

        const { last } = this
        const movedM = last ? distanceM(last, reported) : NaN
        if (!this.positions.accepts(t / 1000, movedM)) return null

        const stepS = last ? (t - last.t) / 1000 : Infinity
        const from = stepS <= OUTAGE_S && !this.positions.jumped ? last : null
        const fix: Fix = {
            ...reported,
            t,
            ellM: this.heightOf(t, finite(reported.ellM)),
            speedMs: finite(reported.speedMs) ?? (from && movedM / stepS),
            trackDeg:
                finite(reported.trackDeg) ??
                (from && movedM >= SHORTEST_MOVE_M
                    ? bearingDeg(from, reported)
                    : null),
        }
        if ((fix.speedMs ?? 0) > FLYING_MS) {
            this.fastFixes++
            this.lastFastS = clockS
        }
        this.lastS = clockS
        return (this.last = fix)
    }

    reset(): void {
        this.forgetLastFix()
        this.fastFixes = this.shiftMs = 0
        this.lastFastS = -Infinity
    }

    private forgetLastFix(): void {
        this.positions = positionFilter()
        this.heights = heightFilter()
        this.last = null
    }

    /** In flight, time runs on evenly through a jump. On the ground, the receiver's new time is taken. Null for a repeat. */
    private timeOf(clockS: number, reportedT: number): number | null {
        const t = reportedT + this.shiftMs
        const { last } = this
        if (!last) return t
        const stepMs = t - last.t
        const elapsedMs = (clockS - this.lastS) * 1000
        if (stepMs > -CLOCK_SLACK_MS && stepMs <= 0) return null
        if (
            stepMs > 0 &&
            (stepMs < elapsedMs + CLOCK_SLACK_MS || elapsedMs > OUTAGE_S * 1000)
        )
            return t

        if (this.fastFixes < FLYING_FIXES) {
            this.forgetLastFix()
            return t
        }
        const expectedT =
            last.t + Math.max(1, Math.round(elapsedMs / 1000)) * 1000
        this.shiftMs = expectedT - reportedT
        return expectedT
    }

    private heightOf(t: number, ellM: number | null): number | null {
        if (ellM === null) return null
        if (!this.heights.accepts(t / 1000, Math.abs(ellM - this.lastEllM)))
            return null
        return (this.lastEllM = ellM)
    }
}
