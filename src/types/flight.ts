import type { Fix } from './samples'
import type { LatLon } from './geo'

export interface Wind {
    /** Where it comes from. */
    dirDeg: number
    speedKmh: number
    quality: 'partial' | 'fullCircle'
    /** When it was measured, in epoch milliseconds. */
    t: number
}

/** What the climb rate rests on. `baro` shows as "no IMU". */
export type VarioSource = 'fused' | 'baro' | 'gnss' | 'external' | 'none'

/** What the flight computer knows at one moment. An unknown or stale value is null. */
export interface FlightState {
    clockS: number
    /** UTC in epoch ms: the fix's, carried on by sample time while GNSS is lost. Null before the first fix. */
    t: number | null
    position: LatLon | null
    /** False when `position` is that of an earlier fix, which is kept for three seconds. */
    hasNewFix: boolean
    /**
     * What the receiver reports while it is not believed ("GNSS doubtful").
     * `position` and all else that GNSS gives are then null, as in an outage.
     */
    doubtfulFix: Fix | null
    gnssEllM: number | null
    gnssMslM: number | null
    /** Pressure altitude against 1013.25 hPa (QNE). */
    baroAltM: number | null
    /** Height above sea level, for glide, airspace and obstacles: barometric, slowly corrected to GNSS. */
    altitudeM: number | null
    varioMs: number | null
    varioSource: VarioSource
    speedKmh: number | null
    trackDeg: number | null
    satCount: number | null
    /** As in `Fix`. */
    accuracyM?: number
    wind: Wind | null
}

/** A valid fix of a flight. */
export interface TrackPoint extends LatLon {
    /** UTC, in epoch milliseconds. */
    t: number
    gnssMslM: number | null
    gnssEllM: number | null
    baroAltM: number | null
    varioMs: number | null
    speedKmh: number | null
    satCount: number | null
}

/** The fixes of a log as columns of one length, in file order. An absent height is NaN. */
export interface Track {
    /** UTC, in epoch milliseconds. */
    t: Float64Array
    lat: Float64Array
    lon: Float64Array
    baroAltM: Float64Array
    /** As logged; see `gnssDatum`. */
    gnssAltM: Float64Array
    /** 1 for a position fix. In a clean track, 0 is a second that only the barometer vouches for, at an estimated position. */
    valid: Uint8Array
    gnssDatum: 'ellipsoid' | 'geoid' | 'unknown'
}

/** In epoch milliseconds, both ends included. */
export interface Period {
    fromT: number
    toT: number
}

/** A time in which a log could not be taken at its word. */
export interface Fault extends Period {
    kind: 'position' | 'frozen' | 'outage' | 'clock' | 'height'
}

/** What the flight computer tells its listeners. */
export interface FlightEvents {
    /** 50 times a second of sample time. Null while nothing measures climb. */
    vario: (clockS: number, climbMs: number | null) => void
    /** With each fix, and once a second while there is none. */
    second: (state: FlightState) => void
    /** Ten times a second or more: the flight path's only timer. */
    tick: (clockS: number) => void
    /** The source has changed, and sample time starts anew: forget the past. */
    reset: () => void
    /** From the logger: airborne, with the points since take-off (many, after a resume). */
    flightBegan: (points: readonly TrackPoint[]) => void
    /** From the logger: one more valid, airborne point. */
    flightPoint: (point: TrackPoint) => void
    /** From the logger: some points have proved false, or true after all. These are all of the flight so far. */
    flightRevised: (points: readonly TrackPoint[]) => void
    /** From the logger: landed or stopped. */
    flightEnded: () => void
}
