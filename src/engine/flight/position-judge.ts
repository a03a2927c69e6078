import type { Period } from '@vario/types/flight'
import { distanceM } from '@vario/engine/geo/sphere'
import { BestChain, type Chain, type Link, partsOf } from './best-chain'
import { FixRun, type Steps } from './fix-run'
import { eastOf, northOf } from '@vario/engine/geo/local-plane'

/** 400 km/h: a sailplane with a tail wind. */
const FASTEST_MS = 110
/** A paraglider at trim speed, assumed until something faster has been seen. */
const SLOWEST_TOP_MS = 12
/** Unseen, a glider may have flown this many times faster than it was ever seen to. */
const UNSEEN_HASTE = 2.5
const NOISE_M = 25
/** Turning from a head wind to a tail wind between sparse fixes adds up to this. */
const SURGE_MS = 25
/** A silence of this long, and of three steps, is a gap: what follows it must earn belief anew. */
const GAP_S = 10
/** In 500 real logs, receivers correct their position by up to this much. */
const CORRECTION_M = 400
/** Each second that the glider lacked for a way counts this many times against it. */
const LACKING_COST = 3
/** Where the receiver leaps to, it must stay for this long, and for this share of the time that the way there takes. */
const LEAP_COST = { seconds: 10, share: 0.25 }
/** One position is a frozen receiver if the barometer moves this far within this time, or if it claims to be under way. */
const FROZEN = { climbM: 15, withinMs: 30_000, speedMs: 3, afterMs: 3000 }

const topOf = (from: FixRun, to: FixRun): number =>
    Math.max(from.topMs, to.topMs)

const wayM = (from: FixRun, to: FixRun): number =>
    Math.max(0, distanceM(from.last, to.first) - NOISE_M)

/** The least time for the way from one run to another. */
const leastS = (from: FixRun, to: FixRun, metres: number): number =>
    metres / Math.min(FASTEST_MS, UNSEEN_HASTE * topOf(from, to))

/** After a correction of the position, the fixes count from when the glider could have got there. */
const periodOf = (before: FixRun | undefined, run: FixRun): Period[] => {
    const reachedT = before
        ? before.toT + 1000 * leastS(before, run, wayM(before, run))
        : -Infinity
    const fromT = Math.max(run.fromT, reachedT)
    return fromT <= run.toT ? [{ fromT, toT: run.toT }] : []
}

const isBeyondReach = (
    from: FixRun,
    to: FixRun,
    slackM = CORRECTION_M,
): boolean =>
    from.toT + 1000 * leastS(from, to, wayM(from, to) - slackM) > to.fromT

const isLeaptTo = (run: FixRun, slackM?: number): boolean =>
    run.previous !== null && isBeyondReach(run.previous, run, slackM)

/** The receiver leapt away after `from`, and back by as much before `to`. One of the two may be hidden in a gap. */
const comesBack = (from: FixRun, to: FixRun): boolean => {
    const away = from.next
    const back = to.previous
    if (!away || !back || away === to || to.steps.leaps > from.steps.leaps + 2)
        return false
    const leapM = Math.min(wayM(from, away), wayM(back, to))
    const restM = Math.hypot(
        eastOf(from.last, away.first) - eastOf(to.first, back.last),
        northOf(from.last, away.first) - northOf(to.first, back.last),
    )
    return (
        (restM < leapM / 2 || wayM(from, to) < leapM / 4) &&
        (isLeaptTo(away) || isLeaptTo(to))
    )
}

const stepsTo = (run: FixRun): Steps => {
    const { flown } = run
    if (!flown) return run.steps
    const { leaps, leaptM, hiddenM } = flown.steps
    const metres = wayM(flown, run)
    const flownM = (flown.topMs * (run.fromT - flown.toT)) / 1000
    return metres > flownM + CORRECTION_M
        ? { leaps: leaps + 1, leaptM: leaptM + metres, hiddenM }
        : { leaps, leaptM, hiddenM: hiddenM + metres + flownM }
}

/** Between them the receiver leapt once, and neither a gap nor a dash brought it back. To leave out flight until the way looks flyable would score the leap. */
const staysAway = (from: FixRun, { flown, steps }: FixRun): boolean =>
    flown !== null &&
    flown.fromT > from.fromT &&
    flown.topMs < UNSEEN_HASTE * from.topMs &&
    steps.leaps === from.steps.leaps + 1 &&
    steps.hiddenM - from.steps.hiddenM < steps.leaptM - from.steps.leaptM

const link: Link<FixRun> = (from, to, bridge) => {
    const metres = wayM(from, to)
    const disagree =
        (from.isConfirmed && to.isContradicted) ||
        (from.isContradicted && to.isConfirmed)
    if (
        isBeyondReach(from, to) ||
        (disagree && metres > CORRECTION_M) ||
        staysAway(from, to)
    )
        return -Infinity
    const gapS = (to.fromT - from.toT) / 1000
    const wayS = metres / topOf(from, to)
    const lackingS = Math.max(0, wayS - gapS)
    const cost = lackingS * LACKING_COST
    // A flight that goes on where it left off outweighs a false stretch of any length.
    if (comesBack(from, to))
        return from.showsFlight && to.showsFlight ? bridge - cost : -cost
    // Amid scattered fixes, a small leap is no correction.
    return isLeaptTo(to, gapS > GAP_S ? 0 : CORRECTION_M)
        ? -cost - LEAP_COST.seconds - LEAP_COST.share * wayS
        : -cost
}

/**
 * Tells which positions were flown, in flight and in a stored log alike. It
 * cuts the fixes into runs wherever they jump, freeze or pause, and believes
 * the runs that one glider could have flown and that weigh most. Each new fix
 * may change the verdict on earlier ones.
 */
export class PositionJudge {
    /** The receiver is repeating a position that cannot be true any more. */
    isFrozen = false

    private readonly runs = new BestChain(link)
    private run: FixRun | null = null
    private earlier: { chain: Chain<FixRun> | null; periods: Period[] } = {
        chain: null,
        periods: [],
    }
    private lastT = NaN
    private lastHeightM = NaN
    private stepS = 1
    private speedMs = FASTEST_MS
    /** Since when the position has not changed. */
    private pinnedT = NaN
    private pinned = { t: NaN, baroM: NaN }

    /** Times must rise. What is not known is NaN. */
    push(
        t: number,
        lat: number,
        lon: number,
        gnssM: number,
        baroM: number,
        reportedMs = NaN,
    ): void {
        let { run } = this
        const heightM = Number.isNaN(baroM) ? gnssM : baroM
        const stepS = (t - this.lastT) / 1000
        if (run && lat === run.last.lat && lon === run.last.lon) {
            if (!this.isFrozen && this.hasFrozen(t, baroM, reportedMs))
                this.freeze(run)
        } else {
            const speedMs = run ? run.metresTo(lat, lon) / stepS : NaN
            const jumps =
                speedMs - NOISE_M / stepS >
                Math.min(FASTEST_MS, this.speedMs + SURGE_MS)
            if (run && (jumps || this.thaws(heightM, stepS))) this.freeze(run)
            if (
                !run ||
                this.isFrozen ||
                (stepS > GAP_S && stepS > 3 * this.stepS)
            )
                run = this.beginRun(t, lat, lon)
            else this.speedMs = speedMs
            this.pinnedT = this.pinned.t = t
            this.pinned.baroM = baroM
        }
        if (!this.isFrozen) run.add(t, lat, lon, gnssM, baroM)
        this.stepS = stepS || 1
        this.lastT = t
        this.lastHeightM = heightM
    }

    /** The times whose fixes are believed, in order. */
    get believed(): Period[] {
        if (!this.run) return []
        const best = this.isStale
            ? this.runs.best
            : this.runs.bestWith(this.run)
        if (!best) return []
        const { last, before } = best
        // It is asked each second, and seldom changes but for its end.
        if (before !== this.earlier.chain)
            this.earlier = {
                chain: before,
                periods: partsOf(before).flatMap((run, at, runs) =>
                    periodOf(runs[at - 1], run),
                ),
            }
        return this.earlier.periods.concat(periodOf(before?.last, last))
    }

    /** The last fix follows the one before without a jump or a gap. */
    get goesOn(): boolean {
        return this.run !== null && this.run.fromT < this.lastT
    }

    get believesLast(): boolean {
        const { run } = this
        if (!run || this.isFrozen) return false
        const { last, before } = this.runs.bestWith(run)
        return last === run && periodOf(before?.last, run).length > 0
    }

    /** The run is one position that the receiver froze on or leapt from, so nothing shows that the pilot was ever there. */
    private get isStale(): boolean {
        return this.isFrozen && this.run?.durationS === 0
    }

    private hasFrozen(t: number, baroM: number, reportedMs: number): boolean {
        const { pinned } = this
        if (t - pinned.t > FROZEN.withinMs) this.pinned = { t, baroM }
        return (
            Math.abs(baroM - pinned.baroM) > FROZEN.climbM ||
            (reportedMs > FROZEN.speedMs && t - this.pinnedT >= FROZEN.afterMs)
        )
    }

    /** It stopped dead at flying speed, and goes on at another height, though a glider that soars may be back at the same place. */
    private thaws(heightM: number, stepS: number): boolean {
        return (
            this.lastT - this.pinnedT >= FROZEN.afterMs &&
            this.speedMs > FROZEN.speedMs &&
            Math.abs(heightM - this.lastHeightM) > FROZEN.climbM + stepS
        )
    }

    /** The repeats say nothing of where the pilot was. */
    private freeze(run: FixRun): void {
        run.toT = this.pinnedT
        this.isFrozen = true
    }

    private beginRun(t: number, lat: number, lon: number): FixRun {
        const { run: ended, runs } = this
        if (ended && !this.isStale) runs.add(ended)
        const topMs = runs.best?.last.topMs ?? SLOWEST_TOP_MS
        const run = new FixRun(t, lat, lon, ended, topMs)
        run.steps = stepsTo(run)
        if (ended) ended.next = run
        this.isFrozen = false
        this.speedMs = FASTEST_MS
        return (this.run = run)
    }
}
