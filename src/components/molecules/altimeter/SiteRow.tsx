import ListRow from '@vario/components/atoms/ListRow'
import React from 'react'
import type { Site } from '@vario/types/geo'
import { useUnits } from '@vario/hooks/reads/preferences'

interface SiteRowProps {
    site: Site
    onPress: () => void
}

const SiteRow: React.FC<SiteRowProps> = ({ site, onPress }) => {
    const { altitude } = useUnits()
    const start = site.kind === 'start'
    return (
        <ListRow
            icon={start ? 'paragliding' : 'flag-checkered'}
            title={site.name}
            detail={`${start ? 'Start' : 'Landing'} · ${altitude.text(site.elevM)}`}
            onPress={onPress}
        />
    )
}

export default SiteRow
