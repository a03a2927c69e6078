import type { LatLon } from './geo'

/** A GNSS position. What the receiver did not give is null. */
export interface Fix extends LatLon {
    /** UTC, in epoch milliseconds. */
    t: number
    /** Metres above the WGS84 ellipsoid. */
    ellM: number | null
    speedMs: number | null
    trackDeg: number | null
    satCount: number | null
    /** The receiver's estimate of its horizontal error, where it gives one. */
    accuracyM?: number
}

/**
 * Takes raw samples. `clockS` is sample time: seconds on one monotonic clock
 * with an arbitrary origin. Plain arguments keep 100 Hz free of allocation.
 */
export interface SampleSink {
    /** Android's conventions: m/s² with gravity (+9.81 on z, face up), and a device-to-east-north-up quaternion. */
    imu(
        clockS: number,
        ax: number,
        ay: number,
        az: number,
        qx: number,
        qy: number,
        qz: number,
        qw: number,
    ): void
    /** Radians a second, anticlockwise about the device's axes. It comes before the `imu` of the same time. */
    gyro?(clockS: number, gx: number, gy: number, gz: number): void
    pressure(clockS: number, hPa: number): void
    fix(clockS: number, fix: Fix): void
    /** Time has passed. Comes at least ten times a second, also while every sensor is silent. */
    tick(clockS: number): void
}

/** Takes the samples that the vario's filter works on. */
export type MotionSink = Pick<SampleSink, 'imu' | 'gyro' | 'pressure'>

/** A recorded or simulated flight. Its sample time starts at 0. */
export interface SampleFeed {
    durationS: number
    /** Gives `sink` the samples after those of the last call, up to `untilS`, in order. */
    advance(untilS: number, sink: SampleSink): void
}

/** One sentence of an external vario. Pressure wins where both are given. */
export interface ExternalSample {
    hPa: number | null
    climbMs: number | null
}
