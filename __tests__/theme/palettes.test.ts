import { blackPalette, darkPalette, lightPalette } from '@vario/theme/palettes'

/** WCAG 2's relative luminance. */
const luminance = (hex: string) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
        const value =
            parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255
        return (
            sum +
            weight *
                (value <= 0.04045
                    ? value / 12.92
                    : ((value + 0.055) / 1.055) ** 2.4)
        )
    }, 0.05)
const contrast = (a: string, b: string) =>
    Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a))

it.each([darkPalette, lightPalette, blackPalette])(
    'keeps all text at 7:1 or more on $ground',
    palette => {
        const { dark, rule, ground, panel, onFill, ...inks } = palette
        const weak = Object.entries(inks).filter(([, ink]) =>
            [ground, panel, onFill].some(behind => contrast(ink, behind) < 7),
        )
        expect(weak).toEqual([])
    },
)
