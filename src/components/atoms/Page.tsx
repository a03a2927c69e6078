import DoubleTapShield from './DoubleTapShield'
import React from 'react'
import SnackbarHost from './SnackbarHost'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSize } from '@vario/hooks/use-size'
import {
    KeyboardAvoidingView,
    Platform,
    ScrollView,
    StyleSheet,
    View,
    useWindowDimensions,
} from 'react-native'
import { READABLE_WIDTH, space } from '@vario/theme'

interface PageProps extends React.PropsWithChildren {
    /** False for a screen that holds its own list or map: the children then fill it, with no padding. */
    scroll?: boolean
    /** Stays in view below the content: the place for Save. */
    footer?: React.ReactNode
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: {
        width: '100%',
        maxWidth: READABLE_WIDTH,
        alignSelf: 'center',
        padding: space.l,
        gap: space.l,
    },
    content: { flexGrow: 1 },
    footer: { paddingVertical: space.s, gap: space.s },
})

/** The body of a screen under its header: clear of notches and the keyboard. */
const Page: React.FC<PageProps> = ({ scroll = true, footer, children }) => {
    const { left, right, bottom } = useSafeAreaInsets()
    const window = useWindowDimensions()
    const [size, onLayout] = useSize()
    return (
        <View
            style={[
                styles.fill,
                {
                    paddingLeft: left,
                    paddingRight: right,
                    paddingBottom: bottom,
                },
            ]}
            onLayout={onLayout}>
            <KeyboardAvoidingView
                style={styles.fill}
                enabled={Platform.OS !== 'web'}
                behavior="padding"
                keyboardVerticalOffset={window.height - size.height}>
                <View style={styles.fill}>
                    {scroll ? (
                        <ScrollView
                            tabIndex={Platform.OS === 'web' ? 0 : undefined}
                            contentContainerStyle={[
                                styles.column,
                                styles.content,
                            ]}
                            keyboardShouldPersistTaps="handled">
                            {children}
                        </ScrollView>
                    ) : (
                        children
                    )}
                    <SnackbarHost />
                </View>
                {footer ? (
                    <View style={[styles.column, styles.footer]}>
                        {footer}
                        <DoubleTapShield />
                    </View>
                ) : null}
            </KeyboardAvoidingView>
        </View>
    )
}

export default Page
