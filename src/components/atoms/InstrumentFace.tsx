import Tappable from './Tappable'
import { fontSizeFor } from '@vario/utils/figure-width'
import { useSize } from '@vario/hooks/use-size'
import Arrow, { type ArrowKind } from './Arrow'
import {
    Platform,
    type StyleProp,
    Text,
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
    typeWeight,
    usePalette,
} from '@vario/theme'

interface InstrumentFaceProps {
    label: string
    unit?: string
    /** The value's, in digits. Null while it is unknown. */
    length: number | null
    tone: Tone
    /** Null without a note. */
    noteTone: Tone | null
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

/** The views of an `Instrument`. */
const InstrumentFace: React.FC<InstrumentFaceProps> = ({
    label,
    unit,
    length,
    tone,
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
    const small = [
        styles.small,
        { fontSize: labelSize, lineHeight: labelSize + 3 },
    ]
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
                web: `${id}label ${id}value ${id}unit${noteTone ? ` ${id}note` : ''}`,
            })}
            style={[styles.cell, style]}
            onPress={onPress}>
            <View style={styles.head}>
                <Text
                    id={`${id}label`}
                    style={[small, styles.label]}
                    numberOfLines={1}
                    allowFontScaling={false}>
                    {label}
                </Text>
                <Text id={`${id}unit`} style={small} allowFontScaling={false}>
                    {unit}
                </Text>
            </View>
            <View style={styles.room} onLayout={onLayout}>
                <View style={styles.centred}>
                    {arrow && (
                        <ShownArrow
                            kind={arrow}
                            size={fontSize}
                            tone={arrowTone}
                        />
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
            </View>
            {noteTone && (
                <Text
                    id={`${id}note`}
                    style={[small, styles.note, { color: palette[noteTone] }]}
                    numberOfLines={1}
                    allowFontScaling={false}>
                    <ShownText part="note" />
                </Text>
            )}
        </Cell>
    )
}

export default React.memo(InstrumentFace)
