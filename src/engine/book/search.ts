import type { Flight } from '@vario/types/book'
import dayjs from 'dayjs'

const TRIANGLE_WORDS = {
    threeTp: '',
    flat: 'flat free triangle',
    fai: 'fai triangle',
}

/** Case and accents do not count. */
const fold = (text: string): string =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()

const texts = new WeakMap<Flight, string>()

const textOf = (flight: Flight): string => {
    let text = texts.get(flight)
    if (text === undefined) {
        text = fold(
            [
                dayjs(flight.startedAt).format(
                    'YYYY-MM-DD DD.MM.YYYY D.M.YYYY DD/MM/YYYY MMMM',
                ),
                flight.siteName,
                flight.headerSite,
                flight.notes,
                flight.pilot,
                flight.glider,
                flight.origin,
                TRIANGLE_WORDS[flight.scoredAs],
            ].join('\n'),
        )
        texts.set(flight, text)
    }
    return text
}

/** The flights whose date, site, notes, pilot, glider or kind hold every word of `query`. */
export const searchFlights = (
    flights: readonly Flight[],
    query: string,
): Flight[] => {
    const words = fold(query).split(/\s+/).filter(Boolean)
    return flights.filter(flight =>
        words.every(word => textOf(flight).includes(word)),
    )
}
