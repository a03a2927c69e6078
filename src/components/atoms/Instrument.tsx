import { DASH } from '@vario/utils/units'
import Tappable from './Tappable'
import { fontSizeToFit } from '@vario/utils/figure-width'
import { useSize } from '@vario/hooks/use-size'
import React, { useMemo } from 'react'
import {
    type StyleProp,
    Text,
    View,
    type ViewStyle,
    useWindowDimensions,
} from 'react-native'
import {
    type Tone,
    corner,
    labelSizeFor,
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
    /** Lets the value outgrow those of the other cells. */
    leading?: boolean
    onPress?: () => void
    style?: StyleProp<ViewStyle>
    /** Put on the value. */
    testID?: string
}

/** The largest value of a cell, as a share of the window's shorter side. The vario's number stays above both. */
const VALUE_SHARE = { usual: 0.088, leading: 0.13 }
/** Digits stand about 0.72 font sizes tall, so the font may be larger than the room. */
const FONT_PER_HEIGHT = 1.08
/** In digits. */
const SYMBOL_WIDTH = 1.4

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
    small: { flexShrink: 0, color: palette.inkSoft },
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
    unknown: { fontWeight: typeWeight.plain, color: palette.inkSoft },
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
    leading,
    onPress,
    style,
    testID,
}) => {
    const styles = useStyles()
    const palette = usePalette()
    const [room, onLayout] = useSize()
    const window = useWindowDimensions()
    const side = Math.min(window.width, window.height)
    const labelSize = labelSizeFor(side)
    // The value changes each second and the small print seldom, so that is not rendered again with it.
    const [head, foot] = useMemo(() => {
        const small = [
            styles.small,
            { fontSize: labelSize, lineHeight: labelSize + 3 },
        ]
        const top = (
            <View style={styles.head}>
                <Text
                    style={[small, styles.label]}
                    numberOfLines={1}
                    allowFontScaling={false}>
                    {label}
                </Text>
                <Text style={small} allowFontScaling={false}>
                    {unit}
                </Text>
            </View>
        )
        const bottom = note ? (
            <Text
                style={[small, styles.note, { color: palette[noteTone] }]}
                numberOfLines={1}
                allowFontScaling={false}>
                {note}
            </Text>
        ) : null
        return [top, bottom]
    }, [label, unit, note, noteTone, labelSize, palette, styles])
    const known = value !== DASH
    const fontSize = Math.max(
        10,
        Math.floor(
            Math.min(
                room.height * FONT_PER_HEIGHT,
                known
                    ? fontSizeToFit(
                          value,
                          room.width,
                          digits,
                          symbol ? SYMBOL_WIDTH : 0,
                      )
                    : 2 * labelSize,
                side * VALUE_SHARE[leading ? 'leading' : 'usual'],
            ),
        ),
    )
    const Cell = onPress ? Tappable : View

    return (
        <Cell
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={[label, known ? value : 'unknown', unit, note]
                .filter(Boolean)
                .join(' ')}
            style={[styles.cell, style]}
            onPress={onPress}>
            {head}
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
                            !known && styles.unknown,
                        ]}>
                        {value}
                    </Text>
                </View>
            </View>
            {foot}
        </Cell>
    )
}

export default React.memo(Instrument)
