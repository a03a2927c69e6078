import type { LatLon } from '@vario/types/geo'
import MapControls from './MapControls'
import MapRenderer from './MapRenderer'
import { hiddenPatches } from '@vario/engine/map/labels'
import { touch } from '@vario/theme'
import {
    FINGER_REACH,
    boundsOfView,
    offsetOf,
} from '@vario/engine/map/projection'
import type { Insets, MapRendererProps } from '@vario/types/scene'
import type { MapCamera, MapWindow } from '@vario/types/map'
import {
    type MapViewOptions,
    useMapView,
} from '@vario/hooks/map-view/use-map-view'
import React, { useEffect, useMemo, useRef } from 'react'

export interface MapViewportProps
    extends
        MapViewOptions,
        Pick<MapRendererProps, 'shapes' | 'size' | 'onDrag'> {
    camera: MapCamera
    interactive?: boolean
    covered?: Insets
    /** `reachM` is what a gloved finger covers at the map's scale; `isLow` tells the map's lower half. */
    onPress?: (at: LatLon, reachM: number, isLow: boolean) => void
    onWindowChange?: (window: MapWindow) => void
}

/** With the fitted view's own padding, this keeps a track and its markers from under the zoom buttons. */
const BUTTONS_WIDTH = 38
/** In flight, up to three buttons stand under each thumb. */
const THUMB_BUTTONS = {
    width: touch.flight + 6,
    height: 3 * (touch.flight + 6),
}

const MapViewport: React.FC<MapViewportProps> = props => {
    const {
        camera,
        size,
        covered,
        inFlight,
        interactive = false,
        onPress,
    } = props
    const { view, frame, isMoved, actions } = useMapView(
        interactive && 'fit' in camera
            ? { ...camera, clearRight: BUTTONS_WIDTH }
            : camera,
        size,
        props,
    )

    const hidden = useMemo(
        () =>
            inFlight && interactive && covered
                ? hiddenPatches(size, covered, THUMB_BUTTONS)
                : undefined,
        [inFlight, interactive, size, covered],
    )

    const onWindowChange = useRef(props.onWindowChange)
    onWindowChange.current = props.onWindowChange
    useEffect(() => {
        onWindowChange.current?.({
            bounds: boundsOfView(frame, frame),
            metresPerPoint: frame.metresPerPoint,
        })
    }, [frame])

    return (
        <>
            <MapRenderer
                shapes={props.shapes}
                view={view}
                frame={frame}
                size={size}
                hidden={hidden}
                interactive={interactive}
                onMove={actions.move}
                onPress={
                    onPress &&
                    (at =>
                        onPress(
                            at,
                            FINGER_REACH * view.metresPerPoint,
                            offsetOf(view, at)[1] > 0,
                        ))
                }
                onDrag={props.onDrag}
            />
            <MapControls
                metresPerPoint={view.metresPerPoint}
                actions={interactive ? actions : undefined}
                restores={isMoved ? ('fit' in camera ? 'all' : 'centre') : null}
                inFlight={inFlight}
                covered={covered}
            />
        </>
    )
}

export default MapViewport
