import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLiveResult } from '@vario/hooks/terrain-view/use-live-result'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import { useReliefRaster } from '@vario/hooks/terrain-view/use-relief-raster'
import { useWatched } from '@vario/hooks/use-watched'
import type { FlightState, Wind } from '@vario/types/flight'
import type { MapShape, MapWindow } from '@vario/types/map'
import {
    type Reach,
    findReach,
    outlineOf,
    rangeToCover,
} from '@vario/engine/terrain/reach'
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

/** Solid where the ground is surveyed; dashed where the glide goes on over coarse ground or voids. */
const reachShapes = (
    { centre, checkedM, estimatedM }: Reach,
    color: string,
): MapShape[] => {
    const shapes: MapShape[] = []
    if (estimatedM.some((lengthM, ray) => lengthM > checkedM[ray])) {
        const ring = outlineOf(centre, estimatedM)
        shapes.push({
            id: 'terrain-reach-unchecked',
            kind: 'line',
            points: [...ring, ring[0]],
            stroke: { color, width: 1.5, dash: [3, 5] },
        })
    }
    if (checkedM.some(lengthM => lengthM > 0)) {
        shapes.push({
            id: 'terrain-reach',
            kind: 'area',
            ring: outlineOf(centre, checkedM),
            stroke: { color, width: 2 },
            fill: '#ffffff24',
        })
    }
    return shapes
}

/** Hill shading, coloured against the pilot's height, and the outline of what can be reached. */
export const useTerrainLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const state = useReading(
        ({ flight }) => flight.state,
        (then, now) => isFresh(then, now, window?.metresPerPoint ?? 0),
    )
    const wing = useWatched(runtime.settings.wing)
    const revision = useWatched(runtime.elevation.revision)
    const color = useMapColors().ink
    const { position, altitudeM, wind } = state
    const pilot =
        position && altitudeM !== null ? { ...position, altitudeM } : null
    const raster = useReliefRaster(
        window,
        pilot && { altitudeM: pilot.altitudeM, marginM: wing.marginM },
    )
    // Most of a high pilot's reach lies far outside the flight screen's map.
    const rangeM = window && pilot && rangeToCover(pilot, window.bounds)
    const subject = useMemo(
        () => ({ state, wing, rangeM, revision }),
        [state, wing, rangeM, revision],
    )
    const reach = useLiveResult<Reach>(
        rangeM !== null && pilot
            ? signal =>
                  runJob(
                      findReach(
                          runtime.elevation.store,
                          pilot,
                          wing,
                          wind,
                          rangeM,
                      ),
                      signal,
                  )
            : null,
        { subject, keepOld: true },
    )
    const outlines = useMemo(
        () => (reach ? reachShapes(reach, color) : []),
        [reach, color],
    )
    return useMemo(
        () => (raster ? [raster, ...outlines] : outlines),
        [raster, outlines],
    )
}
