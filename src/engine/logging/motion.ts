import type { LatLon } from '@vario/types/geo'

/** One moment of a live flight or a log, as take-off and landing detection sees it. */
export interface Motion {
    /** UTC, in epoch milliseconds. */
    t: number
    position: LatLon | null
    speedKmh: number | null
    /** Against any datum: only its changes count. */
    heightM: number | null
    /** False for GNSS height, which wanders by metres while standing still. */
    isBarometric: boolean
    /** The terrain shows that the pilot is well above the ground. */
    isAloft?: boolean
}

/** The part of a log between a take-off and a landing, or between two stops. */
export interface Leg {
    fromT: number
    toT: number
    looksLikeRide: boolean
}
