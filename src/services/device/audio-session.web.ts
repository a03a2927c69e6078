export const prepareAudioSession = (): void => {}

/** A browser lets sound start only from a touch or a key. */
export const onChanceOfSound = (listener: () => void): void => {
    for (const gesture of ['pointerup', 'keydown'])
        window.addEventListener(gesture, listener, { capture: true })
}

export const claimAudioSession = async (): Promise<boolean> =>
    navigator.userActivation.hasBeenActive

export const NO_SOUND_ADVICE =
    'The browser plays no sound until the page has been touched.'
