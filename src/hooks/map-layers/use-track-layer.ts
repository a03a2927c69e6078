import type { LatLon } from '@vario/types/geo'
import { useDrawnPilot } from '@vario/hooks/map-view/use-drawn-pilot'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import type { MapShape, MapWindow } from '@vario/types/map'

const WIDTH = 2.5

/** The flown track but for its last minute. A frozen chunk keeps its shape, and is not drawn again. */
export const useTrackLayer = (): readonly MapShape[] => {
    const chunks = useReading(({ trail }) => trail.track.chunks)
    const color = useMapColors().track
    const lineOf = useMemo(() => {
        const lines = new WeakMap<readonly LatLon[], MapShape>()
        const stroke = { color, width: WIDTH }
        return (id: string, points: readonly LatLon[]): MapShape => {
            const line = lines.get(points) ?? {
                id,
                kind: 'line',
                points,
                stroke,
            }
            lines.set(points, line)
            return line
        }
    }, [color])
    return useMemo(
        () => chunks.map(({ id, points }) => lineOf(`track-${id}`, points)),
        [chunks, lineOf],
    )
}

/** The open end of the track. */
export const useTailLayer = (window: MapWindow | null): readonly MapShape[] => {
    const { tail } = useDrawnPilot(window)
    const color = useMapColors().track
    return useMemo(
        () => [
            {
                id: 'track-tail',
                kind: 'line',
                points: tail,
                stroke: { color, width: WIDTH },
            },
        ],
        [tail, color],
    )
}
