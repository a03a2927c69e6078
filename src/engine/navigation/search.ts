import type { Job } from '@vario/engine/job'
import type { LatLon } from '@vario/types/geo'
import type { Waypoint } from '@vario/types/aero'
import { distanceM } from '@vario/engine/geo/sphere'

const WAYPOINTS_PER_STEP = 100

/** Without case or accents, since "zurich" is quicker to type in gloves than "Zürich". */
const folded = (text: string): string =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()

/** A test for texts that hold every word of `query`. */
export const matcherFor = (query: string): ((text: string) => boolean) => {
    const words = folded(query).split(/\s+/).filter(Boolean)
    return text => {
        if (words.length === 0) return true
        const haystack = folded(text)
        return words.every(word => haystack.includes(word))
    }
}

export interface WaypointMatches {
    /** Each with its place in the list that was searched. */
    shown: { waypoint: Waypoint; index: number }[]
    total: number
}

/** At most `limit` matches: the nearest to `near`, or else the first. */
export function* searchWaypoints(
    waypoints: readonly Waypoint[],
    query: string,
    near: LatLon | null,
    limit: number,
): Job<WaypointMatches> {
    const matches = matcherFor(query)
    const shown: { waypoint: Waypoint; index: number; rank: number }[] = []
    let total = 0
    for (let index = 0; index < waypoints.length; index++) {
        if (index % WAYPOINTS_PER_STEP === WAYPOINTS_PER_STEP - 1) yield
        const waypoint = waypoints[index]
        if (!matches(`${waypoint.name} ${waypoint.description}`)) continue
        total++
        const rank = near ? distanceM(near, waypoint) : index
        let place = shown.length
        while (place > 0 && shown[place - 1].rank > rank) place--
        if (place === limit) continue
        shown.splice(place, 0, { waypoint, index, rank })
        if (shown.length > limit) shown.pop()
    }
    return { shown, total }
}
