import CockpitButton from '@vario/components/atoms/CockpitButton'
import { DIAL_HEIGHT } from '@vario/components/molecules/cockpit/VarioDial'
import DistanceField from '@vario/components/organisms/scoring/DistanceField'
import Field from './Field'
import LandingCard from '@vario/components/organisms/whereabouts/LandingCard'
import LiveTrackButton from '@vario/components/organisms/live/LiveTrackButton'
import LogButton from './LogButton'
import MuteButton from './MuteButton'
import type { Size } from '@vario/hooks/use-size'
import SmallMap from './SmallMap'
import StatusRow from './StatusRow'
import SwipeArea from '@vario/components/molecules/cockpit/SwipeArea'
import VarioGauge from './VarioGauge'
import WaypointField from '@vario/components/organisms/routes/WaypointField'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useFieldChoice } from '@vario/hooks/reads/cockpit'
import { useLanding } from '@vario/hooks/reads/whereabouts'
import React, { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, touch } from '@vario/theme'

const BUTTONS_HEIGHT = touch.flight + 2
/** Upright, the dial's share of the height between the status row and the buttons. */
const DIAL_SHARE = 0.34
/** Heights of the fields, in points: the least that holds them, and the least that also holds the row of extras. */
const FIELDS_HEIGHT = { least: 236, withExtras: 290 }
/** Sideways, the dial's column: its share of the width, and what four buttons for gloves need. */
const DIAL_COLUMN = { share: 0.46, least: 262 }

const styles = StyleSheet.create({
    column: { flex: 1, gap: space.xs, minWidth: 0 },
    row: { flex: 1, flexDirection: 'row', gap: space.xs },
    dial: { gap: space.xs },
    fill: { flex: 1 },
    beside: { paddingTop: space.xs },
    main: { flex: 1.2, minHeight: touch.flight },
    altitude: { flex: 1.9 },
    large: { flex: 1.6 },
    tappable: { minHeight: touch.flight },
    mapRow: { flex: 2.5, minHeight: 2 * touch.flight + space.xs },
    landing: { flex: 3.5, minHeight: 3 * touch.flight },
    besideMap: { flex: 1.05, minWidth: 168 },
    wind: { flex: 1.45 },
    extras: { flex: 0.8, minHeight: 44 },
    buttons: { flexDirection: 'row', gap: space.xs, height: BUTTONS_HEIGHT },
    log: { flex: 1.4, flexDirection: 'row' },
})

/** Lays the flight screen's instruments out in the given room, without scrolling. */
const Cockpit: React.FC<Size> = ({ width, height }) => {
    const navigation = useAppNavigation()
    const openMap = useCallback(() => navigation.navigate('Map'), [navigation])
    const [{ first, hasLargeField }] = useFieldChoice()
    const [firstExtra, ...extras] = first
    const [landing, dismissLanding] = useLanding()
    const sideways = width > height
    const sharedHeight = height - touch.flight - BUTTONS_HEIGHT - 3 * space.xs
    const dialHeight = Math.min(
        (width / 2) * DIAL_HEIGHT,
        sharedHeight * DIAL_SHARE,
        sharedHeight - FIELDS_HEIGHT.least,
    )
    const fieldsHeight = sideways
        ? height - space.xs
        : sharedHeight - dialHeight
    const dialSize = sideways
        ? { width: Math.max(DIAL_COLUMN.least, width * DIAL_COLUMN.share) }
        : { height: touch.flight + space.xs + dialHeight }

    const buttons = (
        <View style={styles.buttons}>
            <View style={styles.log}>
                <LogButton />
            </View>
            <LiveTrackButton />
            <MuteButton />
            <CockpitButton
                icon="terrain"
                label="Terrain"
                onPress={() => navigation.navigate('Terrain')}
            />
        </View>
    )

    // One tree serves both ways of holding the phone, so that a turn keeps the map and any open dialog.
    return (
        <SwipeArea
            style={sideways ? styles.row : styles.column}
            onSwipe={openMap}>
            <View style={[styles.dial, dialSize]}>
                <StatusRow />
                <VarioGauge style={styles.fill} />
                {sideways && buttons}
            </View>
            <View style={[styles.column, sideways && styles.beside]}>
                <View style={[styles.row, styles.main]}>
                    <Field
                        id="altitude"
                        leading
                        style={hasLargeField ? styles.large : styles.altitude}
                    />
                    {hasLargeField && (
                        <Field id={firstExtra} leading style={styles.large} />
                    )}
                    <Field id="speed" />
                    {!hasLargeField && <Field id="heading" />}
                </View>
                {landing ? (
                    <View style={styles.landing}>
                        <LandingCard
                            landing={landing}
                            onClose={dismissLanding}
                        />
                    </View>
                ) : (
                    <>
                        {fieldsHeight >= FIELDS_HEIGHT.withExtras && (
                            <View style={[styles.row, styles.extras]}>
                                {extras.map((id, place) => (
                                    <Field key={place} id={id} />
                                ))}
                            </View>
                        )}
                        <View style={[styles.row, styles.mapRow]}>
                            <SmallMap onOpen={openMap} />
                            <View style={[styles.column, styles.besideMap]}>
                                <View style={[styles.row, styles.tappable]}>
                                    <Field id="wind" style={styles.wind} />
                                    <Field
                                        id={
                                            hasLargeField
                                                ? 'heading'
                                                : firstExtra
                                        }
                                    />
                                </View>
                                <View style={[styles.row, styles.tappable]}>
                                    <WaypointField />
                                </View>
                            </View>
                        </View>
                        <View style={[styles.row, styles.tappable]}>
                            <DistanceField />
                        </View>
                    </>
                )}
                {!sideways && buttons}
            </View>
        </SwipeArea>
    )
}

export default Cockpit
