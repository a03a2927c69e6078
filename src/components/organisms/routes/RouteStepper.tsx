import Copy from '@vario/components/atoms/Copy'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import React from 'react'
import type { Route } from '@vario/types/aero'
import { StyleSheet, View } from 'react-native'
import { aimAtStop, useStop } from '@vario/hooks/reads/waypoints'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    place: { flex: 1, textAlign: 'center' },
})

/** Steps the target along the active route by hand. */
const RouteStepper: React.FC<{ route: Route }> = ({ route: { waypoints } }) => {
    const stop = useStop() ?? -1
    return (
        <View style={styles.row}>
            <GlyphButton
                icon="skip-previous"
                label="Previous point"
                size="flight"
                disabled={stop < 1}
                onPress={() => aimAtStop(stop - 1)}
            />
            <Copy
                variant="strong"
                testID="route-stop"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                style={styles.place}>
                {waypoints[stop]
                    ? `${stop + 1} of ${waypoints.length}: ${waypoints[stop].name}`
                    : 'Off the route'}
            </Copy>
            <GlyphButton
                icon="skip-next"
                label="Next point"
                size="flight"
                disabled={stop + 1 >= waypoints.length}
                onPress={() => aimAtStop(stop + 1)}
            />
        </View>
    )
}

export default RouteStepper
