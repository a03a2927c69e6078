import BigFigure from '@vario/components/atoms/BigFigure'
import React from 'react'
import { fontSizeFor } from '@vario/utils/figure-width'
import { useClimbRate } from '@vario/hooks/reads/flight'
import { useUnits } from '@vario/hooks/reads/preferences'

interface ClimbNumberProps {
    width: number
    /** With it, the number stands alone in that height, without its unit. */
    height?: number
}

const ClimbNumber: React.FC<ClimbNumberProps> = ({ width, height }) => {
    const { climb } = useUnits()
    const text = climb.number(useClimbRate())
    const tone = text.startsWith('+')
        ? 'lift'
        : text.startsWith('−')
          ? 'sink'
          : 'ink'
    const digits = climb.unit === 'ft/min' ? 4 : 3.5
    const fit = Math.min(1, (height ?? Infinity) / fontSizeFor(digits, width))
    return (
        <BigFigure
            testID="vario-value"
            name="Vario"
            value={text}
            caption={height === undefined ? climb.unit : undefined}
            width={width * fit}
            digits={digits}
            tone={tone}
        />
    )
}

export default ClimbNumber
