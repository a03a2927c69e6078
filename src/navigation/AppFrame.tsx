import type { AllRoutes } from '@vario/types/navigation'
import BannerStrip from '@vario/components/organisms/cockpit/BannerStrip'
import { Portal } from 'react-native-paper'
import RootNavigator from './RootNavigator'
import { View } from 'react-native'
import { blackPalette } from '@vario/theme/palettes'
import { linking } from './linking'
import { navigationThemeOf } from '@vario/theme/library-themes'
import {
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native'
import React, { useMemo, useState } from 'react'
import { themedStyles, usePalette } from '@vario/theme'

const useStyles = themedStyles(palette => ({
    frame: { flex: 1, backgroundColor: palette.ground },
    locked: { backgroundColor: blackPalette.ground },
}))

/** The navigators, with the alerts that show on every screen. */
const AppFrame: React.FC = () => {
    const styles = useStyles()
    const palette = usePalette()
    const theme = useMemo(() => navigationThemeOf(palette), [palette])
    const navigation = useNavigationContainerRef<AllRoutes>()
    const [isLocked, setLocked] = useState(false)
    const followRoute = (): void =>
        setLocked(navigation.getCurrentRoute()?.name === 'Backup')
    return (
        <View style={[styles.frame, isLocked && styles.locked]}>
            <BannerStrip isLocked={isLocked}>
                {/* For `Foreground`. */}
                <Portal.Host>
                    <NavigationContainer
                        theme={theme}
                        linking={linking}
                        ref={navigation}
                        onReady={followRoute}
                        onStateChange={followRoute}>
                        <RootNavigator />
                    </NavigationContainer>
                </Portal.Host>
            </BannerStrip>
        </View>
    )
}

export default AppFrame
