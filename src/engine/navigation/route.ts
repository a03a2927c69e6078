import type { LatLon } from '@vario/types/geo'
import { distanceM } from '@vario/engine/geo/sphere'
import type { Route, Waypoint } from '@vario/types/aero'

/** The usual cylinder of a competition, for a point that has none of its own. */
const USUAL_RADIUS_M = 400
/** A goal line has no radius, and fixes are up to 30 m apart. */
const LEAST_RADIUS_M = 50
/** A place of the same name is the same place only this near: every competition has its A01. */
const NAMESAKE_M = 5000

type Place = LatLon & { name: string }

/** Within this, a route's point is reached. */
export const radiusOf = ({ radiusM = USUAL_RADIUS_M }: Waypoint): number =>
    Math.max(LEAST_RADIUS_M, radiusM)

export const isSamePlace = (one: LatLon, other: LatLon): boolean =>
    one.lat === other.lat && one.lon === other.lon

export const routeLengthKm = (points: readonly LatLon[]): number =>
    points.reduce(
        (sum, point, index) =>
            sum + (index > 0 ? distanceM(points[index - 1], point) : 0),
        0,
    ) / 1000

/** Three turnpoints and back to the first, as a plan is saved. A task has cylinders, which a plan would lose. */
export const isPlan = ({ waypoints }: Route): boolean =>
    waypoints.length === 4 &&
    isSamePlace(waypoints[0], waypoints[3]) &&
    waypoints.every(({ radiusM }) => radiusM === undefined)

/** The first point of a route that passes the test, counting on from `from` and then from its start; -1 for none. */
export const findStop = (
    { waypoints }: Route,
    from: number,
    test: (point: Waypoint) => boolean,
): number => {
    const ahead = waypoints.findIndex((point, at) => at >= from && test(point))
    return ahead >= 0 ? ahead : waypoints.findIndex(test)
}

/** What a place has become in a new edition of its list: renamed, or moved a little. */
export const successorOf = <Found extends Place>(
    old: Place,
    places: readonly Found[],
): Found | null => {
    const namesakes = places
        .filter(place => place.name === old.name)
        .filter(place => distanceM(old, place) <= NAMESAKE_M)
        .sort((one, other) => distanceM(old, one) - distanceM(old, other))
    return namesakes[0] ?? places.find(place => isSamePlace(old, place)) ?? null
}
