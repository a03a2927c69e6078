import type { LatLon } from '@vario/types/geo'
import type { MapShape } from '@vario/types/map'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'

/** The flown track. A frozen chunk keeps its shape, so that only the open end is redrawn. */
export const useTrackLayer = (): readonly MapShape[] => {
    const { chunks, tail } = useReading(({ trail }) => trail.track)
    const color = useMapColors().track
    const lineOf = useMemo(() => {
        const lines = new WeakMap<readonly LatLon[], MapShape>()
        const stroke = { color, width: 2 }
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
        () => [
            ...chunks.map(({ id, points }) => lineOf(`track-${id}`, points)),
            lineOf('track-tail', tail),
        ],
        [chunks, tail, lineOf],
    )
}
