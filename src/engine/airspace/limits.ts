import type { FlightState } from '@vario/types/flight'
import type { Ground } from '@vario/types/geo'
import type { Airspace, LimitRef } from '@vario/types/aero'

/** The ceiling of an airspace that has none. */
export const UNLIMITED_M = 100_000

/** From the Dead Sea's shore to Everest: all that can be said of unknown ground. */
export const LOWEST_GROUND_M = -450
export const HIGHEST_GROUND_M = 8900

const COARSE_GROUND_ERROR_M = 500
/** Pressure altitude and height above sea level differ by this at 977 or 1050 hPa. */
const PRESSURE_ERROR_M = 300

export type Heights = Pick<FlightState, 'altitudeM' | 'baroAltM'>

/** A height that is known to lie within `errorM` of `metres`. */
export interface Estimate {
    metres: number
    errorM: number
}

export const groundEstimate = (ground: Ground | null): Estimate =>
    ground
        ? {
              metres: ground.elevM,
              errorM: ground.certain ? 0 : COARSE_GROUND_ERROR_M,
          }
        : {
              metres: (HIGHEST_GROUND_M + LOWEST_GROUND_M) / 2,
              errorM: (HIGHEST_GROUND_M - LOWEST_GROUND_M) / 2,
          }

const firstKnown = (wanted: number | null, other: number | null): Estimate => {
    if (wanted !== null) return { metres: wanted, errorM: 0 }
    return other === null
        ? { metres: 0, errorM: Infinity }
        : { metres: other, errorM: PRESSURE_ERROR_M }
}

export const altitudeEstimate = ({ altitudeM, baroAltM }: Heights): Estimate =>
    firstKnown(altitudeM, baroAltM)

/** At 5 m/s, a height of this age is off by the smallest margin that an alert has. */
const HEIGHT_LIFETIME_S = 10

/** Bridges a dropped GNSS height on a phone without a barometer, which would alert all that is above and below. */
export class RecentHeights {
    private last: FlightState | null = null

    at(state: FlightState): Heights {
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
): Record<LimitRef, Estimate> => {
    const sea = altitudeEstimate(heights)
    const below = groundEstimate(ground)
    return {
        MSL: sea,
        FL: firstKnown(heights.baroAltM, heights.altitudeM),
        AGL: {
            metres: sea.metres - below.metres,
            errorM: sea.errorM + below.errorM,
        },
    }
}

/** Nothing flies under such a floor, whatever the altimeter says. */
export const startsAtSurface = ({ floorM }: Airspace): boolean => floorM <= 0

export interface Clearance {
    /** Metres that the airspace is above the pilot (positive) or below (negative), at least; 0 within its limits. */
    verticalM: number
    /** A limit was widened for want of terrain or of an altitude, and that may have decided. */
    approximate: boolean
}

export const clearanceFrom = (
    airspace: Airspace,
    heights: Record<LimitRef, Estimate>,
): Clearance => {
    const low = heights[airspace.floorRef]
    const high = heights[airspace.ceilingRef]
    const hasFloor = !startsAtSurface(airspace)
    const hasCeiling = airspace.ceilingM < UNLIMITED_M
    const underM = hasFloor ? airspace.floorM - low.metres - low.errorM : 0
    const overM = hasCeiling ? high.metres - high.errorM - airspace.ceilingM : 0
    return {
        verticalM: underM > 0 ? underM : overM > 0 ? -overM : 0,
        approximate:
            (hasFloor && low.errorM > 0) || (hasCeiling && high.errorM > 0),
    }
}
