import CurveDrawing from './CurveDrawing'
import { useLayoutSize } from '@vario/hooks/use-size'
import { CurvePlot, PLOT_HEIGHT } from '@vario/utils/curve-plot'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import React, { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone, TonePoint, ToneRule } from '@vario/types/sound'
import { space, touch } from '@vario/theme'

interface CurveGraphProps {
    rule: ToneRule
    quantity: keyof Tone
    unit: string
    selected: number
    markMs: number | null
    onChange: (points: TonePoint[], selected: number) => void
}

/** A tap selects a point without nudging it. */
const TAP_SLACK = 4

const styles = StyleSheet.create({
    graph: {
        height: PLOT_HEIGHT,
        marginHorizontal: -space.s,
        userSelect: 'none',
    },
    handle: { position: 'absolute', width: touch.ground, height: touch.ground },
})

/** A tone curve whose points can be dragged. Elsewhere a touch scrolls the page. A screen reader uses the number fields. */
const CurveGraph: React.FC<CurveGraphProps> = ({
    rule,
    quantity,
    onChange,
    ...drawing
}) => {
    const [size, onLayout] = useLayoutSize()
    const grab = useRef({ index: 0, x: 0, y: 0, moved: false })
    /** The plot as a drag found it, so that its scale holds still under the finger. */
    const [held, setHeld] = useState<CurvePlot | null>(null)
    const heldNow = useRef(held)
    const plot =
        held ?? (size && new CurvePlot(rule.points, quantity, size.width))

    const hold = (found: CurvePlot | null): void =>
        setHeld((heldNow.current = found))

    const handle = (
        shown: CurvePlot,
        point: TonePoint,
        key: number,
    ): React.ReactNode => {
        const left = shown.x(point.climbMs) - touch.ground / 2
        const top = shown.y(point[quantity]) - touch.ground / 2
        const drag = Gesture.Pan()
            .runOnJS(true)
            .minDistance(0)
            .onBegin(({ x, y, absoluteX, absoluteY }) => {
                // Handles overlap, so the touch goes to the nearest point, whichever handle is on top.
                const index = shown.nearest(left + x, top + y)
                grab.current = {
                    index,
                    x: absoluteX,
                    y: absoluteY,
                    moved: false,
                }
                hold(shown)
                onChange(rule.points, index)
            })
            .onUpdate(({ absoluteX, absoluteY }) => {
                const { index, x, y } = grab.current
                grab.current.moved ||=
                    Math.hypot(absoluteX - x, absoluteY - y) > TAP_SLACK
                if (heldNow.current && grab.current.moved)
                    onChange(
                        heldNow.current.dragged(
                            index,
                            absoluteX - x,
                            absoluteY - y,
                        ),
                        index,
                    )
            })
            .onFinalize(() => hold(null))
        return (
            <GestureDetector key={key} gesture={drag}>
                <View
                    testID={`curve-point-${key}`}
                    collapsable={false}
                    style={[styles.handle, { left, top }]}
                />
            </GestureDetector>
        )
    }

    return (
        <View aria-hidden style={styles.graph} onLayout={onLayout}>
            {size && plot && (
                <>
                    <CurveDrawing
                        {...drawing}
                        plot={plot}
                        rule={rule}
                        width={size.width}
                    />
                    {rule.points.map((point, index) =>
                        handle(plot, point, index),
                    )}
                </>
            )}
        </View>
    )
}

export default CurveGraph
