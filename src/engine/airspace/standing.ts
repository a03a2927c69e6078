import type { Airspace } from '@vario/types/aero'
import type { AirspaceIndex } from './airspace-index'
import type { GroundSource } from '@vario/types/geo'

/** What the pilot has switched off. */
export interface AirspaceRules {
    /** Neither drawn nor alerted. */
    hiddenClasses: readonly string[]
    /** Drawn but silent, by `zoneKey`. */
    zonesOff: readonly string[]
}

/** The airspace as it stands at one moment. */
export interface Sky {
    index: AirspaceIndex
    rules: AirspaceRules
    ground: GroundSource
    /** UTC, in epoch ms. */
    t: number | null
    /** Height above sea level less pressure altitude. Null without a barometer. */
    pressureOffsetM: number | null
}

/** Tells a zone from its namesakes, and finds it again in the file's next edition unless it has changed. */
export const zoneKey = (airspace: Airspace): string =>
    [
        airspace.name,
        airspace.class,
        airspace.floorText,
        airspace.ceilingText,
        ...airspace.polygon[0].map(deg => deg.toFixed(2)),
    ].join('|')

/** These open airspace to gliders, and forbid nothing. */
export const isGlidingSector = (airspaceClass: string): boolean =>
    airspaceClass === 'GSEC' || airspaceClass === 'GS'

/** A log with no date counts from 1970. */
const FIRST_DATED_T = Date.UTC(1980, 0)

export const isActive = (
    { activeTimes }: Airspace,
    t: number | null,
): boolean =>
    !activeTimes ||
    t === null ||
    t < FIRST_DATED_T ||
    activeTimes.some(({ fromT, toT }) => t >= (fromT ?? t) && t <= (toT ?? t))

/** Only an airspace `inForce` alerts. The others name why not. */
export type Standing = 'inForce' | 'hidden' | 'off' | 'gliding' | 'inactive'

/** `t` is UTC in epoch ms. While the date is unknown, every airspace counts as active. */
export const standingOf = (
    airspace: Airspace,
    { hiddenClasses, zonesOff }: AirspaceRules,
    t: number | null,
): Standing => {
    if (hiddenClasses.includes(airspace.class)) return 'hidden'
    if (isGlidingSector(airspace.class)) return 'gliding'
    if (zonesOff.length > 0 && zonesOff.includes(zoneKey(airspace)))
        return 'off'
    return isActive(airspace, t) ? 'inForce' : 'inactive'
}
