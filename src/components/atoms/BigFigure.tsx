import { DASH } from '@vario/utils/units'
import { Platform, StyleSheet, Text, View } from 'react-native'
import React, { useId, useMemo } from 'react'
import ShownText, { ShownContext } from './ShownText'
import { type Tone, typeWeight, usePalette } from '@vario/theme'
import { figureLength, fontSizeFor } from '@vario/utils/figure-width'

interface BigFigureProps {
    /** For a screen reader. */
    name: string
    value: string
    /** Under the value. */
    caption?: string
    /** The room for the digits. */
    width: number
    /** The value's usual length, so that its size holds as it changes. */
    digits: number
    tone?: Tone
    testID?: string
}

const styles = StyleSheet.create({
    block: { alignItems: 'center' },
    spoken: { position: 'absolute', opacity: 0, fontSize: 1 },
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
    const id = useId()
    const length = value === DASH ? null : figureLength(value, digits)

    const views = useMemo(() => {
        const usualSize = fontSizeFor(digits, width)
        const look =
            length === null
                ? {
                      color: palette.inkSoft,
                      fontSize: usualSize * 0.6,
                      fontWeight: typeWeight.plain,
                  }
                : { color: palette[tone], fontSize: fontSizeFor(length, width) }
        return (
            <View
                accessible
                role="group"
                aria-labelledby={Platform.select({
                    web: `${id}name ${id}value${caption ? ` ${id}caption` : ''}`,
                })}
                style={styles.block}>
                <Text id={`${id}name`} style={styles.spoken}>
                    {length === null ? `${name} unknown` : name}
                </Text>
                {/* A line of fixed height keeps the caption still as the value grows longer. */}
                <View style={[styles.line, { height: usualSize }]}>
                    <Text
                        id={`${id}value`}
                        testID={testID}
                        allowFontScaling={false}
                        numberOfLines={1}
                        style={[
                            styles.text,
                            look,
                            { lineHeight: look.fontSize },
                        ]}>
                        <ShownText part="value" />
                    </Text>
                </View>
                {caption ? (
                    <Text
                        id={`${id}caption`}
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
                ) : null}
            </View>
        )
    }, [id, name, length, caption, width, digits, tone, testID, palette])

    return (
        <ShownContext.Provider value={useMemo(() => ({ value }), [value])}>
            {views}
        </ShownContext.Provider>
    )
}

export default BigFigure
