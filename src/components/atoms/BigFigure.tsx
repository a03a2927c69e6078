import { DASH } from '@vario/utils/units'
import React from 'react'
import { fontSizeToFit } from '@vario/utils/figure-width'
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

const styles = StyleSheet.create({
    block: { alignItems: 'center' },
    line: { justifyContent: 'center' },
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
    const usualSize = fontSizeToFit('', width, digits)
    const known = value !== DASH
    const look = known
        ? {
              color: palette[tone],
              fontSize: fontSizeToFit(value, width, digits),
          }
        : {
              color: palette.inkSoft,
              fontSize: usualSize * 0.6,
              fontWeight: typeWeight.plain,
          }
    return (
        <View
            accessible
            role="group"
            aria-label={`${name} ${known ? value : 'unknown'} ${caption}`}
            style={styles.block}>
            {/* A line of fixed height keeps the caption still as the value grows longer. */}
            <View style={[styles.line, { height: usualSize }]}>
                <Text
                    testID={testID}
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={[styles.text, look, { lineHeight: look.fontSize }]}>
                    {value}
                </Text>
            </View>
            <Text
                allowFontScaling={false}
                style={[
                    styles.text,
                    {
                        color: palette.inkSoft,
                        fontSize: Math.max(12, width / 13),
                        marginTop: -usualSize / 16,
                    },
                ]}>
                {caption}
            </Text>
        </View>
    )
}

export default BigFigure
