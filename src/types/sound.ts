export interface Tone {
    freqHz: number
    cycleMs: number
    dutyPct: number
}

export interface TonePoint extends Tone {
    climbMs: number
}

/** In m/s, with sink < pre-lift < lift. */
export interface Thresholds {
    liftMs: number
    preLiftMs: number
    sinkMs: number
}

export interface ToneRule extends Thresholds {
    /** At least two, by rising climb rate. */
    points: TonePoint[]
}

export interface SoundProfile extends ToneRule {
    id: string
    name: string
    preset: boolean
}

/** Without an id, it is a new profile. */
export interface ProfileDraft extends ToneRule {
    id?: string
    name: string
}

/** Each from 0 to 100. */
export interface Volumes {
    varioVol: number
    generalVol: number
}

export type ToneZone = 'lift' | 'preLift' | 'silence' | 'sink'

export type ToneFormat = 'xctracer' | 'skydrop'

/** An oscillator behind a gain. Times are seconds on the audio clock. */
export interface Voice {
    /** Drops every change of level that is scheduled from then on. */
    cancelFrom(atS: number): void
    /** From 0 to 1. */
    level(level: number, atS: number): void
    pitch(freqHz: number, atS: number, glide: boolean): void
}

/** A note of a cue, and the rest after it. */
export type Note = readonly [freqHz: number, lengthMs: number, restMs: number]

export interface ToneEngine {
    readonly voice: Voice
    /** The audio clock. It only goes forward, and stands still while sound is interrupted. */
    readonly nowS: number
    /** Plays after the notes that are already waiting, over a lowered vario tone. Returns when they will end. */
    playNotes(notes: readonly Note[], level: number): number
    /** Call it often: it brings the sound back when it has stopped. Returns whether sound is running. */
    watch(): boolean
    /** Lets go of the audio output, which costs battery even in silence, until `wake`. */
    sleep(): void
    wake(): void
}

/** When the tone waits for the take-off. */
export type SilentWhen = 'never' | 'inBackupMode' | 'always'
