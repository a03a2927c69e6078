import ActionButton from '@vario/components/atoms/ActionButton'
import { MOST_TOGETHER } from '@vario/utils/pilot-colors'
import Page from '@vario/components/atoms/Page'
import PartyViewer from '@vario/components/organisms/together/PartyViewer'
import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import type { RootRoutes } from '@vario/types/navigation'
import { messageOf } from '@vario/utils/errors'
import { useParty } from '@vario/hooks/together/use-party'
import { type RouteProp, useRoute } from '@react-navigation/native'

const TogetherScreen: React.FC = () => {
    const { flightIds } = useRoute<RouteProp<RootRoutes, 'Together'>>().params
    const {
        data: party,
        error,
        refetch,
    } = useParty(flightIds.split(',', MOST_TOGETHER))
    if (error)
        return (
            <Placard
                state="error"
                message={`The flights could not be opened. ${messageOf(error)}`}>
                <ActionButton label="Try again" onPress={refetch} />
            </Placard>
        )
    return party ? (
        <Page scroll={false}>
            <PartyViewer key={flightIds} party={party} />
        </Page>
    ) : (
        <Placard state="loading" message="Reading the tracks…" />
    )
}

export default TogetherScreen
