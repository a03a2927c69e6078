import type { MapCamera } from '@vario/types/map'
import { useSteady } from './use-steady'
import type { MapFrame, MapView, Size } from '@vario/types/scene'
import {
    frameAround,
    frameServes,
    viewOf,
    zoomed,
} from '@vario/engine/map/projection'
import { useEffect, useMemo, useRef, useState } from 'react'

export interface MapViewOptions {
    /** The camera's owner keeps the scale, and is told by what factor to zoom in. */
    onZoom?: (factor: number) => void
    /** A glove may drag the map unnoticed, so in flight it goes back to the camera by itself. */
    inFlight?: boolean
}

export interface MapActions {
    move: (view: MapView) => void
    /** Changes the scale alone, so that a map that follows the pilot goes on doing so. */
    zoom: (factor: number) => void
    restore: () => void
}

const RETURN_MS = 15_000

/** The camera's view, with whatever the pilot has changed about it. `isMoved` is true while there is such a change. */
export const useMapView = (
    camera: MapCamera,
    size: Size,
    { onZoom, inFlight }: MapViewOptions,
): {
    view: MapView
    frame: MapFrame
    isMoved: boolean
    actions: MapActions
} => {
    const [moved, setMoved] = useState<MapView | null>(null)
    const [scale, setScale] = useState<number>()
    const followed = viewOf(camera, size, scale)
    const view = moved ?? followed
    const frame = useSteady(frameAround(view, size), kept =>
        frameServes(kept, view, size),
    )

    const latest = useRef({ moved, followed, onZoom })
    latest.current = { moved, followed, onZoom }
    const actions = useMemo<MapActions>(
        () => ({
            move: setMoved,
            zoom: factor => {
                const now = latest.current
                if (now.moved) setMoved(zoomed(now.moved, factor))
                else if (now.onZoom) now.onZoom(factor)
                else setScale(zoomed(now.followed, factor).metresPerPoint)
            },
            restore: () => {
                const now = latest.current
                if (now.moved)
                    now.onZoom?.(
                        now.followed.metresPerPoint / now.moved.metresPerPoint,
                    )
                setMoved(null)
                setScale(undefined)
            },
        }),
        [],
    )
    useEffect(() => {
        if (!moved || !inFlight) return
        const timer = setTimeout(actions.restore, RETURN_MS)
        return () => clearTimeout(timer)
    }, [moved, inFlight, actions])

    return {
        view,
        frame,
        isMoved: moved !== null || scale !== undefined,
        actions,
    }
}
