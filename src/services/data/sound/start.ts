import { NO_SOUND_ADVICE } from '@vario/services/device/audio-session'
import { computer } from '@vario/services/data/cockpit/computer'
import { muted } from './silence'
import { setPreflightItem } from '@vario/services/data/cockpit/notices'
import { soundClimb } from './vario-tone'
import { switchedOff } from '@vario/services/data/cockpit/source'
import { volumesSetting } from './settings'
import { type Speaker, withSpeaker } from './speaker'

const reviewVolumes = (): void => {
    const { varioVol, generalVol } = volumesSetting.get()
    setPreflightItem(
        'vario-silent',
        varioVol === 0
            ? {
                  label: 'Vario volume 0',
                  detail: 'The vario makes no sound. Raise its volume in Settings, under Sound.',
              }
            : muted.get()
              ? {
                    label: 'Muted',
                    detail: 'The vario tone is off, and alerts still sound. Tap Unmute to hear it.',
                }
              : null,
    )
    setPreflightItem(
        'alerts-silent',
        generalVol === 0
            ? {
                  label: 'Alert volume 0',
                  detail: 'Alerts make no sound. Raise the general volume in Settings, under Sound.',
              }
            : null,
    )
}

const watchEngine = ({ engine }: Speaker): boolean => engine.watch()

export const startSound = async (): Promise<void> => {
    let wasRunning = true
    computer.on('vario', (_clockS, climbMs) => soundClimb(climbMs))
    computer.on('reset', () => soundClimb(null))
    computer.on('tick', () => {
        const running = withSpeaker(watchEngine) ?? false
        if (running === wasRunning) return
        wasRunning = running
        setPreflightItem(
            'no-sound',
            running ? null : { label: 'No sound', detail: NO_SOUND_ADVICE },
        )
    })
    switchedOff.watch(off =>
        withSpeaker(({ engine }) => (off ? engine.sleep() : engine.wake())),
    )
    muted.watch(reviewVolumes)
    volumesSetting.watch(reviewVolumes)
    reviewVolumes()
}
