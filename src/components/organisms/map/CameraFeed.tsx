import { showing } from '@vario/engine/map/camera'
import { useBanners } from '@vario/hooks/reads/notices'
import { useDrawnPilot } from '@vario/hooks/map-view/use-drawn-pilot'
import { useMapUp } from '@vario/hooks/map-view/use-map-up'
import { useThermalCamera } from '@vario/hooks/map-layers/use-thermal-camera'
import type { FollowingCamera, MapWindow } from '@vario/types/map'
import type { Insets, Size } from '@vario/types/scene'
import React, { useEffect } from 'react'

export interface FlightView {
    camera: FollowingCamera
    isCloseUp: boolean
}

interface CameraFeedProps {
    spanM: number
    /** How much the pilot has zoomed in on the thermal's close-up. Null for no close-up. */
    closeUpZoom: number | null
    size: Size
    covered: Insets
    window: MapWindow | null
    onView: (view: FlightView | null) => void
}

/** Track up, the pilot stands this share of the clear height below its middle, to see further ahead. */
const LOOK_AHEAD = 0.2

/** Follows the pilot, or holds the thermal's circle still, in the part of the map that nothing covers. */
const CameraFeed: React.FC<CameraFeedProps> = ({
    spanM,
    closeUpZoom,
    size,
    covered,
    window,
    onView,
}) => {
    const centre = useDrawnPilot(window).at
    const closeUp = useThermalCamera(closeUpZoom !== null)
    const upDeg = useMapUp()
    const [banners] = useBanners()

    useEffect(() => {
        if (!centre) return onView(null)
        const width = size.width - covered.left - covered.right
        const height = size.height - covered.top - covered.bottom
        const dangers = banners.flatMap(({ place }) => place ?? [])
        const camera = showing(
            closeUp
                ? {
                      centre: closeUp.centre,
                      spanM: closeUp.spanM / (closeUpZoom ?? 1),
                  }
                : { centre, spanM },
            dangers,
        )
        const aheadPoints =
            upDeg !== undefined && !closeUp ? LOOK_AHEAD * height : 0
        onView({
            isCloseUp: closeUp !== null,
            camera: {
                centre: camera.centre,
                spanM:
                    (camera.spanM * Math.min(size.width, size.height)) /
                    Math.max(1, Math.min(width, height)),
                upDeg,
                anchor: [
                    (covered.left - covered.right) / 2,
                    (covered.top - covered.bottom) / 2 + aheadPoints,
                ],
            },
        })
    }, [
        centre,
        closeUp,
        closeUpZoom,
        spanM,
        upDeg,
        banners,
        size,
        covered,
        onView,
    ])
    return null
}

export default React.memo(CameraFeed)
