import { CLIMB_SCALES } from '@vario/utils/climb-scales'
import type { Quantity } from '@vario/utils/units'
import React from 'react'
import { View } from 'react-native'
import { themedStyles } from '@vario/theme'
import { useClimbSignal } from '@vario/hooks/reads/flight'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

interface VarioBarProps {
    width: number
    climb: Quantity
    /** Without a value there is no needle: one resting at zero would be a reading. */
    known: boolean
}

export const BAR_HEIGHT = 14
const NEEDLE_WIDTH = 10

const useStyles = themedStyles(palette => ({
    scale: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        height: BAR_HEIGHT,
    },
    sink: { flex: 1, height: 6, backgroundColor: palette.sink },
    lift: { flex: 1, height: 6, backgroundColor: palette.lift },
    needle: {
        position: 'absolute',
        left: '50%',
        width: NEEDLE_WIDTH,
        height: BAR_HEIGHT + 4,
        marginLeft: -NEEDLE_WIDTH / 2,
        borderWidth: 1.5,
        borderRadius: 3,
        borderColor: palette.panel,
        backgroundColor: palette.dark ? palette.accent : palette.ink,
    },
}))

/** The dial's scale laid flat, a block for each numbered step, with its needle. */
const VarioBar: React.FC<VarioBarProps> = ({ width, climb, known }) => {
    const styles = useStyles()
    const signal = useClimbSignal()
    const { end, step } = CLIMB_SCALES[climb.unit]
    const endMs = climb.toStored(end)
    const slide = useAnimatedStyle(() => ({
        transform: [
            {
                translateX:
                    (Math.max(-1, Math.min(1, signal.get() / endMs)) * width) /
                    2,
            },
        ],
    }))
    const steps = end / step
    return (
        <View aria-hidden style={[styles.scale, { width }]}>
            {Array.from({ length: 2 * steps }, (_, index) => (
                <View
                    key={index}
                    style={index < steps ? styles.sink : styles.lift}
                />
            ))}
            {known && (
                <Animated.View
                    testID="vario-needle"
                    style={[styles.needle, slide]}
                />
            )}
        </View>
    )
}

export default React.memo(VarioBar)
