import FailurePlacard from '@vario/components/molecules/common/FailurePlacard'
import GlobeViewer from '@vario/components/organisms/globe/GlobeViewer'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import type { RootRoutes } from '@vario/types/navigation'
import { ShownFlightContext } from '@vario/context/shown-flight-context'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useFlightReview } from '@vario/hooks/book-queries/use-flight-review'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import React, { useLayoutEffect } from 'react'
import { type RouteProp, useRoute } from '@react-navigation/native'
import { dayText, placeName } from '@vario/utils/flight-text'

const GlobeScreen: React.FC = () => {
    const { flightId } = useRoute<RouteProp<RootRoutes, 'Globe'>>().params
    const navigation = useAppNavigation()
    const flight = useFlights().flights?.find(each => each.id === flightId)
    const { data: review, error, refetch } = useFlightReview(flightId)
    const title = flight && (placeName(flight) || dayText(flight))

    useLayoutEffect(() => {
        if (!title) return
        navigation.setOptions({
            title,
            headerRight: () => (
                <GlyphButton
                    icon="account-multiple-plus-outline"
                    label="Fly again together"
                    onPress={() =>
                        navigation.navigate('ChooseFlights', { flightId })
                    }
                />
            ),
        })
    }, [navigation, title, flightId])

    if (!review)
        return error ? (
            <FailurePlacard
                what="The track could not be read."
                error={error}
                onRetry={refetch}
            />
        ) : (
            <Placard state="loading" message="Reading the track…" />
        )
    if (review.profile.t.length < 2)
        return (
            <Placard
                icon="map-marker-off-outline"
                message="This log has no track to show."
            />
        )
    return (
        <Page scroll={false}>
            <ShownFlightContext value={review.flight}>
                <GlobeViewer key={flightId} {...{ flightId, review }} />
            </ShownFlightContext>
        </Page>
    )
}

export default GlobeScreen
