import AirspacePage from './AirspacePage'
import type { Flight } from '@vario/types/book'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import type { Focus } from '@vario/components/molecules/review/FocusBar'
import PhasesPage from './PhasesPage'
import type { RouteKind } from '@vario/types/score'
import ScorePage from './ScorePage'
import StatisticsPage from './StatisticsPage'
import TabPages from '@vario/components/molecules/common/TabPages'
import TrackPage from './TrackPage'
import WindPage from './WindPage'
import { useAirspaceCheck } from '@vario/hooks/book-queries/use-airspace-check'
import { useRules } from '@vario/hooks/reads/scoring'
import { useScoreUnder } from '@vario/hooks/scoring/use-score-under'
import React, { useState } from 'react'

interface FlightPagesProps {
    flight: Flight
    /** Of a flight with a track. */
    review: FlightReview
    onEditNotes: () => void
}

const NO_ENCOUNTERS = [] as const

const FlightPages: React.FC<FlightPagesProps> = props => {
    const { flight, review } = props
    const { profile } = review
    const [rules, setRules] = useState(useRules().id)
    const score = useScoreUnder(rules, profile, review.score)
    const [page, setPage] = useState('map')
    const [focus, setFocus] = useState<Focus | null>(null)
    const check = useAirspaceCheck(review)
    const [chosen, setChosen] = useState<RouteKind | null>(null)
    const selected =
        (chosen && score?.routes[chosen] ? chosen : score?.best) ?? null
    // A log that is read anew may have become shorter.
    const shown = focus && focus.to < profile.t.length ? focus : null
    const show = (stretch: Focus): void => {
        setFocus(stretch)
        setPage('map')
    }

    const map = (
        <TrackPage
            key={shown ? `${shown.from}-${shown.to}` : 'whole'}
            profile={profile}
            route={(selected && score?.routes[selected]) ?? null}
            encounters={check.data?.encounters ?? NO_ENCOUNTERS}
            focus={shown}
            onShowAll={() => setFocus(null)}
        />
    )
    return (
        <TabPages
            current={page}
            onChange={setPage}
            pages={[
                { key: 'map', title: 'Map', content: map },
                {
                    key: 'score',
                    title: 'Score',
                    content: (
                        <ScorePage
                            {...{ profile, rules, score, selected }}
                            onRules={setRules}
                            onSelect={setChosen}
                        />
                    ),
                },
                {
                    key: 'stats',
                    title: 'Stats',
                    content: <StatisticsPage {...props} />,
                },
                {
                    key: 'climbs',
                    title: 'Climbs',
                    content: <PhasesPage review={review} onShow={show} />,
                },
                {
                    key: 'wind',
                    title: 'Wind',
                    content: (
                        <WindPage flightId={flight.id} profile={profile} />
                    ),
                },
                {
                    key: 'airspace',
                    title: 'Airspace',
                    content: (
                        <AirspacePage {...{ profile, check }} onShow={show} />
                    ),
                },
            ]}
        />
    )
}

export default FlightPages
