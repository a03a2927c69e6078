/** In font sizes, bold and tabular, in the wider of the phones' system typefaces. */
const DIGIT_WIDTH = 0.64
/** In digits. */
const NARROW: Record<string, number> = { '.': 0.5, '°': 0.7, l: 0.5 }

/** The largest font size at which a value fits a width. Counting at least `digits` keeps the size steady as it changes. */
export const fontSizeToFit = (
    value: string,
    width: number,
    digits: number,
    extraDigits = 0,
): number => {
    const length = [...value].reduce(
        (sum, character) => sum + (NARROW[character] ?? 1),
        0,
    )
    return width / (DIGIT_WIDTH * (Math.max(digits, length) + extraDigits))
}
