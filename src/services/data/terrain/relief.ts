import type { Elevation } from './elevation'
import type { MapWindow } from '@vario/types/map'
import { runJob } from '@vario/services/core/jobs'
import { METRES_PER_DEGREE, RAD } from '@vario/engine/geo/sphere'
import { type Relief, shadeRelief } from '@vario/engine/terrain/relief'

/** The vario shares the thread, so a picture has at most this many pixels. */
const MOST_PIXELS = 200_000
/** Finer than this, even 1 arc second has nothing more to show. */
const FINEST_M = 15

/** The hill shading under a map. */
export const reliefOf = async (
    elevation: Elevation,
    { bounds, metresPerPoint }: MapWindow,
    signal?: AbortSignal,
): Promise<Relief> => {
    const highM = (bounds.north - bounds.south) * METRES_PER_DEGREE
    const wideM =
        (bounds.east - bounds.west) *
        METRES_PER_DEGREE *
        Math.cos(((bounds.north + bounds.south) / 2) * RAD)
    const stepM = Math.max(
        FINEST_M,
        1.5 * metresPerPoint,
        Math.sqrt((highM * wideM) / MOST_PIXELS),
    )
    const count = (lengthM: number): number =>
        Math.max(8, Math.round(lengthM / stepM))
    const grid = await elevation.grid(
        bounds,
        count(wideM),
        count(highM),
        signal,
    )
    return runJob(shadeRelief(grid), signal)
}
