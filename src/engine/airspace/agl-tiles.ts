import type { Airspace } from '@vario/types/aero'
import type { Job } from '@vario/engine/job'
import { followsGround } from './limits'
import { isGlidingSector } from './standing'
import { outlineOf } from '@vario/engine/geo/outline'
import { tileNamesIn } from '@vario/engine/terrain/lattice'

/** For each tile, how many of the airspaces over it have a limit that is measured from the ground. */
export function* tilesForAglLimits(
    airspaces: readonly Airspace[],
): Job<Map<string, number>> {
    const counts = new Map<string, number>()
    for (const airspace of airspaces) {
        if (!followsGround(airspace) || isGlidingSector(airspace.class))
            continue
        for (const name of tileNamesIn(outlineOf(airspace.polygon)))
            counts.set(name, (counts.get(name) ?? 0) + 1)
        yield
    }
    return counts
}
