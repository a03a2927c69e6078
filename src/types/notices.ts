import type { RootRoutes } from './navigation'

/** The only thing that may appear over the flight screen unasked. */
export interface Banner {
    id: string
    /** The most severe banner is on top. */
    level: 'danger' | 'warning' | 'info'
    text: string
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
    screen?: Extract<keyof RootRoutes, 'TerrainData' | 'Altimeter'>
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
