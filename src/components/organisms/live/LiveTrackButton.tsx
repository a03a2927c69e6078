import CockpitButton from '@vario/components/atoms/CockpitButton'
import React from 'react'
import { useLiveSession } from '@vario/hooks/reads/live'
import { useSwitchLiveTracking } from '@vario/hooks/live-actions/use-switch-live-tracking'

const LiveTrackButton: React.FC = () => {
    const { active, problem, pendingCount } = useLiveSession()
    const { mutate: turn } = useSwitchLiveTracking()

    if (!active) {
        return (
            <CockpitButton
                icon="access-point-off"
                label="Live off"
                spokenLabel="Live track off"
                onPress={() => turn(true)}
            />
        )
    }
    // It must not look as if others can see the pilot while nothing gets through.
    const queued = problem && `${pendingCount} queued`
    return (
        <CockpitButton
            icon={queued ? 'cloud-off-outline' : 'access-point'}
            label={queued ?? 'Live on'}
            spokenLabel={queued ? `Live track on, ${queued}` : 'Live track on'}
            fill={queued ? 'caution' : 'lift'}
            onPress={() => turn(false)}
        />
    )
}

export default LiveTrackButton
