import type { LatLon } from '@vario/types/geo'
import type { MapWindow } from '@vario/types/map'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { useReading } from '@vario/hooks/use-reading'
import { distanceM, wrap180 } from '@vario/engine/geo/sphere'

export interface DrawnPilot {
    /** It outlasts a loss of GNSS, so that the map stays in place. */
    at: LatLon | null
    isFresh: boolean
    headingDeg: number | null
    /** The open end of the track. */
    tail: readonly LatLon[]
}

/** Less than this cannot be seen at arm's length. */
const LEAST = { points: 2, deg: 8 }

const looksSame = (
    a: DrawnPilot,
    b: DrawnPilot,
    metresPerPoint: number,
): boolean =>
    a.isFresh === b.isFresh &&
    a.tail[0] === b.tail[0] &&
    (a.at === b.at ||
        (!!a.at &&
            !!b.at &&
            distanceM(a.at, b.at) < LEAST.points * metresPerPoint)) &&
    (a.headingDeg === null || b.headingDeg === null
        ? a.headingDeg === b.headingDeg
        : Math.abs(wrap180(a.headingDeg - b.headingDeg)) < LEAST.deg)

/** The pilot as a map shows them. On a straight glide a fix moves half a point, so it changes only every few fixes. */
export const useDrawnPilot = (window: MapWindow | null): DrawnPilot =>
    useReading(
        ({ flight: { state }, trail }): DrawnPilot => ({
            at: trail.lastPosition,
            isFresh: state.position !== null,
            headingDeg: steadyTrack(state),
            tail: trail.track.tail,
        }),
        (a, b) => looksSame(a, b, window?.metresPerPoint ?? 0),
    )
