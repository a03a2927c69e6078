import React from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

interface PlaybackLayoutProps extends React.PropsWithChildren {
    picture: React.ReactNode
}

const styles = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    sideways: { flexDirection: 'row' },
    side: { width: 320, justifyContent: 'center' },
})

/** A picture above its controls or, on a phone held sideways, beside them. */
const PlaybackLayout: React.FC<PlaybackLayoutProps> = ({
    picture,
    children,
}) => {
    const { width, height } = useWindowDimensions()
    const isSideways = width > height
    return (
        <View style={[styles.fill, isSideways && styles.sideways]}>
            <View style={styles.fill}>{picture}</View>
            {children ? (
                <View style={isSideways && styles.side}>{children}</View>
            ) : null}
        </View>
    )
}

export default PlaybackLayout
