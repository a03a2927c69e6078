import Choice from '@vario/components/atoms/Choice'
import FigureGrid from '@vario/components/molecules/common/FigureGrid'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import Placard from '@vario/components/molecules/common/Placard'
import { climbColor } from '@vario/utils/climb-colors'
import { ratioText } from '@vario/utils/flight-text'
import { summarisePhases } from '@vario/engine/analysis/phases'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { useUnits } from '@vario/hooks/reads/preferences'
import FigureTable, {
    type TableColumn,
} from '@vario/components/molecules/common/FigureTable'
import type { Glide, Stretch, Thermal } from '@vario/types/analysis'
import React, { useState } from 'react'
import { durationText, minutesText } from '@vario/utils/time-text'

interface PhasesPageProps {
    review: FlightReview
    onShow: (stretch: Thermal | Glide) => void
}

/** The flight's thermals and glides. A tap shows one on the map. */
const PhasesPage: React.FC<PhasesPageProps> = ({ review, onShow }) => {
    const { profile, thermals, glides, statistics } = review
    const { altitude, climb, distance, speed } = useUnits()
    const clock = useFlightClock()
    const [kind, setKind] = useState<'thermals' | 'glides'>('thermals')
    const summary = summarisePhases(thermals, glides)
    const timing: TableColumn<Stretch>[] = [
        { title: 'Start', text: ({ from }) => clock(profile.t[from]) },
        {
            title: 'Time',
            unit: 'min',
            text: each => minutesText(each.durationS),
        },
    ]
    const intro = (
        count: number,
        figures: [string, string][],
    ): React.ReactNode => (
        <>
            <Choice
                label="Show"
                value={kind}
                onChange={setKind}
                options={[
                    {
                        value: 'thermals',
                        label: `Thermals (${thermals.length})`,
                    },
                    { value: 'glides', label: `Glides (${glides.length})` },
                ]}
            />
            {count > 0 && <FigureGrid figures={figures} />}
        </>
    )

    return kind === 'thermals' ? (
        <FigureTable<Thermal>
            key={kind}
            rows={thermals}
            onPress={onShow}
            intro={intro(thermals.length, [
                ['Mean climb', climb.text(summary.meanClimbMs)],
                ['Climbing', durationText(summary.climbingS)],
                [
                    'Of the flight',
                    `${Math.round((100 * summary.climbingS) / statistics.durationS)} %`,
                ],
            ])}
            columns={[
                ...timing,
                {
                    title: 'Gain',
                    unit: altitude.unit,
                    text: each => altitude.number(each.gainM),
                },
                {
                    title: 'Top',
                    unit: altitude.unit,
                    text: each => altitude.number(each.topM),
                },
                {
                    title: 'Climb',
                    unit: climb.unit,
                    text: each => climb.number(each.meanClimbMs),
                    dot: each => climbColor(each.meanClimbMs),
                },
            ]}
            empty={
                <Placard
                    icon="weather-sunny"
                    message="No sustained climb on this flight."
                />
            }
        />
    ) : (
        <FigureTable<Glide>
            key={kind}
            rows={glides}
            onPress={onShow}
            intro={intro(glides.length, [
                ['Mean ratio', ratioText(summary.meanRatio)],
                ['Glided', distance.text(summary.glideKm)],
                [
                    'Longest',
                    distance.text(
                        Math.max(...glides.map(each => each.distanceKm)),
                    ),
                ],
            ])}
            columns={[
                ...timing,
                {
                    title: 'Distance',
                    unit: distance.unit,
                    text: each => distance.number(each.distanceKm),
                },
                {
                    title: 'Speed',
                    unit: speed.unit,
                    text: each => speed.number(each.speedKmh),
                },
                { title: 'Ratio', text: each => ratioText(each.ratio) },
            ]}
            empty={
                <Placard
                    icon="paragliding"
                    message="No glide on this flight was long enough to measure."
                />
            }
        />
    )
}

export default PhasesPage
