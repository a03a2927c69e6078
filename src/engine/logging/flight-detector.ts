import { Calm } from './calm'
import { LIMITS } from './limits'
import { RecentMotion } from './recent-motion'
import { RideJudge } from './ride-judge'
import { type Motion, type Outing, noiseM, riseM } from './motion'

export interface DetectorEvent {
    /** `relaunch` is a new outing after a stop that was too short to be called a landing at the time. */
    kind: 'takeoff' | 'relaunch' | 'landing'
    /** When it happened, which is some time before it is certain. */
    t: number
}

/** The outing that is going on. */
interface Underway {
    first: Motion
    /** Where the flight left the ground, which after a hover is further back. */
    launch: Motion
    lowest: Motion
    highest: Motion
    judge: RideJudge
    /** It follows a stop that may have been a hover, so it is one with the outing before if they are of a kind. */
    mayContinue: boolean
}

interface Ground {
    name: 'ground'
}

interface Airborne {
    name: 'airborne'
    outing: Underway
}

interface MaybeLanded {
    name: 'maybeLanded'
    outing: Underway
    sinceT: number
    /** Null during a run or a jolt. */
    calm: Calm | null
    /** The first calm that looked like the ground. */
    touchdown: Calm | null
    /** What the calms so far have shown: nothing yet, a stop that may be a hover, or the ground. */
    proof: 'none' | 'stopped' | 'down'
}

type State = Ground | Airborne | MaybeLanded

const GROUND: Ground = { name: 'ground' }

const isAboveLaunch = ({ launch, judge }: Underway, calm: Calm): boolean =>
    riseM(launch, calm.first) > LIMITS.aboveLaunchM && !judge.looksLikeRide

/** On a dune, the approach is too low to tell, but the beach is the lowest place of the flight. */
const isAtBottom = ({ lowest, highest }: Underway, motion: Motion): boolean =>
    motion.isBarometric &&
    riseM(lowest, motion) <= noiseM(motion) &&
    riseM(motion, highest) >= LIMITS.duneM

const looksLikeTouchdown = ({
    cameDown,
    flatS,
    inBandS,
    last,
}: Calm): boolean =>
    cameDown &&
    (flatS >= LIMITS.steepS || (!last.position && inBandS >= LIMITS.stopS))

const proofOf = (outing: Underway, calm: Calm): MaybeLanded['proof'] => {
    const { cameDown, flatS, restS, first } = calm
    const isDown = cameDown
        ? flatS >= (first.isBarometric ? LIMITS.downS : LIMITS.surelyDownS)
        : restS >= LIMITS.surelyDownS
    if (isDown) return isAboveLaunch(outing, calm) ? 'stopped' : 'down'
    const stoppedS = cameDown ? flatS : outing.judge.looksLikeRide ? restS : 0
    return stoppedS >= LIMITS.stopS ? 'stopped' : 'none'
}

const hasLanded = ({ outing, touchdown }: MaybeLanded, calm: Calm): boolean => {
    const began = touchdown ?? calm
    const { waitS: waits, waitAboveS } = LIMITS
    const aboveS = began.cameDown
        ? waitAboveS.afterApproach
        : waitAboveS.without
    if (
        isAboveLaunch(outing, began) &&
        calm.last.t - began.first.t < aboveS * 1000
    )
        return false
    // A ride must end soon, or it would run on into the flight that follows it.
    const waitS =
        calm.cameDown || outing.judge.looksLikeRide
            ? waits.afterApproach
            : waits.without
    return (
        calm.restS >= waitS ||
        (calm.durationS >= Math.max(waitS, LIMITS.walkedS) &&
            calm.walkedM >= LIMITS.walkedM) ||
        // The barometer alone cannot tell standing from level flight, and GNSS height may never come to rest.
        calm.inBandS >= waits.without ||
        (!calm.first.isBarometric && calm.durationS >= waitAboveS.without)
    )
}

/**
 * Finds take-offs and landings, in flight and in a stored log alike.
 *
 * - `ground` turns `airborne` when a start rule is met.
 * - `airborne` turns `maybeLanded` as soon as the pilot is as slow as on foot.
 * - `maybeLanded` turns `ground` once that has lasted, or `airborne` when the
 *   pilot is under way again, in the same outing or after a stop in a new one.
 */
export class FlightDetector {
    /** Those that have ended. */
    readonly outings: Outing[] = []

    private state: State = GROUND
    /** Where the last flight ended, if that was far below its take-off. */
    private valley: Motion | null = null
    private readonly recent = new RecentMotion()

    get stateName(): State['name'] {
        return this.state.name
    }

    /** When the outing that is going on began. */
    get takeoffT(): number | null {
        const { state } = this
        if (state.name === 'ground') return null
        const previous = this.continuedBy(state.outing)
        return previous?.fromT ?? state.outing.first.t
    }

    /** In the air and known for a glider, so that only slowing down can change anything. */
    get isSurelyFlying(): boolean {
        const { state } = this
        return state.name === 'airborne' && state.outing.judge.circled
    }

    /** Takes the lowest or highest moment of a fast part of the flight, in place of all of it. */
    passOver(motion: Motion): void {
        if (this.state.name === 'airborne')
            this.follow(this.state.outing, motion)
    }

    /** Times must rise, by a second or more. */
    push(motion: Motion): DetectorEvent | null {
        const { state, recent } = this
        if (!motion.position && motion.heightM === null) return null
        const landing =
            state.name === 'maybeLanded' && this.wasSwitchedOff(state, motion)
                ? this.land(state)
                : null
        recent.push(motion)
        if (landing) return landing
        if (state.name === 'ground') return this.takeOff('takeoff')
        if (state.name === 'airborne') return this.fly(state.outing, motion)
        return this.wait(state, motion)
    }

    /** Ends the flight where a log ends: at a landing that was not yet certain, or else at the last moment. */
    end(): DetectorEvent | null {
        const { state } = this
        if (state.name === 'ground') return null
        if (state.name === 'maybeLanded') {
            const { calm, proof } = state
            const flatS = Math.max(calm?.flatS ?? 0, calm?.inBandS ?? 0)
            if (
                proof === 'down' ||
                (calm &&
                    (calm.cameDown ||
                        flatS >= Math.min(LIMITS.stopS, calm.durationS / 2)))
            )
                return this.land(state)
        }
        return this.landAt(state.outing, this.recent.last?.t ?? 0)
    }

    /** No faster than on foot just now, which may be on the ground. */
    get isSlow(): boolean {
        return !this.recent.isBrisk
    }

    private takeOff(kind: DetectorEvent['kind']): DetectorEvent | null {
        const t = this.recent.takeoffT()
        if (t !== null) this.setOff(t)
        return t === null ? null : { kind, t }
    }

    private setOff(
        t: number,
        stop?: { after: Underway; cameDown: boolean },
    ): void {
        const motions = this.recent.from(t)
        const [first] = motions
        const flown = stop && !stop.after.judge.looksLikeRide
        const isInValley =
            this.valley !== null &&
            riseM(this.valley, first) < LIMITS.aboveLaunchM
        const outing = {
            first,
            launch: flown ? stop.after.launch : first,
            lowest: first,
            highest: first,
            judge: new RideJudge(
                flown && !stop.cameDown
                    ? 'hover'
                    : !stop && isInValley
                      ? 'valley'
                      : 'anywhere',
            ),
            mayContinue: stop !== undefined,
        }
        for (const motion of motions) this.follow(outing, motion)
        this.state = { name: 'airborne', outing }
    }

    private follow(outing: Underway, motion: Motion): void {
        outing.judge.push(motion)
        if (!(riseM(outing.lowest, motion) >= 0)) outing.lowest = motion
        if (!(riseM(outing.highest, motion) <= 0)) outing.highest = motion
    }

    private fly(outing: Underway, motion: Motion): DetectorEvent | null {
        const { isBrisk, isLively } = this.recent
        if (isBrisk || isLively || motion.isAloft) {
            this.follow(outing, motion)
            return null
        }
        const state: MaybeLanded = {
            name: 'maybeLanded',
            outing,
            sinceT: motion.t,
            calm: null,
            touchdown: null,
            proof: 'none',
        }
        this.state = state
        return this.wait(state, motion)
    }

    private wait(state: MaybeLanded, motion: Motion): DetectorEvent | null {
        const { recent } = this
        const { outing, touchdown } = state
        if (touchdown && state.proof === 'down' && !motion.isAloft) {
            const relaunch = this.takeOff('relaunch')
            if (relaunch) {
                this.close(outing, touchdown.first.t)
                return relaunch
            }
        } else if (recent.isUnderWay(state.sinceT) || motion.isAloft)
            return this.goOn(state, motion)

        // Without GNSS, any change of height may be flight.
        const driftsBlind =
            !motion.position &&
            state.calm &&
            Math.abs(riseM(state.calm.first, motion)) > noiseM(motion)
        if (recent.isLively || driftsBlind || (!state.calm && recent.isBrisk)) {
            state.calm = null
            if (state.proof === 'none') this.follow(outing, motion)
            return null
        }
        const calm = (state.calm ??= new Calm(
            motion,
            recent.cameDown ||
                isAtBottom(outing, motion) ||
                touchdown?.cameDown === true,
        ))
        calm.push(motion)
        if (state.proof !== 'down') this.weigh(state, calm)
        return hasLanded(state, calm) ? this.land(state) : null
    }

    private weigh(state: MaybeLanded, calm: Calm): void {
        const proof = proofOf(state.outing, calm)
        if (proof !== 'none') state.proof = proof
        if (proof !== 'none' || looksLikeTouchdown(calm))
            state.touchdown ??= calm
        if (proof === 'down')
            this.recent.forgetBefore(calm.last.t - LIMITS.steepS * 1000)
    }

    /** What looked like a touchdown was none, or a new outing begins after it. */
    private goOn(
        { outing, touchdown, proof }: MaybeLanded,
        motion: Motion,
    ): DetectorEvent | null {
        if (!touchdown || proof === 'none') {
            this.follow(outing, motion)
            this.state = { name: 'airborne', outing }
            return null
        }
        const wasRide = outing.judge.looksLikeRide
        const t = Math.max(touchdown.first.t + 1, this.recent.movingSinceT)
        this.close(outing, touchdown.first.t)
        this.setOff(t, { after: outing, cameDown: touchdown.cameDown })
        return wasRide ? { kind: 'relaunch', t } : null
    }

    private wasSwitchedOff({ calm }: MaybeLanded, now: Motion): boolean {
        return (
            calm !== null &&
            ((calm.cameDown && calm.flatS >= LIMITS.burstS) ||
                calm.inBandS >= LIMITS.steepS) &&
            now.t - calm.last.t > LIMITS.switchedOffS * 1000
        )
    }

    private land({ outing, touchdown, calm }: MaybeLanded): DetectorEvent {
        return this.landAt(outing, (touchdown ?? calm)?.first.t ?? 0)
    }

    private landAt(outing: Underway, atT: number): DetectorEvent {
        const t = Math.max(atT, outing.first.t)
        this.close(outing, t)
        this.recent.forgetBefore(this.recent.last?.t ?? t)
        this.state = GROUND
        return { kind: 'landing', t }
    }

    private continuedBy({ mayContinue, judge }: Underway): Outing | undefined {
        const previous = this.outings[this.outings.length - 1]
        return mayContinue && previous.looksLikeRide === judge.looksLikeRide
            ? previous
            : undefined
    }

    private close(outing: Underway, toT: number): void {
        const previous = this.continuedBy(outing)
        const { looksLikeRide } = outing.judge
        if (!looksLikeRide)
            this.valley =
                riseM(outing.lowest, outing.launch) > LIMITS.valleyM
                    ? outing.lowest
                    : null
        if (previous) previous.toT = toT
        else this.outings.push({ fromT: outing.first.t, toT, looksLikeRide })
    }
}
