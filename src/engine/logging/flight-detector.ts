import { CalmSpell } from './calm-spell'
import { RideJudge } from './ride-judge'
import type { Leg, Motion } from './motion'

/** The start rule: this ground speed for 10 s, or this change of height within a minute. */
const START_SPEED_KMH = 15
const START_SPEED_S = 10
const START_HEIGHT_M = 30
const START_HEIGHT_S = 60
/** A launch into a strong wind meets the rule late, so the take-off is looked for this far back. */
export const LOOK_BACK_S = 120

/** In a strong wind, a glider just launched may all but stand still for this long. */
const LULL_S = 10

/** A brisk walk, plus GNSS noise. Shorter bursts than three seconds are noise too. */
const FOOT_SPEED_KMH = 9
const BURST_S = 3
/** In 10 s, a fast hiker climbs 4 m, and GNSS height wanders by up to 10 m. */
const CLIMB_SPAN_S = 10
const FOOT_BARO_M = 4
const FOOT_GNSS_M = 10

/** A landing approach loses at least this in its last 40 s; a glider that parks in ridge lift does not. */
const APPROACH_M = 15
const APPROACH_S = 40
/** How long to wait before calling it a landing. A false one splits a flight, while a late one costs nothing. */
const AFTER_APPROACH = { restS: 90, walkingS: 240, calmS: 900 }
const WITHOUT_APPROACH = { restS: 600, walkingS: 900, calmS: 1800 }
/** Above the take-off, a pilot who stands still is more likely soaring than top landed. */
const ABOVE_LAUNCH = { heightM: 30, afterApproachS: 900, withoutS: 1800 }
const WALKED_M = 150
/** An instrument that is silent for longer was switched off. A crashed app resumes within this time. */
const SWITCHED_OFF_S = 600
/** Running after touchdown, or handling the phone, which jolts its barometer, does not last this long. */
const SPRINT_S = 6
/** Shorter than this, a pause at the end of a descent is a turn into the wind. */
const TOUCHDOWN_S = 10
/** A stop this long and flat may be a change between vehicle and glider. */
const STOP_S = 40
/** Where a glider stopped without coming down, it may have been hovering: real ones hold still for up to a minute. */
const TOP_STOP_S = 100

export interface DetectorEvent {
    kind: 'takeoff' | 'landing'
    /** When it happened, which is some time before it is certain. */
    t: number
}

/** Finds take-offs and landings, in flight and in a stored log alike. Times must rise. */
export class FlightDetector {
    /** Those that have ended. Neighbours of one kind within a flight are joined. */
    readonly legs: Leg[] = []
    takeoffT: number | null = null

    private recent: Motion[] = []
    private calm: CalmSpell | null = null
    /** The first calm that looked like the ground, since the pilot was last under way. */
    private touchdown: CalmSpell | null = null
    private hasStopped = false
    private judge = new RideJudge()
    private launchM: number | null = null
    private legFromT = 0
    private livelySinceT: number | null = null
    private briskSinceT: number | null = null
    private fastSinceT: number | null = null
    private offGroundSinceT: number | null = null

    push(motion: Motion): DetectorEvent | null {
        if (this.takeoffT !== null && this.wasSwitchedOff(motion))
            return this.land()
        this.remember(motion)
        const speedKmh = motion.speedKmh ?? 0
        if (speedKmh > START_SPEED_KMH) this.fastSinceT ??= motion.t
        else this.fastSinceT = null
        if (speedKmh > FOOT_SPEED_KMH) this.briskSinceT ??= motion.t
        else this.briskSinceT = null
        if (this.isOffTheGround(motion)) this.offGroundSinceT ??= motion.t
        else this.offGroundSinceT = null

        if (this.isLively(motion)) {
            this.livelySinceT ??= this.briskSinceT ?? motion.t
            this.calm = null
            if (this.isUnderWay(motion)) this.goOn(this.livelySinceT)
        } else if (motion.position || motion.heightM !== null) {
            this.calm ??= new CalmSpell(motion, this.cameDown(motion))
            this.calm.push(motion)
            if (this.calm.durationS >= LULL_S) this.livelySinceT = null
            this.hasStopped ||= this.wasStop(this.calm)
            const { cameDown, flatS } = this.calm
            if (this.hasStopped || (cameDown && flatS >= TOUCHDOWN_S))
                this.touchdown ??= this.calm
        }

        if (this.takeoffT === null) return this.takeOff(motion)
        if (!this.calm) this.judge.push(motion)
        return this.calm && this.hasLanded(this.calm) ? this.land() : null
    }

    /** No faster than on foot just now, which may be on the ground. */
    get isSlow(): boolean {
        return this.briskSinceT === null
    }

    /** Ends the flight where a log ends: at a landing that was not yet certain, or else at the last moment. */
    end(): DetectorEvent | null {
        const { calm } = this
        const landed =
            calm &&
            (calm.cameDown ||
                calm.flatS >= Math.min(STOP_S, calm.durationS / 2))
        if (this.takeoffT === null) return null
        return landed ? this.land() : this.land(this.recent.at(-1)?.t)
    }

    private land(atT = (this.touchdown ?? this.calm)?.first.t): DetectorEvent {
        const t = Math.max(atT ?? 0, this.legFromT)
        this.endLeg(t)
        this.takeoffT = this.fastSinceT = this.livelySinceT = null
        this.recent = []
        return { kind: 'landing', t }
    }

    private remember(motion: Motion): void {
        const { recent } = this
        recent.push(motion)
        while (motion.t - recent[0].t > LOOK_BACK_S * 1000) recent.shift()
    }

    /** The change of height since the newest moment that is at least `seconds` old, or else the oldest. */
    private climbedM(now: Motion, seconds: number): number {
        const { recent } = this
        let at = Math.max(0, recent.length - 2)
        while (at > 0 && now.t - recent[at].t < seconds * 1000) at--
        const then = recent[at]
        if (now.heightM === null || then.heightM === null) return 0
        if (now.isBarometric !== then.isBarometric) return 0
        const spanS = Math.max(seconds, (now.t - then.t) / 1000)
        return ((now.heightM - then.heightM) * seconds) / spanS
    }

    private isLively(now: Motion): boolean {
        const isBrisk =
            this.briskSinceT !== null &&
            (!this.calm || now.t - this.briskSinceT >= BURST_S * 1000)
        return isBrisk || this.offGroundSinceT !== null
    }

    private isUnderWay(now: Motion): boolean {
        const sinceT = Math.min(
            this.fastSinceT ?? now.t,
            this.offGroundSinceT ?? now.t,
        )
        return now.t - sinceT >= SPRINT_S * 1000
    }

    /** What looked like a touchdown was none, or a new leg begins after it. */
    private goOn(sinceT: number): void {
        const { touchdown } = this
        if (this.takeoffT !== null && touchdown && this.hasStopped) {
            const mayHaveHovered =
                !touchdown.cameDown && !this.judge.looksLikeRide
            this.endLeg(touchdown.first.t)
            this.beginLeg(sinceT, mayHaveHovered)
        }
        this.touchdown = null
        this.hasStopped = false
    }

    private isOffTheGround(now: Motion): boolean {
        return (
            (this.takeoffT !== null && now.isAloft === true) ||
            Math.abs(this.climbedM(now, CLIMB_SPAN_S)) >
                (now.isBarometric ? FOOT_BARO_M : FOOT_GNSS_M)
        )
    }

    private cameDown(now: Motion): boolean {
        return this.climbedM(now, APPROACH_S) <= -APPROACH_M
    }

    private wasStop(calm: CalmSpell): boolean {
        if (calm.cameDown) return calm.flatS >= STOP_S
        return calm.restS >= (this.judge.looksLikeRide ? STOP_S : TOP_STOP_S)
    }

    private wasSwitchedOff(now: Motion): boolean {
        const { calm } = this
        return (
            calm !== null &&
            (calm.cameDown || calm.flatS >= TOUCHDOWN_S) &&
            now.t - calm.last.t > SWITCHED_OFF_S * 1000
        )
    }

    private mayBeSoaring(calm: CalmSpell): boolean {
        const { first, cameDown } = this.touchdown ?? calm
        const { heightM, afterApproachS, withoutS } = ABOVE_LAUNCH
        return (
            (first.heightM ?? NaN) - (this.launchM ?? NaN) > heightM &&
            calm.last.t - first.t <
                (cameDown ? afterApproachS : withoutS) * 1000 &&
            !this.judge.looksLikeRide
        )
    }

    private hasLanded(calm: CalmSpell): boolean {
        if (this.mayBeSoaring(calm)) return false
        const cameDown =
            calm.cameDown || (this.hasStopped && this.touchdown?.cameDown)
        const wait = cameDown ? AFTER_APPROACH : WITHOUT_APPROACH
        // A ride must end soon, or it would run on into the flight that follows it.
        const { restS } = this.judge.looksLikeRide ? AFTER_APPROACH : wait
        return (
            calm.restS >= restS ||
            // GNSS height may never come to rest.
            (calm.durationS >= wait.calmS && !calm.first.isBarometric) ||
            (calm.durationS >= wait.walkingS && calm.walkedM >= WALKED_M)
        )
    }

    /** When the height began a change that meets the start rule. */
    private heightChangeSinceT(now: Motion): number | null {
        if (now.heightM === null) return null
        for (let at = this.recent.length - 2; at >= 0; at--) {
            const { t, heightM, isBarometric } = this.recent[at]
            if (now.t - t > START_HEIGHT_S * 1000) break
            if (heightM === null || isBarometric !== now.isBarometric) continue
            if (Math.abs(now.heightM - heightM) > START_HEIGHT_M) return t
        }
        return null
    }

    private takeOff(now: Motion): DetectorEvent | null {
        const { fastSinceT } = this
        const ruleT =
            fastSinceT !== null && now.t - fastSinceT >= START_SPEED_S * 1000
                ? fastSinceT
                : this.heightChangeSinceT(now)
        if (ruleT === null) return null
        const t = Math.max(
            this.recent[0].t,
            Math.min(ruleT, this.livelySinceT ?? ruleT),
        )
        this.takeoffT = t
        this.calm = this.touchdown = null
        this.hasStopped = false
        this.beginLeg(t)
        const since = this.recent.filter(motion => motion.t >= t)
        this.launchM = since[0].heightM
        for (const motion of since) this.judge.push(motion)
        return { kind: 'takeoff', t }
    }

    private beginLeg(t: number, mayHaveHovered = false): void {
        this.legFromT = t
        this.judge = new RideJudge(mayHaveHovered)
    }

    private endLeg(toT: number): void {
        const { looksLikeRide } = this.judge
        const previous = this.legs.at(-1)
        const continues =
            this.legFromT !== this.takeoffT &&
            previous?.looksLikeRide === looksLikeRide
        if (continues) previous.toT = toT
        else this.legs.push({ fromT: this.legFromT, toT, looksLikeRide })
    }
}
