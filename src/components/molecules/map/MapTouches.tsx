import { GestureDetector } from 'react-native-gesture-handler'
import type { MapRendererProps } from '@vario/types/scene'
import { useMapGestures } from '@vario/hooks/map-view/use-map-gestures'
import { useWheelZoom } from '@vario/hooks/map-view/use-wheel-zoom'
import React, { type RefObject } from 'react'
import { StyleSheet, View } from 'react-native'

interface MapTouchesProps {
    latest: RefObject<MapRendererProps>
    interactive: boolean
    takesTaps: boolean
}

/** A clear sheet over the drawn map. It stands apart, since a gesture detector sets itself up anew with each render. */
const MapTouches: React.FC<MapTouchesProps> = ({
    latest,
    interactive,
    takesTaps,
}) => {
    const { gesture, zoomAt } = useMapGestures(latest, interactive, takesTaps)
    const surface = useWheelZoom(interactive ? zoomAt : null)
    return (
        <GestureDetector
            gesture={gesture}
            touchAction={interactive ? 'none' : 'auto'}>
            <View
                ref={surface}
                collapsable={false}
                style={StyleSheet.absoluteFill}
            />
        </GestureDetector>
    )
}

export default React.memo(MapTouches)
