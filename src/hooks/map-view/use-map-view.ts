import type { MapCamera } from '@vario/types/map'
import { useState } from 'react'
import type { MapFrame, MapView, Size } from '@vario/types/scene'
import {
    frameAround,
    frameServes,
    viewOf,
    zoomed,
} from '@vario/engine/map/projection'

interface MapViewControl {
    view: MapView
    frame: MapFrame
    /** True while the view is not the camera's. */
    isMoved: boolean
    move: (view: MapView) => void
    /** Changes the scale alone, so that a map that follows the pilot goes on doing so. */
    zoom: (factor: number) => void
    restore: () => void
}

/** The camera's view, with whatever the pilot has changed about it. */
export const useMapView = (camera: MapCamera, size: Size): MapViewControl => {
    const [chosen, setChosen] = useState<Partial<MapView> | null>(null)
    const view = { ...viewOf(camera, size), ...chosen }
    const [frame, setFrame] = useState(() => frameAround(view, size))
    if (!frameServes(frame, view, size)) setFrame(frameAround(view, size))

    return {
        view,
        frame,
        isMoved: chosen !== null,
        move: setChosen,
        zoom: factor =>
            setChosen({
                ...chosen,
                metresPerPoint: zoomed(view, factor).metresPerPoint,
            }),
        restore: () => setChosen(null),
    }
}
