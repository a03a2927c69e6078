import React from 'react'
import { useLayoutSize } from '@vario/hooks/use-size'
import { useMapColors } from '@vario/theme/map-colors'
import MapViewport, {
    type MapViewportProps,
} from '@vario/components/molecules/map/MapViewport'
import { StyleSheet, View } from 'react-native'

type SceneMapProps = Omit<MapViewportProps, 'size'>

/** A map that fills its parent. Every shape needs an id of its own. */
const SceneMap: React.FC<SceneMapProps> = props => {
    const { ground } = useMapColors()
    const [size, onLayout] = useLayoutSize()
    return (
        <View
            testID="map"
            onLayout={onLayout}
            style={[styles.map, { backgroundColor: ground }]}>
            {size && <MapViewport {...props} size={size} />}
        </View>
    )
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } })

export default SceneMap
