import { Platform } from 'react-native'

/** The system's typeface for text in drawings, which a browser would otherwise set with serifs. */
export const SVG_FONT = Platform.select({
    web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
})
