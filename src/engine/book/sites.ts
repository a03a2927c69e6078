import { BoxIndex } from '@vario/engine/geo/box-index'
import type { Job } from '@vario/engine/job'
import type { Waypoint } from '@vario/types/aero'
import type { Bounds, LatLon, Site } from '@vario/types/geo'
import { boundsAround, distanceM } from '@vario/engine/geo/sphere'

/** Launches of one hill lie some hundred metres apart, and some instruments begin to log only in the air. */
const SITE_RADIUS_M = 1000

/** The nearest start site to a take-off, if one is near enough. */
export const siteAt = <Place extends LatLon & Pick<Site, 'kind'>>(
    takeoff: LatLon,
    sites: readonly Place[],
): Place | null => {
    let nearest: Place | null = null
    let nearestM = SITE_RADIUS_M
    for (const site of sites) {
        // A degree of latitude is 111 km, which rules most sites out at once.
        if (site.kind !== 'start' || Math.abs(site.lat - takeoff.lat) > 0.01)
            continue
        const metres = distanceM(takeoff, site)
        if (metres <= nearestM) {
            nearest = site
            nearestM = metres
        }
    }
    return nearest
}

/** The launches of imported waypoint files, which may be thousands. */
export type LaunchIndex = BoxIndex<
    Bounds & LatLon & Pick<Site, 'name' | 'kind'>
>

const WAYPOINTS_PER_STEP = 500

export function* indexLaunches(
    waypoints: readonly Waypoint[],
): Job<LaunchIndex> {
    const index: LaunchIndex = new BoxIndex()
    for (let at = 0; at < waypoints.length; at++) {
        const { name, lat, lon, kind } = waypoints[at]
        if (kind === 'launch')
            index.add({
                name,
                lat,
                lon,
                kind: 'start',
                south: lat,
                north: lat,
                west: lon,
                east: lon,
            })
        if (at % WAYPOINTS_PER_STEP === 0) yield
    }
    return index
}

export const launchNameAt = (
    takeoff: LatLon,
    launches: LaunchIndex,
): string | undefined =>
    siteAt(takeoff, launches.search(boundsAround(takeoff, SITE_RADIUS_M)))?.name
