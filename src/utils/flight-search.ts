import type { Flight } from '@vario/types/book'
import type { Units } from './units'
import { fold } from '@vario/engine/book/text'
import { isDated } from '@vario/engine/book/totals'
import { localTime } from './time-text'
import { marksOf, rowTexts } from './flight-text'

const MONTH =
    '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)'
const DAY = '(\\d\\d?)(?:st|nd|rd|th|\\.)?'
const DAY_OF_MONTH = new RegExp(
    `\\b(?:${DAY} *${MONTH}|${MONTH} +${DAY})(?![\\w:.]?\\w)`,
    'g',
)

/** "3 June" and "Jun 3rd" become the one word "03jun", so that the 3 cannot be found in a time or a distance. */
const wordsOf = (text: string): string =>
    fold(text).replace(
        DAY_OF_MONTH,
        (_, day = '', month = '', monthFirst = '', dayLast = '') =>
            (day + dayLast).padStart(2, '0') + (month + monthFirst).slice(0, 3),
    )

const texts = new WeakMap<Flight, { units: Units; text: string }>()

const textOf = (flight: Flight, units: Units): string => {
    const known = texts.get(flight)
    if (known?.units === units) return known.text
    const text = wordsOf(
        [
            ...Object.values(rowTexts(flight, units)),
            ...marksOf(flight).map(({ label }) => label),
            isDated(flight) &&
                localTime(flight.startedAt, flight.utcOffsetMin).format(
                    'YYYY-MM-DD DD.MM.YYYY D.M.YYYY DD/MM/YYYY D/M/YYYY, dddd MMMM',
                ),
            flight.headerSite,
            flight.notes,
            flight.pilot,
            flight.glider,
            flight.origin,
            flight.isOthers && 'other pilot',
            flight.scoredAs === 'flat' && 'free triangle',
        ]
            .filter(Boolean)
            .join('\n'),
    )
    texts.set(flight, { units, text })
    return text
}

const isDigit = (letter = ''): boolean => letter >= '0' && letter <= '9'

/** A number must begin where one in the text does: "3.6.2019" is not in "13.6.2019". */
const holds = (text: string, word: string): boolean => {
    let at = text.indexOf(word)
    while (at > 0 && isDigit(word[0]) && isDigit(text[at - 1]))
        at = text.indexOf(word, at + 1)
    return at >= 0
}

/** The flights whose row, date, notes, pilot or glider hold every word of `query`. */
export const searchFlights = (
    flights: readonly Flight[],
    query: string,
    units: Units,
): Flight[] => {
    const words = wordsOf(query)
        .split(/[\s,]+/)
        .filter(Boolean)
    return flights.filter(flight =>
        words.every(word => holds(textOf(flight, units), word)),
    )
}
