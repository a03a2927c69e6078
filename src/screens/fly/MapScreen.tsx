import MapPage from '@vario/components/organisms/cockpit/MapPage'
import React from 'react'
import { useLayoutSize } from '@vario/hooks/use-size'
import { useOnScreen } from '@vario/hooks/use-on-screen'
import { useScreenAwake } from '@vario/hooks/use-screen-awake'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } })

const MapScreen: React.FC = () => {
    const [size, onLayout] = useLayoutSize()
    const seen = useOnScreen()
    useScreenAwake()
    return (
        <View style={styles.screen} onLayout={onLayout}>
            {seen && size && <MapPage {...size} />}
        </View>
    )
}

export default MapScreen
