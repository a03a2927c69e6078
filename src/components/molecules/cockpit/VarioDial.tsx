import { CLIMB_SCALES } from '@vario/utils/climb-scales'
import type { Quantity } from '@vario/utils/units'
import { RAD } from '@vario/engine/geo/sphere'
import React from 'react'
import { StyleSheet } from 'react-native'
import { useClimbSignal } from '@vario/hooks/reads/flight'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Line, Path, Polygon, Text } from 'react-native-svg'
import { typeWeight, usePalette } from '@vario/theme'

interface VarioDialProps {
    radius: number
    climb: Quantity
    /** Without a value there is no needle: one resting at zero would be a reading. */
    known: boolean
}

/** Zero is at the top; the scale ends this far to either side. */
const SWEEP_DEG = 100
/** The dial's height in radii: the upper half, and the ends of the scale below it. */
export const DIAL_HEIGHT = 1.28

/** The drawing is 200 wide, around the origin. */
const at = (deg: number, r: number): { x: number; y: number } => ({
    x: r * Math.sin(deg * RAD),
    y: -r * Math.cos(deg * RAD),
})

const arc = (fromDeg: number, toDeg: number): string => {
    const [from, to] = [at(fromDeg, 95), at(toDeg, 95)]
    return `M${from.x} ${from.y}A95 95 0 0 1 ${to.x} ${to.y}`
}

const styles = StyleSheet.create({
    needle: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
})

const VarioDial: React.FC<VarioDialProps> = ({ radius, climb, known }) => {
    const palette = usePalette()
    const signal = useClimbSignal()
    const { end, step, labelDivisor } = CLIMB_SCALES[climb.unit]
    const degPerMs = SWEEP_DEG / climb.toStored(end)
    const turn = useAnimatedStyle(() => ({
        transform: [
            {
                rotate: `${Math.max(-SWEEP_DEG, Math.min(SWEEP_DEG, signal.get() * degPerMs))}deg`,
            },
        ],
    }))
    const marks = Array.from(
        { length: (4 * end) / step + 1 },
        (_, index) => (index * step) / 2 - end,
    )

    return (
        <>
            <Svg
                width={2 * radius}
                height={DIAL_HEIGHT * radius}
                viewBox={`-100 -100 200 ${DIAL_HEIGHT * 100}`}>
                <Path
                    d={arc(-SWEEP_DEG, -1.5)}
                    stroke={palette.sink}
                    strokeWidth={7}
                    fill="none"
                />
                <Path
                    d={arc(1.5, SWEEP_DEG)}
                    stroke={palette.lift}
                    strokeWidth={7}
                    fill="none"
                />
                {marks.map((value, index) => {
                    const deg = (value / end) * SWEEP_DEG
                    const numbered = index % 2 === 0
                    const [outer, inner, label] = [
                        at(deg, 90),
                        at(deg, numbered ? 83 : 87),
                        at(deg, 75),
                    ]
                    return (
                        <React.Fragment key={value}>
                            <Line
                                x1={outer.x}
                                y1={outer.y}
                                x2={inner.x}
                                y2={inner.y}
                                stroke={palette.inkSoft}
                                strokeWidth={numbered ? 1.6 : 1}
                            />
                            {numbered ? (
                                <Text
                                    x={label.x}
                                    y={label.y + 4}
                                    fontSize={11}
                                    fontFamily="sans-serif"
                                    fontWeight={typeWeight.strong}
                                    fill={palette.inkSoft}
                                    textAnchor="middle">
                                    {Math.abs(value) / labelDivisor}
                                </Text>
                            ) : null}
                        </React.Fragment>
                    )
                })}
                {labelDivisor > 1 ? (
                    <Text
                        y={-54}
                        fontSize={9}
                        fontFamily="sans-serif"
                        fill={palette.inkSoft}
                        textAnchor="middle">
                        {`×${labelDivisor}`}
                    </Text>
                ) : null}
            </Svg>
            {known ? (
                <Animated.View
                    testID="vario-needle"
                    style={[styles.needle, turn]}>
                    <Svg
                        width={2 * radius}
                        height={2 * radius}
                        viewBox="-100 -100 200 200">
                        <Polygon
                            points="0,-99.5 9.5,-70 -9.5,-70"
                            fill={palette.dark ? palette.accent : palette.ink}
                            stroke={palette.ground}
                            strokeWidth={1.5}
                            strokeLinejoin="round"
                        />
                    </Svg>
                </Animated.View>
            ) : null}
        </>
    )
}

export default React.memo(VarioDial)
