import Copy from './Copy'
import React from 'react'
import { TextInput } from 'react-native-paper'
import {
    Platform,
    type StyleProp,
    StyleSheet,
    type TextInputProps,
    View,
    type ViewStyle,
} from 'react-native'
import { space, usePalette } from '@vario/theme'

export interface TextBoxProps extends Pick<
    TextInputProps,
    | 'value'
    | 'onChangeText'
    | 'onSubmitEditing'
    | 'multiline'
    | 'maxLength'
    | 'autoCapitalize'
    | 'placeholder'
> {
    label: string
    /** `signed` is a number that may be negative. */
    keypad?: 'text' | 'url' | 'decimal' | 'signed'
    unit?: string
    error?: string
    onBlur?: () => void
    style?: StyleProp<ViewStyle>
}

const KEYBOARDS = {
    text: 'default',
    url: 'url',
    decimal: 'decimal-pad',
    // The iPhone's number pads have no minus sign.
    signed: Platform.select({
        ios: 'numbers-and-punctuation',
        android: 'numeric',
        default: 'default',
    } as const),
} as const

const styles = StyleSheet.create({
    box: { gap: space.xs, minWidth: 0 },
    /** Seven lines, which still fit above a small phone's keyboard. */
    lines: { minHeight: 170, textAlignVertical: 'top' },
})

/** A labelled text input, with its error beside it. In a form, use FormField. */
const TextBox: React.FC<TextBoxProps> = ({
    label,
    keypad = 'text',
    unit,
    error,
    style,
    ...input
}) => {
    const palette = usePalette()
    return (
        <View style={[styles.box, style]}>
            <TextInput
                autoCapitalize={keypad === 'text' ? 'sentences' : 'none'}
                {...input}
                mode="outlined"
                label={label}
                accessibilityLabel={label}
                keyboardType={KEYBOARDS[keypad]}
                autoCorrect={Boolean(input.multiline)}
                error={Boolean(error)}
                style={{ backgroundColor: palette.panel }}
                contentStyle={input.multiline && styles.lines}
                right={
                    unit ? (
                        <TextInput.Affix
                            text={unit}
                            accessibilityLabel={unit}
                        />
                    ) : undefined
                }
            />
            {error ? (
                <Copy variant="caption" tone="danger" role="alert">
                    {error}
                </Copy>
            ) : null}
        </View>
    )
}

export default TextBox
