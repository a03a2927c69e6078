import React from 'react'
import Tappable from './Tappable'
import { useSize } from '@vario/hooks/use-size'
import { type StyleProp, Text, View, type ViewStyle } from 'react-native'
import {
    type Tone,
    corner,
    themedStyles,
    typeWeight,
    usePalette,
} from '@vario/theme'

interface InstrumentProps {
    label: string
    /** A number from `useUnits`, or a dash. */
    value: string
    unit?: string
    tone?: Tone
    /** A short line under the value. */
    note?: string
    noteTone?: Tone
    /** Drawn before the value, given the height of its digits. */
    symbol?: (size: number) => React.ReactNode
    /** The value's usual length, so that its size holds as it changes. */
    digits?: number
    onPress?: () => void
    style?: StyleProp<ViewStyle>
    /** Put on the value. */
    testID?: string
}

/** A bold tabular digit's width, in font sizes, in the widest of the system typefaces. */
const DIGIT_WIDTH = 0.66

const useStyles = themedStyles(palette => ({
    cell: {
        flex: 1,
        minWidth: 0,
        paddingHorizontal: 5,
        paddingVertical: 3,
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
    head: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: 2,
    },
    small: { fontSize: 11, lineHeight: 14, color: palette.inkSoft },
    label: { flexShrink: 1, fontWeight: typeWeight.strong },
    note: { textAlign: 'center', fontWeight: typeWeight.strong },
    room: { flex: 1 },
    centred: {
        position: 'absolute',
        inset: 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
    value: {
        fontWeight: typeWeight.strong,
        fontVariant: ['tabular-nums'],
        includeFontPadding: false,
    },
}))

/** A cell of the flight screen. It takes the room that it is given (flex: 1), and its value fills it. */
const Instrument: React.FC<InstrumentProps> = ({
    label,
    value,
    unit,
    tone = 'ink',
    note,
    noteTone = 'inkSoft',
    symbol,
    digits = 3,
    onPress,
    style,
    testID,
}) => {
    const styles = useStyles()
    const palette = usePalette()
    const [room, onLayout] = useSize()
    const length = Math.max(digits, value.length) + (symbol ? 1.4 : 0)
    const fontSize = Math.max(
        10,
        Math.floor(
            Math.min(room.height * 0.92, room.width / (length * DIGIT_WIDTH)),
        ),
    )
    const Cell = onPress ? Tappable : View

    return (
        <Cell
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={[label, value, unit, note].filter(Boolean).join(' ')}
            style={[styles.cell, style]}
            onPress={onPress}>
            <View style={styles.head}>
                <Text
                    style={[styles.small, styles.label]}
                    numberOfLines={1}
                    allowFontScaling={false}>
                    {label}
                </Text>
                <Text style={styles.small} allowFontScaling={false}>
                    {unit}
                </Text>
            </View>
            <View style={styles.room} onLayout={onLayout}>
                <View style={styles.centred}>
                    {symbol?.(fontSize * 0.9)}
                    <Text
                        testID={testID}
                        allowFontScaling={false}
                        numberOfLines={1}
                        style={[
                            styles.value,
                            {
                                fontSize,
                                lineHeight: fontSize * 1.1,
                                color: palette[tone],
                            },
                        ]}>
                        {value}
                    </Text>
                </View>
            </View>
            {note ? (
                <Text
                    style={[
                        styles.small,
                        styles.note,
                        { color: palette[noteTone] },
                    ]}
                    numberOfLines={1}
                    allowFontScaling={false}>
                    {note}
                </Text>
            ) : null}
        </Cell>
    )
}

export default Instrument
