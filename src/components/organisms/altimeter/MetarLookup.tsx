import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import EntryLine from '@vario/components/molecules/common/EntryLine'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import dayjs from 'dayjs'
import { space } from '@vario/theme'
import { useIsFocused } from '@react-navigation/native'
import { useNearbyStations } from '@vario/hooks/altimeter-actions/use-nearby-stations'
import { useStationQnh } from '@vario/hooks/altimeter-actions/use-station-qnh'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    STATION_DATA_UNAVAILABLE,
    icaoSchema,
} from '@vario/formats/metar/messages'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    lookup: { gap: space.m },
})

/** Takes the QNH from a station: one of the nearest, or one given by its code. */
const MetarLookup: React.FC = () => {
    const { distance } = useUnits()
    const nearby = useNearbyStations()
    const report = useStationQnh()
    const isFocused = useIsFocused()
    const error = report.error ?? nearby.error

    const findNearest = () => {
        report.reset()
        nearby.mutate()
    }
    const take = (icao: string) => {
        nearby.reset()
        report.mutate(icao)
    }

    return (
        <View style={styles.lookup}>
            <ActionButton
                kind="outline"
                icon="airport"
                label="Find nearest stations"
                busy={nearby.isPending}
                onPress={findNearest}
            />
            {nearby.data && (
                <Popup
                    visible={isFocused}
                    title="Nearest stations"
                    onClose={nearby.reset}>
                    <View>
                        {nearby.data.map(({ icao, name, distanceKm }) => (
                            <ListRow
                                key={icao}
                                title={name}
                                detail={`${icao} · ${distance.text(distanceKm, 0)}`}
                                onPress={() => take(icao)}
                            />
                        ))}
                    </View>
                </Popup>
            )}
            {error && (
                <View role="alert">
                    <Copy variant="strong" tone="danger">
                        {STATION_DATA_UNAVAILABLE}
                    </Copy>
                    <Copy variant="caption">
                        {error.message} Your QNH is unchanged.
                    </Copy>
                </View>
            )}
            {report.isSuccess && (
                <Copy role="status">
                    {report.data
                        ? `QNH set to ${report.data.qnhHpa} hPa, as ${report.data.icao} reported at ${dayjs(report.data.observedAt).format('HH:mm')}.`
                        : 'The answer came after your next choice, which stays.'}
                </Copy>
            )}
            <EntryLine
                label="Station (ICAO)"
                autoCapitalize="characters"
                rule={icaoSchema}
                actionLabel="Look up"
                busy={report.isPending}
                onSubmit={take}
            />
        </View>
    )
}

export default MetarLookup
