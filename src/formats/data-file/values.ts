import type { LatLon } from '@vario/types/geo'
import { METRES_PER_FOOT } from '@vario/engine/geo/atmosphere'
import { BadRecord, quoted } from './findings'
import { HIGHEST_GROUND_M, LOWEST_GROUND_M } from '@vario/engine/terrain/ground'

const DECIMAL = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d{1,2})?$/i

/** A number with a decimal point or comma. */
export const decimal = (text: string | undefined, what: string): number => {
    const bare = (text ?? '').trim().replace('−', '-')
    if (bare === '') throw new BadRecord(`the ${what} is missing`)
    if (!DECIMAL.test(bare))
        throw new BadRecord(`the ${what} ${quoted(bare)} is not a number`)
    return Number(bare.replace(',', '.'))
}

/** Signed degrees. Published files round up to 60 minutes or seconds, so 60 itself passes. */
export const degrees = (
    hemisphere: string,
    whole: number,
    minutes = 0,
    seconds = 0,
): number => {
    if (minutes > 60 || seconds > 60)
        throw new BadRecord('a coordinate has more than 60 minutes or seconds')
    const size = whole + minutes / 60 + seconds / 3600
    return 'SWsw'.includes(hemisphere) ? -size : size
}

/** Degrees written without separators: DD.dd, DDMM.mm or DDMMSS.ss, with one more digit for a longitude. */
export const packedDegrees = (hemisphere: string, text: string): number => {
    const value = decimal(text, 'coordinate')
    const digits = text.search(/[.,]|$/)
    if (digits <= 3) return degrees(hemisphere, value)
    const hundreds = Math.floor(value / 100)
    return digits <= 5
        ? degrees(hemisphere, hundreds, value % 100)
        : degrees(
              hemisphere,
              Math.floor(hundreds / 100),
              hundreds % 100,
              value % 100,
          )
}

export const position = (lat: number, lon: number): LatLon => {
    if (!(Math.abs(lat) <= 90))
        throw new BadRecord(`the latitude ${lat} is beyond 90°`)
    if (!(Math.abs(lon) <= 180))
        throw new BadRecord(`the longitude ${lon} is beyond 180°`)
    return { lat, lon }
}

export const decimalPosition = (
    lat: string | undefined,
    lon: string | undefined,
): LatLon => position(decimal(lat, 'latitude'), decimal(lon, 'longitude'))

const HEIGHT = /^(.{1,24}?)\s?(m|ft|f)?$/i
const NO_HEIGHT = /^(?:|-+|–|n\/?a|null|none|nan|unknown|1(?:\.0*)?e\+?25)$/i
/** What programs write for "none". */
const PLACEHOLDERS = [-777, -999, -9999, -99_999, -32_768, 9999, 99_999]

/** Also a placeholder in feet that another program has converted, and perhaps rounded: -777 ft arrives as -236.8 m. */
export const isPlaceholder = (height: number): boolean =>
    PLACEHOLDERS.some(
        mark =>
            height === mark ||
            (mark < 0 && Math.abs(height - mark * METRES_PER_FOOT) < 0.2),
    )

/**
 * A height in metres, or in feet when it says so; null when there is none.
 * `commaDecimals` tells that the file's writer may group thousands with a point.
 */
export const heightM = (
    text: string | undefined,
    commaDecimals = false,
): number | null => {
    const bare = (text ?? '').trim()
    if (NO_HEIGHT.test(bare)) return null
    const [, written = bare, unit = 'm'] = HEIGHT.exec(bare) ?? []
    if ((commaDecimals ? /^\d\d?[.,]\d{3}$/ : /^\d\d?,\d{3}$/).test(written))
        throw new BadRecord(
            `the height ${quoted(bare)} may have decimals or a thousands separator; write it with neither`,
        )
    const ungrouped = written.replace(
        /[\s'’](?=\d{3})|,(?=\d{3}\.)|\.(?=\d{3},)/g,
        '',
    )
    const value = decimal(ungrouped, 'height')
    const metres = value * (unit.toLowerCase() === 'm' ? 1 : METRES_PER_FOOT)
    // 9999 ft is a mountain like any other.
    if (isPlaceholder(value < 0 ? value : metres)) return null
    if (metres < LOWEST_GROUND_M || metres > HIGHEST_GROUND_M)
        throw new BadRecord(`the height ${quoted(bare)} is impossible`)
    return metres
}

/** A value that a record can do without: an unreadable one is reported, and is null. */
export const orUnknown = <Value>(
    read: () => Value,
    report: (cause: string) => void,
): Value | null => {
    try {
        return read()
    } catch (error) {
        if (!(error instanceof BadRecord)) throw error
        report(error.message)
        return null
    }
}
