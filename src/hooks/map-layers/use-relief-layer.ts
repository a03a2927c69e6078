import { useMemo } from 'react'
import { useReliefRaster } from '@vario/hooks/terrain-view/use-relief-raster'
import type { MapShape, MapWindow } from '@vario/types/map'

/** Plain shaded relief, for maps that have no pilot in the air. */
export const useReliefLayer = (
    window: MapWindow | null,
): readonly MapShape[] => {
    const raster = useReliefRaster(window, null)
    return useMemo(() => (raster ? [raster] : []), [raster])
}
