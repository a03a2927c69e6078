import BigFigure from '@vario/components/atoms/BigFigure'
import React from 'react'
import { useClimbRate } from '@vario/hooks/reads/flight'
import { useUnits } from '@vario/hooks/reads/preferences'

interface ClimbNumberProps {
    width: number
}

const ClimbNumber: React.FC<ClimbNumberProps> = ({ width }) => {
    const { climb } = useUnits()
    const text = climb.number(useClimbRate())
    const tone = text.startsWith('+')
        ? 'lift'
        : text.startsWith('−')
          ? 'sink'
          : 'ink'
    return (
        <BigFigure
            testID="vario-value"
            name="Vario"
            value={text}
            caption={climb.unit}
            width={width}
            digits={climb.unit === 'ft/min' ? 4 : 3.5}
            tone={tone}
        />
    )
}

export default ClimbNumber
