import BestRow from '@vario/components/molecules/book/BestRow'
import type { Flight } from '@vario/types/book'
import TitledCard from '@vario/components/atoms/TitledCard'
import type { Units } from '@vario/utils/units'
import { durationText } from '@vario/utils/time-text'
import { leaguePointsText } from '@vario/utils/route-names'
import { personalBests } from '@vario/engine/book/totals'
import { useRules } from '@vario/hooks/reads/scoring'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useMemo } from 'react'

interface PersonalBestsProps {
    flights: readonly Flight[]
}

const BESTS: readonly {
    key: keyof ReturnType<typeof personalBests>
    title: string
    icon: string
    value: (flight: Flight, units: Units) => string
}[] = [
    {
        key: 'open',
        title: 'Open distance',
        icon: 'map-marker-distance',
        value: (flight, units) => units.distance.text(flight.openKm),
    },
    {
        key: 'triangle',
        title: 'Triangle',
        icon: 'triangle-outline',
        value: (flight, units) => units.distance.text(flight.triangleKm),
    },
    {
        key: 'points',
        title: 'Points',
        icon: 'trophy-outline',
        value: leaguePointsText,
    },
    {
        key: 'duration',
        title: 'Airtime',
        icon: 'timer-outline',
        value: flight => durationText(flight.durationS),
    },
    {
        key: 'maxAlt',
        title: 'Altitude',
        icon: 'arrow-collapse-up',
        value: (flight, units) => units.altitude.text(flight.maxAltM),
    },
    {
        key: 'maxClimb',
        title: 'Climb',
        icon: 'trending-up',
        value: (flight, units) => units.climb.text(flight.maxClimbMs),
    },
]

const PersonalBests: React.FC<PersonalBestsProps> = ({ flights }) => {
    const units = useUnits()
    const rules = useRules().id
    const bests = useMemo(() => personalBests(flights, rules), [flights, rules])
    return (
        <TitledCard title="Personal bests" flush>
            {BESTS.map(({ key, title, icon, value }) => {
                const flight = bests[key]
                return (
                    flight && (
                        <BestRow
                            key={key}
                            {...{ flight, icon, title }}
                            value={value(flight, units)}
                        />
                    )
                )
            })}
        </TitledCard>
    )
}

export default PersonalBests
