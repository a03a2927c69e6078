import ActionButton from '@vario/components/atoms/ActionButton'
import FollowForm from '@vario/components/organisms/live/FollowForm'
import FollowedPilots from '@vario/components/organisms/live/FollowedPilots'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useNow } from '@vario/hooks/use-now'
import { useOnScreen } from '@vario/hooks/use-on-screen'
import { useFollowedPilots, useServerUrl } from '@vario/hooks/reads/live'

const TrackingScreen: React.FC = () => {
    const navigation = useAppNavigation()
    const onScreen = useOnScreen()
    const pilots = useFollowedPilots(onScreen)
    const now = useNow(onScreen && pilots.length > 0)
    const hasServer = useServerUrl() !== null

    const openSettings = () =>
        navigation.navigate('SettingsTab', {
            screen: 'LiveTracking',
            initial: false,
        })

    return hasServer ? (
        <Page scroll={false}>
            <FollowedPilots pilots={pilots} now={now} form={<FollowForm />} />
        </Page>
    ) : (
        <Page>
            <Placard
                icon="server-network"
                message="To follow other pilots, enter the address of the tracking server that they use.">
                <ActionButton label="Set the server" onPress={openSettings} />
            </Placard>
        </Page>
    )
}

export default TrackingScreen
