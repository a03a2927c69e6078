import type { MapShape } from '@vario/types/map'
import { useBanners } from '@vario/hooks/reads/notices'
import { useMemo } from 'react'
import { usePalette } from '@vario/theme'

const NONE: readonly MapShape[] = []

/** A mark where each banner points. */
export const useDangerLayer = (): readonly MapShape[] => {
    const [banners] = useBanners()
    const palette = usePalette()
    return useMemo(() => {
        const marks = banners.flatMap(({ id, level, place }): MapShape[] =>
            place
                ? [
                      {
                          id: `danger-${id}`,
                          kind: 'marker',
                          at: place,
                          symbol: 'danger',
                          color: palette[
                              level === 'danger' ? 'danger' : 'caution'
                          ],
                      },
                  ]
                : [],
        )
        return marks.length > 0 ? marks : NONE
    }, [banners, palette])
}
