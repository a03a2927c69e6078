import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import FlightMarks from '@vario/components/molecules/book/FlightMarks'
import React from 'react'
import { space } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { figuresText, placeText, whenText } from '@vario/utils/flight-text'

interface FlightHeadlineProps {
    flight: Flight
}

const styles = StyleSheet.create({
    block: { paddingHorizontal: space.l, columnGap: space.l },
    oneLine: { flexDirection: 'row', alignItems: 'center' },
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        flexShrink: 1,
    },
    shrinking: { flexShrink: 1 },
})

const FlightHeadline: React.FC<FlightHeadlineProps> = ({ flight }) => {
    const units = useUnits()
    const { width, height } = useWindowDimensions()
    return (
        <View style={[styles.block, width > height && styles.oneLine]}>
            <View style={styles.line}>
                <Copy
                    variant="strong"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.shrinking}>
                    {placeText(flight)}
                </Copy>
                <FlightMarks flight={flight} />
            </View>
            <Copy variant="caption" maxFontSizeMultiplier={1.3}>
                {`${whenText(flight, 'HH:mm')} · ${figuresText(flight, units)}`}
            </Copy>
        </View>
    )
}

export default FlightHeadline
