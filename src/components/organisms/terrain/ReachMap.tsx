import Copy from '@vario/components/atoms/Copy'
import FlightMap from '@vario/components/organisms/map/FlightMap'
import React from 'react'
import { View } from 'react-native'
import { cssColor } from '@vario/theme/land-colors'
import { useLandColors } from '@vario/hooks/terrain-view/use-land-colors'
import { corner, space, themedStyles } from '@vario/theme'

/** Holds a glide from about 1,200 m above the valley. */
const SPAN_M = 20_000

const useStyles = themedStyles(palette => ({
    legend: {
        position: 'absolute',
        // Under the map's scale bar; the bottom corners are the base map's credits'.
        top: 36,
        left: space.xs,
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: corner.s,
        backgroundColor: `${palette.ground}d8`,
        pointerEvents: 'none',
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: { width: 14, height: 10, borderRadius: 2 },
    reach: { borderWidth: 2, borderColor: palette.ink },
    unchecked: {
        borderWidth: 1,
        borderColor: palette.ink,
        borderStyle: 'dashed',
    },
}))

/** The map of the terrain view. A tap offers its place as the target. */
const ReachMap: React.FC = () => {
    const styles = useStyles()
    const land = useLandColors()
    const legend = [
        ['Above you', { backgroundColor: cssColor(land.above) }],
        ['In your margin', { backgroundColor: cssColor(land.near) }],
        ['Reach', styles.reach],
        ['Unsure reach', styles.unchecked],
    ] as const

    return (
        <FlightMap interactive spanM={SPAN_M} closesInOnThermals={false}>
            <View style={styles.legend}>
                {legend.map(([label, swatch]) => (
                    <View key={label} style={styles.entry}>
                        <View style={[styles.swatch, swatch]} />
                        <Copy
                            variant="caption"
                            tone="ink"
                            allowFontScaling={false}>
                            {label}
                        </Copy>
                    </View>
                ))}
            </View>
        </FlightMap>
    )
}

export default React.memo(ReachMap)
