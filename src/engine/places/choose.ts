import type { Job } from '@vario/engine/job'
import type { NamedPlace } from '@vario/types/places'
import type { Waypoint } from '@vario/types/aero'
import type { Bounds, LatLon } from '@vario/types/geo'
import { METRES_PER_DEGREE, wrap180 } from '@vario/engine/geo/sphere'
import { eastOf, northOf } from '@vario/engine/geo/local-plane'

const PLACES_PER_STEP = 500

/** As towns of about 10,000, 3,000 and 1,500 people. A higher peak ranks a little higher. */
const RANKS = { peak: 13, site: 11.5, waypoint: 10.5 }

const contains = (
    { south, north, west, east }: Bounds,
    { lat, lon }: LatLon,
): boolean =>
    lat >= south &&
    lat <= north &&
    Math.abs(wrap180(lon - (west + east) / 2)) <= (east - west) / 2

const gapM = (from: LatLon, to: LatLon): number =>
    Math.hypot(eastOf(from, to), northOf(from, to))

export const placeOfWaypoint = ({
    name,
    lat,
    lon,
    elevM,
    kind,
}: Waypoint): NamedPlace =>
    kind === 'peak'
        ? { name, lat, lon, kind, rank: RANKS.peak + (elevM ?? 0) / 4000 }
        : kind
          ? { name, lat, lon, kind: 'site', rank: RANKS.site }
          : { name, lat, lon, kind: 'waypoint', rank: RANKS.waypoint }

export function* within<Point extends LatLon>(
    points: readonly Point[],
    bounds: Bounds,
): Job<Point[]> {
    const inside: Point[] = []
    for (let at = 0; at < points.length; at++) {
        if (contains(bounds, points[at])) inside.push(points[at])
        if (at % PLACES_PER_STEP === 0) yield
    }
    return inside
}

/** At most `limit` places, the highest ranks first, and none within `spacingM` of another. */
export function* spreadOut(
    places: readonly NamedPlace[],
    spacingM: number,
    limit: number,
): Job<NamedPlace[]> {
    // The best of each square is enough to choose from, and leaves few to sort.
    const squareDeg = spacingM / 2 / METRES_PER_DEGREE
    const best = new Map<number, NamedPlace>()
    for (let at = 0; at < places.length; at++) {
        const place = places[at]
        const square =
            Math.floor(place.lat / squareDeg) * 2 ** 26 +
            Math.floor(place.lon / squareDeg)
        if (place.rank > (best.get(square)?.rank ?? -Infinity))
            best.set(square, place)
        if (at % PLACES_PER_STEP === 0) yield
    }
    const chosen: NamedPlace[] = []
    for (const place of [...best.values()].sort((a, b) => b.rank - a.rank)) {
        if (chosen.length === limit) break
        if (chosen.every(other => gapM(other, place) >= spacingM))
            chosen.push(place)
        yield
    }
    return chosen
}

export function* nearestOf(
    places: readonly NamedPlace[],
    to: LatLon,
    withinM: number,
): Job<NamedPlace | null> {
    let nearest: NamedPlace | null = null
    let nearestM = withinM
    for (let at = 0; at < places.length; at++) {
        if (at % PLACES_PER_STEP === 0) yield
        if (Math.abs(places[at].lat - to.lat) * METRES_PER_DEGREE > nearestM)
            continue
        const metres = gapM(to, places[at])
        if (metres > nearestM) continue
        nearest = places[at]
        nearestM = metres
    }
    return nearest
}
