import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import FlightRow from '@vario/components/molecules/book/FlightRow'
import { MOST_TOGETHER } from '@vario/utils/pilot-colors'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import type { RootRoutes } from '@vario/types/navigation'
import SearchField from '@vario/components/atoms/SearchField'
import { companyFor } from '@vario/engine/book/together'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useFlightSearch } from '@vario/hooks/book-queries/use-flight-search'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import { useParty } from '@vario/hooks/together/use-party'
import { FlatList, StyleSheet, View } from 'react-native'
import React, { useMemo, useState } from 'react'
import { type RouteProp, useRoute } from '@react-navigation/native'
import { readableList, space } from '@vario/theme'

const styles = StyleSheet.create({
    list: {
        ...readableList,
    },
    head: {
        gap: space.s,
        paddingHorizontal: space.l,
        paddingVertical: space.s,
    },
})

/** Picks the flights to fly again together. Opened from a flight, it has that one chosen, and its company first. */
const ChooseFlightsScreen: React.FC = () => {
    const firstId =
        useRoute<RouteProp<RootRoutes, 'ChooseFlights'>>().params?.flightId
    const navigation = useAppNavigation()
    const { flights } = useFlights()
    const [chosen, setChosen] = useState(firstId ? [firstId] : [])
    const offered = useMemo(
        () => companyFor(flights ?? [], firstId),
        [flights, firstId],
    )
    const { typed, setTyped, found } = useFlightSearch(offered)
    // Each track is read as it is chosen, so that five open about as fast as one.
    useParty(chosen)
    const isFull = chosen.length === MOST_TOGETHER
    const toggle = (id: string): void =>
        setChosen(
            chosen.includes(id)
                ? chosen.filter(each => each !== id)
                : [...chosen, id],
        )

    return (
        <Page
            scroll={false}
            footer={
                <ActionButton
                    icon="play"
                    label={
                        chosen.length < 2
                            ? 'Choose two or more'
                            : `Fly ${chosen.length} together`
                    }
                    disabled={chosen.length < 2}
                    onPress={() =>
                        navigation.navigate('Together', {
                            flightIds: chosen.join(),
                        })
                    }
                />
            }>
            <FlatList
                data={found}
                extraData={chosen}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <View style={styles.head}>
                        <Copy variant="caption">
                            {`Choose up to ${MOST_TOGETHER} flights. Import your friends' IGC files to find them here.`}
                        </Copy>
                        <SearchField
                            label="Search flights"
                            value={typed}
                            onChange={setTyped}
                        />
                    </View>
                }
                ListEmptyComponent={
                    flights && (
                        <Placard
                            icon="magnify"
                            message="No flight matches. Try a pilot, a site or a date."
                        />
                    )
                }
                renderItem={({ item }) => {
                    const isChosen = chosen.includes(item.id)
                    return (
                        <FlightRow
                            flight={item}
                            choice={{
                                isChosen,
                                isDisabled: isFull && !isChosen,
                                onToggle: () => toggle(item.id),
                            }}
                        />
                    )
                }}
            />
        </Page>
    )
}

export default ChooseFlightsScreen
