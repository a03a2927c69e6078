import type { Flight } from '@vario/types/book'
import type { RuleSetId } from '@vario/types/score'
import { fold } from './text'
import { phoneOffsetMin } from '@vario/utils/time-text'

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

/** Replays, rides, other pilots' flights, corrupt logs and unfinished ones are outside totals and bests. */
export const countsAsFlown = (flight: Flight): boolean =>
    flight.state === 'finished' &&
    flight.origin !== 'replay' &&
    !flight.isRide &&
    !flight.isOthers

/** A log with no date counts its times from 1970, and its flights are kept under that year's January. */
export const UNDATED_YEAR = 1970
export const isDated = ({ startedAt }: Pick<Flight, 'startedAt'>): boolean =>
    startedAt >= '1980'

/** The month at the take-off's place, counted from January of the year 0. */
export const monthOf = ({ startedAt, utcOffsetMin }: Flight): number => {
    if (!isDated({ startedAt })) return 12 * UNDATED_YEAR
    const date = new Date(
        Date.parse(startedAt) +
            60_000 * (utcOffsetMin ?? phoneOffsetMin(startedAt)),
    )
    return 12 * date.getUTCFullYear() + date.getUTCMonth()
}

const add = (sum: Totals, flight: Flight): void => {
    sum.flights++
    sum.durationS += flight.durationS
    sum.scoredKm += flight.scoredKm
}

const noTotals = (): Totals => ({ flights: 0, durationS: 0, scoredKm: 0 })

/** Newest first. */
export const yearTotals = (flights: readonly Flight[]): YearTotals[] => {
    const years = new Map<number, YearTotals>()
    for (const flight of flights.filter(countsAsFlown)) {
        const month = monthOf(flight)
        const year = Math.floor(month / 12)
        const totals = years.get(year) ?? {
            year,
            ...noTotals(),
            months: Array.from({ length: 12 }, noTotals),
        }
        years.set(year, totals)
        add(totals, flight)
        add(totals.months[month % 12], flight)
    }
    return [...years.values()].sort((a, b) => b.year - a.year)
}

/** The most flown first. Names that differ only in case, accents or spaces are one, spelt as the first flight has it. */
export const totalsBy = (
    flights: readonly Flight[],
    nameOf: (flight: Flight) => string,
): (Totals & { name: string })[] => {
    const groups = new Map<string, Totals & { name: string }>()
    for (const flight of flights.filter(countsAsFlown)) {
        const name = nameOf(flight)
        const key = fold(name).replace(/\s+/g, '')
        const group = groups.get(key) ?? { name, ...noTotals() }
        groups.set(key, group)
        add(group, flight)
    }
    return [...groups.values()].sort((a, b) => b.durationS - a.durationS)
}

/** XContest ranks a pilot by six flights of a season, which runs from October to September. */
const FLIGHTS_RANKED = 6
const MONTHS_AHEAD = 3

export interface Season {
    /** In which it ends. */
    year: number
    best: Flight[]
    points: number
}

/** Newest first. */
export const bestOfSeasons = (
    flights: readonly Flight[],
    rules: RuleSetId = 'xcontest',
): Season[] => {
    const seasons = new Map<number, Season>()
    const ranked = flights
        .filter(
            flight =>
                countsAsFlown(flight) &&
                isDated(flight) &&
                flight.rules === rules &&
                flight.points > 0,
        )
        .sort((a, b) => b.points - a.points)
    for (const flight of ranked) {
        const year = Math.floor((monthOf(flight) + MONTHS_AHEAD) / 12)
        const season = seasons.get(year) ?? { year, best: [], points: 0 }
        seasons.set(year, season)
        if (season.best.length === FLIGHTS_RANKED) continue
        season.best.push(flight)
        // As each is shown, so that the sum can be checked.
        season.points += Number(flight.points.toFixed(2))
    }
    return [...seasons.values()].sort((a, b) => b.year - a.year)
}

export const personalBests = (
    flights: readonly Flight[],
    rules: RuleSetId = 'xcontest',
): PersonalBests => {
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
        points: best(flight => (flight.rules === rules ? flight.points : null)),
    }
}
