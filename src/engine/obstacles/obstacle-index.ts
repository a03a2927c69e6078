import type { Bounds } from '@vario/types/geo'
import { BoxIndex } from '@vario/engine/geo/box-index'
import type { Job } from '@vario/engine/job'
import type { Obstacle } from '@vario/types/aero'
import { type Outline, outlineOf } from '@vario/engine/geo/outline'

const OBSTACLES_PER_STEP = 50

export interface PlacedObstacle extends Bounds {
    obstacle: Obstacle
}

export type ObstacleIndex = BoxIndex<PlacedObstacle>

/** A cable's course, or the one point of anything else. */
export const courseOf = ({ span, lat, lon }: Obstacle): Outline =>
    outlineOf(span ?? [[lat, lon]])

export function* indexObstacles(
    obstacles: readonly Obstacle[],
): Job<ObstacleIndex> {
    const index: ObstacleIndex = new BoxIndex()
    for (let i = 0; i < obstacles.length; i++) {
        const { south, west, north, east } = courseOf(obstacles[i])
        index.add({ south, west, north, east, obstacle: obstacles[i] })
        if (i % OBSTACLES_PER_STEP === 0) yield
    }
    return index
}
