import type { Course } from '@vario/engine/navigation/course'
import { METRES_PER_FOOT } from '@vario/engine/geo/atmosphere'
import type { ObstacleAlert } from '@vario/engine/obstacles/watch'
import { UNLIMITED_M } from '@vario/engine/airspace/limits'
import type { Airspace, ImportedFile, LimitRef } from '@vario/types/aero'
import type { AirspaceAlert, Doubt } from '@vario/engine/airspace/watch'
import { DASH, type Units, bearingText } from './units'

export const OBSTACLE_CAUTION =
    'Obstacle data is beta and may contain errors. Keep looking out.'

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']

const limitText = (metres: number, ref: LimitRef, units: Units): string => {
    if (metres >= UNLIMITED_M) return 'UNL'
    if (ref === 'FL') return `FL${Math.round(metres / METRES_PER_FOOT / 100)}`
    if (metres === 0) return 'GND'
    return `${units.altitude.number(metres)}${units.altitude.unit}${ref === 'AGL' ? ' AGL' : ''}`
}

/** The limits as the alert takes them, in the pilot's unit: "GND–FL95". */
export const limitsText = (airspace: Airspace, units: Units): string =>
    `${limitText(airspace.floorM, airspace.floorRef, units)}–${limitText(airspace.ceilingM, airspace.ceilingRef, units)}`

/** Rounded down to tens: the last digit is noise, and less is the safe side. */
const gapText = (metres: number, { altitude }: Units): string => {
    const shown = altitude.fromStored(metres)
    return `${shown < 10 ? Math.ceil(shown) : Math.floor(shown / 10) * 10} ${altitude.unit}`
}

/** Brackets, or a word that is no unit or datum, such as NOTAM. */
const REMARK = /\(|\b(?!UNLIM|GROUND|SURFACE|MET[ER])[A-Z]{5}/i

/** The file's own words, where they say more than a height. */
const limitRemarks = ({ floorText, ceilingText }: Airspace): string =>
    [floorText, ceilingText]
        .filter(text => REMARK.test(text))
        .map(text => ` [${text}]`)
        .join('')

const others = (more: number): string => (more > 0 ? `; ${more} more here` : '')

const CAUSES = {
    void: 'the terrain has a gap here',
    altitude: 'no altitude',
    barometer: 'no barometer for flight levels',
}

/** Why an alert is only possible, and what would settle it. */
export const doubtText = (doubt: Doubt): string =>
    doubt.cause === 'coarse'
        ? `ground unsure without tile ${doubt.tile}`
        : CAUSES[doubt.cause]

/** "Inside airspace", "Airspace 150 m away", "Possibly inside airspace". */
export const airspaceWhereText = (
    { level, sidewaysM, verticalM, doubt }: AirspaceAlert,
    units: Units,
): string => {
    if (level === 'inside') return 'Inside airspace'
    const gaps = [
        sidewaysM > 0 && `${gapText(sidewaysM, units)} away`,
        verticalM !== 0 &&
            `${gapText(Math.abs(verticalM), units)} ${verticalM > 0 ? 'above' : 'below'}`,
    ].filter(Boolean)
    if (gaps.length === 0) return 'Possibly inside airspace'
    return `${doubt ? 'Airspace possibly' : 'Airspace'} ${gaps.join(', ')}`
}

export const airspaceAlertText = (
    alert: AirspaceAlert,
    more: number,
    units: Units,
): string => {
    const { airspace, doubt } = alert
    const why = doubt ? `; ${doubtText(doubt)}` : ''
    return `${airspaceWhereText(alert, units)}: ${airspace.name} (${airspace.class}), ${limitsText(airspace, units)}${limitRemarks(airspace)}${why}${others(more)}`
}

export const obstacleAlertText = (
    { obstacle, distanceM, bearingDeg, approximate }: ObstacleAlert,
    more: number,
    units: Units,
): string => {
    const direction = COMPASS[Math.round(bearingDeg / 45) % 8]
    const top =
        obstacle.topMslM === null
            ? ''
            : `, top ${units.altitude.text(obstacle.topMslM)}`
    return `Obstacle ${gapText(distanceM, units)} ${direction}${approximate ? ', approximate' : ''}: ${obstacle.type.toLowerCase().replace(/_/g, ' ')}${top} (beta data)${others(more)}`
}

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
