import { isPossibleHeight } from '@vario/engine/flight/height-jumps'

/** Loggers that keep a height in 16 bits write one below zero as this much more. */
const WRAP_M = 65_536

/** The height that was meant, or NaN if none can have been. */
export const meantHeight = (metres: number): number => {
    if (isPossibleHeight(metres)) return metres
    return isPossibleHeight(metres - WRAP_M) && metres < WRAP_M
        ? metres - WRAP_M
        : NaN
}

/** Five digits after a minus, a minus after the padding, or spaces for padding. */
const FIELD = /-\d{5}|(?=[0 ]*-?\d)[-\d ]{4}\d/.source
const PAIR = new RegExp(`^(${FIELD})(${FIELD})$`)

/** The two heights of a fix are seldom further apart than this. */
const APART_M = 1000

/**
 * Both heights of a fix whose fields do not keep to the format. Null if they
 * cannot be told, or fit each other worse than the `apartM` of a plain reading.
 */
export const slippedHeights = (
    fields: Uint8Array,
    apartM: number,
): number[] | null => {
    const [baroM = NaN, gnssM = NaN] = (
        PAIR.exec(String.fromCharCode(...fields)) ?? []
    )
        .slice(1)
        .map(field => Number(field.replace(/^[0 ]*-/, '-')))
    const isWorse = Math.abs(baroM - gnssM) > Math.max(APART_M, apartM)
    return Number.isNaN(baroM + gnssM) || isWorse ? null : [baroM, gnssM]
}
