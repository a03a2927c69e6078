import React from 'react'
import ScoreLine from './ScoreLine'
import type { ScoredRoute } from '@vario/types/score'
import { View } from 'react-native'
import { routeSpeedKmh } from '@vario/engine/scoring/route-speed'
import { useUnits } from '@vario/hooks/reads/preferences'
import { CLOSING_SHARE, TIGHT_CLOSING_SHARE } from '@vario/engine/scoring/rules'
import { pointName, pointsText, shareText } from '@vario/utils/route-names'
import { space, themedStyles } from '@vario/theme'

interface RouteLegsProps {
    route: ScoredRoute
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
const RouteLegs: React.FC<RouteLegsProps> = ({ route }) => {
    const styles = useStyles()
    const { distance, speed } = useUnits()
    const { points, legsKm, closing, multiplier, xcontestPoints } = route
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
                    <ScoreLine
                        label="20 % limit"
                        value={distance.text(CLOSING_SHARE * totalKm, 2)}
                    />
                    <ScoreLine
                        label="5 % limit"
                        value={distance.text(TIGHT_CLOSING_SHARE * totalKm, 2)}
                    />
                </>
            ) : null}
            <ScoreLine
                label="Speed"
                value={speed.text(routeSpeedKmh(route), 1)}
            />
            {xcontestPoints === null ? null : (
                <ScoreLine
                    label="XContest"
                    aside={`× ${multiplier.toFixed(1)} per km`}
                    value={pointsText(xcontestPoints)}
                />
            )}
        </View>
    )
}

export default RouteLegs
