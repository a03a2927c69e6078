import type { Palette } from './palettes'
import { DefaultTheme, type Theme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

export const paperThemeOf = (palette: Palette): MD3Theme => {
    const base = palette.dark ? MD3DarkTheme : MD3LightTheme
    const {
        ground,
        panel,
        rule,
        ink,
        inkSoft,
        accent,
        second,
        danger,
        onFill,
    } = palette
    return {
        ...base,
        roundness: 2.5,
        colors: {
            ...base.colors,
            primary: accent,
            onPrimary: onFill,
            primaryContainer: accent,
            onPrimaryContainer: onFill,
            secondary: second,
            onSecondary: onFill,
            secondaryContainer: accent,
            onSecondaryContainer: onFill,
            background: ground,
            onBackground: ink,
            surface: ground,
            onSurface: ink,
            surfaceVariant: rule,
            onSurfaceVariant: inkSoft,
            inverseSurface: ink,
            inverseOnSurface: ground,
            inversePrimary: ground,
            outline: inkSoft,
            outlineVariant: rule,
            error: danger,
            onError: onFill,
            backdrop: '#000000a0',
            elevation: {
                level0: 'transparent',
                level1: panel,
                level2: panel,
                level3: panel,
                level4: panel,
                level5: panel,
            },
        },
    }
}

export const navigationThemeOf = (palette: Palette): Theme => ({
    dark: palette.dark,
    fonts: DefaultTheme.fonts,
    colors: {
        primary: palette.accent,
        background: palette.ground,
        card: palette.ground,
        text: palette.accent,
        border: palette.rule,
        notification: palette.danger,
    },
})
