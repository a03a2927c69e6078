import type { LabelSide } from '@vario/engine/map/labels'
import MapGlyph from './MapGlyph'
import React from 'react'
import { offsetOf } from '@vario/engine/map/projection'
import type { MapView, MarkerShape, Size } from '@vario/types/scene'
import { SETTLED_WITHIN, isInSight } from '@vario/engine/map/scene'

interface SvgMarkersProps {
    markers: readonly MarkerShape[]
    /** The markers are laid out around its centre. */
    origin: MapView
    /** What decides which of them can be seen. */
    settled: MapView
    size: Size
    sides: ReadonlyMap<MarkerShape, LabelSide>
}

/** A layer's markers, which stay upright and of one size as the map turns and stretches. */
const SvgMarkers: React.FC<SvgMarkersProps> = ({
    markers,
    origin,
    settled,
    size,
    sides,
}) =>
    markers
        .filter(({ at }) =>
            isInSight(offsetOf(settled, at), size, SETTLED_WITHIN),
        )
        .map(shape => {
            const at = offsetOf(origin, shape.at)
            return (
                <MapGlyph
                    key={shape.id}
                    shape={shape}
                    side={sides.get(shape)}
                    x={at[0]}
                    y={at[1]}
                    upDeg={
                        shape.headingDeg === undefined
                            ? undefined
                            : origin.upDeg
                    }
                />
            )
        })

export default React.memo(SvgMarkers)
