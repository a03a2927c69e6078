import AheadCompass from '@vario/components/molecules/terrain/AheadCompass'
import AheadLand from '@vario/components/molecules/terrain/AheadLand'
import AheadMarks from '@vario/components/molecules/terrain/AheadMarks'
import AheadPlaces from '@vario/components/molecules/terrain/AheadPlaces'
import AheadRanges from '@vario/components/molecules/terrain/AheadRanges'
import type { Motion } from '@vario/hooks/terrain-view/use-situation'
import React from 'react'
import type { Situation } from '@vario/engine/terrain/outlook'
import Svg from 'react-native-svg'
import { bearingText } from '@vario/utils/units'
import { useSize } from '@vario/hooks/use-size'
import { useViewAhead } from '@vario/hooks/terrain-view/use-view-ahead'
import { StyleSheet, View } from 'react-native'

interface AheadViewProps {
    situation: Situation & Motion
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    drawing: { position: 'absolute' },
})

/** The land along the ground track, in perspective. */
const AheadView: React.FC<AheadViewProps> = ({ situation }) => {
    const [size, onLayout] = useSize()
    const frame = useViewAhead(situation, size)
    return (
        <View
            accessible
            role="img"
            aria-label={`The terrain towards ${bearingText(frame?.facingDeg)}`}
            testID="terrain-ahead"
            style={styles.fill}
            onLayout={onLayout}>
            {frame && (
                <Svg
                    width={frame.lens.width}
                    height={frame.lens.height}
                    style={styles.drawing}>
                    <AheadLand frame={frame} />
                    <AheadRanges frame={frame} />
                    <AheadPlaces frame={frame} />
                    <AheadCompass frame={frame} />
                    <AheadMarks frame={frame} />
                </Svg>
            )}
        </View>
    )
}

export default AheadView
