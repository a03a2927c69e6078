import { CUE_NOTES } from '@vario/engine/tone/cue-notes'
import type { Cue } from '@vario/types/notices'
import { levelOfVolume } from '@vario/engine/tone/beep-planner'
import { muted } from './silence'
import { volumesSetting } from './settings'
import { withSpeaker } from './speaker'

const NOT_ALERTS: readonly Cue[] = ['triangleClosed']

/** When each cue ends, on the audio clock. */
const endsS = new Map<Cue, number>()

/** Plays at the general volume, after the cues before it. One that is still playing or waiting is not added again. */
export const playCue = (cue: Cue): void => {
    if (muted.get() && NOT_ALERTS.includes(cue)) return
    withSpeaker(({ engine }) => {
        engine.wake()
        if (engine.nowS < (endsS.get(cue) ?? 0)) return
        endsS.set(
            cue,
            engine.playNotes(
                CUE_NOTES[cue],
                levelOfVolume(volumesSetting.get().generalVol),
            ),
        )
    })
}
