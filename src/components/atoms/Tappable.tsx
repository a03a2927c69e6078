import React from 'react'
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native'

interface TappableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
})

/** A button of any shape, which shows that it was pressed. */
const Tappable: React.FC<TappableProps> = ({ style, ...pressable }) => (
    <Pressable
        role="button"
        {...pressable}
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            pressable.disabled && styles.disabled,
        ]}
    />
)

export default Tappable
