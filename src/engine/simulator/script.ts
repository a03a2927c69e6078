import type { Geoid } from '@vario/engine/geo/geoid'
import type { LatLon } from '@vario/types/geo'

/** One part of a simulated flight. Take-off and landing are where `ground` meets any other kind. */
export type Phase =
    /** Standing or, with a speed, walking or riding. */
    | {
          kind: 'ground'
          durationS: number
          speedMs?: number
          headingDeg?: number
          climbMs?: number
      }
    /** The climb (by default, still-air sink) is reached over the first second. */
    | {
          kind: 'straight'
          durationS: number
          headingDeg?: number
          climbMs?: number
      }
    /** Steady turns, which take `turnS` each; negative turns left. */
    | { kind: 'circle'; durationS: number; turnS?: number; climbMs?: number }
    /** Steers into the wind as needed. With `arriveM`, sinks so as to get there at that height. */
    | { kind: 'glide'; to: LatLon; arriveM?: number }
    /** Circles, `offsetM` from the core of a thermal that drifts with the wind, until the height or time is reached. */
    | {
          kind: 'thermal'
          topM?: number
          durationS?: number
          turnS?: number
          /** How fast the air rises in the core. */
          strengthMs?: number
          /** Where it has fallen to 37 % of that. */
          radiusM?: number
          offsetM?: number
          /** Flies straight for this long first, from outside the thermal into it. */
          approachS?: number
          /** The standard deviation of its gusts. */
          gustMs?: number
      }

/** A phone's sensors. A rate of 0 means that it has no such sensor. */
export interface Phone {
    imuHz: number
    accelSd: number
    accelBias: number
    accelScale: number
    /** The share of the bank angle that the attitude estimate loses in a long turn. */
    attitudeDrift: number
    attitudeDriftS: number
    /** It is read with the accelerometer, and has no errors. */
    hasGyro: boolean
    baroHz: number
    baroSdM: number
    baroNoiseS: number
    baroDelayS: number
    /** The time constant with which the phone smooths its pressure, on top of the delay. */
    baroSmoothingS: number
    fixHz: number
    gnssSdM: number
    gnssSpeedSdMs: number
}

export const TYPICAL_PHONE: Phone = {
    imuHz: 100,
    accelSd: 0.04,
    accelBias: 0.045,
    accelScale: 1,
    attitudeDrift: 0.12,
    attitudeDriftS: 8,
    hasGyro: false,
    baroHz: 25,
    baroSdM: 0.1,
    baroNoiseS: 0.2,
    baroDelayS: 0.15,
    baroSmoothingS: 0,
    fixHz: 1,
    gnssSdM: 1.5,
    gnssSpeedSdMs: 0.1,
}

export interface FlightScript {
    seed: number
    /** The UTC time of sample time 0, in epoch milliseconds. */
    startT: number
    /** Heights are metres above sea level. */
    start: LatLon & { altitudeM: number; headingDeg?: number }
    phases: readonly Phase[]
    /** `dirDeg` is where it comes from. */
    wind?: { dirDeg: number; speedKmh: number }
    airspeedMs?: number
    qnhHpa?: number
    /** Without it, the ellipsoid is sea level. */
    geoid?: Geoid
    phone?: Partial<Phone>
    /** When a finger presses the screen: +0.3 hPa for 0.4 s. */
    pressesS?: readonly number[]
    /** Acceleration is constant within a step of the motion; 10 a second by default. */
    motionHz?: number
}
