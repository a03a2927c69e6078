import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { positionText } from '@vario/utils/position-text'
import { space } from '@vario/theme'
import { useLifeSigns } from '@vario/hooks/reads/backup'
import { StyleSheet, View } from 'react-native'
import { useHasFix, useKnownPosition } from '@vario/hooks/reads/whereabouts'

const styles = StyleSheet.create({
    block: { alignItems: 'center', gap: space.xs, flexShrink: 1 },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: space.m,
    },
    sign: { fontSize: 15 },
})

/** That the log, GNSS and the battery are alive, and the position, which an emergency must not have to unlock for. */
const LifeLine: React.FC = () => {
    const signs = useLifeSigns()
    const at = useKnownPosition()
    const hasFix = useHasFix()
    return (
        <View style={styles.block}>
            <View testID="life-line" style={styles.line}>
                {signs.map(({ text, isGood }, place) => (
                    <Copy
                        key={place}
                        variant="strong"
                        tone={isGood ? 'ink' : 'caution'}
                        selectable={false}
                        maxFontSizeMultiplier={1.3}
                        style={styles.sign}>
                        {text}
                    </Copy>
                ))}
            </View>
            {at && (
                <Copy
                    variant="caption"
                    selectable={false}
                    maxFontSizeMultiplier={1.3}>
                    {hasFix ? '' : 'Last known: '}
                    {positionText(at)}
                </Copy>
            )}
        </View>
    )
}

export default LifeLine
