import Copy from './Copy'
import React from 'react'
import { View } from 'react-native'
import { space, themedStyles } from '@vario/theme'

interface ProgressLineProps {
    /** From 0 to 1. */
    fraction: number
    label?: string
}

const useStyles = themedStyles(palette => ({
    block: { gap: space.xs },
    groove: {
        height: 4,
        borderRadius: 2,
        backgroundColor: palette.rule,
        overflow: 'hidden',
    },
    done: { height: 4, backgroundColor: palette.accent },
}))

const ProgressLine: React.FC<ProgressLineProps> = ({ fraction, label }) => {
    const styles = useStyles()
    const percent = Math.round(fraction * 100)
    return (
        <View
            role="progressbar"
            aria-label={label ?? 'Progress'}
            aria-valuenow={percent}
            style={styles.block}>
            {label ? <Copy variant="caption">{label}</Copy> : null}
            <View style={styles.groove}>
                <View style={[styles.done, { width: `${percent}%` }]} />
            </View>
        </View>
    )
}

export default ProgressLine
