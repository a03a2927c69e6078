import Copy from '@vario/components/atoms/Copy'
import type { Encounter } from '@vario/engine/book/airspace-check'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import React from 'react'
import { VERDICT_NAMES } from '@vario/utils/encounter-text'
import { View } from 'react-native'
import { ratioText } from '@vario/utils/flight-text'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { Glide, Thermal } from '@vario/types/analysis'
import { space, themedStyles } from '@vario/theme'

export type Focus = Thermal | Glide | Encounter

interface FocusBarProps {
    focus: Focus
    onClose: () => void
}

const useStyles = themedStyles(palette => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.l,
        paddingRight: space.xs,
        backgroundColor: palette.panel,
    },
    text: { flex: 1 },
}))

/** Names the thermal, glide or airspace that a map shows, and leads back to the whole flight. */
const FocusBar: React.FC<FocusBarProps> = ({ focus, onClose }) => {
    const styles = useStyles()
    const { altitude, climb, distance } = useUnits()
    return (
        <View style={styles.bar}>
            <Copy
                variant="strong"
                style={styles.text}
                maxFontSizeMultiplier={1.2}>
                {'worst' in focus
                    ? `${VERDICT_NAMES[focus.verdict]}: ${focus.alert.airspace.name}`
                    : 'gainM' in focus
                      ? `Thermal: ${altitude.text(focus.gainM)} at ${climb.text(focus.meanClimbMs)}`
                      : `Glide: ${distance.text(focus.distanceKm)}, ratio ${ratioText(focus.ratio)}`}
            </Copy>
            <GlyphButton icon="close" label="Whole flight" onPress={onClose} />
        </View>
    )
}

export default FocusBar
