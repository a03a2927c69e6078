import BannerStrip from '@vario/components/organisms/cockpit/BannerStrip'
import { NavigationContainer } from '@react-navigation/native'
import RootNavigator from './RootNavigator'
import { View } from 'react-native'
import { linking } from './linking'
import { navigationThemeOf } from '@vario/theme/library-themes'
import React, { useMemo } from 'react'
import { themedStyles, usePalette } from '@vario/theme'

const useStyles = themedStyles(palette => ({
    frame: { flex: 1, backgroundColor: palette.ground },
}))

/** The navigators, with the alerts that show on every screen. */
const AppFrame: React.FC = () => {
    const styles = useStyles()
    const palette = usePalette()
    const theme = useMemo(() => navigationThemeOf(palette), [palette])
    return (
        <View style={styles.frame}>
            <BannerStrip>
                <NavigationContainer theme={theme} linking={linking}>
                    <RootNavigator />
                </NavigationContainer>
            </BannerStrip>
        </View>
    )
}

export default AppFrame
