import type { ToneRule } from '@vario/types/sound'
import { levelOfVolume } from '@vario/engine/tone/beep-planner'
import { type Speaker, withSpeaker } from './speaker'
import { activeProfileOf, soundSetting, volumesSetting } from './settings'
import { muted, toneHeldBack } from './silence'

/** The test must be repeated this often, so the real tone returns by itself when the screen that tests is gone or asleep. */
export const TEST_REPEAT_MS = 100
const TEST_LIFETIME_S = 0.4

let rule: ToneRule | null = null
let liveClimbMs: number | null = null
let testEndS = -Infinity

soundSetting.watch(() => {
    rule = null
})

const planLive = ({ engine, planner }: Speaker): void => {
    const { nowS } = engine
    if (nowS < testEndS) return
    rule ??= activeProfileOf(soundSetting.get())
    const silent = muted.get() || toneHeldBack.get()
    planner.update(
        nowS,
        rule,
        liveClimbMs,
        silent ? 0 : levelOfVolume(volumesSetting.get().varioVol),
    )
}

export const soundClimb = (climbMs: number | null): void => {
    liveClimbMs = climbMs
    withSpeaker(planLive)
}

/** Plays a climb rate in place of the real one, muted or not, with no hysteresis. */
export const testTone = (tested: ToneRule, climbMs: number): void => {
    withSpeaker(({ engine, planner }) => {
        engine.wake()
        const { nowS } = engine
        testEndS = nowS + TEST_LIFETIME_S
        planner.update(
            nowS,
            tested,
            climbMs,
            levelOfVolume(volumesSetting.get().varioVol),
            false,
        )
    })
}

export const endToneTest = (): void => {
    testEndS = -Infinity
    soundClimb(null)
}
