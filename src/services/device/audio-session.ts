import { AudioManager } from 'react-native-audio-api'

/**
 * Sound plays with the ring switch off and the screen locked, beside a radio or music app. Interruptions are not
 * observed: on Android that takes the focus from other apps, and on iOS it turns off the library's own recovery.
 */
export const prepareAudioSession = (): void => {
    AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: ['mixWithOthers'],
    })
}

/** A headset was connected or removed. */
export const onChanceOfSound = (listener: () => void): void => {
    AudioManager.addSystemEventListener('routeChange', listener)
}

/** False while the system refuses, as it does during a call. */
export const claimAudioSession = (): Promise<boolean> =>
    AudioManager.setAudioSessionActivity(true).then(
        () => true,
        () => false,
    )

export const NO_SOUND_ADVICE =
    'A call or another app holds the sound. The tone returns by itself when that ends.'
