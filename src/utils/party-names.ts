import type { Flight } from '@vario/types/book'
import { localTime } from './time-text'

const pilotOf = ({ pilot, isOthers }: Flight): string =>
    pilot || (isOthers ? 'Other pilot' : 'You')

const when = (format: string) => (flight: Flight) =>
    localTime(flight.startedAt, flight.utcOffsetMin).format(format)

/** From the shortest to the fullest. One pilot's flights go by their days, or their times. */
const NAMINGS: readonly ((flight: Flight, i: number) => string)[] = [
    flight => /[^\s,.]{2,}/.exec(pilotOf(flight))?.[0] ?? pilotOf(flight),
    pilotOf,
    when('D MMM'),
    when('D MMM YY'),
    when('HH:mm'),
    (flight, i) => `${i + 1} ${pilotOf(flight)}`,
]

/** For each flight, the shortest name that tells it from the others. */
export const partyNames = (flights: readonly Flight[]): string[] => {
    const names: string[] = []
    let unnamed = [...flights.keys()]
    for (const naming of NAMINGS) {
        const tried = unnamed.map(i => naming(flights[i], i))
        unnamed = unnamed.filter((i, at) => {
            const name = tried[at]
            if (tried.indexOf(name) !== tried.lastIndexOf(name)) return true
            names[i] = name
            return false
        })
    }
    return names
}
