import { outerBounds } from '@vario/engine/terrain/height-grid'
import { pngUri } from '@vario/formats/png'
import { runJob } from '@vario/services/data/cockpit/jobs'
import { useLandColors } from './use-land-colors'
import { useLiveResult } from './use-live-result'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import { METRES_PER_DEGREE, RAD } from '@vario/engine/geo/sphere'
import type { MapShape, MapWindow } from '@vario/types/map'
import {
    type Relief,
    paintRelief,
    shadeRelief,
} from '@vario/engine/terrain/relief'
import {
    elevation,
    terrainRevision,
} from '@vario/services/data/terrain/elevation'

/** The vario shares the thread, so a picture has at most this many pixels. */
const MOST_PIXELS = 200_000
/** Finer than this, even 1 arc second has nothing more to show. */
const FINEST_M = 15
/** The colours follow a climb or a glide no more often than this. */
const RECOLOR_MS = 1500
const HEIGHT_STEP_M = 10

const shade = async (
    { bounds, metresPerPoint }: MapWindow,
    signal: AbortSignal,
): Promise<Relief> => {
    const highM = (bounds.north - bounds.south) * METRES_PER_DEGREE
    const wideM =
        (bounds.east - bounds.west) *
        METRES_PER_DEGREE *
        Math.cos(((bounds.north + bounds.south) / 2) * RAD)
    const stepM = Math.max(
        FINEST_M,
        1.5 * metresPerPoint,
        Math.sqrt((highM * wideM) / MOST_PIXELS),
    )
    const count = (lengthM: number): number =>
        Math.max(8, Math.round(lengthM / stepM))
    const grid = await elevation.grid(
        bounds,
        count(wideM),
        count(highM),
        signal,
    )
    return runJob(shadeRelief(grid), signal)
}

/** Shaded terrain under a map. With `pilot`, it is coloured against that height, rounded down. */
export const useReliefRaster = (
    window: MapWindow | null,
    pilot: { altitudeM: number; marginM: number } | null,
): MapShape | null => {
    const colors = useLandColors()
    const revision = useReading(terrainRevision)
    const area = useMemo(() => ({ window, revision }), [window, revision])
    const relief = useLiveResult<Relief>(
        window && (signal => shade(window, signal)),
        { subject: area, keepOld: true },
    )

    const level = pilot && {
        ...pilot,
        altitudeM: Math.floor(pilot.altitudeM / HEIGHT_STEP_M) * HEIGHT_STEP_M,
    }
    const key = JSON.stringify(level)
    const canvas = useMemo(() => ({ relief, colors }), [relief, colors])
    const painted = useLiveResult<{ key: string; shape: MapShape }>(
        relief &&
            (async (signal, last) => {
                if (last?.key === key) return last
                const uri = await runJob(
                    pngUri(
                        await runJob(
                            paintRelief(relief, colors, level),
                            signal,
                        ),
                    ),
                    signal,
                )
                return {
                    key,
                    shape: {
                        id: 'terrain-relief',
                        kind: 'raster',
                        bounds: outerBounds(relief.grid),
                        uri,
                    },
                }
            }),
        {
            subject: canvas,
            everyMs: pilot ? RECOLOR_MS : undefined,
            keepOld: true,
        },
    )
    return painted?.shape ?? null
}
