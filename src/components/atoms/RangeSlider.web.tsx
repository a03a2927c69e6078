import type { RangeSliderProps } from './RangeSlider'
import React from 'react'
import { touch, usePalette } from '@vario/theme'

/** The browser's own slider: the library's takes no keys, and misplaces a press after a render. */
const RangeSlider: React.FC<RangeSliderProps> = ({
    label,
    valueText,
    onChange,
    ...range
}) => {
    const palette = usePalette()
    return (
        <input
            {...range}
            type="range"
            aria-label={label}
            aria-valuetext={valueText}
            style={{
                flexGrow: 1,
                minWidth: 0,
                height: touch.ground,
                margin: 0,
                accentColor: palette.accent,
                colorScheme: palette.dark ? 'dark' : 'light',
            }}
            onChange={event => onChange(event.target.valueAsNumber)}
        />
    )
}

export default RangeSlider
