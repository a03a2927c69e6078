import ActionButton from '@vario/components/atoms/ActionButton'
import ClimbLegend from '@vario/components/molecules/map/ClimbLegend'
import type { GlobeContent } from '@vario/services/data/globe/content'
import type { GlobeFault } from '@vario/formats/globe/messages'
import GlobeFrame from '@vario/components/molecules/globe/GlobeFrame'
import Placard from '@vario/components/molecules/common/Placard'
import type { Playback } from '@vario/hooks/globe-view/use-playback'
import React from 'react'
import { themedStyles } from '@vario/theme'
import { useGlobePage } from '@vario/hooks/globe-view/use-globe-page'
import { StyleSheet, View } from 'react-native'

interface GlobeStageProps {
    content: GlobeContent
    playback: Playback
    onTime: (t: number, serial: number) => void
}

const FAULTS: Record<GlobeFault, string> = {
    'no-webgl':
        'The globe needs 3D graphics (WebGL 2), which this device does not offer. Updating the system or its web view may help. The flight can also be exported as KML and opened in Google Earth.',
    lost: 'The globe keeps being stopped, probably for lack of memory. Close other apps, then try again.',
    error: 'The globe could not be drawn.',
}

const useStyles = themedStyles(palette => ({
    stage: { flex: 1 },
    cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.ground },
}))

/** The globe's picture, or why there is none. */
const GlobeStage: React.FC<GlobeStageProps> = ({
    content,
    playback,
    onTime,
}) => {
    const styles = useStyles()
    const { attempt, frame, isDrawn, failure, retry } = useGlobePage(
        content,
        playback,
        onTime,
    )
    if (failure)
        return (
            <Placard
                state="error"
                message={`${FAULTS[failure.fault]} ${failure.message}`.trim()}>
                <ActionButton label="Try again" onPress={retry} />
            </Placard>
        )
    return (
        <View style={styles.stage}>
            <GlobeFrame key={attempt} {...frame} />
            {isDrawn ? (
                content.flights.format === 'kml' && <ClimbLegend />
            ) : (
                <View style={styles.cover}>
                    <Placard state="loading" message="Raising the terrain…" />
                </View>
            )}
        </View>
    )
}

export default GlobeStage
