import type { Flight } from '@vario/types/book'

export interface Totals {
    flights: number
    durationS: number
    scoredKm: number
}

export interface YearTotals extends Totals {
    year: number
    /** January first. */
    months: Totals[]
}

export type PersonalBests = Record<
    'duration' | 'maxAlt' | 'maxClimb' | 'open' | 'triangle' | 'points',
    Flight | null
>

/** Replays, rides, corrupt logs and unfinished ones are outside totals and bests. */
export const countsAsFlown = (flight: Flight): boolean =>
    flight.state === 'finished' && flight.origin !== 'replay' && !flight.isRide

const noTotals = (): Totals => ({ flights: 0, durationS: 0, scoredKm: 0 })

/** Newest first, in the phone's time zone, as the list is. */
export const yearTotals = (flights: readonly Flight[]): YearTotals[] => {
    const years = new Map<number, YearTotals>()
    for (const flight of flights.filter(countsAsFlown)) {
        const date = new Date(flight.startedAt)
        const year = date.getFullYear()
        const totals = years.get(year) ?? {
            year,
            ...noTotals(),
            months: Array.from({ length: 12 }, noTotals),
        }
        years.set(year, totals)
        for (const sum of [totals, totals.months[date.getMonth()]]) {
            sum.flights++
            sum.durationS += flight.durationS
            sum.scoredKm += flight.scoredKm
        }
    }
    return [...years.values()].sort((a, b) => b.year - a.year)
}

export const personalBests = (flights: readonly Flight[]): PersonalBests => {
    const flown = flights.filter(countsAsFlown)
    const best = (figure: (flight: Flight) => number | null): Flight | null =>
        flown.reduce<Flight | null>(
            (leader, flight) =>
                (figure(flight) ?? 0) > ((leader && figure(leader)) ?? 0)
                    ? flight
                    : leader,
            null,
        )
    return {
        duration: best(flight => flight.durationS),
        maxAlt: best(flight => flight.maxAltM),
        maxClimb: best(flight => flight.maxClimbMs),
        open: best(flight => flight.openKm),
        triangle: best(flight => flight.triangleKm),
        points: best(flight => flight.xcontestPoints),
    }
}
