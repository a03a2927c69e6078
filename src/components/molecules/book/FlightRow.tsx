import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import FlightMarks from './FlightMarks'
import Glyph from '@vario/components/atoms/Glyph'
import LiveFigures from './LiveFigures'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import TrackThumbnail from '@vario/components/atoms/TrackThumbnail'
import { rowTexts } from '@vario/utils/flight-text'
import { space } from '@vario/theme'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useIsBeingLogged } from '@vario/hooks/book-queries/use-flights'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, View } from 'react-native'

interface FlightRowProps {
    flight: Flight
    /** Makes the row a check box. Otherwise a tap opens the flight. */
    choice?: { isChosen: boolean; isDisabled: boolean; onToggle: () => void }
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        paddingHorizontal: space.l,
        paddingVertical: space.s,
    },
    texts: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', columnGap: space.s },
    wrapping: { flexWrap: 'wrap' },
    wide: { flexGrow: 1 },
    place: { flex: 1 },
    distance: { fontSize: 18 },
})

const FlightRow: React.FC<FlightRowProps> = ({ flight, choice }) => {
    const navigation = useAppNavigation()
    const texts = rowTexts(flight, useUnits())
    const isLive = useIsBeingLogged(flight.id)
    const open = (): void =>
        navigation.navigate('FlightDetail', { flightId: flight.id })
    return (
        <Tappable
            testID="flight-row"
            style={styles.row}
            {...(choice && {
                role: 'checkbox',
                'aria-checked': choice.isChosen,
                disabled: choice.isDisabled,
            })}
            onPress={choice?.onToggle ?? open}>
            <TrackThumbnail path={flight.thumbnail} />
            <View style={styles.texts}>
                <View style={styles.line}>
                    <Copy
                        variant="strong"
                        numberOfLines={2}
                        style={styles.place}>
                        {texts.place}
                    </Copy>
                    <Copy
                        variant="strong"
                        tone="accent"
                        style={styles.distance}>
                        {isLive ? '' : texts.distance}
                    </Copy>
                </View>
                <View style={[styles.line, styles.wrapping]}>
                    <Copy variant="caption" style={styles.wide}>
                        {texts.when}
                    </Copy>
                    {texts.route !== '' && !isLive && (
                        <Copy variant="caption">{texts.route}</Copy>
                    )}
                </View>
                <View style={[styles.line, styles.wrapping]}>
                    <Copy variant="caption" tone="ink" style={styles.wide}>
                        {isLive ? <LiveFigures /> : texts.figures}
                    </Copy>
                    <FlightMarks flight={flight} />
                </View>
            </View>
            {choice && (
                <Glyph
                    name={
                        choice.isChosen
                            ? 'checkbox-marked'
                            : 'checkbox-blank-outline'
                    }
                    tone="accent"
                />
            )}
        </Tappable>
    )
}

export default React.memo(FlightRow)
