import { Portal } from 'react-native-paper'
import React from 'react'
import { useLayoutSize } from '@vario/hooks/use-size'
import { useOnScreen } from '@vario/hooks/use-on-screen'
import { NavigationContext, useNavigation } from '@react-navigation/native'
import {
    SafeAreaInsetsContext,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    place: { flex: 1 },
    // The tabs stand along the bottom or the left, so a screen always has this corner.
    stage: { position: 'absolute', top: 0, right: 0, overflow: 'hidden' },
})

/**
 * Draws a whole screen of instruments over its place, but outside the navigators. React walks from the root to each
 * component that changes or is passed over, and two navigators would make that way three times as long.
 * While the screen is unseen nothing is mounted, and so it costs nothing. That needs a render on blur, so its
 * navigators must not freeze their screens.
 */
const Foreground: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [size, onLayout] = useLayoutSize()
    const seen = useOnScreen()
    const navigation =
        useNavigation<
            NonNullable<React.ContextType<typeof NavigationContext>>
        >()
    const insets = useSafeAreaInsets()
    return (
        <View style={styles.place} onLayout={onLayout}>
            {seen && size && (
                <Portal>
                    <NavigationContext.Provider value={navigation}>
                        <SafeAreaInsetsContext.Provider value={insets}>
                            <View style={[styles.stage, size]}>{children}</View>
                        </SafeAreaInsetsContext.Provider>
                    </NavigationContext.Provider>
                </Portal>
            )}
        </View>
    )
}

export default Foreground
