import type { FlightProfile } from '@vario/types/analysis'
import type { Job } from '@vario/engine/job'
import { eachIndex } from '@vario/engine/analysis/series'
import { decodeBytes, encodeBytes } from './base64'

/** Every fix of a three-hour flight, and seven to a circle in an eight-hour one. */
const MAX_FIXES = 10_000
/** Seconds since take-off, latitude, longitude and height. */
const COLUMNS = 4
const PER_DEGREE = 1e6
const PER_METRE = 10

export interface PartyMember {
    name: string
    /** As `#rrggbb`. */
    color: string
    profile: FlightProfile
}

export interface PartyTrack extends Omit<PartyMember, 'profile'> {
    /** False for a log with no heights, whose fixes all lie at 0 m. */
    hasHeights: boolean
    fixes: { t: number; lat: number; lon: number; altM: number }[]
}

/** Several flights for the globe, as a JSON line and a base64 line each: a twentieth the size of their KML. */
export function* encodeParty(party: readonly PartyMember[]): Job<string> {
    let text = ''
    for (const { name, color, profile } of party) {
        const { t, lat, lon, altM } = profile
        const count = Math.min(t.length, MAX_FIXES)
        const values = new Int32Array(COLUMNS * count)
        yield* eachIndex(count, row => {
            const i = Math.round((row * (t.length - 1)) / (count - 1))
            const at = COLUMNS * row
            values[at] = (t[i] - t[0]) / 1000
            values[at + 1] = lat[i] * PER_DEGREE
            values[at + 2] = lon[i] * PER_DEGREE
            values[at + 3] = altM[i] * PER_METRE
        })
        const hasHeights = !Number.isNaN(altM[0])
        text += `${JSON.stringify({ name, color, hasHeights, startT: t[0] })}\n`
        text += `${yield* encodeBytes(values.buffer)}\n`
    }
    return text
}

export const decodeParty = (text: string): PartyTrack[] =>
    Array.from(text.matchAll(/([^\n]+)\n([^\n]+)\n/g), ([, head, body]) => {
        const { startT, ...member } = JSON.parse(head)
        const values = new Int32Array(decodeBytes(body))
        const fixes = Array.from(
            { length: values.length / COLUMNS },
            (_, row) => ({
                t: startT + 1000 * values[COLUMNS * row],
                lat: values[COLUMNS * row + 1] / PER_DEGREE,
                lon: values[COLUMNS * row + 2] / PER_DEGREE,
                altM: values[COLUMNS * row + 3] / PER_METRE,
            }),
        )
        return { ...member, fixes }
    })
