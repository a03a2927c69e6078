import { outerBounds } from '@vario/engine/terrain/height-grid'
import { pngUri } from '@vario/formats/png'
import { reliefOf } from '@vario/services/data/terrain/relief'
import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useLandColors } from './use-land-colors'
import { useLiveResult } from './use-live-result'
import { useMemo } from 'react'
import { useWatched } from '@vario/hooks/use-watched'
import type { MapShape, MapWindow } from '@vario/types/map'
import {
    type Relief,
    paintRelief,
    paintedHeightM,
} from '@vario/engine/terrain/relief'

/** The colours follow a climb or a glide no more often than this. */
const RECOLOR_MS = 1500

/** Shaded terrain under a map. With `pilot`, it is coloured against that height, rounded down. */
export const useReliefRaster = (
    window: MapWindow | null,
    pilot: { altitudeM: number; marginM: number } | null,
): MapShape | null => {
    const colors = useLandColors()
    const revision = useWatched(runtime.elevation.revision)
    const area = useMemo(() => ({ window, revision }), [window, revision])
    const relief = useLiveResult<Relief>(
        window && (signal => reliefOf(runtime.elevation, window, signal)),
        { subject: area, keepOld: true },
    )

    const level = pilot &&
        relief && {
            ...pilot,
            altitudeM: paintedHeightM(relief, pilot),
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
