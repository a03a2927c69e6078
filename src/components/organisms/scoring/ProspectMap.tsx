import type { Prospect } from '@vario/types/score'
import SceneMap from '@vario/components/organisms/map/SceneMap'
import { boundsOf } from '@vario/engine/geo/bounds'
import { corner } from '@vario/theme'
import { usePilotLayer } from '@vario/hooks/map-layers/use-pilot-layer'
import { useScoringLayer } from '@vario/hooks/map-layers/use-scoring-layer'
import React, { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { faiSectors, sectorLeg } from '@vario/engine/scoring/fai-sectors'
import {
    useTailLayer,
    useTrackLayer,
} from '@vario/hooks/map-layers/use-track-layer'

interface ProspectMapProps {
    prospect: Prospect
}

const styles = StyleSheet.create({
    frame: { height: 200, borderRadius: corner.m, overflow: 'hidden' },
})

/** The whole triangle in the making with its sectors, which outgrow the flight screen's map. */
const ProspectMap: React.FC<ProspectMapProps> = ({ prospect }) => {
    const shapes = [
        ...useTrackLayer(),
        ...useTailLayer(null),
        ...useScoringLayer(null),
        ...usePilotLayer(),
    ]
    const fit = useMemo(
        () =>
            boundsOf([
                ...prospect.turnpoints,
                prospect.closeAt,
                ...faiSectors(...sectorLeg(prospect)).flat(),
            ]),
        [prospect],
    )
    return (
        <View style={styles.frame}>
            {fit && <SceneMap shapes={shapes} camera={{ fit }} />}
        </View>
    )
}

export default ProspectMap
