import Choice from '@vario/components/atoms/Choice'
import Copy from '@vario/components/atoms/Copy'
import FigureGrid from '@vario/components/molecules/common/FigureGrid'
import type { Flight } from '@vario/types/book'
import GroupTotals from './GroupTotals'
import MonthBars from '@vario/components/molecules/book/MonthBars'
import Page from '@vario/components/atoms/Page'
import PersonalBests from './PersonalBests'
import Placard from '@vario/components/molecules/common/Placard'
import SeasonBests from './SeasonBests'
import Stepper from '@vario/components/molecules/book/Stepper'
import TitledCard from '@vario/components/atoms/TitledCard'
import { durationText } from '@vario/utils/time-text'
import { useUnits } from '@vario/hooks/reads/preferences'
import { NO_DATE, placeText } from '@vario/utils/flight-text'
import React, { useMemo, useState } from 'react'
import {
    type Totals,
    UNDATED_YEAR,
    yearTotals,
} from '@vario/engine/book/totals'

interface BookTotalsProps {
    flights: readonly Flight[]
}

const MEASURES = [
    { value: 'hours', label: 'Hours' },
    { value: 'flights', label: 'Flights' },
    { value: 'distance', label: 'Distance' },
] as const

const NOT_COUNTED =
    "Replays, rides, other pilots' flights, and corrupt or unfinished ones are not counted."

const gliderOf = (flight: Flight): string => flight.glider

const BookTotals: React.FC<BookTotalsProps> = ({ flights }) => {
    const { distance } = useUnits()
    const years = useMemo(() => yearTotals(flights), [flights])
    const [yearsBack, setYearsBack] = useState(0)
    const [measure, setMeasure] =
        useState<(typeof MEASURES)[number]['value']>('hours')
    if (years.length === 0)
        return (
            <Placard
                icon="chart-bar"
                message={`Totals and bests appear with your first flight. ${NOT_COUNTED}`}
            />
        )

    const shown = Math.min(yearsBack, years.length - 1)
    const year = years[shown]
    const sum = (part: keyof Totals): number =>
        years.reduce((total, each) => total + each[part], 0)
    const figuresOf = (totals: Totals): [string, string][] => [
        ['Flights', String(totals.flights)],
        ['Airtime', durationText(totals.durationS)],
        ['Distance', distance.text(totals.scoredKm, 0)],
    ]
    const barOf = (month: Totals): number =>
        ({
            hours: month.durationS / 3600,
            flights: month.flights,
            distance: distance.fromStored(month.scoredKm),
        })[measure]

    return (
        <Page>
            <TitledCard>
                <Stepper
                    noun="year"
                    back={shown}
                    count={years.length}
                    onChange={setYearsBack}>
                    <Copy variant="title">
                        {year.year === UNDATED_YEAR ? NO_DATE : year.year}
                    </Copy>
                </Stepper>
                <FigureGrid figures={figuresOf(year)} />
                <MonthBars
                    values={year.months.map(barOf)}
                    unit={measure === 'distance' ? distance.unit : measure}
                />
                <Choice
                    label="Chart"
                    options={MEASURES}
                    value={measure}
                    onChange={setMeasure}
                />
            </TitledCard>
            <SeasonBests flights={flights} />
            <PersonalBests flights={flights} />
            <TitledCard title="All years" hint={NOT_COUNTED}>
                <FigureGrid
                    figures={figuresOf({
                        flights: sum('flights'),
                        durationS: sum('durationS'),
                        scoredKm: sum('scoredKm'),
                    })}
                />
            </TitledCard>
            <GroupTotals title="By wing" flights={flights} nameOf={gliderOf} />
            <GroupTotals title="By site" flights={flights} nameOf={placeText} />
        </Page>
    )
}

export default React.memo(BookTotals)
