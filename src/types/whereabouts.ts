import type { LatLon } from './geo'

export interface Spot extends LatLon {
    /** Above sea level. */
    altM: number | null
}

/** The last position that was believed. */
export interface KnownPosition extends Spot {
    /** The fix's time: UTC, in epoch milliseconds. */
    t: number
    isReplay: boolean
}

/** The log that has just ended. */
export interface Landing {
    flightId: string
    /** Null for a log that never left the ground. */
    takeoff: Spot | null
    at: KnownPosition
}
