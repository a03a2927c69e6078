/** 1,257 or 1.257: a thousand and more, or a little over one. */
const AMBIGUOUS = /^([1-9]\d?)([.,])(\d{3})(?=\s?[a-z]*$)/i
const DECIMAL_MARK = /([.,])\d+\s?[a-z]*$/i

type Mark = '.' | ','
const OTHER_MARK = { '.': ',', ',': '.' } as const

export const isAmbiguousHeight = (text: string): boolean => AMBIGUOUS.test(text)

/** Learns from a table's other numbers which mark groups its thousands. */
export class NumberHabits {
    private readonly decimalInHeights = new Set<string>()
    private readonly decimalInDegrees = new Set<string>()
    private hasWholeHeights = false
    private hasUngrouped = false

    constructor(private readonly delimiter: string) {}

    seeHeight(text: string): void {
        const mark = DECIMAL_MARK.exec(text)?.[1]
        if (mark) this.decimalInHeights.add(mark)
        else if (/^[1-9]\d/.test(text)) this.hasWholeHeights = true
        if (/^\d{4}/.test(text)) this.hasUngrouped = true
    }

    /** A CUP position such as 4621.379N is text, and tells nothing about its writer's numbers. */
    seeDegrees(text: string): void {
        const mark = /([.,])\d+$/.exec(text)?.[1]
        if (mark) this.decimalInDegrees.add(mark)
    }

    /** An ambiguous height written plainly, or null if the file leaves doubt. */
    resolve(text: string): string | null {
        const groups = this.groups(text.includes(',') ? ',' : '.')
        if (groups === null) return null
        return text.replace(AMBIGUOUS, (_all, whole, _mark, rest) =>
            groups ? whole + rest : `${whole}.${rest}0`,
        )
    }

    private groups(mark: Mark): boolean | null {
        const isDecimal = (each: Mark): boolean =>
            this.decimalInHeights.has(each) || this.decimalInDegrees.has(each)
        if (isDecimal(mark) && isDecimal(OTHER_MARK[mark])) return null
        if (isDecimal(OTHER_MARK[mark])) return true
        if (this.decimalInHeights.has(mark)) return false
        // Among whole metres, only the heights above 999 have a mark.
        if (this.hasWholeHeights)
            return isDecimal(mark) || this.hasUngrouped ? null : true
        if (isDecimal(mark)) return false
        // Those who part cells with commas write decimal points.
        return this.delimiter === ',' ? mark === ',' : null
    }
}
