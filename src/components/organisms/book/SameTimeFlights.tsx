import ActionButton from '@vario/components/atoms/ActionButton'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import { flightsAtSameTime } from '@vario/engine/book/merge'
import { useArrangeFiles } from '@vario/hooks/book-actions/use-arrange-files'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import { useUnits } from '@vario/hooks/reads/preferences'
import { figuresText, fileTitle } from '@vario/utils/flight-text'

interface SameTimeFlightsProps {
    flight: Flight
}

/** For a log that was not matched, such as one with a wrong clock or a poor receiver. */
const SameTimeFlights: React.FC<SameTimeFlightsProps> = ({ flight }) => {
    const units = useUnits()
    const arrange = useArrangeFiles()
    const { flights = [] } = useFlights()
    const others = flightsAtSameTime(flights, flight)
    if (others.length === 0 || flight.isApart) return null
    return (
        <TitledCard
            title="At the same time"
            flush
            hint="Each also counts in your totals. Join it if it is a log of this flight.">
            {others.map(other => (
                <ListRow
                    key={other.id}
                    icon="file-document-outline"
                    title={fileTitle(other)}
                    detail={figuresText(other, units)}
                    end={
                        <ActionButton
                            kind="plain"
                            label="Join"
                            onPress={() =>
                                arrange.mutate({
                                    id: flight.id,
                                    how: 'join',
                                    otherId: other.id,
                                })
                            }
                        />
                    }
                />
            ))}
        </TitledCard>
    )
}

export default SameTimeFlights
