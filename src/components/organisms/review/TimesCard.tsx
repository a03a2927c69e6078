import DateDialog from './DateDialog'
import type { Flight } from '@vario/types/book'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import ListRow from '@vario/components/atoms/ListRow'
import TitledCard from '@vario/components/atoms/TitledCard'
import TrimDialog from './TrimDialog'
import { dayText } from '@vario/utils/flight-text'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import React, { useState } from 'react'

interface TimesCardProps {
    flight: Flight
    review: FlightReview
}

/** When a flight was flown, which the pilot can put right. */
const TimesCard: React.FC<TimesCardProps> = ({ flight, review }) => {
    const { t } = review.profile
    const clock = useFlightClock()
    const [dialog, setDialog] = useState<'trim' | 'date' | null>(null)
    const close = (): void => setDialog(null)
    return (
        <TitledCard flush>
            <ListRow
                icon="calendar-outline"
                title={dayText(flight)}
                detail="Date"
                onPress={() => setDialog('date')}
            />
            <ListRow
                icon="arrow-expand-horizontal"
                title="Move take-off or landing"
                detail={`${clock(t[0])} to ${clock(t[t.length - 1])}${review.isTrimmed ? ', set by you' : ''}`}
                onPress={() => setDialog('trim')}
            />
            {dialog === 'date' && (
                <DateDialog flight={flight} onClose={close} />
            )}
            {dialog === 'trim' && (
                <TrimDialog review={review} onClose={close} />
            )}
        </TitledCard>
    )
}

export default TimesCard
