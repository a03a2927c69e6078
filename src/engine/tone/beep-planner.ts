import { readCurve } from './curve'
import { toneZone } from './zone'
import type { Tone, ToneRule, ToneZone, Voice } from '@vario/types/sound'

/** The audio thread has rendered a few blocks past the clock that we read; a change must land after them. */
export const LEAD_S = 0.01
/** The tone outlasts a busy JS thread by this long, and then ends: a dead vario must not go on singing. */
export const HORIZON_S = 0.5
/** A phone's audio parameter holds 64 events, and a beep takes two. */
const MAX_BEEPS = 24
/** A steady tone is planned anew this often, well inside the horizon even of the shortest cycle. */
const REFRESH_S = 0.1
/** A little over the vario's 50 steps, so every step counts in flight and most are skipped in a fast replay. */
const PLANS_PER_S = 52
/** The audio clock moves a buffer at a time, and of all the steps in the longest buffer the newest must count. */
const MOST_SAVED_PLANS = 12
/** The ear tells pitches apart from about 0.3 %. */
const AUDIBLE_CHANGE = 0.003
/** As in XC Tracer's editor. */
export const CONTINUOUS_DUTY_PCT = 99
/** Pre-lift is a short, quiet tick, which cannot be taken for a weak climb. */
const PRE_LIFT_DUTY_PCT = 15
const ZONE_LEVEL: Record<ToneZone, number> = {
    lift: 1,
    preLift: 0.35,
    silence: 0,
    sink: 0.8,
}

/** The ear hears the square of a slider's travel as an even rise. */
export const levelOfVolume = (volume: number): number => (volume / 100) ** 2

/**
 * Turns climb rates into beeps on the audio clock. Each plan replaces the rest of the one before, and carries on its
 * place in the cycle, so pitch and rhythm change within a beep. It allocates nothing.
 */
export class BeepPlanner {
    private zone: ToneZone = 'silence'
    private readonly tone: Tone = { freqHz: 0, cycleMs: 0, dutyPct: 0 }

    private savedPlans = MOST_SAVED_PLANS
    private askedS = 0

    // The last plan.
    private startS = -Infinity
    private endS = -Infinity
    private level = 0
    private freqHz = 0
    private cycleS = 1
    private duty = 0
    /** How much of the cycle had passed at `startS`, from 0 to 1. */
    private phase = 0

    constructor(private readonly voice: Voice) {}

    /** `gain` is from 0 to 1. A null climb is silent. */
    update(
        nowS: number,
        rule: ToneRule,
        climbMs: number | null,
        gain: number,
        hysteresis = true,
    ): void {
        const zone = toneZone(rule, climbMs, hysteresis ? this.zone : 'silence')
        const level = ZONE_LEVEL[zone] * gain
        const atS = nowS + LEAD_S
        const entered = zone !== this.zone
        this.zone = zone
        if (climbMs === null || level === 0) return this.fallSilent(atS)

        const ageS = atS - this.startS
        const restart = entered || atS >= this.endS
        if (!this.mayPlan(nowS) && !restart) return

        const { tone } = this
        readCurve(rule.points, climbMs, tone)
        const cycleS = tone.cycleMs / 1000
        const dutyPct =
            zone === 'sink'
                ? 100
                : zone === 'preLift'
                  ? PRE_LIFT_DUTY_PCT
                  : tone.dutyPct
        const duty = dutyPct >= CONTINUOUS_DUTY_PCT ? 1 : dutyPct / 100
        const retuned = Math.abs(tone.freqHz / this.freqHz - 1) > AUDIBLE_CHANGE
        const reshaped =
            level !== this.level ||
            Math.abs(cycleS / this.cycleS - 1) > AUDIBLE_CHANGE ||
            Math.abs(duty - this.duty) > AUDIBLE_CHANGE
        if (!restart && !retuned && !reshaped && ageS < REFRESH_S) return

        const phaseNow = (this.phase + ageS / this.cycleS) % 1
        const sounding = atS < this.endS && phaseNow < this.duty
        if (restart || retuned) {
            this.freqHz = tone.freqHz
            this.voice.pitch(tone.freqHz, atS, sounding)
        }
        this.phase = restart ? 0 : phaseNow
        this.startS = atS
        this.level = level
        this.cycleS = cycleS
        this.duty = duty
        // A beep that has ended stays ended when the duty grows past it: sounding again would be a stutter.
        if (!restart && !sounding && duty < 1)
            this.phase = Math.max(this.phase, duty + 1e-9)
        this.schedule()
    }

    private mayPlan(nowS: number): boolean {
        const earned = Math.max(0, nowS - this.askedS) * PLANS_PER_S
        this.askedS = nowS
        this.savedPlans = Math.min(MOST_SAVED_PLANS, this.savedPlans + earned)
        if (this.savedPlans < 1) return false
        this.savedPlans--
        return true
    }

    private schedule(): void {
        const { voice, startS, cycleS, duty, level, phase } = this
        const endS =
            startS +
            (duty === 1 ? HORIZON_S : Math.min(HORIZON_S, MAX_BEEPS * cycleS))
        voice.cancelFrom(startS)
        voice.level(phase < duty ? level : 0, startS)
        if (duty > 0 && duty < 1) {
            for (let onS = startS - phase * cycleS; onS < endS; onS += cycleS) {
                const offS = onS + duty * cycleS
                if (onS > startS) voice.level(level, onS)
                if (offS > startS && offS < endS) voice.level(0, offS)
            }
        }
        voice.level(0, endS)
        this.endS = endS
    }

    private fallSilent(atS: number): void {
        if (atS >= this.endS) return
        this.voice.cancelFrom(atS)
        this.voice.level(0, atS)
        this.endS = -Infinity
    }
}
