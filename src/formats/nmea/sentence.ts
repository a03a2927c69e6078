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
const CHECKED = /^\$([^*]*)\*([0-9a-f]{1,2})$/i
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
const fieldValue = (text = '', sentinel?: RegExp): number | null =>
    text === '' || sentinel?.test(text)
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

type Reading = [hPa: number | null, climbMs: number | null]

const scaled = (value: number | null, divisor: number): number | null =>
    value === null ? null : value / divisor

/** Devices give altitude against 1013.25 hPa. */
const pressureAt = (altitudeM: number | null): number | null =>
    altitudeM === null ? null : pressureAtAltitude(altitudeM)

/** Each takes the fields after the sentence's name, and gives null if there are too few. */
const READERS: Record<
    Exclude<VarioProtocol, 'PRS'>,
    (fields: string[]) => Reading | null
> = {
    LK8EX1: ([pascals, altitudeM, climbCms]) =>
        climbCms === undefined
            ? null
            : [
                  scaled(fieldValue(pascals, NO_PRESSURE), 100) ??
                      pressureAt(fieldValue(altitudeM, NO_ALTITUDE)),
                  scaled(fieldValue(climbCms, NO_VARIO), 100),
              ],
    // Seven fields of time, five of GNSS, the climb, three reserved, and the pressure.
    XCTRC: fields =>
        fields.length < 17
            ? null
            : [fieldValue(fields[16]), fieldValue(fields[12])],
    // Pairs of a letter and its value: P is static pressure, and E the climb.
    POV: fields => {
        const valueOf = (letter: string): number | null =>
            fieldValue(
                fields.find(
                    (_, at) => at % 2 === 1 && fields[at - 1] === letter,
                ),
            )
        return [valueOf('P'), valueOf('E')]
    },
    // Logging, airspeed, altitude, and up to six climbs of the last second.
    LXWP0: fields => {
        if (fields.length < 4) return null
        const climbs = fields
            .slice(3, 9)
            .flatMap(text => fieldValue(text) ?? [])
        return [
            pressureAt(fieldValue(fields[2])),
            climbs.length === 0
                ? null
                : climbs.reduce((sum, climb) => sum + climb) / climbs.length,
        ]
    },
}

const isChecked = (name: string): name is keyof typeof READERS =>
    Object.keys(READERS).includes(name)

const readChecked = (
    protocol: keyof typeof READERS,
    sentence: string,
): LineResult => {
    const match = CHECKED.exec(sentence)
    if (!match || checksumOf(match[1]) !== parseInt(match[2], 16))
        return 'damaged'
    const fields = match[1].split(',').map(field => field.trim())
    const reading = READERS[protocol](fields.slice(1))
    return reading ? plausible(protocol, ...reading) : 'damaged'
}

/** Reads one line of an external vario, without its line end. */
export const readSentence = (line: string): LineResult => {
    // What stands before the last `$` is the stump of a line whose end was lost.
    const [sentence, name = ''] = /\$(\w+)[^$]*$/.exec(line) ?? ['']
    if (isChecked(name)) return readChecked(name, sentence)
    if (/\$(LK8EX1|XCTRC|POV|LXWP0),/.test(line)) return 'damaged'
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
