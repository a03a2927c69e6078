import React from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

interface MapSplitProps extends React.PropsWithChildren {
    map: React.ReactNode
    /** The map's part of the height, upright. */
    share: number
}

const styles = StyleSheet.create({
    upright: { flex: 1 },
    sideways: { flex: 1, flexDirection: 'row' },
})

/** A map above its panel or, on a phone held sideways, beside it. */
const MapSplit: React.FC<MapSplitProps> = ({ map, share, children }) => {
    const { width, height } = useWindowDimensions()
    const isSideways = width > height
    const mapShare = isSideways ? 0.46 : share
    return (
        <View style={isSideways ? styles.sideways : styles.upright}>
            <View style={{ flex: mapShare }}>{map}</View>
            <View style={{ flex: 1 - mapShare }}>{children}</View>
        </View>
    )
}

export default MapSplit
