import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { dayText, placeText } from '@vario/utils/flight-text'

interface BestRowProps {
    flight: Flight
    icon: string
    title: string
    value: string
}

/** A flight that stands out by one figure. A tap opens it. */
const BestRow: React.FC<BestRowProps> = ({ flight, icon, title, value }) => {
    const navigation = useAppNavigation()
    return (
        <Tappable
            onPress={() =>
                navigation.navigate('FlightDetail', { flightId: flight.id })
            }>
            <ListRow
                icon={icon}
                title={title}
                detail={`${dayText(flight)} · ${placeText(flight)}`}
                end={
                    <Copy variant="strong" tone="accent">
                        {value}
                    </Copy>
                }
            />
        </Tappable>
    )
}

export default BestRow
