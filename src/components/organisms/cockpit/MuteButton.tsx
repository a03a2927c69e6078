import CockpitButton from '@vario/components/atoms/CockpitButton'
import React from 'react'
import { useMute } from '@vario/hooks/sound-actions/use-mute'
import { QUIET_LABELS, useQuiet } from '@vario/hooks/sound-actions/use-quiet'

/** Whatever keeps the tone silent shows here, and one press brings it back. */
const MuteButton: React.FC = () => {
    const [muted, setMuted] = useMute()
    const [quiet, release] = useQuiet()
    if (!muted && !quiet)
        return (
            <CockpitButton
                icon="volume-high"
                label="Mute"
                onPress={() => setMuted(true)}
            />
        )
    return (
        <CockpitButton
            icon="volume-off"
            label={quiet ? QUIET_LABELS[quiet].short : 'Unmute'}
            spokenLabel={
                quiet ? `${QUIET_LABELS[quiet].full}. Unmute` : 'Unmute'
            }
            fill="caution"
            onPress={() => {
                setMuted(false)
                release()
            }}
        />
    )
}

export default MuteButton
