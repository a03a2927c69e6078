import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import FlightMarks from './FlightMarks'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import TrackThumbnail from '@vario/components/atoms/TrackThumbnail'
import dayjs from 'dayjs'
import { durationText } from '@vario/utils/time-text'
import { space } from '@vario/theme'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    SCORED_AS_NAMES,
    hasDistance,
    placeText,
} from '@vario/utils/flight-text'
import { StyleSheet, View } from 'react-native'

interface FlightRowProps {
    flight: Flight
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        paddingHorizontal: space.l,
        paddingVertical: space.s,
    },
    texts: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', columnGap: space.s },
    wrapping: { flexWrap: 'wrap' },
    wide: { flexGrow: 1 },
    place: { flex: 1 },
    distance: { fontSize: 18 },
})

const FlightRow: React.FC<FlightRowProps> = ({ flight }) => {
    const navigation = useAppNavigation()
    const { altitude, distance } = useUnits()
    const isScored = hasDistance(flight)
    return (
        <Tappable
            testID="flight-row"
            style={styles.row}
            onPress={() =>
                navigation.navigate('FlightDetail', { flightId: flight.id })
            }>
            <TrackThumbnail path={flight.thumbnail} />
            <View style={styles.texts}>
                <View style={styles.line}>
                    <Copy
                        variant="strong"
                        numberOfLines={2}
                        style={styles.place}>
                        {placeText(flight)}
                    </Copy>
                    <Copy
                        variant="strong"
                        tone="accent"
                        style={styles.distance}>
                        {distance.text(isScored ? flight.scoredKm : null)}
                    </Copy>
                </View>
                <View style={[styles.line, styles.wrapping]}>
                    <Copy variant="caption" style={styles.wide}>
                        {dayjs(flight.startedAt).format('ddd D MMM, HH:mm')}
                    </Copy>
                    {isScored && (
                        <Copy variant="caption">
                            {SCORED_AS_NAMES[flight.scoredAs]}
                        </Copy>
                    )}
                </View>
                <View style={[styles.line, styles.wrapping]}>
                    <Copy variant="caption" tone="ink" style={styles.wide}>
                        {`${durationText(flight.durationS)} · max ${altitude.text(flight.maxAltM)}`}
                    </Copy>
                    <FlightMarks flight={flight} />
                </View>
            </View>
        </Tappable>
    )
}

export default React.memo(FlightRow)
