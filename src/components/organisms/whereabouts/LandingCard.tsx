import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import Glyph from '@vario/components/atoms/Glyph'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import type { Landing } from '@vario/types/whereabouts'
import PositionLines from '@vario/components/molecules/whereabouts/PositionLines'
import React from 'react'
import SaveSiteButton from './SaveSiteButton'
import SendPositionButton from './SendPositionButton'
import Tappable from '@vario/components/atoms/Tappable'
import type { Units } from '@vario/utils/units'
import { View } from 'react-native'
import { durationText } from '@vario/utils/time-text'
import { leaguePointsText } from '@vario/utils/route-names'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import { useKnownPosition } from '@vario/hooks/reads/whereabouts'
import { useUnits } from '@vario/hooks/reads/preferences'
import { SCORED_AS_NAMES, hasDistance } from '@vario/utils/flight-text'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface LandingCardProps {
    landing: Landing
    onClose: () => void
}

const useStyles = themedStyles(palette => ({
    card: {
        flex: 1,
        justifyContent: 'space-between',
        paddingLeft: space.s,
        paddingBottom: space.xs,
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    flight: { flex: 1, minHeight: touch.flight },
    texts: { flexShrink: 1 },
    actions: { gap: space.xs, paddingRight: space.s },
    send: { flex: 1 },
}))

const linesOf = (
    flight: Flight | undefined,
    { distance }: Units,
): [string, string] => {
    if (!flight) return ['Log ended', '']
    if (flight.state === 'recording') return ['Log ended', 'Saving…']
    const time = durationText(flight.durationS)
    if (flight.isRide)
        return [`Log saved · ${time}`, 'Kept as a ride, not a flight']
    return [
        `Landed · ${time}`,
        hasDistance(flight)
            ? `${SCORED_AS_NAMES[flight.scoredAs]} ${distance.text(flight.scoredKm)} · ${leaguePointsText(flight)}`
            : 'Saved in the flight book',
    ]
}

/** After a landing, in the map's place: the flight, and where the pilot is now. */
const LandingCard: React.FC<LandingCardProps> = ({ landing, onClose }) => {
    const { flightId } = landing
    const styles = useStyles()
    const { navigate } = useAppNavigation()
    const flight = useFlights().flights?.find(({ id }) => id === flightId)
    const [title, score] = linesOf(flight, useUnits())
    const known = useKnownPosition()
    // A pilot who walks out sends where they are, not where they landed.
    const at = landing.at.isReplay ? landing.at : (known ?? landing.at)

    return (
        <View testID="landing-card" style={styles.card}>
            <View style={styles.row}>
                <Tappable
                    aria-label={`${title}. ${score}. Open the flight`}
                    style={[styles.row, styles.flight]}
                    disabled={!flight}
                    onPress={() =>
                        navigate('BookTab', {
                            screen: 'FlightDetail',
                            params: { flightId },
                            initial: false,
                        })
                    }>
                    <View style={styles.texts}>
                        <Copy
                            variant="heading"
                            role={undefined}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}>
                            {title}
                        </Copy>
                        <Copy
                            variant="label"
                            tone="ink"
                            numberOfLines={2}
                            maxFontSizeMultiplier={1.2}>
                            {score}
                        </Copy>
                    </View>
                    <Glyph name="chevron-right" tone="accent" />
                </Tappable>
                <GlyphButton
                    icon="close"
                    label="Close the landing card"
                    size="flight"
                    onPress={onClose}
                />
            </View>
            <PositionLines at={at} />
            <View style={[styles.row, styles.actions]}>
                <SendPositionButton at={at} style={styles.send} />
                <SaveSiteButton landing={landing} />
            </View>
        </View>
    )
}

export default LandingCard
