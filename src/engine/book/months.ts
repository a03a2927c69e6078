import type { Flight } from '@vario/types/book'
import { countsAsFlown, monthOf } from './totals'

export interface BookMonth {
    /** As `monthOf` gives it. */
    index: number
    flights: Flight[]
    /** These two leave out what does not count as flown. */
    flown: number
    durationS: number
}

export interface SortedBook {
    /** Still recording: being logged now, or cut short and waiting for the pilot. */
    open: Flight[]
    rides: Flight[]
    months: BookMonth[]
}

/** Sorts flights, which come newest first, into the groups of the book. */
export const sortIntoMonths = (flights: readonly Flight[]): SortedBook => {
    const open: Flight[] = []
    const rides: Flight[] = []
    const months = new Map<number, BookMonth>()
    for (const flight of flights) {
        if (flight.state === 'recording') open.push(flight)
        else if (flight.isRide) rides.push(flight)
        else {
            const index = monthOf(flight)
            const month = months.get(index) ?? {
                index,
                flights: [],
                flown: 0,
                durationS: 0,
            }
            months.set(index, month)
            month.flights.push(flight)
            if (!countsAsFlown(flight)) continue
            month.flown++
            month.durationS += flight.durationS
        }
    }
    return {
        open,
        rides,
        months: [...months.values()].sort((a, b) => b.index - a.index),
    }
}
