import { ActivityIndicator } from 'react-native-paper'
import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import { space } from '@vario/theme'
import { StyleSheet, View } from 'react-native'

interface PlacardProps extends React.PropsWithChildren {
    message: string
    icon?: string
    state?: 'empty' | 'loading' | 'error'
}

const styles = StyleSheet.create({
    placard: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: space.xl,
        gap: space.l,
    },
    message: { width: '100%', maxWidth: 360, textAlign: 'center' },
})

/** An empty, loading or error state. Its children are the buttons that lead on. */
const Placard: React.FC<PlacardProps> = ({
    message,
    icon = 'alert-circle-outline',
    state = 'empty',
    children,
}) => (
    <View style={styles.placard}>
        {state === 'loading' ? (
            <ActivityIndicator aria-label={message} size="large" />
        ) : (
            <Glyph
                name={icon}
                size={56}
                tone={state === 'error' ? 'danger' : 'emblem'}
            />
        )}
        <Copy
            style={styles.message}
            role={state === 'error' ? 'alert' : undefined}>
            {message}
        </Copy>
        {children}
    </View>
)

export default Placard
