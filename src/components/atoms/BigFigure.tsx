import React from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { type Tone, typeWeight, usePalette } from '@vario/theme'

interface BigFigureProps {
    /** For a screen reader. */
    name: string
    value: string
    caption: string
    /** The room for the digits. */
    width: number
    /** The value's usual length, so that its size holds as it changes. */
    digits: number
    tone?: Tone
    testID?: string
}

/** A bold tabular digit's width, in font sizes. A decimal point takes half of it. */
const DIGIT_WIDTH = 0.62

const styles = StyleSheet.create({
    block: { alignItems: 'center' },
    text: {
        fontWeight: typeWeight.strong,
        fontVariant: ['tabular-nums'],
        includeFontPadding: false,
    },
})

/** A number that is read at arm's length. */
const BigFigure: React.FC<BigFigureProps> = ({
    name,
    value,
    caption,
    width,
    digits,
    tone = 'ink',
    testID,
}) => {
    const palette = usePalette()
    const fontSize =
        width /
        (DIGIT_WIDTH *
            Math.max(digits, value.length - (value.includes('.') ? 0.5 : 0)))
    return (
        <View
            accessible
            role="group"
            aria-label={`${name} ${value} ${caption}`}
            style={styles.block}>
            <Text
                testID={testID}
                allowFontScaling={false}
                numberOfLines={1}
                style={[
                    styles.text,
                    { color: palette[tone], fontSize, lineHeight: fontSize },
                ]}>
                {value}
            </Text>
            <Text
                allowFontScaling={false}
                style={[
                    styles.text,
                    {
                        color: palette.inkSoft,
                        fontSize: Math.max(12, width / 13),
                    },
                ]}>
                {caption}
            </Text>
        </View>
    )
}

export default BigFigure
