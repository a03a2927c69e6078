import { FLIGHT_LAYERS } from '@vario/hooks/map-layers/flight-layers'
import LayerFeed from './LayerFeed'
import type { MapWindow } from '@vario/types/map'
import CameraFeed, { type FlightView } from './CameraFeed'
import type {
    Insets,
    SceneShape,
    ShapeGroup,
    SingleShape,
    Size,
} from '@vario/types/scene'
import MapViewport, {
    type MapViewportProps,
} from '@vario/components/molecules/map/MapViewport'
import React, { startTransition, useCallback, useMemo, useState } from 'react'

export interface FlightSceneProps {
    size: Size
    covered: Insets
    interactive?: boolean
    /** Metres across the shorter side of what is not covered. */
    spanM: number
    /** False keeps the view as it is while circling. */
    closesInOnThermals: boolean
    /** With it, the owner of `spanM` is told by what factor the pilot zooms in. */
    onZoom?: (factor: number) => void
    onPress?: MapViewportProps['onPress']
    /** Drawn over the layers. */
    extraShapes?: readonly SingleShape[]
}

const CLOSE_UP_ZOOM = { least: 1 / 4, most: 2 }

/** Gathers the camera and the layers, and draws them after the numbers, in slices that let samples through. */
const FlightScene: React.FC<FlightSceneProps> = props => {
    const { size, covered, spanM, onZoom, extraShapes } = props
    const [window, setWindow] = useState<MapWindow | null>(null)
    const [view, setView] = useState<FlightView | null>(null)
    const [groups, setGroups] = useState<Record<string, ShapeGroup>>({})
    const [zoom, setZoom] = useState(1)
    const closeUpZoom = props.closesInOnThermals ? zoom : null
    const isCloseUp = view?.isCloseUp ?? false

    const onView = useCallback(
        (next: FlightView | null) => startTransition(() => setView(next)),
        [],
    )
    const onShapes = useCallback(
        (id: string, shapes: readonly SingleShape[]) =>
            startTransition(() =>
                setGroups(all => ({
                    ...all,
                    [id]: { id, kind: 'group', shapes },
                })),
            ),
        [],
    )
    const onWindow = useCallback(
        (next: MapWindow) => startTransition(() => setWindow(next)),
        [],
    )
    const zoomCloseUp = (factor: number): void =>
        setZoom(
            Math.max(
                CLOSE_UP_ZOOM.least,
                Math.min(CLOSE_UP_ZOOM.most, zoom * factor),
            ),
        )

    const feeds = useMemo(
        () => (
            <>
                <CameraFeed
                    {...{ spanM, closeUpZoom, size, covered, window, onView }}
                />
                {FLIGHT_LAYERS.filter(
                    layer => !(isCloseUp && layer.cruiseOnly),
                ).map(layer => (
                    <LayerFeed
                        key={layer.id}
                        layer={layer}
                        window={window}
                        onShapes={onShapes}
                    />
                ))}
            </>
        ),
        [
            spanM,
            closeUpZoom,
            size,
            covered,
            isCloseUp,
            window,
            onView,
            onShapes,
        ],
    )
    const shapes: SceneShape[] = FLIGHT_LAYERS.flatMap(
        ({ id }) => groups[id] ?? [],
    )

    return (
        <>
            {feeds}
            {view && (
                <MapViewport
                    inFlight
                    size={size}
                    covered={covered}
                    interactive={props.interactive}
                    shapes={extraShapes ? shapes.concat(extraShapes) : shapes}
                    camera={view.camera}
                    onZoom={isCloseUp ? zoomCloseUp : onZoom}
                    onPress={props.onPress}
                    onWindowChange={onWindow}
                />
            )}
        </>
    )
}

export default FlightScene
