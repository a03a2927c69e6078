import type { Elevation } from '@vario/services/data/terrain/elevation'
import type { GroundedPlace } from '@vario/types/places'
import type { LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE } from '@vario/engine/geo/sphere'
import { boundsOf } from '@vario/engine/geo/bounds'
import {
    type PlaceSources,
    placesToLabel,
} from '@vario/services/data/places/labels'

/** About 10 km around the flight. */
const MARGIN_DEG = 0.1
const MAX_PLACES = 50
const PLACES_DOWN = 12

/** The places to name around a track, each on its ground. */
export const placesAround = async (
    sources: PlaceSources & { elevation: Elevation },
    track: readonly LatLon[],
    signal: AbortSignal,
): Promise<GroundedPlace[]> => {
    const flown = boundsOf(track)
    if (!flown) return []
    const bounds = {
        south: flown.south - MARGIN_DEG,
        north: flown.north + MARGIN_DEG,
        west: flown.west - MARGIN_DEG,
        east: flown.east + MARGIN_DEG,
    }
    const spacingM =
        ((bounds.north - bounds.south) * METRES_PER_DEGREE) / PLACES_DOWN
    const places = await placesToLabel(
        sources,
        { bounds, spacingM, limit: MAX_PLACES },
        signal,
    )
    const grounds = await sources.elevation.along(places, signal)
    return places.flatMap((place, index) => {
        const altM = grounds[index]?.elevM
        return altM === undefined ? [] : { ...place, altM }
    })
}
