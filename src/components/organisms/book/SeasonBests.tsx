import BestRow from '@vario/components/molecules/book/BestRow'
import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import { SCORED_AS_NAMES } from '@vario/utils/flight-text'
import Stepper from '@vario/components/molecules/book/Stepper'
import TitledCard from '@vario/components/atoms/TitledCard'
import { bestOfSeasons } from '@vario/engine/book/totals'
import { useRules } from '@vario/hooks/reads/scoring'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useMemo, useState } from 'react'

interface SeasonBestsProps {
    flights: readonly Flight[]
}

const SeasonBests: React.FC<SeasonBestsProps> = ({ flights }) => {
    const { distance } = useUnits()
    const rules = useRules()
    const seasons = useMemo(
        () => bestOfSeasons(flights, rules.id),
        [flights, rules],
    )
    const [chosen, setBack] = useState(0)
    if (seasons.length === 0) return null
    const back = Math.min(chosen, seasons.length - 1)
    const { year, best, points } = seasons[back]
    return (
        <TitledCard title="Best six of the season" flush>
            <Stepper
                noun="season"
                back={back}
                count={seasons.length}
                onChange={setBack}>
                <Copy variant="strong">{`${points.toFixed(2)} ${rules.name} points`}</Copy>
                <Copy variant="caption">{`October ${year - 1} to September ${year}`}</Copy>
            </Stepper>
            {best.map((flight, i) => (
                <BestRow
                    key={flight.id}
                    flight={flight}
                    icon={`numeric-${i + 1}-circle-outline`}
                    title={`${SCORED_AS_NAMES[flight.scoredAs]} ${distance.text(flight.scoredKm)}`}
                    value={flight.points.toFixed(2)}
                />
            ))}
        </TitledCard>
    )
}

export default SeasonBests
