import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { MapWindow } from '@vario/types/map'
import { centreOf } from '@vario/engine/geo/bounds'
import { clipPolygon } from 'lineclip'
import type { Airspace, Vertex } from '@vario/types/aero'
import type { AirspaceIndex, PlacedAirspace } from './airspace-index'
import {
    METRES_PER_DEGREE,
    RAD,
    travel,
    wrap180,
} from '@vario/engine/geo/sphere'
import { lonBeside, nearnessTo } from '@vario/engine/geo/outline'

/** A map that shows a whole country keeps the lowest, which are those that a pilot meets. */
const MAX_DRAWN = 120
/** Vertices closer than this, in points, are drawn as one. */
const DETAIL_POINTS = 3
/** A label stands this far inside its border, as on a chart. */
const LABEL_INSET_POINTS = 18
const VERTICES_PER_STEP = 2000

export interface ChartedAirspace {
    airspace: Airspace
    ring: LatLon[]
    /** Null when its border is out of sight. */
    labelAt: LatLon | null
}

const labelPlace = (
    placed: PlacedAirspace,
    { bounds, metresPerPoint }: MapWindow,
): LatLon | null => {
    const insetM = LABEL_INSET_POINTS * metresPerPoint
    const heightM = (placed.north - placed.south) * METRES_PER_DEGREE
    if (heightM < insetM) return null
    if (heightM < 5 * insetM) return centreOf(placed)

    // The pilot's arrow is at the centre, and would cover a label there.
    const centre = travel(centreOf(bounds), 180, 2 * insetM)
    const reachM = ((bounds.north - bounds.south) * METRES_PER_DEGREE) / 2
    const { distanceM, eastM, northM, inside } = nearnessTo(
        placed,
        true,
        centre,
        reachM,
    )
    if (distanceM >= 0.99 * reachM || distanceM === 0) return null
    const scale =
        (1 + (inside ? -insetM : insetM) / distanceM) / METRES_PER_DEGREE
    return {
        lat: centre.lat + northM * scale,
        lon: wrap180(centre.lon + (eastM * scale) / Math.cos(centre.lat * RAD)),
    }
}

/** The part of a ring in and well around the window, so that the cut is never seen. */
function* visibleRing(
    placed: PlacedAirspace,
    { bounds, metresPerPoint }: MapWindow,
): Job<LatLon[]> {
    const centre = centreOf(bounds)
    const lon = lonBeside(placed, centre.lon)
    const height = bounds.north - bounds.south
    const width = bounds.east - bounds.west
    const detailLat = (DETAIL_POINTS * metresPerPoint) / METRES_PER_DEGREE
    const detailLon = detailLat / Math.cos(centre.lat * RAD)
    const sideOf = (vertex: Vertex): number =>
        (vertex[0] < centre.lat - height
            ? 1
            : vertex[0] > centre.lat + height
              ? 2
              : 0) |
        (vertex[1] < lon - width ? 4 : vertex[1] > lon + width ? 8 : 0)

    const { vertices } = placed
    const kept = [vertices[0]]
    for (let i = 1; i < vertices.length; i++) {
        if (i % VERTICES_PER_STEP === 0) yield
        const last = kept[kept.length - 1]
        const vertex = vertices[i]
        if (
            Math.abs(vertex[0] - last[0]) < detailLat &&
            Math.abs(vertex[1] - last[1]) < detailLon
        )
            continue
        // A vertex that is off the same side as both its neighbours changes nothing in view.
        if (
            i + 1 < vertices.length &&
            sideOf(vertex) & sideOf(last) & sideOf(vertices[i + 1])
        )
            continue
        kept.push(vertex)
    }
    return clipPolygon(kept, [
        centre.lat - height,
        lon - width,
        centre.lat + height,
        lon + width,
    ]).map(vertex => ({ lat: vertex[0], lon: wrap180(vertex[1]) }))
}

/** What a map draws of the airspace in its window, the lowest first. */
export function* chartAirspaces(
    index: AirspaceIndex,
    window: MapWindow,
    hiddenClasses: readonly string[],
): Job<ChartedAirspace[]> {
    const found = index
        .search(window.bounds)
        .filter(({ airspace }) => !hiddenClasses.includes(airspace.class))
    yield
    found.sort((a, b) => a.airspace.floorM - b.airspace.floorM)
    const charted: ChartedAirspace[] = []
    for (const placed of found) {
        yield
        const ring = yield* visibleRing(placed, window)
        if (ring.length > 1)
            charted.push({
                airspace: placed.airspace,
                ring,
                labelAt: labelPlace(placed, window),
            })
        if (charted.length === MAX_DRAWN) break
    }
    return charted
}
