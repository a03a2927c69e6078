import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { space } from '@vario/theme'
import { StyleSheet, View } from 'react-native'

interface ScoreLineProps {
    label: string
    value: string
    /** Small print before the value: a share or a limit. */
    aside?: string
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'flex-end',
        columnGap: space.m,
    },
    label: { flexGrow: 1, flexShrink: 1 },
    end: { flexDirection: 'row', alignItems: 'baseline', gap: space.m },
})

const ScoreLine: React.FC<ScoreLineProps> = ({ label, value, aside }) => (
    <View accessible style={styles.line}>
        <Copy tone="inkSoft" style={styles.label}>
            {label}
        </Copy>
        <View style={styles.end}>
            {aside ? <Copy variant="caption">{aside}</Copy> : null}
            <Copy variant="strong">{value}</Copy>
        </View>
    </View>
)

export default ScoreLine
