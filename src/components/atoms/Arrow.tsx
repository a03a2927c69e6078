import { View } from 'react-native'
import React, { useMemo } from 'react'
import Svg, { Path } from 'react-native-svg'
import { type Tone, usePalette } from '@vario/theme'

/** `turn` points the way to fly, with straight on at the top. `pointer` shows where a danger is, and so must not look like a way to go. The wind's is hollow until it is well known. */
export type ArrowKind = 'turn' | 'wind' | 'windGuess' | 'north' | 'pointer'

interface ArrowProps {
    kind: ArrowKind
    /** Clockwise from the top. */
    deg: number
    size: number
    tone: Tone
}

const DART = 'M0 -10.5L7 8L0 3.5L-7 8Z'
const OUTLINES: Record<ArrowKind, string> = {
    turn: 'M0 -10.5L7.5 -1H2.2V10H-2.2V-1H-7.5Z',
    wind: DART,
    windGuess: DART,
    // A needle in a ring. The ring is traced there and back, so that it is not filled.
    pointer:
        'M0 -8.5L3.5 5L0 2.5L-3.5 5ZM0 -10.5A10.5 10.5 0 1 1 -0.1 -10.5A10.5 10.5 0 1 0 0 -10.5',
    north: 'M0 -10.5L4.5 0H-4.5ZM-4.5 0L0 10.5L4.5 0L0 10.5Z',
}

const TEST_IDS: Record<ArrowKind, string> = {
    turn: 'turn-arrow',
    wind: 'wind-fullCircle',
    windGuess: 'wind-partial',
    north: 'north-arrow',
    pointer: 'danger-pointer',
}

/** A smaller turn cannot be flown. The wind changes seldom, and is shown to the degree. */
const TURN_STEP_DEG = 5

const Arrow: React.FC<ArrowProps> = ({ kind, deg, size, tone }) => {
    const color = usePalette()[tone]
    const stepDeg = kind === 'turn' || kind === 'pointer' ? TURN_STEP_DEG : 1
    const shownDeg = stepDeg * Math.round(deg / stepDeg)
    // Turning the view spares drawing the arrow anew.
    const drawing = useMemo(
        () => (
            <Svg width={size} height={size} viewBox="-12 -12 24 24">
                <Path
                    d={OUTLINES[kind]}
                    fill={kind === 'windGuess' ? 'none' : color}
                    stroke={color}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
        ),
        [kind, size, color],
    )
    return useMemo(
        () => (
            <View
                testID={TEST_IDS[kind]}
                style={{ transform: [{ rotate: `${shownDeg}deg` }] }}>
                {drawing}
            </View>
        ),
        [kind, shownDeg, drawing],
    )
}

export default Arrow
