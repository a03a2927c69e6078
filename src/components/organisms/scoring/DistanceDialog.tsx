import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import ProspectMap from './ProspectMap'
import React from 'react'
import ScoreLine from '@vario/components/molecules/scoring/ScoreLine'
import { bearingText } from '@vario/utils/units'
import { space } from '@vario/theme'
import { useProspect } from '@vario/hooks/reads/scoring'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { ClosingAdvice, ClosingGoal, Score } from '@vario/types/score'
import {
    RULES_TEXT,
    pointsText,
    routeName,
    shareText,
} from '@vario/utils/route-names'
import { StyleSheet, View } from 'react-native'

interface DistanceDialogProps {
    score: Score | null
    advice: ClosingAdvice | null
    onClose: () => void
}

const styles = StyleSheet.create({
    group: { gap: space.xs },
})

/** Why a triangle counts or does not yet: its gap, the limits and the way left to each. */
const DistanceDialog: React.FC<DistanceDialogProps> = ({
    score,
    advice,
    onClose,
}) => {
    const { distance } = useUnits()
    const prospect = useProspect()
    const best = score?.best && score.routes[score.best]

    const goalLines = (
        name: string,
        { limitKm, toGoKm, xcontestPoints }: ClosingGoal,
    ) => (
        <View style={styles.group}>
            <ScoreLine
                label={`${name} limit`}
                value={distance.text(limitKm, 2)}
            />
            <ScoreLine
                label={
                    toGoKm > 0
                        ? `${distance.text(toGoKm, 2)} to go, for`
                        : 'Reached, for'
                }
                value={pointsText(xcontestPoints)}
            />
        </View>
    )

    return (
        <Popup visible title="XContest score" onClose={onClose}>
            {best ? (
                <ScoreLine
                    label={routeName(best)}
                    aside={distance.text(best.distanceKm)}
                    value={pointsText(best.xcontestPoints)}
                />
            ) : (
                <Copy>Distances appear after take-off.</Copy>
            )}
            {prospect ? <ProspectMap prospect={prospect} /> : null}
            {advice ? (
                <>
                    <Copy variant="heading">
                        {advice.isFai ? 'FAI' : 'Flat'} triangle in the making
                    </Copy>
                    <View style={styles.group}>
                        <ScoreLine
                            label="Perimeter"
                            value={distance.text(advice.perimeterKm, 2)}
                        />
                        <ScoreLine
                            label="Gap"
                            aside={shareText(advice.gapKm / advice.perimeterKm)}
                            value={distance.text(advice.gapKm, 2)}
                        />
                        <ScoreLine
                            label="Bearing to close"
                            value={bearingText(advice.bearingDeg)}
                        />
                    </View>
                    {goalLines('20 %', advice.closed)}
                    {goalLines('5 %', advice.tight)}
                    <ScoreLine
                        label="With no gap"
                        value={pointsText(advice.fullPoints)}
                    />
                </>
            ) : null}
            <Copy variant="caption">{RULES_TEXT}</Copy>
        </Popup>
    )
}

export default DistanceDialog
