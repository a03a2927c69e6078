import Copy from '@vario/components/atoms/Copy'
import type { FlightProfile } from '@vario/types/analysis'
import React from 'react'
import { motionAt } from '@vario/engine/analysis/moment'
import { space } from '@vario/theme'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'
import { useGroundAt } from '@vario/hooks/book-queries/use-ground-profile'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, View } from 'react-native'

interface CursorReadoutProps {
    profile: FlightProfile
    fix: number
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        paddingHorizontal: space.xs,
        paddingTop: space.xs,
    },
    cell: { flex: 1, alignItems: 'center' },
    time: { flex: 1.35 },
    value: { fontSize: 15 },
    label: { fontSize: 12 },
})

/** The flight at the cursor's moment. */
const CursorReadout: React.FC<CursorReadoutProps> = ({ profile, fix }) => {
    const { altitude, climb, speed } = useUnits()
    const clock = useFlightClock('HH:mm:ss')
    const ground = useGroundAt(profile.lat[fix], profile.lon[fix])
    const aboveM = ground?.certain
        ? Math.max(0, profile.altM[fix] - ground.elevM)
        : null
    const cells = [
        ['Time', clock(profile.t[fix])],
        [`Alt ${altitude.unit}`, altitude.number(profile.altM[fix])],
        [`AGL ${altitude.unit}`, altitude.number(aboveM)],
        [climb.unit, climb.number(profile.varioMs[fix])],
        [speed.unit, speed.number(motionAt(profile, fix)?.speedKmh)],
    ]
    return (
        <View testID="cursor-readout" style={styles.row}>
            {cells.map(([label, value], i) => (
                <View
                    key={i}
                    accessible
                    style={[styles.cell, i === 0 && styles.time]}>
                    <Copy
                        variant="strong"
                        style={styles.value}
                        maxFontSizeMultiplier={1.1}>
                        {value}
                    </Copy>
                    <Copy
                        variant="caption"
                        style={styles.label}
                        maxFontSizeMultiplier={1.1}>
                        {label}
                    </Copy>
                </View>
            ))}
        </View>
    )
}

export default CursorReadout
