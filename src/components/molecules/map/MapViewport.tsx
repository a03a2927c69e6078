import { IconButton } from 'react-native-paper'
import type { LatLon } from '@vario/types/geo'
import MapRenderer from './MapRenderer'
import MapScaleBar from './MapScaleBar'
import { boundsOfView } from '@vario/engine/map/projection'
import { useMapColors } from '@vario/theme/map-colors'
import { useMapView } from '@vario/hooks/map-view/use-map-view'
import type { MapCamera, MapWindow } from '@vario/types/map'
import React, { useEffect, useRef } from 'react'
import type { SceneShape, Size } from '@vario/types/scene'
import { StyleSheet, View } from 'react-native'

export interface MapViewportProps {
    shapes: readonly SceneShape[]
    camera: MapCamera
    size: Size
    interactive?: boolean
    /** Buttons for a gloved hand. */
    inFlight?: boolean
    onPress?: (at: LatLon) => void
    onWindowChange?: (window: MapWindow) => void
}

const MapViewport: React.FC<MapViewportProps> = props => {
    const { shapes, camera, size, interactive = false, onPress } = props
    const colors = useMapColors()
    const { view, frame, isMoved, move, zoom, restore } = useMapView(
        camera,
        size,
    )

    const onWindowChange = useRef(props.onWindowChange)
    onWindowChange.current = props.onWindowChange
    useEffect(() => {
        onWindowChange.current?.({
            bounds: boundsOfView(frame, frame),
            metresPerPoint: frame.metresPerPoint,
        })
    }, [frame])

    const button = (
        icon: string,
        label: string,
        act: () => void,
    ): React.ReactNode => (
        <IconButton
            icon={icon}
            accessibilityLabel={label}
            onPress={act}
            mode="outlined"
            iconColor={colors.ink}
            containerColor={`${colors.ground}e0`}
            style={props.inFlight ? styles.largeButton : styles.button}
        />
    )
    return (
        <>
            <MapRenderer
                {...{ shapes, view, frame, size, interactive, onPress }}
                onMove={move}
            />
            <MapScaleBar metresPerPoint={view.metresPerPoint} />
            {interactive && (
                <View style={styles.buttons}>
                    {button('plus', 'Zoom in', () => zoom(2))}
                    {button('minus', 'Zoom out', () => zoom(0.5))}
                    {isMoved &&
                        ('fit' in camera
                            ? button('fit-to-screen', 'Show all', restore)
                            : button('crosshairs-gps', 'Recentre', restore))}
                </View>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    buttons: {
        position: 'absolute',
        top: 6,
        right: 6,
        bottom: 6,
        gap: 6,
        flexWrap: 'wrap-reverse',
        pointerEvents: 'box-none',
    },
    button: { width: 44, height: 44, margin: 0, borderRadius: 22 },
    largeButton: { width: 56, height: 56, margin: 0, borderRadius: 28 },
})

export default MapViewport
