import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import EntryLine from '@vario/components/molecules/common/EntryLine'
import ListRow from '@vario/components/atoms/ListRow'
import React from 'react'
import dayjs from 'dayjs'
import { space } from '@vario/theme'
import { useNearbyStations } from '@vario/hooks/live-actions/use-nearby-stations'
import { useStationQnh } from '@vario/hooks/live-actions/use-station-qnh'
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
            {report.data && (
                <Copy role="status">
                    {report.data.icao} reported {report.data.qnhHpa} hPa at{' '}
                    {dayjs(report.data.observedAt).format('HH:mm')}.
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
