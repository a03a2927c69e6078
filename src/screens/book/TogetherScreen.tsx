import FailurePlacard from '@vario/components/molecules/common/FailurePlacard'
import { MOST_TOGETHER } from '@vario/utils/pilot-colors'
import Page from '@vario/components/atoms/Page'
import PartyViewer from '@vario/components/organisms/together/PartyViewer'
import Placard from '@vario/components/molecules/common/Placard'
import type { RootRoutes } from '@vario/types/navigation'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useParty } from '@vario/hooks/together/use-party'
import { whenText } from '@vario/utils/flight-text'
import React, { useLayoutEffect } from 'react'
import { type RouteProp, useRoute } from '@react-navigation/native'

const TogetherScreen: React.FC = () => {
    const { flightIds } = useRoute<RouteProp<RootRoutes, 'Together'>>().params
    const { party, error, retry } = useParty(
        flightIds.split(',', MOST_TOGETHER),
    )
    const navigation = useAppNavigation()
    // The clock is that of the first flight's take-off.
    const title = party && whenText(party[0].flight, 'D MMM YYYY')
    useLayoutEffect(() => {
        if (title) navigation.setOptions({ title })
    }, [navigation, title])

    if (error)
        return (
            <FailurePlacard
                what="The flights could not be opened."
                error={error}
                onRetry={retry}
            />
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
