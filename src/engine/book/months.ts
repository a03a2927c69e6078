import type { Flight } from '@vario/types/book'
import { countsAsFlown } from './totals'

export interface BookMonth {
    /** Unique, and in order of time. */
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

/** Sorts flights, which come newest first, into the groups of the book. Months are the phone's local ones. */
export const sortIntoMonths = (flights: readonly Flight[]): SortedBook => {
    const book: SortedBook = { open: [], rides: [], months: [] }
    for (const flight of flights) {
        if (flight.state === 'recording') book.open.push(flight)
        else if (flight.isRide) book.rides.push(flight)
        else {
            const date = new Date(flight.startedAt)
            const index = date.getFullYear() * 12 + date.getMonth()
            if (book.months[book.months.length - 1]?.index !== index)
                book.months.push({ index, flights: [], flown: 0, durationS: 0 })
            const month = book.months[book.months.length - 1]
            month.flights.push(flight)
            if (!countsAsFlown(flight)) continue
            month.flown++
            month.durationS += flight.durationS
        }
    }
    return book
}
