import { CLIMB_BANDS } from '@vario/utils/climb-colors'
import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { useMapColors } from '@vario/theme/map-colors'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    legend: {
        position: 'absolute',
        right: 6,
        bottom: 6,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: 4,
        pointerEvents: 'none',
    },
    band: { width: 9, height: 8 },
    text: { fontSize: 11, paddingHorizontal: 4 },
})

/** The key to a track's colours, in a map's corner. */
const ClimbLegend: React.FC = () => {
    const { ground } = useMapColors()
    const { climb } = useUnits()
    const label = (text: string): React.ReactElement => (
        <Copy
            variant="caption"
            tone="ink"
            style={styles.text}
            allowFontScaling={false}>
            {text}
        </Copy>
    )
    return (
        <View
            aria-hidden
            style={[styles.legend, { backgroundColor: `${ground}d0` }]}>
            {label(climb.number(CLIMB_BANDS[1].fromMs))}
            {CLIMB_BANDS.map(({ color }) => (
                <View
                    key={color}
                    style={[styles.band, { backgroundColor: color }]}
                />
            ))}
            {label(climb.text(CLIMB_BANDS[CLIMB_BANDS.length - 1].fromMs))}
        </View>
    )
}

export default React.memo(ClimbLegend)
