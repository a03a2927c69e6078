import { LIMITS } from './limits'
import type { LatLon } from '@vario/types/geo'
import type { Period } from '@vario/types/flight'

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

/** A flight or a ride, from where it set off to where it stopped. */
export interface Outing extends Period {
    looksLikeRide: boolean
}

export const noiseM = ({ isBarometric }: Motion): number =>
    isBarometric ? LIMITS.baroNoiseM : LIMITS.gnssNoiseM

/** NaN unless both have a height from one sensor. */
export const riseM = (from: Motion, to: Motion): number =>
    from.isBarometric === to.isBarometric
        ? (to.heightM ?? NaN) - (from.heightM ?? NaN)
        : NaN
