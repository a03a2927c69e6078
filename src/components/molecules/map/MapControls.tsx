import type { Insets } from '@vario/types/scene'
import type { MapActions } from '@vario/hooks/map-view/use-map-view'
import MapButton from '@vario/components/atoms/MapButton'
import MapScaleBar from './MapScaleBar'
import React from 'react'
import { StyleSheet, View } from 'react-native'

interface MapControlsProps {
    metresPerPoint: number
    /** Without them there is only the scale. */
    actions?: MapActions
    /** What the button that undoes a move goes back to. */
    restores: 'all' | 'centre' | null
    inFlight?: boolean
    covered?: Insets
}

const styles = StyleSheet.create({
    room: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        margin: 6,
        gap: 6,
        flexWrap: 'wrap-reverse',
        pointerEvents: 'box-none',
    },
    byThumb: { justifyContent: 'flex-end' },
})

/** The scale and the buttons, in the part of a map that nothing covers. */
const MapControls: React.FC<MapControlsProps> = ({
    metresPerPoint,
    actions,
    restores,
    inFlight,
    covered,
}) => {
    const size = inFlight ? 'flight' : 'ground'
    // Zoom keeps its place when this comes and goes.
    const restore = actions && restores && (
        <MapButton
            icon={restores === 'all' ? 'fit-to-screen' : 'crosshairs-gps'}
            label={restores === 'all' ? 'Show all' : 'Recentre'}
            size={size}
            onPress={actions.restore}
        />
    )
    return (
        <View style={[styles.room, covered, inFlight && styles.byThumb]}>
            <MapScaleBar metresPerPoint={metresPerPoint} />
            {inFlight && restore}
            {actions && (
                <>
                    <MapButton
                        icon="plus"
                        label="Zoom in"
                        size={size}
                        onPress={() => actions.zoom(2)}
                    />
                    <MapButton
                        icon="minus"
                        label="Zoom out"
                        size={size}
                        onPress={() => actions.zoom(0.5)}
                    />
                </>
            )}
            {!inFlight && restore}
        </View>
    )
}

export default React.memo(MapControls)
