import { COARSE_RESOLUTION_M } from './coarse-layer'
import type { Ground, HeightRange } from '@vario/types/geo'

/** From the Dead Sea's shore to Everest: all that can be said of unknown ground. */
export const LOWEST_GROUND_M = -450
export const HIGHEST_GROUND_M = 8900

const ANY_GROUND = { lowM: LOWEST_GROUND_M, highM: HIGHEST_GROUND_M }

export const groundRange = (ground: Ground | null): HeightRange =>
    ground ?? ANY_GROUND

/** Whether a tile would tell more. Over a void, the tile is there already. */
export const lacksTile = (ground: Ground | null): boolean =>
    !ground || ground.resolutionM >= COARSE_RESOLUTION_M

/** The pilot is not under the ground, however high its range reaches. */
export const heightOver = (
    altitude: HeightRange,
    ground: Ground | null,
): HeightRange => {
    const { lowM, highM } = groundRange(ground)
    return {
        lowM: Math.max(0, altitude.lowM - highM),
        highM: Math.max(0, altitude.highM - lowM),
    }
}

/** A survey is seldom off by more at a launch or on a field. */
const SURVEY_ERROR_M = 100

/** Files write 0 for "not known", so it is believed only where the ground is about this low. */
const SHORE_M = 50

/**
 * The elevation to glide to. On surveyed ground it is the higher of the listed one and the terrain's. Elsewhere the
 * listed one counts if the ground could be that low. Null when nothing can be believed.
 */
export const elevationOf = (
    { elevM, kind }: { elevM?: number | null; kind?: string },
    ground: Ground | null,
): number | null => {
    if (ground?.certain) return Math.max(elevM ?? -Infinity, ground.elevM)
    if (elevM === null || elevM === undefined) return null
    // The pilot's own sites are typed in, and hold no placeholders.
    if (kind === 'site') return elevM
    if (elevM === 0) return ground && ground.elevM <= SHORE_M ? 0 : null
    return elevM >= groundRange(ground).lowM ? elevM : null
}

/** The elevation to set an altimeter by: a waypoint's own where the terrain bears it out, since that is the more exact. */
export const standingElevationOf = (
    elevM: number | null,
    ground: Ground | null,
): number | null => {
    if (!ground?.certain) return elevationOf({ elevM }, ground)
    return elevM && Math.abs(elevM - ground.elevM) <= SURVEY_ERROR_M
        ? elevM
        : Math.round(ground.elevM)
}
