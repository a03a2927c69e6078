import type { AirspaceAlert } from '@vario/engine/airspace/watch'
import { METRES_PER_FOOT } from '@vario/engine/geo/atmosphere'
import type { ObstacleAlert } from '@vario/engine/obstacles/watch'
import { UNLIMITED_M } from '@vario/engine/airspace/limits'
import type { Units } from './units'
import type { Airspace, LimitRef } from '@vario/types/aero'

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

const remarks = (approximate: boolean, more: number): string =>
    `${approximate ? ', approximate' : ''}${more > 0 ? ` (+${more} more)` : ''}`

export const airspaceAlertText = (
    { airspace, level, sidewaysM, verticalM, approximate }: AirspaceAlert,
    more: number,
    units: Units,
): string => {
    const gaps = [
        sidewaysM > 0 && `${gapText(sidewaysM, units)} away`,
        verticalM !== 0 &&
            `${gapText(Math.abs(verticalM), units)} ${verticalM > 0 ? 'above' : 'below'}`,
    ].filter(Boolean)
    const where =
        level === 'inside' ? 'Inside airspace' : `Airspace ${gaps.join(', ')}`
    return `${where}${remarks(approximate, more)}: ${airspace.name} (${airspace.class}), ${airspace.floorText} – ${airspace.ceilingText}`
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
    return `Obstacle ${gapText(distanceM, units)} ${direction}${remarks(approximate, more)}: ${obstacle.type.toLowerCase().replace(/_/g, ' ')}${top} (beta data)`
}

/** "1 route", "2 routes". */
export const counted = (count: number, noun: string): string =>
    `${count} ${noun}${count === 1 ? '' : 's'}`
