import Glyph from './Glyph'
import React from 'react'
import { StyleSheet } from 'react-native'
import Tappable from './Tappable'
import { type Tone, touch } from '@vario/theme'

interface GlyphButtonProps {
    icon: string
    /** What a screen reader says. */
    label: string
    onPress: () => void
    tone?: Tone
    /** `flight` is large enough for gloves. */
    size?: keyof typeof touch
    disabled?: boolean
}

const styles = StyleSheet.create({
    ground: {
        width: touch.ground,
        height: touch.ground,
        alignItems: 'center',
        justifyContent: 'center',
    },
    flight: {
        width: touch.flight,
        height: touch.flight,
        alignItems: 'center',
        justifyContent: 'center',
    },
})

const GlyphButton: React.FC<GlyphButtonProps> = ({
    icon,
    label,
    onPress,
    tone = 'accent',
    size = 'ground',
    disabled,
}) => (
    <Tappable
        aria-label={label}
        disabled={disabled}
        style={styles[size]}
        onPress={() => onPress()}>
        <Glyph name={icon} tone={tone} size={size === 'flight' ? 28 : 24} />
    </Tappable>
)

export default GlyphButton
