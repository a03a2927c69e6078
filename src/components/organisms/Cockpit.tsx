import AltitudeField from './AltitudeField'
import CockpitButton from '@vario/components/atoms/CockpitButton'
import DistanceField from './DistanceField'
import ExtraFields from './ExtraFields'
import FlightMap from './FlightMap'
import LiveTrackButton from './LiveTrackButton'
import LogButton from './LogButton'
import MotionFields from './MotionFields'
import MuteButton from './MuteButton'
import React from 'react'
import type { Size } from '@vario/hooks/use-size'
import StatusRow from './StatusRow'
import VarioGauge from './VarioGauge'
import WaypointField from './WaypointField'
import WindField from '@vario/components/molecules/WindField'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { StyleSheet, View } from 'react-native'
import { corner, space, touch } from '@vario/theme'

/** Heights of the instrument column, in points, from which it has room for more. */
const UPRIGHT = { firstExtras: 500, lastExtras: 560, wideMap: 720 }
const SIDEWAYS = { firstExtras: 250, lastExtras: 320, wideMap: 480 }

const styles = StyleSheet.create({
    column: { flex: 1, gap: space.xs, minWidth: 0 },
    wider: { flex: 1.35, paddingTop: space.xs },
    sideways: { flex: 1, flexDirection: 'row', gap: space.xs },
    row: { flexDirection: 'row', gap: space.xs, flex: 1 },
    gauge: { flex: 3, minHeight: 100 },
    main: { flex: 1.1, minHeight: 62 },
    distances: { flex: 1, minHeight: 66 },
    tappable: { flex: 0.9, minHeight: touch.flight },
    extras: { flex: 0.8, minHeight: 42 },
    mapRow: { flex: 2.7, minHeight: 80 },
    altitude: { flex: 1.45, flexDirection: 'row' },
    wind: { flex: 1.3 },
    map: { flex: 1, borderRadius: corner.m, overflow: 'hidden' },
    buttons: { flexDirection: 'row', gap: space.xs, height: touch.flight + 2 },
})

/** Lays the flight screen's instruments out in the given room, without scrolling. */
const Cockpit: React.FC<Size> = ({ width, height }) => {
    const navigation = useAppNavigation()
    const openTerrain = (): void => navigation.navigate('Terrain')
    const sideways = width > height
    const steps = sideways ? SIDEWAYS : UPRIGHT

    const gauge = (
        <>
            <StatusRow />
            <VarioGauge style={styles.gauge} />
        </>
    )
    const waypoint = (
        <View style={[styles.row, styles.tappable]}>
            <WaypointField />
        </View>
    )
    const extras = (...pairs: ('first' | 'last')[]): React.ReactNode => (
        <View style={[styles.row, styles.extras]}>
            {pairs.map(pair => (
                <ExtraFields key={pair} pair={pair} />
            ))}
        </View>
    )
    const wideMap = height >= steps.wideMap
    const fields = (
        <>
            <View style={[styles.row, styles.main]}>
                <View style={styles.altitude}>
                    <AltitudeField />
                </View>
                <MotionFields />
                <WindField style={styles.wind} />
            </View>
            {wideMap && extras('first', 'last')}
            <View style={[styles.row, styles.distances]}>
                <DistanceField />
            </View>
            {wideMap && waypoint}
            <View style={[styles.row, styles.mapRow]}>
                <View style={styles.map}>
                    <FlightMap />
                </View>
                {!wideMap && (
                    <View style={styles.column}>
                        {waypoint}
                        {height >= steps.firstExtras && extras('first')}
                        {height >= steps.lastExtras && extras('last')}
                    </View>
                )}
            </View>
        </>
    )
    const buttons = (
        <View style={styles.buttons}>
            <LogButton />
            <LiveTrackButton />
            <MuteButton />
            <CockpitButton
                icon="terrain"
                label="Terrain"
                onPress={openTerrain}
            />
        </View>
    )

    return sideways ? (
        <View style={styles.sideways}>
            <View style={styles.column}>
                {gauge}
                {buttons}
            </View>
            <View style={[styles.column, styles.wider]}>{fields}</View>
        </View>
    ) : (
        <View style={styles.column}>
            {gauge}
            {fields}
            {buttons}
        </View>
    )
}

export default Cockpit
