import ClimbNumber from '@vario/components/molecules/cockpit/ClimbNumber'
import Copy from '@vario/components/atoms/Copy'
import React from 'react'
import VarioSourceTag from '@vario/components/molecules/cockpit/VarioSourceTag'
import { space } from '@vario/theme'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useSize } from '@vario/hooks/use-size'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    type StyleProp,
    StyleSheet,
    View,
    type ViewStyle,
    useWindowDimensions,
} from 'react-native'
import VarioBar, {
    BAR_HEIGHT,
} from '@vario/components/molecules/cockpit/VarioBar'
import VarioDial, {
    DIAL_HEIGHT,
} from '@vario/components/molecules/cockpit/VarioDial'

interface VarioGaugeProps {
    style: StyleProp<ViewStyle>
}

/** As a share of the window's shorter side. In a smaller dial the number would be no larger than the altitude. */
const LEAST_RADIUS = 0.32
/** Digits stand about 0.72 font sizes tall, so the font may be larger than the room. */
const FONT_PER_HEIGHT = 1.15
const HEAD_HEIGHT = 18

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
    flatNumber: { flex: 1, justifyContent: 'center' },
    flat: { paddingBottom: space.xs },
    unit: { position: 'absolute', top: 1, left: 5, fontSize: 12 },
    tag: { position: 'absolute', top: 0, right: 0 },
})

/** The needle and the number, as large as the room allows: in a dial, or where that would be small, over a flat scale. */
const VarioGauge: React.FC<VarioGaugeProps> = ({ style }) => {
    const [{ width, height }, onLayout] = useSize()
    const window = useWindowDimensions()
    const { climb } = useUnits()
    const known = useFlightState(state => state.varioSource !== 'none')
    const radius = Math.floor(Math.min(width / 2, height / DIAL_HEIGHT))
    const hasDial =
        radius >= LEAST_RADIUS * Math.min(window.width, window.height)
    // In a wide room, the unit and the tag stand beside the number.
    const headHeight = width > 3 * height ? 0 : HEAD_HEIGHT
    const numberHeight = height - headHeight - BAR_HEIGHT - space.xs

    return (
        <View style={[styles.gauge, style]} onLayout={onLayout}>
            {hasDial ? (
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
            ) : (
                radius > 0 && (
                    <View
                        style={[
                            styles.centred,
                            styles.flat,
                            { paddingTop: headHeight },
                        ]}>
                        <Copy
                            variant="label"
                            allowFontScaling={false}
                            style={styles.unit}>
                            {climb.unit}
                        </Copy>
                        <View style={styles.flatNumber}>
                            <ClimbNumber
                                width={width - space.xs}
                                height={numberHeight * FONT_PER_HEIGHT}
                            />
                        </View>
                        <VarioBar
                            width={width - 2 * space.s}
                            climb={climb}
                            known={known}
                        />
                    </View>
                )
            )}
            <View style={styles.tag}>
                <VarioSourceTag />
            </View>
        </View>
    )
}

export default VarioGauge
