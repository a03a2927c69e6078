import type { LatLon } from '@vario/types/geo'
import { msOf } from '@vario/engine/geo/speed'
import type { FlightScript, Phase } from './script'
import { RAD, wrap180 } from '@vario/engine/geo/sphere'
import { Random, Wander } from './random'
import { eastOf, northOf, shift } from '@vario/engine/geo/local-plane'

const SINK_MS = -1.1
const AIRSPEED_MS = 10.5
const TURN_S = 20
const RAMP_S = 1
/** The run-up, and the flare. */
const LAUNCH_S = 3
/** Rolling into a turn, and the wing's answer to rising air. */
const RESPONSE_S = 0.7
const MAX_STEER_DEG_S = 15
/** A glide that the wind forbids, or a thermal too weak for its top, must still end. */
const OPEN_PHASE_LIMIT_S = 7200

type PhaseOf<Kind> = Extract<Phase, { kind: Kind }>

/** The true path of a scripted flight, a step at a time. Accelerations are those of the last step. */
export class Motion implements LatLon {
    readonly stepS: number
    timeS = 0
    lat: number
    lon: number
    altitudeM: number
    climbMs = 0
    eastMs = 0
    northMs = 0
    upAccel = 0
    eastAccel = 0
    northAccel = 0
    headingDeg: number
    /** The core of the thermal being flown. */
    core: LatLon | null = null
    /** When each phase so far began. */
    readonly phaseStartsS = [0]

    private steps = 0
    private turnDegS = 0
    /** 0 on the ground, 1 in the air. */
    private aloft: number
    private groundMs = 0
    private entryClimbMs = 0
    private gusts: Wander | null = null
    private readonly random: Random
    private readonly airspeedMs: number
    private readonly windEastMs: number
    private readonly windNorthMs: number

    constructor(private readonly script: FlightScript) {
        const { start, phases, wind = { dirDeg: 0, speedKmh: 0 } } = script
        this.stepS = 1 / (script.motionHz ?? 10)
        this.random = new Random(script.seed)
        this.airspeedMs = script.airspeedMs ?? AIRSPEED_MS
        this.windEastMs = -msOf(wind.speedKmh) * Math.sin(wind.dirDeg * RAD)
        this.windNorthMs = -msOf(wind.speedKmh) * Math.cos(wind.dirDeg * RAD)
        this.lat = start.lat
        this.lon = start.lon
        this.altitudeM = start.altitudeM
        this.headingDeg = start.headingDeg ?? 0
        const first = phases[0]
        this.aloft = first.kind === 'ground' ? 0 : 1
        this.climbMs = this.entryClimbMs =
            ('climbMs' in first ? first.climbMs : undefined) ??
            this.aloft * SINK_MS
        if (first.kind === 'circle')
            this.turnDegS = 360 / (first.turnS ?? TURN_S)
        this.setVelocity()
    }

    get finished(): boolean {
        return this.phaseStartsS.length > this.script.phases.length
    }

    /** After the last phase, the motion goes on unchanged. */
    step(): void {
        const { stepS, eastMs, northMs, climbMs } = this
        const phase = this.script.phases[this.phaseStartsS.length - 1]
        this.timeS = ++this.steps * stepS
        const inS = this.timeS - this.phaseStartsS[this.phaseStartsS.length - 1]
        const ended =
            phase !== undefined &&
            this.fly(phase, inS, inS + stepS / 2 >= durationOf(phase))

        this.headingDeg += this.turnDegS * stepS
        this.setVelocity()
        this.eastAccel = (this.eastMs - eastMs) / stepS
        this.northAccel = (this.northMs - northMs) / stepS
        this.upAccel = (this.climbMs - climbMs) / stepS
        this.altitudeM += ((climbMs + this.climbMs) / 2) * stepS
        shift(
            this,
            ((eastMs + this.eastMs) / 2) * stepS,
            ((northMs + this.northMs) / 2) * stepS,
        )
        if (this.core)
            shift(this.core, this.windEastMs * stepS, this.windNorthMs * stepS)

        if (ended) {
            this.phaseStartsS.push(this.timeS)
            this.entryClimbMs = this.climbMs
            this.core = this.gusts = null
        }
    }

    /** Sets turn and climb for this step, and tells whether the phase is over. */
    private fly(phase: Phase, inS: number, timeUp: boolean): boolean {
        const change = this.stepS / LAUNCH_S
        this.aloft =
            phase.kind === 'ground'
                ? Math.max(0, this.aloft - change)
                : Math.min(1, this.aloft + change)
        switch (phase.kind) {
            case 'ground':
                this.groundMs += ((phase.speedMs ?? 0) - this.groundMs) * change
                this.steer(phase.headingDeg)
                this.rampClimb(phase.climbMs ?? 0, inS)
                return timeUp
            case 'straight':
                this.steer(phase.headingDeg)
                this.rampClimb(phase.climbMs ?? SINK_MS, inS)
                return timeUp
            case 'circle':
                this.turn(360 / (phase.turnS ?? TURN_S))
                this.rampClimb(phase.climbMs ?? SINK_MS, inS)
                return timeUp
            case 'glide':
                return this.glide(phase) || timeUp
            case 'thermal':
                return this.thermal(phase, inS) || timeUp
        }
    }

    private glide({ to, arriveM }: PhaseOf<'glide'>): boolean {
        const east = eastOf(this, to)
        const north = northOf(this, to)
        const rangeM = Math.hypot(east, north)
        const crossMs =
            (this.windEastMs * north - this.windNorthMs * east) / (rangeM || 1)
        const crab = Math.asin(clamp(crossMs / this.airspeedMs, 1))
        this.steer((Math.atan2(east, north) - crab) / RAD)
        const speedMs = Math.hypot(this.eastMs, this.northMs)
        // What the flare still covers, so that a landing stops on its spot.
        const leftM = rangeM - (speedMs * LAUNCH_S) / 2
        if (arriveM === undefined) this.followClimb(SINK_MS)
        else if (leftM > 2 * speedMs) {
            const leftS = leftM / speedMs + RAMP_S / 2
            this.followClimb(clamp((arriveM - this.altitudeM) / leftS, 4))
        }
        return leftM <= 0
    }

    private thermal(phase: PhaseOf<'thermal'>, inS: number): boolean {
        const { turnS = TURN_S, strengthMs = 4, radiusM = 80 } = phase
        const { offsetM = 20, approachS = 0 } = phase
        const core = (this.core ??= this.placeCore(turnS, offsetM, approachS))
        this.gusts ??= new Wander(
            this.random,
            phase.gustMs ?? 0.3,
            1.5,
            this.stepS,
        )
        const away = Math.hypot(eastOf(this, core), northOf(this, core))
        const liftMs = strengthMs * Math.exp(-((away / radiusM) ** 2))
        this.turn(inS > approachS ? 360 / turnS : 0)
        this.followClimb(SINK_MS + liftMs + this.gusts.next())
        return this.altitudeM >= (phase.topM ?? Infinity)
    }

    private placeCore(
        turnS: number,
        offsetM: number,
        approachS: number,
    ): LatLon {
        const rightM = (this.airspeedMs * turnS) / (2 * Math.PI)
        const aheadM = this.airspeedMs * (RESPONSE_S + approachS)
        const sin = Math.sin(this.headingDeg * RAD)
        const cos = Math.cos(this.headingDeg * RAD)
        const side = this.random.between(0, 2 * Math.PI)
        const core = { lat: this.lat, lon: this.lon }
        shift(
            core,
            aheadM * sin + rightM * cos + offsetM * Math.sin(side),
            aheadM * cos - rightM * sin + offsetM * Math.cos(side),
        )
        return core
    }

    private steer(headingDeg = this.headingDeg): void {
        const offDeg = wrap180(headingDeg - this.headingDeg)
        this.turn(clamp(offDeg / (4 * RESPONSE_S), MAX_STEER_DEG_S))
    }

    private turn(degS: number): void {
        this.turnDegS += ((degS - this.turnDegS) * this.stepS) / RESPONSE_S
    }

    private followClimb(climbMs: number): void {
        this.climbMs += ((climbMs - this.climbMs) * this.stepS) / RESPONSE_S
    }

    private rampClimb(climbMs: number, inS: number): void {
        const part = (1 - Math.cos(Math.PI * Math.min(1, inS / RAMP_S))) / 2
        this.climbMs = this.entryClimbMs + (climbMs - this.entryClimbMs) * part
    }

    private setVelocity(): void {
        const { aloft } = this
        const speedMs = aloft * this.airspeedMs + (1 - aloft) * this.groundMs
        const heading = this.headingDeg * RAD
        this.eastMs = speedMs * Math.sin(heading) + aloft * this.windEastMs
        this.northMs = speedMs * Math.cos(heading) + aloft * this.windNorthMs
    }
}

const clamp = (value: number, limit: number): number =>
    Math.max(-limit, Math.min(limit, value))

const durationOf = (phase: Phase): number =>
    (phase.kind === 'glide' ? undefined : phase.durationS) ?? OPEN_PHASE_LIMIT_S
