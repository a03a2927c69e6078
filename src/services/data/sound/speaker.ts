import { BeepPlanner } from '@vario/engine/tone/beep-planner'
import type { ToneEngine } from '@vario/types/sound'
import { openToneEngine } from '@vario/services/device/tone-engine'
import { reportError } from '@vario/services/device/crash-reports'

export interface Speaker {
    engine: ToneEngine
    planner: BeepPlanner
}

/** Opening the audio output takes a phone some milliseconds, so a failure is not retried at 50 Hz. */
const RETRY_MS = 5000

let speaker: Speaker | null = null
let failedMs = -Infinity

/** Runs `play` on the app's one speaker. A failure of the sound never reaches the caller, who may be the flight computer. */
export const withSpeaker = <Result>(
    play: (speaker: Speaker) => Result,
): Result | null => {
    if (!speaker && performance.now() - failedMs < RETRY_MS) return null
    try {
        if (!speaker) {
            const engine = openToneEngine()
            speaker = { engine, planner: new BeepPlanner(engine.voice) }
        }
        return play(speaker)
    } catch (error) {
        if (performance.now() - failedMs >= RETRY_MS) {
            failedMs = performance.now()
            reportError(error)
        }
        return null
    }
}
