import type { LatLon } from '@vario/types/geo'
import simplify from 'simplify-js'
import { spreadIndices } from '@vario/engine/analysis/series'
import { METRES_PER_DEGREE, RAD, wrap180 } from './sphere'

/** Finer than a GNSS fix. */
const FINEST_TOLERANCE_M = 2
/** The search for corners gets this many points for each that it may keep, which bounds its time. */
const CANDIDATES_PER_POINT = 8

/** The same line in at most `maxPoints` (two or more) of its points, with both ends. */
export const simplifyTo = (
    points: readonly LatLon[],
    maxPoints: number,
): LatLon[] => {
    if (points.length <= Math.max(2, maxPoints))
        return points.map(({ lat, lon }) => ({ lat, lon }))
    const first = points[0]
    const east = METRES_PER_DEGREE * Math.cos(first.lat * RAD)
    const candidates = maxPoints * CANDIDATES_PER_POINT
    let kept = spreadIndices(points.length, candidates).map(i => {
        const { lat, lon } = points[i]
        const x = wrap180(lon - first.lon) * east
        return { lat, lon, x, y: lat * METRES_PER_DEGREE }
    })
    let toleranceM = FINEST_TOLERANCE_M
    while (kept.length > Math.max(2, maxPoints)) {
        // It returns the objects that it was given.
        kept = simplify(kept, toleranceM, true) as typeof kept
        toleranceM *= Math.max(1.5, kept.length / maxPoints)
    }
    return kept.map(({ lat, lon }) => ({ lat, lon }))
}
