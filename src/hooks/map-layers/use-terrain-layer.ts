import { useMemo } from 'react'
import { usePaintedState } from '@vario/hooks/terrain-view/use-painted-state'
import { useReliefRaster } from '@vario/hooks/terrain-view/use-relief-raster'
import { useWing } from '@vario/hooks/reads/terrain'
import type { MapShape, MapWindow } from '@vario/types/map'

/** Hill shading, coloured against the pilot's height. */
export const useTerrainLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const { position, altitudeM } = usePaintedState(window)
    const [{ marginM }] = useWing()
    const raster = useReliefRaster(
        window,
        !position || altitudeM === null ? null : { altitudeM, marginM },
    )
    return useMemo(() => (raster ? [raster] : []), [raster])
}
