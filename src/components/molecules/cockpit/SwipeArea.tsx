import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import React, { useMemo } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

interface SwipeAreaProps extends React.PropsWithChildren {
    /** Either way: with two pages, a pilot need not remember which. */
    onSwipe: () => void
    style?: StyleProp<ViewStyle>
}

/** In points: more than a gloved tap wanders. */
const SWIPE = 50

const SwipeArea: React.FC<SwipeAreaProps> = ({ onSwipe, style, children }) => {
    const swipe = useMemo(
        () =>
            Gesture.Pan()
                .runOnJS(true)
                .activeOffsetX([-SWIPE, SWIPE])
                .failOffsetY([-SWIPE, SWIPE])
                .onStart(() => onSwipe()),
        [onSwipe],
    )
    return (
        <GestureDetector gesture={swipe}>
            <View collapsable={false} style={style}>
                {children}
            </View>
        </GestureDetector>
    )
}

export default SwipeArea
