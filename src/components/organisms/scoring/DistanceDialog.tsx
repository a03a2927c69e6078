import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import ProspectLines from './ProspectLines'
import ProspectMap from './ProspectMap'
import React from 'react'
import type { Score } from '@vario/types/score'
import ScoreLine from '@vario/components/molecules/scoring/ScoreLine'
import { useUnits } from '@vario/hooks/reads/preferences'
import { pointsText, routeName, rulesText } from '@vario/utils/route-names'
import { useProspect, useRules } from '@vario/hooks/reads/scoring'

interface DistanceDialogProps {
    score: Score | null
    onClose: () => void
}

/** The score so far, and why the triangle in the making counts or does not yet. */
const DistanceDialog: React.FC<DistanceDialogProps> = ({ score, onClose }) => {
    const { distance } = useUnits()
    const rules = useRules()
    const prospect = useProspect()
    const best = score?.best && score.routes[score.best]
    return (
        <Popup visible title={`${rules.name} score`} onClose={onClose}>
            {best ? (
                <ScoreLine
                    label={routeName(best)}
                    aside={distance.text(best.distanceKm)}
                    value={pointsText(best.worth)}
                />
            ) : (
                <Copy>Distances appear after take-off.</Copy>
            )}
            {prospect ? <ProspectMap prospect={prospect} /> : null}
            <ProspectLines />
            <Copy variant="caption">{rulesText(rules)}</Copy>
        </Popup>
    )
}

export default DistanceDialog
