import type { Alignment } from '@vario/engine/book/together'
import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface TimeButtonProps {
    t: number
    alignment: Alignment
    onPress: () => void
}

const NAMES: Record<Alignment, string> = {
    clock: 'By the clock',
    takeoff: 'From take-off',
}

const useStyles = themedStyles(palette => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        width: 2 * touch.flight + space.s,
        minHeight: touch.ground,
        marginVertical: space.xs,
        paddingHorizontal: space.s,
        borderWidth: 1,
        borderColor: palette.inkSoft,
        borderRadius: corner.m,
    },
    name: { fontSize: 12 },
}))

/** The playback's time. A tap changes between the clock and the time since each take-off. */
const TimeButton: React.FC<TimeButtonProps> = ({ t, alignment, onPress }) => {
    const styles = useStyles()
    const clock = useFlightClock(
        alignment === 'clock' ? 'HH:mm:ss' : '+H:mm:ss',
    )
    return (
        <Tappable
            aria-label={`${NAMES[alignment]}, ${clock(t)}`}
            style={styles.button}
            onPress={onPress}>
            <View>
                <Copy variant="strong" allowFontScaling={false}>
                    {clock(t)}
                </Copy>
                <Copy
                    variant="caption"
                    allowFontScaling={false}
                    style={styles.name}>
                    {NAMES[alignment]}
                </Copy>
            </View>
            <Glyph name="swap-vertical" tone="accent" size={18} />
        </Tappable>
    )
}

export default TimeButton
