import type { FlightOrigin } from '@vario/types/book'

/** An id says where a flight came from and when it began, so that an IGC file alone can restore its entry. */
const FLIGHT_ID =
    /^(logged|imported|replay)-(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z-[0-9a-z]{4}$/

export const newFlightId = (origin: FlightOrigin, startT: number): string => {
    const time = new Date(startT).toISOString().replace(/[-:]|\.\d+/g, '')
    const salt = Math.floor(Math.random() * 36 ** 4).toString(36)
    return `${origin}-${time}-${salt.padStart(4, '0')}`
}

export const isFlightId = (text: string): boolean => FLIGHT_ID.test(text)

export const originOf = (id: string): FlightOrigin =>
    id.slice(0, id.indexOf('-')) as FlightOrigin

export const startTOf = (id: string): number => {
    const [year, month, ...rest] = (FLIGHT_ID.exec(id) ?? [])
        .slice(2)
        .map(Number)
    return Date.UTC(year, month - 1, ...rest)
}

/** Counts from 1 among the flights of one origin and one UTC day. */
export const flightOfDay = (id: string, ids: readonly string[]): number => {
    const day = id.slice(0, id.indexOf('T'))
    return 1 + ids.filter(other => other.startsWith(day) && other < id).length
}
