import type { LatLon } from './geo'
import type { RootRoutes } from './navigation'

/** The only thing that may appear over the flight screen unasked. */
export interface Banner {
    /** Each danger needs one of its own, since a new id takes the top and a known one keeps its rank. */
    id: string
    level: 'danger' | 'warning' | 'info'
    /** A first line that is read in a second, of 22 letters at most: "Cable 300 m ahead". */
    headline?: string
    text: string
    /** The nearest point of a danger, or the way out of it. The banner points there, and the map keeps it in view. */
    place?: LatLon
    /** The button's label, such as "Acknowledge". */
    actionLabel?: string
}

/** Something that is not ready for flight. */
export interface PreflightItem {
    id: string
    /** A few words for the pre-flight line: "No fix". */
    label: string
    /** What it means, and what to do. */
    detail: string
    /** The screen that mends it. */
    screen?: Extract<
        keyof RootRoutes,
        'TerrainData' | 'DataImport' | 'Altimeter'
    >
    /** It is mended in the system's settings for this app. */
    systemSettings?: boolean
}

/** A short sound that is not the vario tone. Mute never silences an alert. */
export type Cue =
    | 'airspaceNear'
    | 'airspaceInside'
    | 'obstacle'
    | 'sensorLost'
    | 'deviceLost'
    | 'batteryLow'
    | 'logFailed'
    | 'triangleClosed'
    | 'turnpoint'
    | 'ready'
    | 'loggingStarted'
    | 'flightSaved'

/** A few words on one thing that a backup depends on. */
export interface LifeSign {
    text: string
    isGood: boolean
}
