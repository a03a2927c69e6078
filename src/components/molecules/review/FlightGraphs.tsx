import GraphDrawing from './GraphDrawing'
import { clockText } from '@vario/utils/time-text'
import { indexAtTime } from '@vario/engine/analysis/series'
import { layOutGraphs } from '@vario/utils/graph-layout'
import { usePalette } from '@vario/theme'
import { useSize } from '@vario/hooks/use-size'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { FlightProfile, GroundSample } from '@vario/types/analysis'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import React, { useMemo } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

interface FlightGraphsProps {
    profile: FlightProfile
    /** The first and last fix to show. */
    range: readonly [number, number]
    ground: readonly GroundSample[]
    cursor: number
    onCursor: (fix: number) => void
}

/** How many swipes take a screen reader's user across the graph. */
const SPOKEN_STEPS = 40
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

const styles = StyleSheet.create({
    graphs: { flex: 1, userSelect: 'none' },
    drawing: { position: 'absolute', pointerEvents: 'none' },
})

/** Altitude and vario over time. A touch moves the cursor. */
const FlightGraphs: React.FC<FlightGraphsProps> = props => {
    const { profile, range, ground, cursor, onCursor } = props
    const palette = usePalette()
    const units = useUnits()
    const [size, onLayout] = useSize()
    const layout = useMemo(
        () =>
            size.width > 0 && layOutGraphs(profile, range, ground, size, units),
        [profile, range, ground, size, units],
    )

    const [from, to] = range
    const follow = ({ nativeEvent }: GestureResponderEvent): void => {
        if (layout)
            onCursor(
                indexAtTime(profile.t, layout.timeAt(nativeEvent.locationX)),
            )
    }
    const step = (direction: number): void => {
        const fixes = direction * Math.ceil((to - from) / SPOKEN_STEPS)
        onCursor(Math.max(from, Math.min(to, cursor + fixes)))
    }
    return (
        <View
            accessible
            role="slider"
            aria-label="Altitude and vario graphs"
            aria-valuemin={from}
            aria-valuemax={to}
            aria-valuenow={cursor}
            aria-valuetext={`${clockText(profile.t[cursor])}, ${units.altitude.text(profile.altM[cursor])}`}
            accessibilityActions={STEP_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                step(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={follow}
            onResponderMove={follow}
            onLayout={onLayout}
            style={styles.graphs}>
            {layout && (
                <View style={styles.drawing}>
                    <Svg {...size}>
                        <GraphDrawing layout={layout} />
                        <Path
                            d={`M${layout.xOf(profile.t[cursor])} 0V${layout.bottom}`}
                            stroke={palette.ink}
                        />
                        <Circle
                            cx={layout.xOf(profile.t[cursor])}
                            cy={layout.altitudeY(profile.altM[cursor])}
                            r={4.5}
                            fill={palette.ink}
                            stroke={palette.ground}
                            strokeWidth={1.5}
                        />
                    </Svg>
                </View>
            )}
        </View>
    )
}

export default FlightGraphs
