import { LIMITS, LOOK_BACK_S } from './limits'
import { type Motion, noiseM, riseM } from './motion'

interface Moment {
    motion: Motion
    /** The seconds up to here that speak for soaring. */
    proofS: number
    /** Since when the pilot had been moving faster than a walk. */
    stirringSinceT: number
}

/** Since when something has held without a break. */
const since = (
    holds: boolean,
    sinceT: number | null,
    t: number,
): number | null => (holds ? (sinceT ?? t) : null)

/** Since when something has held, with no lull longer than a launch into wind has. */
class Spell {
    sinceT: number | null = null
    private lullS = 0

    push(stepS: number, holds: boolean, beganT: number, isSeen = true): void {
        // The barometer alone cannot tell a lull from level flight, so it may last as long as a gap.
        const share = isSeen ? 1 : LIMITS.steepS / LIMITS.climbS
        this.lullS = holds ? 0 : this.lullS + stepS * share
        if (this.lullS > LIMITS.steepS || stepS > LIMITS.climbS)
            this.sinceT = null
        if (holds) this.sinceT ??= beganT
    }
}

/** The last minutes of motion, and what they show: whether the pilot is under way, and whether a flight has begun. */
export class RecentMotion {
    private moments: Moment[] = []
    private fastSinceT: number | null = null
    private briskSinceT: number | null = null
    private steepSinceT: number | null = null
    private readonly lively = new Spell()
    private readonly stirring = new Spell()
    /** No flight is dated back to before this. */
    private earliestT = -Infinity

    get last(): Motion | undefined {
        return this.moments[this.moments.length - 1]?.motion
    }

    /** Faster than on foot just now. */
    get isBrisk(): boolean {
        return this.briskSinceT !== null
    }

    /** Moving, or changing height, as nobody does on foot. */
    get isLively(): boolean {
        return this.steepSinceT !== null || this.hasLasted(this.briskSinceT)
    }

    get cameDown(): boolean {
        return this.climbedM(LIMITS.approachS) <= -LIMITS.approachM
    }

    /** When the present movement began. */
    get movingSinceT(): number {
        const { moments, lively, earliestT } = this
        return Math.max(
            earliestT,
            lively.sinceT ?? moments[moments.length - 1].motion.t,
        )
    }

    push(motion: Motion): void {
        const { t } = motion
        const before = this.moments[this.moments.length - 1]
        const stepS = before ? (t - before.motion.t) / 1000 : 0
        const moment = {
            motion,
            proofS: before?.proofS ?? 0,
            stirringSinceT: t,
        }
        this.moments.push(moment)
        if (t - this.moments[0].motion.t > 2 * LOOK_BACK_S * 1000)
            this.moments = this.moments.slice(this.indexAgo(LOOK_BACK_S))

        const speedKmh = motion.speedKmh ?? 0
        const isFast = speedKmh > LIMITS.fastKmh
        const isBrisk = speedKmh > LIMITS.briskKmh
        const isSteep =
            Math.abs(this.climbedM(LIMITS.steepS)) >
            (motion.isBarometric ? LIMITS.baroSteepM : LIMITS.gnssSteepM)
        this.fastSinceT = since(isFast, this.fastSinceT, t)
        this.briskSinceT = since(isBrisk, this.briskSinceT, t)
        this.steepSinceT = since(isSteep, this.steepSinceT, t)
        // A single fix of a sparse log proves no more than a burst does.
        if (isFast || (isBrisk && isSteep))
            moment.proofS += Math.min(stepS, LIMITS.burstS)

        const burstT = this.briskSinceT ?? t
        const isBurst = t - burstT >= LIMITS.burstS * 1000
        this.lively.push(stepS, isSteep || isBurst, burstT, !!motion.position)
        this.stirring.push(stepS, isSteep || speedKmh > LIMITS.walkKmh, t)
        moment.stirringSinceT = this.stirring.sinceT ?? t
    }

    /** Too fast or too steep, and for too long, to be a run or a jolt. Dashes since `sinceT` add up. */
    isUnderWay(sinceT: number): boolean {
        const { moments } = this
        const { motion, proofS } = moments[moments.length - 1]
        const agoS = Math.min(LIMITS.climbS, (motion.t - sinceT) / 1000)
        return (
            this.hasLasted(this.fastSinceT) ||
            this.hasLasted(this.steepSinceT) ||
            proofS - moments[this.indexAgo(Math.floor(agoS))].proofS >
                LIMITS.sprintS
        )
    }

    /** What came before `t` belongs to an earlier flight. */
    forgetBefore(t: number): void {
        this.earliestT = t
    }

    from(t: number): Motion[] {
        return this.moments
            .filter(({ motion }) => motion.t >= t)
            .map(({ motion }) => motion)
    }

    /** If one of the two start rules is met now: since when. */
    ruleMetT(): number | null {
        const { moments, fastSinceT } = this
        const now = moments[moments.length - 1].motion
        const isFast =
            fastSinceT !== null && now.t - fastSinceT >= LIMITS.fastS * 1000
        return isFast ? fastSinceT : this.climbBeganT(now)
    }

    /** If a flight shows now, by a start rule or as slow soaring: when it began. */
    takeoffT(): number | null {
        const now = this.moments[this.moments.length - 1].motion
        const ruleT = this.ruleMetT()
        const t =
            ruleT === null
                ? this.soaringBeganT(now)
                : Math.min(ruleT, this.lively.sinceT ?? ruleT)
        return t && Math.max(t, this.earliestT, now.t - LOOK_BACK_S * 1000)
    }

    private hasLasted(sinceT: number | null): boolean {
        return (
            sinceT !== null &&
            this.moments[this.moments.length - 1].motion.t - sinceT >=
                LIMITS.sprintS * 1000
        )
    }

    /** The newest moment that is at least `seconds` old, or else the oldest. */
    private indexAgo(seconds: number): number {
        const { moments } = this
        const last = moments.length - 1
        const t = moments[last].motion.t - seconds * 1000
        // Moments are a second apart or more, so it lies no further back than this.
        let at = Math.max(0, last - seconds)
        while (at < last - 1 && moments[at + 1].motion.t <= t) at++
        return at
    }

    private climbedM(seconds: number): number {
        const then = this.moments[this.indexAgo(seconds)].motion
        const now = this.moments[this.moments.length - 1].motion
        const spanS = Math.max(seconds, (now.t - then.t) / 1000)
        return (riseM(then, now) * seconds) / spanS || 0
    }

    /** The newest moment within `seconds` whose height is over `metres` from the present one. */
    private indexApart(
        now: Motion,
        metres: number,
        seconds: number,
    ): number | null {
        const fromT = Math.max(this.earliestT, now.t - seconds * 1000)
        for (let at = this.moments.length - 2; at >= 0; at--) {
            const { motion } = this.moments[at]
            if (motion.t < fromT) break
            if (Math.abs(riseM(motion, now)) > metres) return at
        }
        return null
    }

    private climbBeganT(now: Motion): number | null {
        // A barometer cannot change by this much without being steep, which spares the search while standing.
        if (now.isBarometric && this.lively.sinceT === null) return null
        const at = this.indexApart(now, LIMITS.climbM, LIMITS.climbS)
        return at === null ? null : this.moments[at].motion.t
    }

    /** Short dashes or slow, steep flight, with the height going beyond its noise: no walk or ground handling has both. */
    private soaringBeganT(now: Motion): number | null {
        const { moments } = this
        const last = moments.length - 1
        const { proofS } = moments[last]
        if (last === 0 || proofS === moments[last - 1].proofS) return null
        let at = this.indexAgo(LIMITS.soaringS)
        while (at < last && moments[at].motion.t < this.earliestT) at++
        const earlierS = moments[at].proofS
        if (
            proofS - earlierS < LIMITS.soaringProofS ||
            this.indexApart(now, 2 * noiseM(now), LIMITS.soaringS) === null
        )
            return null
        while (moments[at].proofS === earlierS) at++
        // A launch run is part of no flight; slow flight lasts longer.
        const { stirringSinceT, motion } = moments[at]
        const wasRun = motion.t - stirringSinceT <= LIMITS.steepS * 1000
        return wasRun
            ? Math.min(motion.t, this.lively.sinceT ?? motion.t)
            : stirringSinceT
    }
}
