import Copy from '@vario/components/atoms/Copy'
import { FAI_LEG_SHARE } from '@vario/engine/scoring/rules'
import React from 'react'
import { View } from 'react-native'
import { measurePlan } from '@vario/engine/scoring/plan'
import { useRules } from '@vario/hooks/reads/scoring'
import { useUnits } from '@vario/hooks/reads/preferences'
import { type Plan, useShownPlan } from '@vario/hooks/routes/use-plan'
import { corner, space, themedStyles } from '@vario/theme'
import { pointsText, shapeName, shareText } from '@vario/utils/route-names'

const HINTS = [
    'Tap the map to place the first turnpoint.',
    'Tap the map to place the second turnpoint.',
    'Tap the map to place the third. In a green sector it makes an FAI triangle.',
    'Drag the turnpoints apart.',
]

const useStyles = themedStyles(palette => ({
    head: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: space.m,
    },
    legs: { flexDirection: 'row', gap: space.xs },
    leg: {
        flex: 1,
        alignItems: 'center',
        padding: space.xs,
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
}))

/** A planned triangle's kind and points, and its legs with their shares. One too short for FAI stands out. */
const PlanLegs: React.FC<{ plan: Plan }> = ({ plan }) => {
    const styles = useStyles()
    const { distance } = useUnits()
    const rules = useRules()
    const { turnpoints } = useShownPlan(plan)
    const figures = measurePlan(turnpoints, rules)
    if (!figures) return <Copy>{HINTS[turnpoints.length]}</Copy>
    const { legsKm, perimeterKm, isFai, points } = figures
    return (
        <>
            <View style={styles.head}>
                <Copy
                    testID="plan-kind"
                    variant="strong"
                    tone={isFai ? 'lift' : 'ink'}>
                    {`${shapeName(isFai)} triangle ${distance.text(perimeterKm)}`}
                </Copy>
                <Copy testID="plan-points" variant="strong" tone="accent">
                    {`${pointsText(points, 1)} ${rules.name}`}
                </Copy>
            </View>
            <View style={styles.legs}>
                {legsKm.map((km, at) => {
                    const isShort = km < FAI_LEG_SHARE * perimeterKm
                    // Rounded down, so that a leg that is too short never reads 28.0 %.
                    const share = Math.floor((1000 * km) / perimeterKm) / 1000
                    return (
                        <View
                            key={at}
                            accessible
                            testID="plan-leg"
                            style={styles.leg}>
                            <Copy
                                variant="caption"
                                tone={isShort ? 'caution' : 'inkSoft'}>
                                {`${at + 1}–${((at + 1) % 3) + 1} · ${shareText(share)}`}
                            </Copy>
                            <Copy
                                variant="strong"
                                tone={isShort ? 'caution' : 'ink'}>
                                {distance.text(km)}
                            </Copy>
                        </View>
                    )
                })}
            </View>
        </>
    )
}

export default PlanLegs
