import CockpitButton from '@vario/components/atoms/CockpitButton'
import type { LiveState } from '@vario/types/live'
import React from 'react'
import type { Tone } from '@vario/theme'
import { useLiveSession } from '@vario/hooks/reads/live'
import { useSwitchLiveTracking } from '@vario/hooks/live-actions/use-switch-live-tracking'
import { liveSpokenText, liveText } from '@vario/utils/live-text'

const LOOKS: Record<LiveState, { icon: string; fill?: Tone }> = {
    off: { icon: 'access-point-off' },
    starting: { icon: 'access-point', fill: 'caution' },
    noFix: { icon: 'crosshairs-question', fill: 'caution' },
    offline: { icon: 'cloud-off-outline', fill: 'caution' },
    failing: { icon: 'cloud-off-outline', fill: 'caution' },
    live: { icon: 'access-point', fill: 'lift' },
}

/** It is green only while others can see where the pilot is. */
const LiveTrackButton: React.FC = () => {
    const session = useLiveSession()
    const { mutate: turn } = useSwitchLiveTracking()
    return (
        <CockpitButton
            {...LOOKS[session.state]}
            label={liveText(session)}
            spokenLabel={liveSpokenText(session)}
            onPress={() => turn(session.state === 'off')}
        />
    )
}

export default LiveTrackButton
