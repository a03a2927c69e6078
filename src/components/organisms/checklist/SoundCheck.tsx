import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import { useSoundProfiles } from '@vario/hooks/sound-actions/use-sound-profiles'
import { useToneTest } from '@vario/hooks/sound-actions/use-tone-test'
import React, { useEffect } from 'react'

interface SoundCheckProps {
    onHeard: () => void
    onOpenSound: () => void
    /** Called whenever the dialog should close: before the others too. */
    onClose: () => void
}

/** This far above the pilot's lift threshold. */
const CLIMB_MS = 2

/** Beeps for as long as it is open. */
const SoundCheck: React.FC<SoundCheckProps> = ({
    onHeard,
    onOpenSound,
    onClose,
}) => {
    const { active } = useSoundProfiles()
    const [, setPlaying] = useToneTest(active, active.liftMs + CLIMB_MS)
    useEffect(() => setPlaying(true), [setPlaying])
    const closeAnd = (action: () => void) => (): void => {
        onClose()
        action()
    }
    return (
        <Popup
            visible
            title="Do you hear the beeps?"
            onClose={onClose}
            actions={
                <>
                    <ActionButton
                        kind="plain"
                        label="Sound settings"
                        onPress={closeAnd(onOpenSound)}
                    />
                    <ActionButton
                        label="I hear them"
                        onPress={closeAnd(onHeard)}
                    />
                </>
            }>
            <Copy>
                This is a good thermal. Turn the phone’s media volume up: wind
                in flight is far louder than a room.
            </Copy>
        </Popup>
    )
}

export default SoundCheck
