import Confirmation from '@vario/components/molecules/common/Confirmation'
import FactsDialog from './FactsDialog'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import { useEditFlight } from '@vario/hooks/book-actions/use-edit-flight'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import React, { useState } from 'react'
import { countText, placeText } from '@vario/utils/flight-text'

interface FlightFactsProps {
    flight: Flight
}

const whoseText = ({ pilot, isOthers, edits }: Flight): string => {
    const named = pilot
        ? `The file names ${pilot}.`
        : 'The file names no pilot.'
    if (!isOthers) return named
    return `${named} ${edits.isOthers === null ? 'That is not your name, so it stays' : 'It stays'} out of your totals and bests.`
}

/** Where, on what and by whom a flight was flown, each of which the pilot can change. */
const FlightFacts: React.FC<FlightFactsProps> = ({ flight }) => {
    const { flights = [] } = useFlights()
    const [isEditing, setEditing] = useState(false)
    const [offered, offer] = useState<{
        flights: Flight[]
        isOthers: boolean
    } | null>(null)
    const markThis = useEditFlight([flight])
    const markAll = useEditFlight(offered?.flights ?? [], 'Marked')
    const [isAsking, setAsking] = useState(false)
    const mark = (isOthers: boolean): void => {
        const alike = flights.filter(
            each =>
                each.id !== flight.id &&
                each.pilot !== '' &&
                each.pilot === flight.pilot &&
                each.edits.isOthers === null &&
                each.isOthers !== isOthers,
        )
        offer({ flights: alike, isOthers })
        markThis.mutate(
            { isOthers },
            { onSuccess: () => setAsking(alike.length > 0) },
        )
    }
    return (
        <TitledCard flush>
            <ListRow
                icon="map-marker-outline"
                title={placeText(flight)}
                detail="Site"
                onPress={() => setEditing(true)}
            />
            <ListRow
                icon="paragliding"
                title={flight.glider || 'Not known'}
                detail="Glider"
                onPress={() => setEditing(true)}
            />
            <ToggleRow
                icon="account-outline"
                title="Another pilot's flight"
                detail={whoseText(flight)}
                value={flight.isOthers}
                onChange={mark}
            />
            {isEditing && (
                <FactsDialog
                    flight={flight}
                    onClose={() => setEditing(false)}
                />
            )}
            {offered && (
                <Confirmation
                    visible={isAsking}
                    title={
                        offered.isOthers
                            ? "Also another pilot's?"
                            : 'Also yours?'
                    }
                    message={`The name ${flight.pilot} is on ${countText(offered.flights.length, 'more flight')}.`}
                    cancelLabel="Only this one"
                    confirmLabel="Mark all"
                    onConfirm={() =>
                        markAll.mutate({ isOthers: offered.isOthers })
                    }
                    onClose={() => setAsking(false)}
                />
            )}
        </TitledCard>
    )
}

export default FlightFacts
