import type { MapShape } from '@vario/types/map'
import { runtime } from '@vario/services/data/instance'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useWatched } from '@vario/hooks/use-watched'

export const useSiteLayer = (): readonly MapShape[] => {
    const sites = useWatched(runtime.settings.sites)
    const color = useMapColors().site
    return useMemo(
        () =>
            sites.map(site => ({
                id: `site-${site.id}`,
                kind: 'marker',
                at: site,
                symbol: site.kind,
                color,
                label: site.name,
            })),
        [sites, color],
    )
}
