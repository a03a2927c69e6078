import type { Base } from '@vario/services/data/base'
import { BeepPlanner } from '@vario/engine/tone/beep-planner'
import type { Part } from '@vario/services/core/guard'
import type { ToneEngine } from '@vario/types/sound'
import { observable } from '@vario/services/core/observable'

export interface Output {
    engine: ToneEngine
    planner: BeepPlanner
}

/** Opening the audio output takes a phone some milliseconds, so a failure is not retried at 50 Hz. */
const RETRY_MS = 5000

/** The app's one audio output, which the tone and the cues share. */
export class Speaker implements Part {
    readonly name = 'The sound'
    readonly isVital = true
    /** The Mute button. It is not stored: a vario that starts muted would be taken for still air. */
    readonly muted = observable(false)
    private output: Output | null = null
    private failedMs = -Infinity

    constructor(private readonly base: Base) {}

    /** A failure of the sound never reaches the caller, who may have a banner still to raise. */
    use<Result>(play: (output: Output) => Result): Result | null {
        if (!this.output && performance.now() - this.failedMs < RETRY_MS)
            return null
        try {
            if (!this.output) {
                const engine = this.base.devices.openToneEngine()
                this.output = { engine, planner: new BeepPlanner(engine.voice) }
            }
            return play(this.output)
        } catch (error) {
            this.failedMs = performance.now()
            this.base.guard.fail(this, error)
            return null
        }
    }
}
