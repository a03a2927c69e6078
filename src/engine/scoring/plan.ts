import type { LatLon } from '@vario/types/geo'
import type { RuleSet } from '@vario/types/score'
import { bearingDeg, distanceM, wrap180 } from '@vario/engine/geo/sphere'
import { faiSector, faiSectors } from './fai-sectors'
import { hasFaiShape, trianglePoints } from './rules'

/** A shorter leg has no direction to speak of. */
const SHORTEST_LEG_M = 10

interface PlanFigures {
    /** From each turnpoint to the next, and from the last to the first. */
    legsKm: number[]
    perimeterKm: number
    isFai: boolean
    /** Closed with no gap. */
    points: number
}

/** What a triangle would earn if it were flown as drawn. Null until it has three turnpoints. */
export const measurePlan = (
    turnpoints: readonly LatLon[],
    rules: RuleSet,
): PlanFigures | null => {
    if (turnpoints.length < 3) return null
    const [ab, bc, ca] = turnpoints.map((from, at) =>
        distanceM(from, turnpoints[(at + 1) % 3]),
    )
    const perimeterM = ab + bc + ca
    if (perimeterM < SHORTEST_LEG_M) return null
    const isFai = hasFaiShape(ab, bc, ca)
    return {
        legsKm: [ab / 1000, bc / 1000, ca / 1000],
        perimeterKm: perimeterM / 1000,
        isFai,
        points: trianglePoints(rules, isFai, perimeterM),
    }
}

/** Where a turnpoint makes the plan FAI while the other two stay: on its own side of their leg, or on both until it is placed. */
export const sectorsFor = (
    turnpoints: readonly LatLon[],
    turnpoint: number,
): LatLon[][] => {
    const [from, to] = turnpoints.filter((_, at) => at !== turnpoint)
    if (!to || distanceM(from, to) < SHORTEST_LEG_M) return []
    const own: LatLon | undefined = turnpoints[turnpoint]
    if (!own) return faiSectors(from, to)
    const offDeg = wrap180(bearingDeg(from, own) - bearingDeg(from, to))
    return [faiSector(from, to, offDeg < 0 ? -1 : 1)]
}
