import type { Period } from '@vario/types/aero'

const INSTANT = /^(\d{4}-\d\d-\d\d)T(\d\d):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?Z$/

/** NaN for what is not a time in UTC. */
const readInstant = (text: string): number | null => {
    if (text === 'NONE') return null
    const [, day, hours, minutes, seconds = '0'] = INSTANT.exec(text) ?? []
    const midnightT = Date.parse(`${day}T00:00:00Z`)
    const sinceS = 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds)
    // Some engines read 30 February as a day in March.
    const isReal =
        !Number.isNaN(midnightT) &&
        new Date(midnightT).toISOString().startsWith(day) &&
        sinceS <= 86_400
    return isReal ? midnightT + 1000 * sinceS : NaN
}

/**
 * The period of an AA line; null if it holds none. A lone NONE leaves the times to a NOTAM, which the app cannot
 * know of, so it is open at both ends.
 */
export const readPeriod = (written: string): Period | null => {
    const text = written.toUpperCase().replace(/;.*|\s/g, '')
    const ends = (text === 'NONE' ? 'NONE/NONE' : text)
        .split('/')
        .map(readInstant)
    const [fromT, toT] = ends
    return ends.length === 2 && (fromT ?? -Infinity) < (toT ?? Infinity)
        ? { fromT, toT }
        : null
}
