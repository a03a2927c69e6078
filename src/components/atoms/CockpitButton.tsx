import Copy from './Copy'
import Glyph from './Glyph'
import React from 'react'
import Tappable from './Tappable'
import {
    type Tone,
    corner,
    themedStyles,
    touch,
    usePalette,
} from '@vario/theme'

interface CockpitButtonProps {
    icon: string
    /** A word or two. */
    label: string
    /** What a screen reader says, where the label is too short. */
    spokenLabel?: string
    onPress: () => void
    onLongPress?: () => void
    /** Fills the button, to show that its function is on. */
    fill?: Tone
    disabled?: boolean
}

const useStyles = themedStyles(palette => ({
    button: {
        flex: 1,
        minHeight: touch.flight,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corner.m,
        borderWidth: 1,
        borderColor: palette.rule,
        backgroundColor: palette.panel,
    },
}))

/** A button of the flight screen's bottom row. */
const CockpitButton: React.FC<CockpitButtonProps> = ({
    icon,
    label,
    spokenLabel = label,
    fill,
    ...pressable
}) => {
    const styles = useStyles()
    const palette = usePalette()
    return (
        <Tappable
            {...pressable}
            aria-label={spokenLabel}
            style={[
                styles.button,
                fill && {
                    backgroundColor: palette[fill],
                    borderColor: palette[fill],
                },
            ]}>
            <Glyph name={icon} size={26} tone={fill ? 'onFill' : 'accent'} />
            <Copy
                variant="label"
                tone={fill ? 'onFill' : 'ink'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}>
                {label}
            </Copy>
        </Tappable>
    )
}

export default CockpitButton
