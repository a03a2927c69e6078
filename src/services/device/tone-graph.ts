import { LEAD_S } from '@vario/engine/tone/beep-planner'
import type { AudioContext, AudioParam, GainNode } from 'react-native-audio-api'
import type { Note, Voice } from '@vario/types/sound'

/** The time constant of a beep's edges: crisp, and slow enough not to click. */
const EDGE_S = 0.002
/** Smooths the steps of pitch that 50 samples a second would make. */
const GLIDE_S = 0.008
/** A rounded square wave. A phone's speaker gives next to nothing below 400 Hz, so the sink tone needs overtones. */
const OVERTONES = [0, 1, 0, 0.25, 0, 0.08]
/** The vario tone's share of full scale while a cue plays; the cue has the rest, so the two never clip. */
const DUCKED = 0.2
const CUE_GAP_S = 0.25
/** A little under full scale, since resampling overshoots. */
const HEADROOM = 0.95

/**
 * The audio nodes of one context. Every change of level is a `setTargetAtTime`, which starts from whatever the level
 * then is, so a plan can be cut off anywhere without a click.
 */
export class ToneGraph implements Voice {
    private readonly frequency: AudioParam
    private readonly envelope: AudioParam
    private readonly ducking: GainNode
    private cuesEndS = 0

    constructor(readonly context: AudioContext) {
        const oscillator = context.createOscillator()
        oscillator.setPeriodicWave(
            context.createPeriodicWave(
                new Float32Array(OVERTONES.length),
                Float32Array.from(OVERTONES),
            ),
        )
        const envelope = this.gainAt(0)
        this.ducking = this.gainAt(HEADROOM)
        oscillator.connect(envelope)
        envelope.connect(this.ducking)
        this.ducking.connect(context.destination)
        this.frequency = oscillator.frequency
        // The phone's queue starts its first event at once, whatever its time.
        this.frequency.setValueAtTime(440, 0)
        this.envelope = envelope.gain
        oscillator.start(0)
    }

    cancelFrom(atS: number): void {
        this.envelope.cancelScheduledValues(atS)
    }

    level(level: number, atS: number): void {
        this.envelope.setTargetAtTime(level, atS, EDGE_S)
    }

    pitch(freqHz: number, atS: number, glide: boolean): void {
        this.frequency.cancelScheduledValues(atS)
        if (glide) this.frequency.setTargetAtTime(freqHz, atS, GLIDE_S)
        else this.frequency.setValueAtTime(freqHz, atS)
    }

    /** Returns when the notes will end. */
    playNotes(notes: readonly Note[], level: number): number {
        const nowS = this.context.currentTime + LEAD_S
        const startS = Math.max(nowS, this.cuesEndS) + 5 * EDGE_S
        const oscillator = this.context.createOscillator()
        oscillator.type = 'sawtooth'
        const envelope = this.gainAt(0)
        oscillator.connect(envelope)
        envelope.connect(this.context.destination)

        let atS = startS
        for (const [freqHz, lengthMs, restMs] of notes) {
            oscillator.frequency.setValueAtTime(freqHz, atS)
            envelope.gain.setTargetAtTime(
                level * (HEADROOM - DUCKED),
                atS,
                EDGE_S,
            )
            envelope.gain.setTargetAtTime(
                0,
                atS + lengthMs / 1000 - 2 * EDGE_S,
                EDGE_S,
            )
            atS += (lengthMs + restMs) / 1000
        }
        oscillator.start(startS)
        oscillator.stop(atS + 10 * EDGE_S)

        const { gain } = this.ducking
        gain.cancelScheduledValues(nowS)
        gain.setTargetAtTime(DUCKED, nowS, EDGE_S)
        gain.setTargetAtTime(HEADROOM, atS + 5 * EDGE_S, GLIDE_S)
        this.cuesEndS = atS + CUE_GAP_S
        return atS
    }

    private gainAt(level: number): GainNode {
        const node = this.context.createGain()
        node.gain.setValueAtTime(level, 0)
        return node
    }
}
