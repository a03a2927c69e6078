import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import { space } from '@vario/theme'
import { StyleSheet, View } from 'react-native'

interface FigureGridProps {
    figures: readonly (readonly [label: string, value: string])[]
    columns?: number
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m },
    figure: { maxWidth: '100%', paddingRight: space.s },
    value: { fontSize: 18 },
})

/** Labelled values, in columns. With large text a value takes the room that it needs, and the rest move on. */
const FigureGrid: React.FC<FigureGridProps> = ({ figures, columns = 3 }) => (
    <View style={styles.grid}>
        {figures.map(([label, value]) => (
            <View
                key={label}
                accessible
                aria-label={`${label}: ${value}`}
                style={[styles.figure, { minWidth: `${99.9 / columns}%` }]}>
                <Copy variant="strong" style={styles.value}>
                    {value}
                </Copy>
                <Copy variant="caption">{label}</Copy>
            </View>
        ))}
    </View>
)

export default FigureGrid
