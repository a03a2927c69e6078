import React from 'react'
import ScoreLine from './ScoreLine'
import { View } from 'react-native'
import { closingCircles } from '@vario/engine/scoring/rules'
import { routeSpeedKmh } from '@vario/engine/scoring/route-speed'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { RuleSet, ScoredRoute } from '@vario/types/score'
import {
    circleName,
    pointName,
    pointsText,
    shareText,
} from '@vario/utils/route-names'
import { space, themedStyles } from '@vario/theme'

interface RouteLegsProps {
    route: ScoredRoute
    rules: RuleSet
}

const useStyles = themedStyles(palette => ({
    lines: { gap: space.xs, padding: space.m, paddingTop: 0 },
    rule: {
        height: 1,
        marginVertical: space.xs,
        backgroundColor: palette.rule,
    },
}))

/** How a route adds up: its legs and their shares, the gap and its limits, the speed and the points. */
const RouteLegs: React.FC<RouteLegsProps> = ({ route, rules }) => {
    const styles = useStyles()
    const { distance, speed } = useUnits()
    const { points, legsKm, closing, multiplier, worth } = route
    const totalKm = legsKm.reduce((sum, km) => sum + km, 0)
    return (
        <View style={styles.lines}>
            {legsKm.map((km, at) => (
                <ScoreLine
                    key={at}
                    label={`${pointName(route, at)} to ${pointName(route, (at + 1) % points.length)}`}
                    aside={shareText(km / totalKm)}
                    value={distance.text(km, 2)}
                />
            ))}
            <View style={styles.rule} />
            {closing ? (
                <>
                    <ScoreLine
                        label="Closing gap"
                        aside={shareText(closing.gapKm / totalKm)}
                        value={distance.text(closing.gapKm, 2)}
                    />
                    {closingCircles(rules, totalKm).map(circle => (
                        <ScoreLine
                            key={circleName(circle)}
                            label={circleName(circle)}
                            value={distance.text(circle.radiusKm, 2)}
                        />
                    ))}
                </>
            ) : null}
            <ScoreLine
                label="Speed"
                value={speed.text(routeSpeedKmh(route), 1)}
            />
            {worth === null ? null : (
                <ScoreLine
                    label={rules.name}
                    aside={`× ${multiplier.toFixed(1)} per km`}
                    value={pointsText(worth)}
                />
            )}
        </View>
    )
}

export default RouteLegs
