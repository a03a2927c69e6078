import type { Flight } from '@vario/types/book'
import { KIND_NAMES } from './route-names'
import { isDated } from '@vario/engine/book/totals'
import { DASH, type Units } from './units'
import { durationText, localTime, zoneText } from './time-text'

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

/** The site, or else the nearest town. */
export const placeName = ({
    siteName,
    nearTown,
}: Pick<Flight, 'siteName' | 'nearTown'>): string | null =>
    siteName || (nearTown && `near ${nearTown}`)

/** Its name, or else the take-off's position. */
export const placeText = ({ takeoff, state, ...flight }: Flight): string =>
    placeName(flight) ||
    (takeoff
        ? `${degreesText(takeoff.lat, 'N', 'S')} ${degreesText(takeoff.lon, 'E', 'W')}`
        : state === 'recording'
          ? 'New flight'
          : 'No position')

export const NO_DATE = 'Date unknown'

/** The day at the take-off's place. */
export const dayText = ({ startedAt, utcOffsetMin }: Flight): string =>
    isDated({ startedAt })
        ? localTime(startedAt, utcOffsetMin).format('D MMM YYYY')
        : NO_DATE

/** The take-off by the local clock, with its zone if that is not the phone's. */
export const whenText = (
    { startedAt, utcOffsetMin }: Flight,
    format: string,
): string =>
    `${localTime(startedAt, utcOffsetMin).format(isDated({ startedAt }) ? format : 'HH:mm')} ${zoneText(startedAt, utcOffsetMin)}`.trim()

/** A flight in one line, for a message to friends. */
export const summaryText = (flight: Flight, units: Units): string =>
    [
        `${flight.origin === 'replay' ? 'Replay: ' : ''}${placeText(flight)}, ${dayText(flight)}`,
        `${SCORED_AS_NAMES[flight.scoredAs]} ${units.distance.text(flight.scoredKm)}`,
        durationText(flight.durationS),
        `highest ${units.altitude.text(flight.maxAltM)}`,
    ].join(' · ')

/** A log that stood still has a route of a few metres, which would read "0.0 km, FAI triangle". */
export const hasDistance = (flight: Flight): boolean => flight.scoredKm >= 0.1

/** The route, the airtime and the highest point. */
export const figuresText = (flight: Flight, units: Units): string =>
    [
        hasDistance(flight) &&
            `${SCORED_AS_NAMES[flight.scoredAs]} ${units.distance.text(flight.scoredKm)}`,
        rowTexts(flight, units).figures,
    ]
        .filter(Boolean)
        .join(' · ')

/** What a flight's row says, and so what a search finds. */
export const rowTexts = (
    flight: Flight,
    { altitude, distance }: Units,
): Record<'place' | 'distance' | 'when' | 'route' | 'figures', string> => ({
    place: placeText(flight),
    distance: distance.text(hasDistance(flight) ? flight.scoredKm : null),
    when: whenText(flight, 'ddd D MMM, HH:mm'),
    route: hasDistance(flight) ? SCORED_AS_NAMES[flight.scoredAs] : '',
    figures: `${durationText(flight.durationS)} · max ${altitude.text(flight.maxAltM)}`,
})

interface FlightMark {
    label: string
    tone?: 'danger' | 'caution'
}

/** Why a flight is outside the totals, and whether it has several logs. */
export const marksOf = (flight: Flight): FlightMark[] => {
    const { state, otherFiles } = flight
    const marks: (FlightMark | false)[] = [
        state === 'recording' && { label: 'Recording', tone: 'danger' },
        state === 'corrupt' && { label: 'Corrupt', tone: 'danger' },
        flight.damage !== null && {
            label: 'Damaged',
            tone: flight.damage === 'log' ? 'danger' : 'caution',
        },
        flight.origin === 'replay' && { label: 'Replay', tone: 'caution' },
        !isDated(flight) && { label: 'No date', tone: 'caution' },
        flight.isRide && { label: 'Ride' },
        flight.isOthers && {
            label: flight.pilot || 'Other pilot',
            tone: 'caution',
        },
        otherFiles.length > 0 && { label: `${otherFiles.length + 1} logs` },
    ]
    return marks.filter(mark => mark !== false)
}

export const fileTitle = ({ fileName, origin }: Flight): string =>
    fileName ??
    { logged: 'Logged by this app', imported: 'Imported', replay: 'A replay' }[
        origin
    ]

/** What the end of a flight's track is called. */
export const endName = ({ state }: Pick<Flight, 'state'>): string =>
    state === 'recording' ? 'Last fix' : 'Landing'
