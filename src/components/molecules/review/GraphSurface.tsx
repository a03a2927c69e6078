import type { Axes } from '@vario/utils/graph-axes'
import React from 'react'
import type { Size } from '@vario/types/scene'
import { usePalette } from '@vario/theme'
import {
    type GestureResponderEvent,
    type LayoutChangeEvent,
    StyleSheet,
    View,
} from 'react-native'
import Svg, { Path } from 'react-native-svg'

interface GraphSurfaceProps extends React.PropsWithChildren {
    size: Size
    onLayout: (event: LayoutChangeEvent) => void
    /** Null until the size is known. */
    axes: Axes | null
    /** The cursor's time, and what a screen reader says of it. */
    t: number
    valueText: string
    onSeek: (t: number) => void
}

/** How many swipes take a screen reader's user across the graph. */
const SPOKEN_STEPS = 40
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

const styles = StyleSheet.create({
    graphs: { flex: 1, userSelect: 'none' },
    drawing: { position: 'absolute', pointerEvents: 'none' },
})

/** What graphs are drawn on, with a cursor that follows a touch. */
const GraphSurface: React.FC<GraphSurfaceProps> = props => {
    const { size, onLayout, axes, t, valueText, onSeek, children } = props
    const { ink } = usePalette()
    const seekTo = (x: number): void => void (axes && onSeek(axes.timeAt(x)))
    const follow = ({ nativeEvent }: GestureResponderEvent): void =>
        seekTo(nativeEvent.locationX)
    const cursorX = axes?.xOf(t) ?? 0
    return (
        <View
            accessible
            role="slider"
            aria-label="Altitude and vario graphs"
            aria-valuemin={0}
            aria-valuemax={Math.ceil(size.width)}
            aria-valuenow={Math.round(cursorX)}
            aria-valuetext={valueText}
            accessibilityActions={STEP_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                seekTo(
                    cursorX +
                        ((nativeEvent.actionName === 'increment' ? 1 : -1) *
                            size.width) /
                            SPOKEN_STEPS,
                )
            }
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={follow}
            onResponderMove={follow}
            onLayout={onLayout}
            style={styles.graphs}>
            {axes && (
                <View style={styles.drawing}>
                    <Svg {...size}>
                        {children}
                        <Path d={`M${cursorX} 0V${axes.bottom}`} stroke={ink} />
                    </Svg>
                </View>
            )}
        </View>
    )
}

export default GraphSurface
