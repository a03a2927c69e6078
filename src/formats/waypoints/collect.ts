import type { LatLon } from '@vario/types/geo'
import { type Findings, quoted } from '@vario/formats/data-file/findings'
import type { Waypoint, WaypointKind } from '@vario/types/aero'
import { heightM, orUnknown } from '@vario/formats/data-file/values'
import { isNamedLikeTown, kindOfName } from './kinds'

/** Longer descriptions are whole guidebook pages, which nothing shows. */
const MAX_TEXT_LENGTH = 120

/** A short description is a second name. A longer one may only mention a landing. */
const MAX_NAME_WORDS = 5

export interface WaypointRecord {
    line: number
    name: string | undefined
    at: LatLon
    /** As written, with any unit. */
    elevation?: string
    description?: string
    kind?: WaypointKind
    /** The file marks its landings, so an unmarked "Knights Landing" is a town. */
    marksLandings?: boolean
}

const tidy = (text = ''): string =>
    text
        .slice(0, 4 * MAX_TEXT_LENGTH)
        .replace(/\s+/g, ' ')
        .trim()
        .slice(0, MAX_TEXT_LENGTH)

/** A route's own copy of a point. */
export const withRadius = (
    point: Waypoint,
    radiusM: number | null | undefined,
): Waypoint => (radiusM && radiusM > 0 ? { ...point, radiusM } : point)

/** Adds a file's waypoints and routes to its findings. */
export class WaypointCollector {
    private readonly byPlace = new Map<string, Waypoint>()
    /** Those named like "Knights Landing". They count once a launch shows that the file is about flying sites. */
    private readonly mayBeLandings: Waypoint[] = []
    private hasLaunch = false

    constructor(private readonly findings: Findings) {}

    add({ line, at, elevation, ...record }: WaypointRecord): Waypoint {
        const { waypoints } = this.findings
        const name = tidy(record.name) || `Point ${waypoints.length + 1}`
        const description = tidy(record.description)
        const named = kindOfName(
            description.split(' ').length > MAX_NAME_WORDS
                ? name
                : `${name} ${description}`,
        )
        const isByName = !record.kind && named === 'landing'
        const mayBeTown = isByName && isNamedLikeTown(name)
        const kind =
            isByName && (record.marksLandings || mayBeTown)
                ? undefined
                : (record.kind ?? named)
        const waypoint: Waypoint = {
            id: `w${waypoints.length + 1}`,
            name,
            ...at,
            elevM: null,
            description: description === name ? '' : description,
            ...(kind && { kind }),
        }
        if (mayBeTown && !record.marksLandings)
            this.mayBeLandings.push(waypoint)
        if ((this.hasLaunch ||= kind === 'launch'))
            for (const each of this.mayBeLandings.splice(0))
                each.kind = 'landing'
        this.setElevation(waypoint, line, elevation)
        waypoints.push(waypoint)
        this.byPlace.set(`${record.name}/${at.lat}/${at.lon}`, waypoint)
        return waypoint
    }

    /** With `isDoubtful`, 1.257 is refused as 1,257 always is. */
    setElevation(
        waypoint: Waypoint,
        line: number,
        text: string | undefined,
        isDoubtful = false,
    ): void {
        const elevM = orUnknown(
            () => heightM(text, isDoubtful),
            cause =>
                this.findings.note(
                    line,
                    `${quoted(waypoint.name)} has no elevation: ${cause}`,
                ),
        )
        waypoint.elevM = elevM === null ? null : Math.round(elevM * 10) / 10
    }

    /** For a route's points, which may come more than once. */
    addOnce(record: WaypointRecord): Waypoint {
        return (
            this.byPlace.get(
                `${record.name}/${record.at.lat}/${record.at.lon}`,
            ) ?? this.add(record)
        )
    }

    /** A task names one place twice running when it is both take-off and start; the later cylinder counts. */
    addRoute(name: string | undefined, points: Waypoint[]): void {
        const { routes, title } = this.findings
        const waypoints = points.filter(
            (point, index) => point.id !== points[index + 1]?.id,
        )
        if (waypoints.length === 0) return
        const fallback =
            routes.length === 0 ? title : `${title} ${routes.length + 1}`
        routes.push({
            id: `r${routes.length + 1}`,
            name: tidy(name) || fallback,
            waypoints,
        })
    }
}
