import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { bearingText } from '@vario/utils/units'
import { steadyTrack } from '@vario/engine/flight/steady-track'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useUnits } from '@vario/hooks/reads/preferences'

/** Ground speed and heading: two cells of a row. */
const MotionFields: React.FC = () => {
    const { speed } = useUnits()
    const speedText = useFlightState(state => speed.number(state.speedKmh))
    const heading = useFlightState(state => bearingText(steadyTrack(state)))
    return (
        <>
            <Instrument
                testID="speed"
                label="Speed"
                value={speedText}
                unit={speed.unit}
            />
            <Instrument
                testID="heading"
                label="Heading"
                value={heading}
                digits={3.7}
            />
        </>
    )
}

export default MotionFields
