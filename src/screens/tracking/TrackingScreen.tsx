import FollowForm from '@vario/components/organisms/live/FollowForm'
import FollowedPilots from '@vario/components/organisms/live/FollowedPilots'
import Page from '@vario/components/atoms/Page'
import React from 'react'
import { useFollowedPilots } from '@vario/hooks/reads/live'
import { useNow } from '@vario/hooks/use-now'
import { useOnScreen } from '@vario/hooks/use-on-screen'

const TrackingScreen: React.FC = () => {
    const onScreen = useOnScreen()
    const pilots = useFollowedPilots(onScreen)
    const now = useNow(onScreen && pilots.length > 0)
    return (
        <Page scroll={false}>
            <FollowedPilots
                pilots={pilots}
                now={now}
                isSeen={onScreen}
                form={<FollowForm />}
            />
        </Page>
    )
}

export default TrackingScreen
