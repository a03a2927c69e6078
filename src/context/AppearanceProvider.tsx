import { PaletteContext } from './palette-context'
import { PaperProvider } from 'react-native-paper'
import { paperSettings } from '@vario/theme/paper-settings'
import { paperThemeOf } from '@vario/theme/library-themes'
import { useThemeChoice } from '@vario/hooks/reads/preferences'
import React, { useMemo } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import { darkPalette, lightPalette } from '@vario/theme/palettes'

const AppearanceProvider: React.FC<React.PropsWithChildren> = ({
    children,
}) => {
    const [choice] = useThemeChoice()
    const system = useColorScheme()
    const palette =
        (choice === 'system' ? system : choice) === 'light'
            ? lightPalette
            : darkPalette
    const paperTheme = useMemo(() => paperThemeOf(palette), [palette])

    return (
        <PaletteContext.Provider value={palette}>
            <StatusBar
                barStyle={palette.dark ? 'light-content' : 'dark-content'}
            />
            <PaperProvider theme={paperTheme} settings={paperSettings}>
                {children}
            </PaperProvider>
        </PaletteContext.Provider>
    )
}

export default AppearanceProvider
