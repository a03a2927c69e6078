import React from 'react'
import TerrainDataLink from './TerrainDataLink'
import { useMissingTile } from '@vario/hooks/reads/terrain'

/** Says that only coarse terrain covers the pilot, and leads to the import. */
const CoarseTerrainNotice: React.FC = () => {
    const tile = useMissingTile()
    if (!tile) return null
    return (
        <TerrainDataLink
            text={`Only coarse terrain here: ridges are missing. Import tile ${tile}.`}
        />
    )
}

export default CoarseTerrainNotice
