import Tappable from './Tappable'
import { fontSizeFor } from '@vario/utils/figure-width'
import { useSize } from '@vario/hooks/use-size'
import Arrow, { type ArrowKind } from './Arrow'
import {
    Platform,
    type StyleProp,
    Text,
    type TextStyle,
    View,
    type ViewStyle,
    useWindowDimensions,
} from 'react-native'
import React, { useContext, useId } from 'react'
import ShownText, { ShownContext } from './ShownText'
import {
    type Tone,
    corner,
    figureShare,
    labelSizeFor,
    themedStyles,
    touch,
    typeWeight,
    usePalette,
} from '@vario/theme'

interface InstrumentFaceProps {
    label: string
    unit?: string
    /** The value's, in digits. Null while it is unknown. */
    length: number | null
    tone: Tone
    /** In letters; 0 without a note. */
    noteLength: number
    noteTone: Tone
    arrow: ArrowKind | null
    arrowTone: Tone
    leading?: boolean
    onPress?: () => void
    style?: StyleProp<ViewStyle>
    testID?: string
}

const ShownArrow: React.FC<
    Omit<React.ComponentProps<typeof Arrow>, 'deg'>
> = props => <Arrow {...props} deg={useContext(ShownContext).turnDeg ?? 0} />

/** Digits stand about 0.72 font sizes tall, so the font may be larger than the room. */
const FONT_PER_HEIGHT = 1.08
/** Small print shrinks to this size where that makes it fit. A letter's mean width is in font sizes. */
const LEAST_SMALL = 9
const LETTER_WIDTH = 0.52
/** In digits. */
const ARROW_WIDTH = 1.6

const useStyles = themedStyles(palette => ({
    cell: {
        flex: 1,
        minWidth: 0,
        paddingHorizontal: 5,
        paddingVertical: 3,
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
    tappable: { minWidth: touch.flight },
    hidden: { display: 'none' },
    head: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: 2,
    },
    small: { flexShrink: 0, color: palette.inkSoft },
    label: { flexShrink: 1, fontWeight: typeWeight.strong },
    note: { textAlign: 'center', fontWeight: typeWeight.strong },
    room: {
        flex: 1,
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

/** The views of an `Instrument`. */
const InstrumentFace: React.FC<InstrumentFaceProps> = ({
    label,
    unit,
    length,
    tone,
    noteLength,
    noteTone,
    arrow,
    arrowTone,
    leading,
    onPress,
    style,
    testID,
}) => {
    const styles = useStyles()
    const palette = usePalette()
    const id = useId()
    const [room, onLayout] = useSize()
    const window = useWindowDimensions()
    const side = Math.min(window.width, window.height)
    const labelSize = labelSizeFor(side)
    const sizeFor = (letters: number): number =>
        Math.min(labelSize, Math.floor(room.width / (LETTER_WIDTH * letters)))
    const small = (letters: number): StyleProp<TextStyle> => [
        styles.small,
        {
            fontSize:
                sizeFor(letters) < LEAST_SMALL ? labelSize : sizeFor(letters),
            lineHeight: labelSize + 3,
        },
    ]
    // In the narrowest cells the label matters more than the unit.
    const withUnit = label.length + (unit ? unit.length + 1.5 : 0)
    const dropsUnit =
        sizeFor(withUnit) < LEAST_SMALL && sizeFor(label.length) >= LEAST_SMALL
    const head = small(dropsUnit ? label.length : withUnit)
    const fontSize = Math.max(
        10,
        Math.floor(
            Math.min(
                room.height * FONT_PER_HEIGHT,
                length === null
                    ? 2 * labelSize
                    : fontSizeFor(
                          length + (arrow ? ARROW_WIDTH : 0),
                          room.width,
                      ),
                side * figureShare[leading ? 'leading' : 'usual'],
            ),
        ),
    )
    const Cell = onPress ? Tappable : View

    return (
        <Cell
            accessible
            role={onPress ? 'button' : 'group'}
            // A phone's screen reader reads out the texts inside; a browser's has to be pointed at them.
            aria-labelledby={Platform.select({
                web: `${id}label ${id}value ${id}unit${noteLength > 0 ? ` ${id}note` : ''}`,
            })}
            style={[styles.cell, onPress && styles.tappable, style]}
            onPress={onPress}>
            <View style={styles.head}>
                <Text
                    id={`${id}label`}
                    style={[head, styles.label]}
                    numberOfLines={1}
                    allowFontScaling={false}>
                    {label}
                </Text>
                <Text
                    id={`${id}unit`}
                    style={dropsUnit ? styles.hidden : head}
                    allowFontScaling={false}>
                    {unit}
                </Text>
            </View>
            <View style={styles.room} onLayout={onLayout}>
                {arrow && (
                    <ShownArrow kind={arrow} size={fontSize} tone={arrowTone} />
                )}
                <Text
                    id={`${id}value`}
                    testID={testID}
                    aria-label={
                        length === null && Platform.OS !== 'web'
                            ? 'unknown'
                            : undefined
                    }
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={[
                        styles.value,
                        {
                            fontSize,
                            lineHeight: fontSize * 1.1,
                            color: palette[tone],
                        },
                        length === null && styles.unknown,
                    ]}>
                    <ShownText part="value" />
                </Text>
            </View>
            {noteLength > 0 && (
                <Text
                    id={`${id}note`}
                    style={[
                        small(noteLength),
                        styles.note,
                        { color: palette[noteTone] },
                    ]}
                    numberOfLines={1}
                    allowFontScaling={false}>
                    <ShownText part="note" />
                </Text>
            )}
        </Cell>
    )
}

export default React.memo(InstrumentFace)
