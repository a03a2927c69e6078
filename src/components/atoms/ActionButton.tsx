import { Button } from 'react-native-paper'
import React from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { touch, typeWeight, usePalette } from '@vario/theme'

interface ActionButtonProps {
    label: string
    onPress: () => void
    /** One `solid` button a screen: its main action. */
    kind?: 'solid' | 'outline' | 'plain'
    /** `flight` is large enough for gloves. */
    size?: keyof typeof touch
    destructive?: boolean
    icon?: string
    busy?: boolean
    disabled?: boolean
    style?: StyleProp<ViewStyle>
}

const MODES = {
    solid: 'contained',
    outline: 'outlined',
    plain: 'text',
} as const

const styles = StyleSheet.create({
    ground: { minHeight: touch.ground },
    flight: { minHeight: touch.flight },
    label: {
        fontWeight: typeWeight.strong,
        fontSize: 15,
        marginHorizontal: 16,
    },
    labelAfterIcon: { marginLeft: 22 },
})

const ActionButton: React.FC<ActionButtonProps> = ({
    label,
    onPress,
    kind = 'solid',
    size = 'ground',
    destructive,
    icon,
    busy,
    disabled,
    style,
}) => {
    const palette = usePalette()
    const color = destructive ? palette.danger : palette.accent
    return (
        <Button
            mode={MODES[kind]}
            icon={icon}
            loading={busy}
            disabled={disabled || busy}
            accessibilityLabel={label}
            buttonColor={kind === 'solid' ? color : undefined}
            textColor={kind === 'solid' ? palette.onFill : color}
            contentStyle={styles[size]}
            maxFontSizeMultiplier={1.4}
            labelStyle={[styles.label, (icon || busy) && styles.labelAfterIcon]}
            style={style}
            onPress={() => onPress()}>
            {label}
        </Button>
    )
}

export default ActionButton
