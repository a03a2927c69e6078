import type { Airspace } from '@vario/types/aero'
import { BoxIndex } from '@vario/engine/geo/box-index'
import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import { boundsAround } from '@vario/engine/geo/sphere'
import { type Outline, nearnessTo, outlineOf } from '@vario/engine/geo/outline'

export interface PlacedAirspace extends Outline {
    airspace: Airspace
}

export type AirspaceIndex = BoxIndex<PlacedAirspace>

export function* indexAirspaces(
    airspaces: readonly Airspace[],
): Job<AirspaceIndex> {
    const index: AirspaceIndex = new BoxIndex()
    for (const airspace of airspaces) {
        index.add({ ...outlineOf(airspace.polygon), airspace })
        yield
    }
    return index
}

/** The airspaces over a place or within `reachM` of it, the lowest first. */
export const airspacesAt = (
    index: AirspaceIndex,
    at: LatLon,
    reachM = 0,
): Airspace[] =>
    index
        .search(boundsAround(at, reachM))
        .filter(placed => {
            const { inside, distanceM } = nearnessTo(
                placed,
                true,
                at,
                reachM + 1,
            )
            return inside || distanceM <= reachM
        })
        .map(({ airspace }) => airspace)
        .sort((a, b) => a.floorM - b.floorM)
