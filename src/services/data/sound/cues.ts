import type { Base } from '@vario/services/data/base'
import { CUE_NOTES } from '@vario/engine/tone/cue-notes'
import type { Cue } from '@vario/types/notices'
import type { Speaker } from './speaker'
import { levelOfVolume } from '@vario/engine/tone/beep-planner'

const NOT_ALERTS: readonly Cue[] = ['triangleClosed', 'turnpoint']

/** The short sounds that are not the vario tone. */
export class Cues {
    /** When each cue ends, on the audio clock. */
    private readonly endsS = new Map<Cue, number>()

    constructor(
        private readonly base: Base,
        private readonly speaker: Speaker,
    ) {}

    /** Plays at the general volume, after the cues before it. One that is still playing or waiting is not added again. */
    play(cue: Cue): void {
        const { speaker, endsS } = this
        if (speaker.muted.get() && NOT_ALERTS.includes(cue)) return
        const level = levelOfVolume(this.base.settings.volumes.get().generalVol)
        speaker.use(({ engine }) => {
            engine.wake()
            if (engine.nowS >= (endsS.get(cue) ?? 0))
                endsS.set(cue, engine.playNotes(CUE_NOTES[cue], level))
        })
    }
}
