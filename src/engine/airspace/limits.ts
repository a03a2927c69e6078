import type { FlightState } from '@vario/types/flight'
import { heightOver } from '@vario/engine/terrain/ground'
import type { Airspace, LimitRef } from '@vario/types/aero'
import type { Ground, HeightRange } from '@vario/types/geo'

/** The ceiling of an airspace that has none. */
export const UNLIMITED_M = 100_000

/** Pressure altitude and height above sea level differ by this at 977 or 1050 hPa. */
const PRESSURE_ERROR_M = 300

export type Heights = Pick<FlightState, 'altitudeM' | 'baroAltM'>

export type Sighting = Heights & Pick<FlightState, 'clockS'>

const firstKnown = (
    wanted: number | null,
    other: number | null,
): HeightRange => {
    if (wanted !== null) return { lowM: wanted, highM: wanted }
    return other === null
        ? { lowM: -Infinity, highM: Infinity }
        : { lowM: other - PRESSURE_ERROR_M, highM: other + PRESSURE_ERROR_M }
}

export const altitudeRange = ({ altitudeM, baroAltM }: Heights): HeightRange =>
    firstKnown(altitudeM, baroAltM)

/** At 5 m/s, a height of this age is off by the smallest margin that an alert has. */
const HEIGHT_LIFETIME_S = 10

/** Bridges a dropped GNSS height on a phone without a barometer, which would alert all that is above and below. */
export class RecentHeights {
    private last: Sighting | null = null

    at(state: Sighting): Heights {
        if (state.altitudeM !== null || state.baroAltM !== null)
            this.last = state
        return this.last && state.clockS - this.last.clockS <= HEIGHT_LIFETIME_S
            ? this.last
            : state
    }

    reset(): void {
        this.last = null
    }
}

/** The pilot's height, measured in each of the ways that limits are. */
export const heightsByRef = (
    heights: Heights,
    ground: Ground | null,
): Record<LimitRef, HeightRange> => {
    const sea = altitudeRange(heights)
    return {
        MSL: sea,
        FL: firstKnown(heights.baroAltM, heights.altitudeM),
        AGL: heightOver(sea, ground),
    }
}

/** Nothing flies under such a floor, whatever the altimeter says. */
export const startsAtSurface = ({ floorM }: Airspace): boolean => floorM <= 0

export const followsGround = (airspace: Airspace): boolean =>
    airspace.ceilingRef === 'AGL' ||
    (airspace.floorRef === 'AGL' && !startsAtSurface(airspace))

export interface Clearance {
    /** Metres that the airspace is above the pilot (positive) or below (negative), at least; 0 if the pilot may be within its limits. */
    verticalM: number
    /** The most that it can be above or below; 0 when the pilot is sure to be within its limits. */
    farthestM: number
    /** The pilot may be under its floor. */
    mayBeAbove: boolean
    /** How the limit is measured that leaves those two apart. Null when they agree. */
    unsureRef: LimitRef | null
}

export const clearanceFrom = (
    airspace: Airspace,
    heights: Record<LimitRef, HeightRange>,
): Clearance => {
    const { floorM, floorRef, ceilingM, ceilingRef } = airspace
    const hasFloor = !startsAtSurface(airspace)
    const hasCeiling = ceilingM < UNLIMITED_M
    const underM = hasFloor ? floorM - heights[floorRef].highM : 0
    const mostUnderM = hasFloor ? floorM - heights[floorRef].lowM : 0
    const overM = hasCeiling ? heights[ceilingRef].lowM - ceilingM : 0
    const mostOverM = hasCeiling ? heights[ceilingRef].highM - ceilingM : 0
    const verticalM = underM > 0 ? underM : overM > 0 ? -overM : 0
    const farthestM = Math.max(0, mostUnderM, mostOverM)
    return {
        verticalM,
        farthestM,
        mayBeAbove: mostUnderM > 0,
        unsureRef:
            farthestM === Math.abs(verticalM)
                ? null
                : mostUnderM > mostOverM
                  ? floorRef
                  : ceilingRef,
    }
}
