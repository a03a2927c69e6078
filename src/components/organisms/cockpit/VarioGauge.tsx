import ClimbNumber from '@vario/components/molecules/cockpit/ClimbNumber'
import React from 'react'
import VarioSourceTag from '@vario/components/molecules/cockpit/VarioSourceTag'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useSize } from '@vario/hooks/use-size'
import { useUnits } from '@vario/hooks/reads/preferences'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import VarioDial, {
    DIAL_HEIGHT,
} from '@vario/components/molecules/cockpit/VarioDial'

interface VarioGaugeProps {
    style: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
    // The needle's layer is a full circle, which must not make the screen scroll.
    gauge: { overflow: 'hidden' },
    centred: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
    number: { position: 'absolute', left: 0, right: 0 },
    tag: { position: 'absolute', top: 0, right: 0 },
})

/** The needle and the number, as large as the room allows. */
const VarioGauge: React.FC<VarioGaugeProps> = ({ style }) => {
    const [{ width, height }, onLayout] = useSize()
    const { climb } = useUnits()
    const known = useFlightState(state => state.varioSource !== 'none')
    const radius = Math.floor(Math.min(width / 2, height / DIAL_HEIGHT))

    return (
        <View style={[styles.gauge, style]} onLayout={onLayout}>
            {radius > 0 ? (
                <View style={styles.centred}>
                    <View>
                        <View aria-hidden>
                            <VarioDial
                                radius={radius}
                                climb={climb}
                                known={known}
                            />
                        </View>
                        <View style={[styles.number, { top: radius * 0.61 }]}>
                            <ClimbNumber width={radius * 1.25} />
                        </View>
                    </View>
                </View>
            ) : null}
            <View style={styles.tag}>
                <VarioSourceTag />
            </View>
        </View>
    )
}

export default VarioGauge
