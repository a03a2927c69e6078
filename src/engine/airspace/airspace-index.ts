import type { Airspace } from '@vario/types/aero'
import { BoxIndex } from '@vario/engine/geo/box-index'
import type { Job } from '@vario/engine/job'
import { type Outline, outlineOf } from '@vario/engine/geo/outline'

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
