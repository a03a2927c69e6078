/** In font sizes, bold and tabular, in the wider of the phones' system typefaces. */
const DIGIT_WIDTH = 0.64
/** In digits. */
const NARROW: Record<string, number> = { '.': 0.5, ':': 0.5, '°': 0.7, l: 0.5 }

/** A value's width in digits. Counting at least `digits` keeps its size steady as it changes. */
export const figureLength = (value: string, digits: number): number => {
    let length = 0
    for (let i = 0; i < value.length; i++) length += NARROW[value[i]] ?? 1
    return Math.max(digits, length)
}

/** The largest font size at which so many digits fit a width. */
export const fontSizeFor = (length: number, width: number): number =>
    width / (DIGIT_WIDTH * length)
