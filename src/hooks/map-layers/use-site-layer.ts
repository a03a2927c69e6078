import type { MapShape } from '@vario/types/map'
import { sitesSetting } from '@vario/services/data/altimeter/sites'
import { useMapColors } from '@vario/theme/map-colors'
import { useMemo } from 'react'
import { useSetting } from '@vario/hooks/use-setting'

export const useSiteLayer = (): readonly MapShape[] => {
    const sites = useSetting(sitesSetting)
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
