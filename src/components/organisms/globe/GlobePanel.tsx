import FailurePlacard from '@vario/components/molecules/common/FailurePlacard'
import type { GlobeContent } from '@vario/services/data/globe/content'
import GlobeStage from './GlobeStage'
import Placard from '@vario/components/molecules/common/Placard'
import type { Playback } from '@vario/hooks/globe-view/use-playback'
import React from 'react'
import type { UseQueryResult } from '@tanstack/react-query'

interface GlobePanelProps {
    query: UseQueryResult<GlobeContent>
    playback: Playback
    onTime: (t: number, serial: number) => void
}

/** The globe, once its content has been made. */
const GlobePanel: React.FC<GlobePanelProps> = ({ query, ...stage }) => {
    const { data: content, dataUpdatedAt, error, refetch } = query
    if (error)
        return (
            <FailurePlacard
                what="The globe could not be opened."
                error={error}
                onRetry={refetch}
            />
        )
    return content ? (
        <GlobeStage key={dataUpdatedAt} content={content} {...stage} />
    ) : (
        <Placard state="loading" message="Reading the track…" />
    )
}

export default GlobePanel
