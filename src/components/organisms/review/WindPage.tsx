import Copy from '@vario/components/atoms/Copy'
import FigureTable from '@vario/components/molecules/common/FigureTable'
import type { FlightProfile } from '@vario/types/analysis'
import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import WindByHeight from '@vario/components/molecules/review/WindByHeight'
import { bearingText } from '@vario/utils/units'
import { messageOf } from '@vario/utils/errors'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { useFlightWinds } from '@vario/hooks/book-queries/use-flight-winds'
import { useUnits } from '@vario/hooks/reads/preferences'

interface WindPageProps {
    flightId: string
    profile: FlightProfile
}

const WindPage: React.FC<WindPageProps> = ({ flightId, profile }) => {
    const { altitude, speed } = useUnits()
    const clock = useFlightClock()
    const { data: samples, error } = useFlightWinds(flightId, profile)
    if (error) return <Placard state="error" message={messageOf(error)} />
    if (!samples)
        return (
            <Placard
                state="loading"
                message="Measuring the wind in your circles…"
            />
        )
    return (
        <FigureTable
            rows={samples}
            intro={
                samples.length > 0 && (
                    <>
                        <WindByHeight samples={samples} />
                        <Copy variant="heading">Samples</Copy>
                    </>
                )
            }
            columns={[
                { title: 'Time', text: each => clock(each.t) },
                {
                    title: 'Height',
                    unit: altitude.unit,
                    text: each => altitude.number(each.altM),
                },
                { title: 'From', text: each => bearingText(each.dirDeg) },
                {
                    title: 'Speed',
                    unit: speed.unit,
                    text: each => speed.number(each.speedKmh),
                },
                {
                    title: 'Circle',
                    text: each =>
                        each.quality === 'fullCircle' ? 'full' : 'part',
                },
            ]}
            empty={
                <Placard
                    icon="weather-windy"
                    message="No wind was measured. That needs circles, logged with a fix every few seconds."
                />
            }
        />
    )
}

export default WindPage
