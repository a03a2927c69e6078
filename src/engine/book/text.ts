/** Case and accents do not count. */
export const fold = (text: string): string =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()

/** By code point, which puts ISO times in order, and is many times faster than a locale's order. */
export const compareText = (a: string, b: string): number =>
    Number(a > b) - Number(a < b)
