import ActionButton from '@vario/components/atoms/ActionButton'
import type { GlobeContent } from '@vario/services/data/globe/content'
import GlobeStage from './GlobeStage'
import Placard from '@vario/components/molecules/common/Placard'
import type { Playback } from '@vario/hooks/globe-view/use-playback'
import React from 'react'
import type { UseQueryResult } from '@tanstack/react-query'
import { messageOf } from '@vario/utils/errors'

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
            <Placard
                state="error"
                message={`The globe could not be opened. ${messageOf(error)}`}>
                <ActionButton label="Try again" onPress={refetch} />
            </Placard>
        )
    return content ? (
        <GlobeStage key={dataUpdatedAt} content={content} {...stage} />
    ) : (
        <Placard state="loading" message="Reading the track…" />
    )
}

export default GlobePanel
