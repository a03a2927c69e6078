import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import ListRow from '@vario/components/atoms/ListRow'
import TitledCard from '@vario/components/atoms/TitledCard'
import { countText } from '@vario/utils/flight-text'
import { durationText } from '@vario/utils/time-text'
import { totalsBy } from '@vario/engine/book/totals'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useMemo, useState } from 'react'

interface GroupTotalsProps {
    title: string
    flights: readonly Flight[]
    nameOf: (flight: Flight) => string
}

const FIRST_SHOWN = 5

/** The totals of all years for each wing or each site, the most flown first. */
const GroupTotals: React.FC<GroupTotalsProps> = ({
    title,
    flights,
    nameOf,
}) => {
    const { distance } = useUnits()
    const groups = useMemo(() => totalsBy(flights, nameOf), [flights, nameOf])
    const [showsAll, setShowsAll] = useState(false)
    return (
        <TitledCard title={title} flush>
            {(showsAll ? groups : groups.slice(0, FIRST_SHOWN)).map(group => (
                <ListRow
                    key={group.name}
                    title={group.name || 'Not known'}
                    detail={`${countText(group.flights, 'flight')} · ${distance.text(group.scoredKm, 0)}`}
                    end={
                        <Copy variant="strong" tone="accent">
                            {durationText(group.durationS)}
                        </Copy>
                    }
                />
            ))}
            {groups.length > FIRST_SHOWN && (
                <ActionButton
                    kind="plain"
                    label={
                        showsAll ? 'Show fewer' : `Show all ${groups.length}`
                    }
                    onPress={() => setShowsAll(!showsAll)}
                />
            )}
        </TitledCard>
    )
}

export default GroupTotals
