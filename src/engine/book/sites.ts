import { distanceM } from '@vario/engine/geo/sphere'
import type { LatLon, Site } from '@vario/types/geo'

/** Launches of one hill lie some hundred metres apart, and some instruments begin to log only in the air. */
const SITE_RADIUS_M = 1000

/** The nearest start site to a take-off, if one is near enough. */
export const siteAt = (
    takeoff: LatLon,
    sites: readonly Site[],
): Site | null => {
    let nearest: Site | null = null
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
