import Copy from '@vario/components/atoms/Copy'
import FaultList from '@vario/components/molecules/review/FaultList'
import FigureGrid from '@vario/components/molecules/common/FigureGrid'
import type { Flight } from '@vario/types/book'
import FlightFacts from '@vario/components/organisms/book/FlightFacts'
import FlightFiles from '@vario/components/organisms/book/FlightFiles'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import Glyph from '@vario/components/atoms/Glyph'
import Page from '@vario/components/atoms/Page'
import React from 'react'
import SameTimeFlights from '@vario/components/organisms/book/SameTimeFlights'
import SensorRecording from '@vario/components/organisms/book/SensorRecording'
import { StyleSheet } from 'react-native'
import Tappable from '@vario/components/atoms/Tappable'
import TimesCard from './TimesCard'
import TitledCard from '@vario/components/atoms/TitledCard'
import { endName } from '@vario/utils/flight-text'
import { fileIdsOf } from '@vario/engine/book/merge'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { useUnits } from '@vario/hooks/reads/preferences'
import { durationText, zoneText } from '@vario/utils/time-text'
import { space, touch } from '@vario/theme'

interface StatisticsPageProps {
    flight: Flight
    review: FlightReview
    onEditNotes: () => void
}

const styles = StyleSheet.create({
    notes: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        minHeight: touch.ground,
        padding: space.m,
    },
    text: { flex: 1 },
})

const StatisticsPage: React.FC<StatisticsPageProps> = props => {
    const { flight, review, onEditNotes } = props
    const { statistics: figures, profile } = review
    const { altitude, climb, distance, speed } = useUnits()
    const clock = useFlightClock()
    const zone = zoneText(flight.startedAt, flight.utcOffsetMin)
    return (
        <Page>
            <TitledCard flush>
                <Tappable style={styles.notes} onPress={onEditNotes}>
                    <Copy
                        tone={flight.notes ? 'ink' : 'inkSoft'}
                        style={styles.text}>
                        {flight.notes || 'Add notes'}
                    </Copy>
                    <Glyph name="pencil" tone="accent" />
                </Tappable>
            </TitledCard>
            <FlightFacts flight={flight} />
            <TitledCard
                title="Time and distance"
                hint={zone && `Times are those at the take-off, ${zone}.`}>
                <FigureGrid
                    figures={[
                        ['Take-off', clock(profile.t[0])],
                        [
                            endName(flight),
                            clock(profile.t[profile.t.length - 1]),
                        ],
                        ['Airtime', durationText(flight.durationS)],
                        ['Track length', distance.text(figures.trackKm)],
                        ['Mean speed', speed.text(figures.meanSpeedKmh)],
                        ['Top speed', speed.text(figures.maxSpeedKmh)],
                    ]}
                />
            </TitledCard>
            {flight.state !== 'recording' && (
                <TimesCard {...{ flight, review }} />
            )}
            {review.faults.length > 0 && (
                <TitledCard title="Left out or mended">
                    <FaultList faults={review.faults} />
                </TitledCard>
            )}
            <TitledCard
                title="Height and climb"
                hint="Heights are above sea level. Climb and sink are means over ten seconds.">
                <FigureGrid
                    figures={[
                        ['Highest', altitude.text(figures.maxAltM)],
                        ['At take-off', altitude.text(figures.takeoffAltM)],
                        ['At landing', altitude.text(figures.landingAltM)],
                        ['Lowest', altitude.text(figures.minAltM)],
                        ['Greatest gain', altitude.text(figures.maxGainM)],
                        ['Total climb', altitude.text(figures.totalClimbM)],
                        ['Best climb', climb.text(figures.maxClimbMs)],
                        ['Strongest sink', climb.text(figures.minSinkMs)],
                    ]}
                />
            </TitledCard>
            <FlightFiles flight={flight} />
            <SameTimeFlights flight={flight} />
            {fileIdsOf(flight).map(id => (
                <SensorRecording key={id} logId={id} />
            ))}
        </Page>
    )
}

export default StatisticsPage
