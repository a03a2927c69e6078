import type { Flight } from '@vario/types/book'
import { KIND_NAMES } from './route-names'
import { DASH, type Units } from './units'
import { dateText, durationText } from './time-text'

export const SCORED_AS_NAMES: Record<Flight['scoredAs'], string> = {
    threeTp: KIND_NAMES.threeTp,
    flat: KIND_NAMES.freeTriangle,
    fai: KIND_NAMES.faiTriangle,
}

export const countText = (count: number, noun: string): string =>
    `${count} ${noun}${count === 1 ? '' : 's'}`

export const ratioText = (ratio: number | null): string =>
    ratio === null ? DASH : ratio.toFixed(ratio < 100 ? 1 : 0)

const degreesText = (deg: number, plus: string, minus: string): string =>
    `${Math.abs(deg).toFixed(2)}°${deg < 0 ? minus : plus}`

/** The site, or else the take-off's position. */
export const placeText = ({ siteName, takeoff }: Flight): string =>
    siteName ||
    (takeoff
        ? `${degreesText(takeoff.lat, 'N', 'S')} ${degreesText(takeoff.lon, 'E', 'W')}`
        : 'No position')

/** A flight in one line, for a message to friends. */
export const summaryText = (flight: Flight, units: Units): string =>
    [
        `${flight.origin === 'replay' ? 'Replay: ' : ''}${placeText(flight)}, ${dateText(flight.startedAt)}`,
        `${SCORED_AS_NAMES[flight.scoredAs]} ${units.distance.text(flight.scoredKm)}`,
        durationText(flight.durationS),
        `highest ${units.altitude.text(flight.maxAltM)}`,
    ].join(' · ')

/** A log that stood still has a route of a few metres, which would read "0.0 km, FAI triangle". */
export const hasDistance = (flight: Flight): boolean => flight.scoredKm >= 0.1
