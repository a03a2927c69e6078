import { RAD } from '@vario/engine/geo/sphere'
import type { Random } from '@vario/engine/simulator/random'

export const STAGES = ['glide', 'thermal', 'manoeuvres', 'after'] as const
export type Stage = (typeof STAGES)[number] | 'launch'

/** What the pilot asks of the wing, and what the air does. */
export interface Command {
    bank: number
    /** The speed at which the wing would carry 1 g, as a share of trim speed. */
    speed: number
    /** Drag as a multiple of that in a glide. */
    drag: number
    liftMs: number
    /** Gusts as a multiple of those in a glide. */
    roughness: number
}

export interface Manoeuvre {
    stage: Stage
    durationS: number
    at(inS: number): Partial<Command>
}

export const AT_TRIM: Command = {
    bank: 0,
    speed: 1,
    drag: 1,
    liftMs: 0,
    roughness: 1,
}

const wave = (inS: number, periodS: number): number =>
    Math.sin((2 * Math.PI * inS) / periodS)

/** Eleven minutes or so: launch, glide, two thermals, wingovers, a spiral of about 3 g, and the glide after it. */
export const drawProgramme = (random: Random): Manoeuvre[] => {
    const between = random.between.bind(random)
    const side = (): number => Math.sign(between(-1, 1))

    const glide = (stage: Stage, durationS: number): Manoeuvre => {
        const [bar, barS] = [between(0, 0.25), between(30, 70)]
        const [weave, weaveS] = [between(0, 8) * RAD, between(15, 40)]
        return {
            stage,
            durationS,
            at: inS => ({
                speed: wave(inS, barS) < -0.3 ? 1 + bar : 1,
                bank: weave * wave(inS, weaveS),
            }),
        }
    }
    const thermal = (): Manoeuvre => {
        const bank = side() * between(20, 42) * RAD
        const [change, changeS] = [between(0.1, 0.4), between(12, 35)]
        const [liftMs, offCentre] = [between(2, 5), between(0.1, 0.5)]
        const [turnS, roughness] = [between(13, 22), between(1.5, 2.5)]
        return {
            stage: 'thermal',
            durationS: between(80, 120),
            at: inS => ({
                bank: inS < 4 ? 0 : bank * (1 + change * wave(inS, changeS)),
                speed: 0.95,
                liftMs: liftMs * (1 + offCentre * wave(inS, turnS)),
                roughness,
            }),
        }
    }
    const [wingover, wingoverS] = [between(45, 70) * RAD, between(6, 10)]
    const spiral = side() * between(72, 77) * RAD
    const exitS = between(2, 6)

    return [
        { stage: 'launch', durationS: 30, at: () => ({}) },
        glide('glide', between(100, 140)),
        thermal(),
        glide('thermal', between(10, 30)),
        thermal(),
        glide('glide', 40),
        {
            stage: 'manoeuvres',
            durationS: 4 * wingoverS,
            at: inS => ({
                bank:
                    wingover *
                    Math.min(1, inS / wingoverS) *
                    wave(inS, wingoverS),
            }),
        },
        glide('manoeuvres', 10),
        {
            stage: 'manoeuvres',
            durationS: between(15, 25),
            at: inS => {
                const depth = Math.min(1, inS / 5)
                return { bank: spiral * depth, drag: 1 + depth }
            },
        },
        {
            stage: 'manoeuvres',
            durationS: exitS + 6,
            at: inS => {
                const depth = Math.max(0, 1 - inS / exitS)
                return { bank: spiral * depth, drag: 1 + depth }
            },
        },
        glide('after', 120),
    ]
}
