import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import Tappable from '@vario/components/atoms/Tappable'
import TitledCard from '@vario/components/atoms/TitledCard'
import type { Units } from '@vario/utils/units'
import { personalBests } from '@vario/engine/book/totals'
import { placeText } from '@vario/utils/flight-text'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useMemo } from 'react'
import { dateText, durationText } from '@vario/utils/time-text'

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
        title: 'XContest points',
        icon: 'trophy-outline',
        value: flight => flight.xcontestPoints.toFixed(2),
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
    const navigation = useAppNavigation()
    const units = useUnits()
    const bests = useMemo(() => personalBests(flights), [flights])
    return (
        <TitledCard title="Personal bests" flush>
            {BESTS.map(({ key, title, icon, value }) => {
                const flight = bests[key]
                return (
                    flight && (
                        <Tappable
                            key={key}
                            onPress={() =>
                                navigation.navigate('FlightDetail', {
                                    flightId: flight.id,
                                })
                            }>
                            <ListRow
                                icon={icon}
                                title={title}
                                detail={`${dateText(flight.startedAt)} · ${placeText(flight)}`}
                                end={
                                    <Copy variant="strong" tone="accent">
                                        {value(flight, units)}
                                    </Copy>
                                }
                            />
                        </Tappable>
                    )
                )
            })}
        </TitledCard>
    )
}

export default PersonalBests
