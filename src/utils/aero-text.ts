import type { Course } from '@vario/engine/navigation/course'
import { METRES_PER_FOOT } from '@vario/engine/geo/atmosphere'
import { UNLIMITED_M } from '@vario/engine/airspace/limits'
import dayjs from 'dayjs'
import type {
    Airspace,
    ImportedFile,
    LimitRef,
    Period,
} from '@vario/types/aero'
import { DASH, type Units, bearingText } from './units'

export const OBSTACLE_CAUTION =
    'Obstacle data is beta and may contain errors. Keep looking out.'

const limitText = (metres: number, ref: LimitRef, units: Units): string => {
    if (metres >= UNLIMITED_M) return 'UNL'
    if (ref === 'FL') return `FL${Math.round(metres / METRES_PER_FOOT / 100)}`
    if (metres === 0) return 'GND'
    return `${units.altitude.number(metres)}${units.altitude.unit}${ref === 'AGL' ? ' AGL' : ''}`
}

/** The limits as the alert takes them, in the pilot's unit: "GND–FL95". */
export const limitsText = (airspace: Airspace, units: Units): string =>
    `${limitText(airspace.floorM, airspace.floorRef, units)}–${limitText(airspace.ceilingM, airspace.ceilingRef, units)}`

/** Brackets, or a word that is no unit or datum, such as NOTAM. */
const REMARK = /\(|\b(?!UNLIM|GROUND|SURFACE|MET[ER])[A-Z]{5}/i

/** The file's own words, where they say more than a height. */
const limitRemarks = ({ floorText, ceilingText }: Airspace): string =>
    [floorText, ceilingText]
        .filter(text => REMARK.test(text))
        .map(text => ` [${text}]`)
        .join('')

/** "Vallée CTR (D), GND–FL95". */
export const airspaceText = (airspace: Airspace, units: Units): string =>
    `${airspace.name} (${airspace.class}), ${limitsText(airspace, units)}${limitRemarks(airspace)}`

const MOMENT = 'D MMM YYYY HH:mm'

const periodText = ({ fromT, toT }: Period): string =>
    [
        fromT !== null && `from ${dayjs(fromT).format(MOMENT)}`,
        toT !== null && `until ${dayjs(toT).format(MOMENT)}`,
    ]
        .filter(Boolean)
        .join(' ') || 'by NOTAM, so it counts as always active'

/** The stated times, in the phone's time zone. Null when there are none. */
export const activeTimesText = ({ activeTimes }: Airspace): string | null =>
    activeTimes ? `Active ${activeTimes.map(periodText).join('; ')}` : null

/** "Cable car" for CABLE_CAR. */
export const obstacleName = (type: string): string =>
    type.charAt(0).toUpperCase() +
    type.slice(1).toLowerCase().replace(/_/g, ' ')

/** "1 route", "2 routes". */
export const counted = (count: number, noun: string): string =>
    `${count} ${noun}${count === 1 ? '' : 's'}`

const NOUNS = {
    airspace: 'airspace',
    waypoints: 'waypoint',
    obstacles: 'obstacle',
}

export const recordsText = ({
    kind,
    count,
}: Pick<ImportedFile, 'kind' | 'count'>): string => counted(count, NOUNS[kind])

/** "183 waypoints, 1 route, 2 problems". */
export const contentsText = ({
    kind,
    count,
    routeCount,
    problemCount,
}: ImportedFile): string =>
    [
        recordsText({ kind, count }),
        routeCount > 0 && counted(routeCount, 'route'),
        problemCount > 0 && counted(problemCount, 'problem'),
    ]
        .filter(Boolean)
        .join(', ')

export const glideText = (course: Course | null): string => {
    const glide = course?.glide ?? null
    if (typeof glide !== 'number') return glide ?? DASH
    return glide > 99 ? '>99' : glide.toFixed(1)
}

/** "3.2 km · 045°". */
export const courseText = (course: Course | null, units: Units): string =>
    `${units.distance.text(course?.distanceKm)} · ${bearingText(course?.bearingDeg)}`
