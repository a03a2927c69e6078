import Field from './Field'
import FlightMap from '@vario/components/organisms/map/FlightMap'
import type { Insets } from '@vario/types/scene'
import MapButton from '@vario/components/atoms/MapButton'
import MapModeButton from './MapModeButton'
import MapTags from './MapTags'
import PositionButton from '@vario/components/organisms/whereabouts/PositionButton'
import SnackbarHost from '@vario/components/atoms/SnackbarHost'
import SwipeArea from '@vario/components/molecules/cockpit/SwipeArea'
import VarioGauge from './VarioGauge'
import WaypointField from '@vario/components/organisms/routes/WaypointField'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useCircling } from '@vario/hooks/reads/flight'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import React, { useCallback, useMemo, useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { corner, space, themedStyles, touch } from '@vario/theme'
import { useFieldChoice, useMapChoice } from '@vario/hooks/reads/cockpit'

/** From a few fields around the pilot to the whole of a long flight. */
const SPAN_M = { least: 1000, most: 256_000 }
/** The bands of fields, as shares of the shorter side: upright their heights, and sideways their widths. */
const BANDS = { climb: 0.25, row: 0.175, left: 0.42, right: 0.48 }

const useStyles = themedStyles(palette => ({
    cover: { position: 'absolute', inset: 0 },
    overlay: { gap: space.xs, pointerEvents: 'box-none' },
    // Keeps the map's lines and labels from showing between the cells.
    band: { borderRadius: corner.m, backgroundColor: palette.ground },
    across: { flexDirection: 'row', gap: space.xs },
    down: { flexDirection: 'column', gap: space.xs },
    fill: { flex: 1 },
    vario: {
        flex: 1.7,
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
    altitude: { flex: 1.2 },
    average: { flex: 0.85 },
    wind: { flex: 1.4 },
    widest: { flex: 1.7 },
    wider: { flex: 1.15 },
    tappable: { minHeight: touch.flight },
    clear: { flex: 1, pointerEvents: 'box-none' },
    controls: {
        position: 'absolute',
        justifyContent: 'flex-end',
        alignItems: 'flex-start',
        gap: 6,
        margin: 6,
        pointerEvents: 'box-none',
    },
}))

/** The map over the whole screen. Over its ends lie the climb and the height, and the fields for going somewhere. */
const MapPage: React.FC = () => {
    const { width, height } = useWindowDimensions()
    const styles = useStyles()
    const navigation = useAppNavigation()
    const leave = useCallback(
        () => navigation.popTo('Tabs', { screen: 'Fly' }),
        [navigation],
    )
    const { top, right, bottom, left } = useSafeAreaInsets()
    const [fields] = useFieldChoice()
    const [{ spanM, trackUp }, choose] = useMapChoice()
    const circling = useCircling()
    const [closesIn, setClosesIn] = useState(true)
    const zoom = useCallback(
        (factor: number) =>
            choose({
                trackUp,
                spanM: Math.max(
                    SPAN_M.least,
                    Math.min(SPAN_M.most, spanM / factor),
                ),
            }),
        [choose, spanM, trackUp],
    )

    const sideways = width > height
    const side = Math.max(360, Math.min(width, height))
    const first = Math.round(side * (sideways ? BANDS.left : BANDS.climb))
    const second = Math.round(
        sideways ? side * BANDS.right : 2 * side * BANDS.row + space.xs,
    )
    const covered = useMemo((): Insets => {
        const [before, after] = [first + space.xs, second + space.xs]
        return sideways
            ? { top, bottom, left: left + before, right: right + after }
            : { left, right, top: top + before, bottom: bottom + after }
    }, [sideways, first, second, top, right, bottom, left])
    const [along, athwart] = sideways
        ? [styles.across, styles.down]
        : [styles.down, styles.across]
    const thick = (points: number): object =>
        sideways ? { width: points } : { height: points }

    return (
        <>
            <View style={styles.cover}>
                <FlightMap
                    interactive
                    {...{ covered, spanM }}
                    closesInOnThermals={closesIn}
                    onZoom={zoom}>
                    <View style={[styles.controls, covered]}>
                        <MapTags />
                        <PositionButton onMap />
                        <MapModeButton
                            closesIn={closesIn}
                            onClosesIn={setClosesIn}
                        />
                        <MapButton
                            icon="gauge"
                            label="Back to the vario"
                            onPress={leave}
                        />
                    </View>
                </FlightMap>
            </View>
            <View
                style={[
                    styles.cover,
                    styles.overlay,
                    along,
                    { margin: space.xs, top, right, bottom, left },
                ]}>
                <SwipeArea
                    style={[styles.band, athwart, thick(first)]}
                    onSwipe={leave}>
                    <VarioGauge style={styles.vario} />
                    <Field id="altitude" leading style={styles.altitude} />
                    <Field id="average" style={styles.average} />
                </SwipeArea>
                <View style={styles.clear}>
                    <SnackbarHost place="top" />
                </View>
                <SwipeArea
                    style={[styles.band, styles.down, thick(second)]}
                    onSwipe={leave}>
                    <View style={[styles.fill, athwart]}>
                        <View style={[styles.wider, styles.across]}>
                            <Field id="wind" style={styles.wind} />
                            <Field
                                id={circling ? 'thermalGain' : 'glideRatio'}
                            />
                        </View>
                        <View style={[styles.fill, styles.across]}>
                            <Field id={fields.map[0]} />
                            <Field id={fields.map[1]} />
                        </View>
                    </View>
                    <View style={[styles.fill, athwart]}>
                        <View
                            style={[
                                styles.wider,
                                styles.across,
                                styles.tappable,
                            ]}>
                            <WaypointField onMap />
                        </View>
                        <View
                            style={[
                                styles.widest,
                                styles.across,
                                styles.tappable,
                            ]}>
                            <Field id={fields.map[2]} />
                            <Field id={fields.map[3]} />
                        </View>
                    </View>
                </SwipeArea>
            </View>
        </>
    )
}

export default MapPage
