import type { ExternalSample } from '@vario/types/samples'
import type { VarioProtocol } from '@vario/types/external'
import { pressureAtAltitude } from '@vario/engine/geo/atmosphere'

export interface VarioSentence extends ExternalSample {
    protocol: VarioProtocol
}

/** `other` is a line that is not ours to read, or that holds no reading; `damaged` is ours, and wrong. */
export type LineResult = VarioSentence | 'other' | 'damaged'

/** From 11,800 m down to below the Dead Sea on a day of high pressure. */
const MIN_HPA = 200
const MAX_HPA = 1100
const MAX_CLIMB_MS = 50

/** Some firmware does not pad the checksum. */
const LK8EX1 = /^\$(LK8EX1,[^*]*)\*([0-9a-f]{1,2})$/i
const PRS = /^PRS ([0-9a-f]{4,5})$/i
const DECIMAL = /^[+-]?\d+(\.\d*)?$/

/** Each sentinel is a row of nines, which firmware writes in more than one width. 99999 Pa is a real pressure. */
const NO_PRESSURE = /^9{6,}(\.\d*)?$/
const NO_ALTITUDE = /^9{5,}(\.\d*)?$/
const NO_VARIO = /^9{4,}(\.\d*)?$/

/** The XOR of the bytes between `$` and `*`. */
export const checksumOf = (body: string): number => {
    let sum = 0
    for (let index = 0; index < body.length; index++)
        sum ^= body.charCodeAt(index)
    return sum
}

/** Null when absent, NaN when it is not a number. */
const fieldValue = (text: string, sentinel: RegExp): number | null =>
    text === '' || sentinel.test(text)
        ? null
        : DECIMAL.test(text)
          ? Number(text)
          : NaN

const plausible = (
    protocol: VarioProtocol,
    hPa: number | null,
    climbMs: number | null,
): LineResult => {
    if (hPa === null && climbMs === null) return 'other'
    if (hPa !== null && !(hPa >= MIN_HPA && hPa <= MAX_HPA)) return 'damaged'
    if (climbMs !== null && !(Math.abs(climbMs) <= MAX_CLIMB_MS))
        return 'damaged'
    return { protocol, hPa, climbMs }
}

const readLk8ex1 = (line: string): LineResult => {
    const match = LK8EX1.exec(line)
    if (!match || checksumOf(match[1]) !== parseInt(match[2], 16))
        return 'damaged'
    const fields = match[1].split(',')
    if (fields.length < 4) return 'damaged'
    const pascals = fieldValue(fields[1].trim(), NO_PRESSURE)
    const altitudeM = fieldValue(fields[2].trim(), NO_ALTITUDE)
    const climbCms = fieldValue(fields[3].trim(), NO_VARIO)
    const hPa =
        pascals !== null
            ? pascals / 100
            : altitudeM !== null
              ? pressureAtAltitude(altitudeM)
              : null
    return plausible('LK8EX1', hPa, climbCms === null ? null : climbCms / 100)
}

/** Reads one line of an external vario, without its line end. */
export const readSentence = (line: string): LineResult => {
    // What stands before the `$` is the stump of a line whose end was lost.
    const start = line.lastIndexOf('$LK8EX1')
    if (start >= 0) return readLk8ex1(line.slice(start))
    if (!line.startsWith('PRS')) return 'other'
    const match = PRS.exec(line)
    return match
        ? plausible('PRS', parseInt(match[1], 16) / 100, null)
        : 'damaged'
}

export const writeLk8ex1 = (hPa: number, climbMs: number): string => {
    const body = `LK8EX1,${Math.round(hPa * 100)},99999,${Math.round(climbMs * 100)},99,999,`
    return `$${body}*${checksumOf(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`
}
