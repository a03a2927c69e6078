import type { Ground } from './geo'
import type { Wind } from './flight'

/** The sound fixes of a flight, as columns of one length, with time strictly rising. */
export interface FlightProfile {
    /** UTC, in epoch milliseconds. */
    t: Float64Array
    lat: Float64Array
    lon: Float64Array
    /** 0 where the position is only an estimate, so that no speed follows from it. */
    valid?: Uint8Array
    /** Above sea level. NaN throughout for a log with no heights. */
    altM: Float64Array
    /** NaN where it is not known, as beside a gap. */
    varioMs: Float64Array
}

/** What the log cannot tell is null. */
export interface FlightStatistics {
    durationS: number
    maxAltM: number | null
    minAltM: number | null
    takeoffAltM: number | null
    landingAltM: number | null
    maxClimbMs: number | null
    minSinkMs: number | null
    /** From a low point to the highest point after it. */
    maxGainM: number | null
    totalClimbM: number | null
    trackKm: number
    meanSpeedKmh: number | null
    maxSpeedKmh: number | null
}

/** A part of a flight. `from` and `to` are indices into its profile. */
export interface Stretch {
    from: number
    to: number
    durationS: number
}

export interface Thermal extends Stretch {
    gainM: number
    meanClimbMs: number
    topM: number
}

export interface Glide extends Stretch {
    distanceKm: number
    lossM: number
    /** Null when next to no height was lost. */
    ratio: number | null
    speedKmh: number
}

export interface WindSample extends Wind {
    altM: number
}

/** The mean wind between two heights. */
export interface WindLayer {
    fromM: number
    toM: number
    dirDeg: number
    speedKmh: number
    quality: Wind['quality']
    samples: number
}

/** The ground under one fix. Null where it is unknown. */
export interface GroundSample {
    t: number
    ground: Ground | null
}
