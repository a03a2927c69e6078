import DemoInvitation from './DemoInvitation'
import FlightMap from '@vario/components/organisms/map/FlightMap'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import SparedMap from '@vario/components/organisms/backup/SparedMap'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { corner, space, themedStyles } from '@vario/theme'

const useStyles = themedStyles(palette => ({
    map: { flex: 1, borderRadius: corner.m, overflow: 'hidden' },
    opener: {
        position: 'absolute',
        inset: 0,
        alignItems: 'flex-end',
        padding: space.xs,
    },
    mark: {
        padding: 2,
        borderRadius: corner.s,
        backgroundColor: palette.panel,
    },
}))

/** The first page's small map, all of which opens the map page. */
const SmallMap: React.FC<{ onOpen: () => void }> = ({ onOpen }) => {
    const styles = useStyles()
    return (
        <View style={styles.map}>
            <SparedMap>
                <FlightMap />
                <Tappable
                    aria-label="Full-screen map"
                    style={styles.opener}
                    onPress={onOpen}>
                    <View style={styles.mark}>
                        <Glyph name="arrow-expand" size={18} tone="ink" />
                    </View>
                </Tappable>
            </SparedMap>
            <DemoInvitation />
        </View>
    )
}

export default SmallMap
