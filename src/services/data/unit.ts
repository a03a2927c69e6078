import type { FlightState, TrackPoint } from '@vario/types/flight'
import type { Guard, Part } from '@vario/services/core/guard'

interface Calls {
    /** With each fix, and once a second while there is none. */
    update(state: FlightState): void
    /** The source has changed, and sample time starts anew: forget the past. */
    reset(): void
    /** 50 times a second of sample time. Null while nothing measures climb. */
    climb(climbMs: number | null, clockS: number): void
    /** Ten times a second or more: the flight path's only timer. */
    tick(clockS: number): void
    /** Airborne, with the points since take-off (many, after a resume). */
    flightBegan(points: readonly TrackPoint[]): void
    /** One more valid, airborne point. */
    flightPoint(point: TrackPoint): void
    /** Some points have proved false, or true after all. These are all of the flight so far. */
    flightRevised(points: readonly TrackPoint[]): void
    /** Landed or stopped. */
    flightEnded(): void
}

/** One feature of a flight. It has only the calls that it needs. */
export interface Unit extends Part, Partial<Calls> {
    /** Once, when the settings have been read. Samples do not wait for it. */
    start?(): void | Promise<void>
}

/** Gives the way to make one call on each unit, in order. A unit that throws keeps it from no other. */
export const callEach = <Name extends keyof Calls>(
    units: readonly Unit[],
    name: Name,
    guard: Guard,
): Calls[Name] => {
    const called = units.filter(unit => unit[name])
    // No rest arguments and no iterator: this runs a hundred times a second.
    return (first?: unknown, second?: unknown): void => {
        for (let at = 0; at < called.length; at++) {
            const unit = called[at]
            try {
                ;(unit[name] as (...values: unknown[]) => void).call(
                    unit,
                    first,
                    second,
                )
            } catch (error) {
                guard.fail(unit, error)
            }
        }
    }
}
