import CockpitButton from '@vario/components/atoms/CockpitButton'
import React from 'react'
import { useMute } from '@vario/hooks/sound-actions/use-mute'

const MuteButton: React.FC = () => {
    const [muted, setMuted] = useMute()
    return (
        <CockpitButton
            icon={muted ? 'volume-off' : 'volume-high'}
            label={muted ? 'Unmute' : 'Mute'}
            fill={muted ? 'caution' : undefined}
            onPress={() => setMuted(!muted)}
        />
    )
}

export default MuteButton
