import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { View } from 'react-native'
import type { WindSample } from '@vario/types/analysis'
import { bearingText } from '@vario/utils/units'
import { roundStepBelow } from '@vario/utils/round-steps'
import { useUnits } from '@vario/hooks/reads/preferences'
import { windLayers } from '@vario/engine/analysis/winds'
import { space, themedStyles } from '@vario/theme'

interface WindByHeightProps {
    samples: readonly WindSample[]
}

/** Thinner layers would each rest on a circle or two. */
const MIN_DEPTH_M = 200
const LEAST_LAYERS = 4
/** The bars reach full length at this speed, or at the flight's strongest wind. */
const FULL_BAR_KMH = 25
/** Larger text would not leave a layer on one line. */
const MOST_SCALE = 1.3

const useStyles = themedStyles(palette => ({
    layer: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    height: { minWidth: 88 },
    groove: { flex: 1 },
    bar: { height: 10, borderRadius: 5, backgroundColor: palette.sink },
    speed: { minWidth: 64, textAlign: 'right' },
}))

const WindByHeight: React.FC<WindByHeightProps> = ({ samples }) => {
    const styles = useStyles()
    const { altitude, speed } = useUnits()
    const heights = samples.map(sample => sample.altM || 0)
    const spanM = Math.max(...heights) - Math.min(...heights)
    const depthM = Math.max(MIN_DEPTH_M, spanM / LEAST_LAYERS)
    const layers = windLayers(
        samples,
        altitude.toStored(roundStepBelow(altitude.fromStored(depthM))),
    )
    const fullKmh = Math.max(FULL_BAR_KMH, ...layers.map(each => each.speedKmh))
    const isRough = layers.some(layer => layer.quality === 'partial')
    return (
        <TitledCard
            title="Wind by height"
            hint={`Arrows fly with the wind; degrees say where it comes from.${isRough ? ' ≈ marks an estimate from part of a circle.' : ''}`}>
            {layers.map(layer => (
                <View key={layer.fromM} accessible style={styles.layer}>
                    <Copy
                        variant="caption"
                        maxFontSizeMultiplier={MOST_SCALE}
                        style={styles.height}>
                        {`${altitude.number(layer.fromM)}–${altitude.text(layer.toM)}`}
                    </Copy>
                    <View
                        style={{
                            transform: [{ rotate: `${layer.dirDeg + 180}deg` }],
                        }}>
                        <Glyph name="arrow-up-thick" tone="accent" size={22} />
                    </View>
                    <Copy maxFontSizeMultiplier={MOST_SCALE}>
                        {bearingText(layer.dirDeg)}
                    </Copy>
                    <View style={styles.groove}>
                        <View
                            style={[
                                styles.bar,
                                {
                                    width: `${(100 * layer.speedKmh) / fullKmh}%`,
                                },
                            ]}
                        />
                    </View>
                    <Copy
                        variant="strong"
                        maxFontSizeMultiplier={MOST_SCALE}
                        style={styles.speed}>
                        {(layer.quality === 'partial' ? '≈' : '') +
                            speed.text(layer.speedKmh)}
                    </Copy>
                </View>
            ))}
        </TitledCard>
    )
}

export default WindByHeight
