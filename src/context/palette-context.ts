import { createContext } from 'react'
import { darkPalette } from '@vario/theme/palettes'

export const PaletteContext = createContext(darkPalette)
