import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import type { Waypoint } from '@vario/types/aero'
import { useCourse } from '@vario/hooks/reads/waypoints'
import { useUnits } from '@vario/hooks/reads/preferences'
import { courseText, glideText } from '@vario/utils/aero-text'
import { space, themedStyles, touch } from '@vario/theme'

interface WaypointRowProps {
    waypoint: Waypoint
    /** Its place in a route. */
    number?: number
    isTarget: boolean
    onPress: () => void
}

const useStyles = themedStyles(palette => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight + space.s,
        paddingVertical: space.xs,
        borderBottomWidth: 1,
        borderBottomColor: palette.rule,
    },
    texts: { flex: 1 },
    glide: { alignItems: 'flex-end' },
}))

/** A waypoint with its distance, bearing and required glide, large enough for gloves. */
const WaypointRow: React.FC<WaypointRowProps> = ({
    waypoint,
    number,
    isTarget,
    onPress,
}) => {
    const styles = useStyles()
    const course = useCourse(waypoint)
    return (
        <Tappable
            accessibilityHint={isTarget ? 'The present target' : undefined}
            style={styles.row}
            onPress={onPress}>
            {isTarget ? <Glyph name="target" tone="accent" /> : null}
            <View style={styles.texts}>
                <Copy
                    variant="strong"
                    tone={isTarget ? 'accent' : 'ink'}
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.4}>
                    {number ? `${number}. ` : ''}
                    {waypoint.name}
                    {waypoint.description ? (
                        <Copy variant="caption"> {waypoint.description}</Copy>
                    ) : null}
                </Copy>
                <Copy maxFontSizeMultiplier={1.4}>
                    {courseText(course, useUnits())}
                </Copy>
            </View>
            <View style={styles.glide}>
                <Copy
                    variant="figure"
                    tone={course?.outOfReach ? 'danger' : 'ink'}
                    maxFontSizeMultiplier={1.2}>
                    {glideText(course)}
                </Copy>
                <Copy variant="caption" maxFontSizeMultiplier={1.2}>
                    glide needed
                </Copy>
            </View>
        </Tappable>
    )
}

export default WaypointRow
