import React from 'react'
import Slider from '@react-native-community/slider'
import { StyleSheet } from 'react-native'
import { touch, usePalette } from '@vario/theme'

export interface RangeSliderProps {
    /** For a screen reader, like `valueText`. */
    label: string
    valueText: string
    value: number
    min: number
    max: number
    step: number
    onChange: (value: number) => void
}

const styles = StyleSheet.create({
    slider: { flexGrow: 1, flexShrink: 1, height: touch.ground },
})

const RangeSlider: React.FC<RangeSliderProps> = ({
    label,
    valueText,
    value,
    min,
    max,
    step,
    onChange,
}) => {
    const palette = usePalette()
    return (
        <Slider
            aria-label={label}
            aria-valuetext={valueText}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.inkSoft}
            thumbTintColor={palette.accent}
            style={styles.slider}
            onValueChange={dragged =>
                onChange(Math.round(dragged / step) * step)
            }
        />
    )
}

export default RangeSlider
