import type { LatLon } from '@vario/types/geo'
import type { MapCamera } from '@vario/types/map'
import { boundsOf } from '@vario/engine/geo/bounds'
import { runtime } from '@vario/services/data/instance'
import { useState } from 'react'

/** Holds a day's triangle. */
const PLAN_SPAN_M = 60_000
const ALPS: MapCamera = { centre: { lat: 46.3, lon: 9.5 }, spanM: 900_000 }

/** Where a plan's map opens: on its turnpoints, or else wherever the pilot is known to fly. */
const firstCamera = (turnpoints: readonly LatLon[]): MapCamera => {
    const fit = boundsOf(turnpoints)
    if (fit) return { fit }
    const centre: LatLon | undefined =
        runtime.status.state.get().position ??
        runtime.settings.sites.get()[0] ??
        runtime.library.contents.get().waypoints[0]
    return centre ? { centre, spanM: PLAN_SPAN_M } : ALPS
}

export const usePlanCamera = (
    turnpoints: readonly LatLon[],
): [camera: MapCamera, lookAt: (place: LatLon) => void] => {
    const [camera, setCamera] = useState(() => firstCamera(turnpoints))
    return [camera, centre => setCamera({ centre, spanM: PLAN_SPAN_M })]
}
