import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { useClimbReadings } from '@vario/hooks/reads/flight'
import { useUnits } from '@vario/hooks/reads/preferences'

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
