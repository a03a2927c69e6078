import type { MapWindow } from '@vario/types/map'
import { useReading } from '@vario/hooks/use-reading'
import type { FlightState, Wind } from '@vario/types/flight'
import { distanceM, wrap180 } from '@vario/engine/geo/sphere'

/** What makes the picture out of date. Height that was gained leaves it on the safe side for longer. */
const STALE = {
    sunkM: 15,
    climbedM: 40,
    movedM: 150,
    movedPoints: 10,
    windKmh: 3,
    windDeg: 20,
}

const isSameWind = (a: Wind | null, b: Wind | null): boolean =>
    a === b ||
    (!!a &&
        !!b &&
        Math.abs(a.speedKmh - b.speedKmh) < STALE.windKmh &&
        Math.abs(wrap180(a.dirDeg - b.dirDeg)) < STALE.windDeg)

const isFresh = (
    then: FlightState,
    now: FlightState,
    metresPerPoint: number,
): boolean => {
    if (!then.position || then.altitudeM === null)
        return !now.position || now.altitudeM === null
    if (!now.position || now.altitudeM === null) return false
    return (
        now.altitudeM > then.altitudeM - STALE.sunkM &&
        now.altitudeM < then.altitudeM + STALE.climbedM &&
        distanceM(then.position, now.position) <
            Math.max(STALE.movedM, STALE.movedPoints * metresPerPoint) &&
        isSameWind(then.wind, now.wind)
    )
}

/** The state that a map's terrain is drawn for. It changes only once that picture is out of date. */
export const usePaintedState = (window: MapWindow | null): FlightState =>
    useReading(
        ({ flight }) => flight.state,
        (then, now) => isFresh(then, now, window?.metresPerPoint ?? 0),
    )
