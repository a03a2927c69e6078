import type { Conditions } from './verdict'
import type { Job } from '@vario/engine/job'
import type { Waypoint } from '@vario/types/aero'
import { distanceM } from '@vario/engine/geo/sphere'
import { isInBounds } from '@vario/engine/geo/bounds'
import type { Bounds, LatLon, Site, Target } from '@vario/types/geo'
import { type GlidePlan, type GlidePlanner, byPromise } from './glide-planner'

/** One of the pilot's sites, or a landing or a launch of a waypoint file. */
export interface Field {
    id: string
    kind: Site['kind']
    target: Target
}

export interface Landing extends Field {
    /** Null without a position and a height. */
    plan: GlidePlan | null
}

/** The `count` places within `bounds` that are nearest to `centre`. */
export interface Area {
    centre: LatLon
    bounds: Bounds
    count: number
}

const PLACES_PER_STEP = 1000
/** Files often list one field twice, and the pilot may have it as a site too. */
const SAME_FIELD_M = 60

/** The nearest first. */
export function* fieldsNear(
    sites: readonly Site[],
    waypoints: readonly Waypoint[],
    kind: Field['kind'],
    { centre, bounds, count }: Area,
): Job<Field[]> {
    const nearest: (Field & { awayM: number })[] = []
    const consider = (
        { id, name, lat, lon, elevM }: Site | Waypoint,
        source: Target['kind'],
    ): void => {
        const target = { name, lat, lon, elevM, kind: source }
        const awayM = distanceM(centre, target)
        if (awayM >= (nearest[count - 1]?.awayM ?? Infinity)) return
        if (
            nearest.some(
                other =>
                    Math.abs(other.awayM - awayM) < SAME_FIELD_M &&
                    distanceM(other.target, target) < SAME_FIELD_M,
            )
        )
            return
        nearest.push({ id: `${source}-${id}`, kind, target, awayM })
        nearest.sort((one, other) => one.awayM - other.awayM).splice(count)
    }
    for (const site of sites)
        if (site.kind === kind && isInBounds(site, bounds))
            consider(site, 'site')
    const listedAs = kind === 'start' ? 'launch' : 'landing'
    for (let index = 0, work = 0; index < waypoints.length; index++) {
        const waypoint = waypoints[index]
        if (waypoint.kind === listedAs && isInBounds(waypoint, bounds)) {
            consider(waypoint, 'waypoint')
            work += 10
        }
        if (++work < PLACES_PER_STEP) continue
        work = 0
        yield
    }
    return nearest
}

/** The glide to each field, the best first. */
export function* rankLandings(
    planner: GlidePlanner,
    conditions: Conditions,
    fields: readonly Field[],
): Job<Landing[]> {
    const landings: (Field & { plan: GlidePlan })[] = []
    for (const field of fields) {
        landings.push({
            ...field,
            plan: yield* planner.plan(conditions, field.target),
        })
        yield
    }
    return landings.sort((one, other) => byPromise(one.plan, other.plan))
}
