import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import type { Landing } from '@vario/engine/terrain/landings'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { bearingText } from '@vario/utils/units'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, View } from 'react-native'
import { arrivalText, verdictWords, wayText } from '@vario/utils/glide-words'
import { space, touch } from '@vario/theme'

interface LandingRowProps {
    landing: Landing
    onPress: () => void
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight,
    },
    texts: { flex: 1, minWidth: 0 },
})

/** A landing with the verdict on the glide there, and the height on arrival. */
const LandingRow: React.FC<LandingRowProps> = ({
    landing: { target, plan },
    onPress,
}) => {
    const units = useUnits()
    const words = plan && verdictWords(plan, units)
    const arrival = plan && arrivalText(plan, units)
    return (
        <Tappable style={styles.row} onPress={onPress}>
            <Glyph
                name={words?.icon ?? 'flag-variant'}
                tone={words?.tone ?? 'emblem'}
            />
            <View style={styles.texts}>
                <Copy variant="strong" numberOfLines={1}>
                    {target.name}
                </Copy>
                {plan && words && (
                    <>
                        <Copy variant="caption" tone={words.tone}>
                            {words.headline}
                        </Copy>
                        <Copy variant="caption">{`${bearingText(plan.bearingDeg)} · ${wayText(plan, units)}`}</Copy>
                    </>
                )}
            </View>
            {words && arrival && (
                <Copy
                    variant="heading"
                    tone={
                        words.tone
                    }>{`${arrival} ${units.altitude.unit}`}</Copy>
            )}
        </Tappable>
    )
}

export default LandingRow
