import React from 'react'
import { roundStepBelow } from '@vario/utils/round-steps'
import { useMapColors } from '@vario/theme/map-colors'
import { useUnits } from '@vario/hooks/reads/preferences'
import { StyleSheet, Text, View } from 'react-native'

interface MapScaleBarProps {
    metresPerPoint: number
}

const MAX_WIDTH = 90

const MapScaleBar: React.FC<MapScaleBarProps> = ({ metresPerPoint }) => {
    const { ink, ground } = useMapColors()
    const { distance, altitude } = useUnits()
    const roomM = MAX_WIDTH * metresPerPoint
    // Below one kilometre or mile, lengths are given in the unit of heights.
    const [quantity, storedM] =
        distance.fromStored(roomM / 1000) >= 1
            ? [distance, 1000]
            : [altitude, 1]
    const length = roundStepBelow(quantity.fromStored(roomM / storedM))
    const width = (quantity.toStored(length) * storedM) / metresPerPoint
    return (
        <View
            style={[
                styles.bar,
                { width, borderColor: ink, backgroundColor: `${ground}b0` },
            ]}>
            <Text
                testID="map-scale"
                allowFontScaling={false}
                style={[styles.text, { color: ink }]}>
                {`${length} ${quantity.unit}`}
            </Text>
        </View>
    )
}

// At the top, since the map providers put their logos at the bottom.
const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        top: 2,
        left: 2,
        height: 18,
        borderBottomWidth: 2,
        pointerEvents: 'none',
    },
    text: { width: MAX_WIDTH, paddingLeft: 2, fontSize: 12, fontWeight: '600' },
})

export default React.memo(MapScaleBar)
