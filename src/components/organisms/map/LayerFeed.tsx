import type { FlightLayer } from '@vario/hooks/map-layers/flight-layers'
import type { MapWindow } from '@vario/types/map'
import type { SingleShape } from '@vario/types/scene'
import React, { useEffect } from 'react'

interface LayerFeedProps {
    layer: FlightLayer
    window: MapWindow | null
    onShapes: (id: string, shapes: readonly SingleShape[]) => void
}

/** Runs one layer apart from the others, so that what changes with each fix costs the rest nothing. */
const LayerFeed: React.FC<LayerFeedProps> = ({
    layer: { id, useShapes },
    window,
    onShapes,
}) => {
    const shapes = useShapes(window)
    useEffect(() => onShapes(id, shapes), [id, shapes, onShapes])
    useEffect(() => () => onShapes(id, []), [id, onShapes])
    return null
}

export default React.memo(LayerFeed)
