import type { LatLon } from '@vario/types/geo'
import simplify from 'simplify-js'
import { spreadIndices } from '@vario/engine/analysis/series'
import { eastOf, northOf } from './local-plane'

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
    const candidates = maxPoints * CANDIDATES_PER_POINT
    let kept = spreadIndices(points.length, candidates).map(i => {
        const { lat, lon } = points[i]
        return {
            lat,
            lon,
            x: eastOf(first, points[i]),
            y: northOf(first, points[i]),
        }
    })
    let toleranceM = FINEST_TOLERANCE_M
    while (kept.length > Math.max(2, maxPoints)) {
        // It returns the objects that it was given.
        kept = simplify(kept, toleranceM, true) as typeof kept
        toleranceM *= Math.max(1.5, kept.length / maxPoints)
    }
    return kept.map(({ lat, lon }) => ({ lat, lon }))
}
