import type { Job } from '@vario/engine/job'
import type { MapWindow } from '@vario/types/map'
import type { Obstacle } from '@vario/types/aero'
import type { ObstacleIndex } from './obstacle-index'
import { centreOf } from '@vario/engine/geo/bounds'
import {
    METRES_PER_DEGREE,
    boundsAround,
    distanceM,
} from '@vario/engine/geo/sphere'

/** Obstacles matter close by. A wider map would be all symbols, so they are drawn only this far from its centre. */
const MAX_RANGE_M = 6000
const MAX_SPANS = 150
const MAX_SYMBOLS = 60
/** Symbols nearer to each other than this, in points, would overlap. */
const SYMBOL_POINTS = 16
const OBSTACLES_PER_STEP = 200

/** The obstacles that a map draws: those nearest to its centre. */
export function* chartObstacles(
    index: ObstacleIndex,
    { bounds, metresPerPoint }: MapWindow,
): Job<Obstacle[]> {
    const centre = centreOf(bounds)
    const isWide =
        (bounds.north - bounds.south) * METRES_PER_DEGREE > 2 * MAX_RANGE_M
    const found = index.search(
        isWide ? boundsAround(centre, MAX_RANGE_M) : bounds,
    )
    const spotDeg = (SYMBOL_POINTS * metresPerPoint) / METRES_PER_DEGREE
    const spans: [Obstacle, number][] = []
    const symbols = new Map<string, [Obstacle, number]>()
    for (let i = 0; i < found.length; i++) {
        if (i % OBSTACLES_PER_STEP === 0) yield
        const { obstacle } = found[i]
        const entry: [Obstacle, number] = [
            obstacle,
            distanceM(centre, obstacle),
        ]
        const spot = `${Math.floor(obstacle.lat / spotDeg)} ${Math.floor(obstacle.lon / spotDeg)}`
        if (obstacle.span) spans.push(entry)
        else if (
            obstacle.heightAglM > (symbols.get(spot)?.[0].heightAglM ?? -1)
        )
            symbols.set(spot, entry)
    }
    const nearest = (
        entries: [Obstacle, number][],
        count: number,
    ): Obstacle[] =>
        entries
            .sort((a, b) => a[1] - b[1])
            .slice(0, count)
            .map(([obstacle]) => obstacle)
    yield
    return [
        ...nearest(spans, MAX_SPANS),
        ...nearest([...symbols.values()], MAX_SYMBOLS),
    ]
}
