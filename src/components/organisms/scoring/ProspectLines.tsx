import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import ScoreLine from '@vario/components/molecules/scoring/ScoreLine'
import { bearingText } from '@vario/utils/units'
import { space } from '@vario/theme'
import { useClosingAdvice } from '@vario/hooks/reads/scoring'
import { useClosingGlide } from '@vario/hooks/scoring/use-closing-glide'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, View } from 'react-native'
import {
    circleName,
    pointsText,
    shapeName,
    shareText,
} from '@vario/utils/route-names'

const styles = StyleSheet.create({ group: { gap: space.xs } })

/** The triangle in the making: its gap, the way left to each closing circle, and the way to make it FAI. */
const ProspectLines: React.FC = () => {
    const { distance } = useUnits()
    const advice = useClosingAdvice()
    const glide = useClosingGlide()
    if (!advice) return null
    const { perimeterKm, gapKm, toFai } = advice
    return (
        <>
            <Copy variant="heading">
                {shapeName(advice.isFai)} triangle in the making
            </Copy>
            <View style={styles.group}>
                <ScoreLine
                    label="Perimeter"
                    value={distance.text(perimeterKm, 2)}
                />
                <ScoreLine
                    label="Gap"
                    aside={shareText(gapKm / perimeterKm)}
                    value={distance.text(gapKm, 2)}
                />
                <ScoreLine
                    label="Bearing to close"
                    value={bearingText(advice.bearingDeg)}
                />
            </View>
            {advice.goals.map(goal => (
                <View key={circleName(goal)} style={styles.group}>
                    <ScoreLine
                        label={circleName(goal)}
                        value={distance.text(goal.radiusKm, 2)}
                    />
                    <ScoreLine
                        label={
                            goal.toGoKm > 0
                                ? `${distance.text(goal.toGoKm, 2)} to go`
                                : 'Reached'
                        }
                        aside={(goal === advice.next && glide) || undefined}
                        value={pointsText(goal.points)}
                    />
                </View>
            ))}
            <ScoreLine
                label="With no gap"
                value={pointsText(advice.fullPoints)}
            />
            {toFai ? (
                <>
                    <Copy variant="heading">To make it FAI</Copy>
                    <View style={styles.group}>
                        <ScoreLine
                            label="Nearest turn"
                            aside={bearingText(toFai.bearingDeg)}
                            value={distance.text(toFai.toGoKm, 2)}
                        />
                        <ScoreLine
                            label="Then closed with no gap"
                            value={pointsText(toFai.points)}
                        />
                    </View>
                </>
            ) : null}
        </>
    )
}

export default ProspectLines
