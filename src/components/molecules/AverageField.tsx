import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { useClimbReadings } from '@vario/hooks/use-climb-readings'
import { useUnits } from '@vario/hooks/use-units'

const AverageField: React.FC = () => {
    const { climb } = useUnits()
    const { averageMs } = useClimbReadings()
    return (
        <Instrument
            testID="average"
            label="Avg"
            unit={climb.unit}
            value={climb.number(averageMs)}
            digits={3.5}
        />
    )
}

export default AverageField
