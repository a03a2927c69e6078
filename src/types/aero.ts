import type { LatLon } from './geo'
import type { ParseProblem } from './files'

export type Vertex = [lat: number, lon: number]

/** Above sea level, above the ground, or against the standard pressure. */
export type LimitRef = 'MSL' | 'AGL' | 'FL'

/** UTC, in epoch milliseconds. Null for an end that is open. */
export interface Period {
    fromT: number | null
    toT: number | null
}

export interface Airspace {
    id: string
    name: string
    /** An ICAO class, or a kind such as P, R, Q, CTR or TMZ. */
    class: string
    floorM: number
    floorRef: LimitRef
    ceilingM: number
    ceilingRef: LimitRef
    /** The limits as the file words them, with any remark. */
    floorText: string
    ceilingText: string
    /** Without stated times, it is always active. */
    activeTimes?: Period[]
    /** The last vertex joins the first. */
    polygon: Vertex[]
}

export const WAYPOINT_KINDS = ['landing', 'launch', 'peak'] as const
export type WaypointKind = (typeof WAYPOINT_KINDS)[number]

export interface Waypoint extends LatLon {
    id: string
    name: string
    elevM: number | null
    /** The file's other words for it: a code, a longer name or a remark. */
    description: string
    /** Absent for a plain turnpoint. */
    kind?: WaypointKind
    /** Only on a route's point, where its task gives a cylinder. */
    radiusM?: number
}

/** A route holds its own points, so it outlives the file that they came from. */
export interface Route {
    id: string
    name: string
    waypoints: Waypoint[]
}

export interface Obstacle extends LatLon {
    id: string
    type: string
    heightAglM: number
    /** Set when the file gives no height, and `heightAglM` stands in for it. */
    heightAssumed?: true
    topMslM: number | null
    /** The course of a cable. */
    span?: Vertex[]
}

export type DataKind = 'airspace' | 'waypoints' | 'obstacles'

export interface AeroData {
    airspaces: Airspace[]
    waypoints: Waypoint[]
    routes: Route[]
    obstacles: Obstacle[]
}

/** What was read from one file. Only the lists of its kind have items. */
export interface DataFile extends AeroData {
    kind: DataKind
    count: number
    problems: ParseProblem[]
}

/** A file that the pilot has imported. */
export interface ImportedFile {
    /** It stays the same when the file is replaced. */
    id: string
    /** Names the stored copy, which a replacement never overwrites. */
    copy: string
    name: string
    kind: DataKind
    /** ISO. */
    importedAt: string
    count: number
    routeCount: number
    problemCount: number
}
