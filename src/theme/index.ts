import type { Palette } from './palettes'
import { PaletteContext } from '@vario/context/palette-context'
import { StyleSheet } from 'react-native'
import { useContext } from 'react'

export * from './tokens'
export type { Palette, Tone } from './palettes'

export const usePalette = (): Palette => useContext(PaletteContext)

/** Makes a hook for a style sheet that is built once for each palette. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
    build: (palette: Palette) => Styles,
): (() => Styles) => {
    const sheets = new Map<Palette, Styles>()
    return function useStyles() {
        const palette = usePalette()
        const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette))
        sheets.set(palette, sheet)
        return sheet
    }
}
