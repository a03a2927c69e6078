import type { Bounds } from '@vario/types/geo'
import type { Job } from '@vario/engine/job'
import type { Library } from '@vario/services/data/imports/library'
import type { NamedPlace } from '@vario/types/places'
import type { Towns } from './towns'
import { runJob } from '@vario/services/core/jobs'
import { placeOfWaypoint, spreadOut, within } from '@vario/engine/places/choose'

export interface PlaceSources {
    towns: Towns
    library: Library
}

export interface LabelRoom {
    bounds: Bounds
    spacingM: number
    limit: number
    /** Leaves out imported launches and landings, for a map that draws them itself. */
    withoutSites?: boolean
}

/** The towns, and the imported peaks and waypoints, that are worth a label in an area. The most important come first. */
export const placesToLabel = async (
    { towns, library }: PlaceSources,
    { bounds, spacingM, limit, withoutSites }: LabelRoom,
    signal?: AbortSignal,
): Promise<NamedPlace[]> => {
    const nearby = await towns.around(bounds)
    function* choose(): Job<NamedPlace[]> {
        const places = yield* within(nearby, bounds)
        for (const waypoint of yield* within(
            library.contents.get().waypoints,
            bounds,
        )) {
            const place = placeOfWaypoint(waypoint)
            if (!withoutSites || place.kind !== 'site') places.push(place)
            yield
        }
        return yield* spreadOut(places, spacingM, limit)
    }
    return runJob(choose(), signal)
}
