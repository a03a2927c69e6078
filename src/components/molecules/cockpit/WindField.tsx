import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { bearingText } from '@vario/utils/units'
import { useFlightState } from '@vario/hooks/reads/flight'
import { usePalette } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { StyleProp, ViewStyle } from 'react-native'
import Svg, { Polygon } from 'react-native-svg'

interface WindFieldProps {
    style?: StyleProp<ViewStyle>
}

/** The arrow points where the wind blows to, north up like the map. It is solid after a full circle. */
const WindField: React.FC<WindFieldProps> = ({ style }) => {
    const palette = usePalette()
    const { speed } = useUnits()
    const wind = useFlightState(state => state.wind)
    const ageMin = useFlightState(({ wind: last, t }) =>
        last && t ? Math.floor((t - last.t) / 60_000) : 0,
    )
    const full = wind?.quality === 'fullCircle'
    const quality =
        ageMin > 0 ? `${ageMin} min ago` : full ? 'full circle' : 'partial'

    const arrow = (size: number): React.ReactNode =>
        wind && (
            <Svg
                testID={`wind-${wind.quality}`}
                width={size}
                height={size}
                viewBox="-12 -12 24 24">
                <Polygon
                    points="0,-10.5 7,8 0,3.5 -7,8"
                    transform={`rotate(${wind.dirDeg + 180})`}
                    fill={full ? palette.accent : 'none'}
                    stroke={palette.accent}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
        )

    return (
        <Instrument
            testID="wind"
            label="Wind"
            value={speed.number(wind?.speedKmh)}
            unit={speed.unit}
            digits={2}
            note={wind ? `${bearingText(wind.dirDeg)} ${quality}` : undefined}
            symbol={wind ? arrow : undefined}
            style={style}
        />
    )
}

export default WindField
