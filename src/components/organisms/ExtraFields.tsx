import { DASH } from '@vario/utils/units'
import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { useClimbReadings } from '@vario/hooks/use-climb-readings'
import { useHeightAboveGround } from '@vario/hooks/use-height-above-ground'
import { useUnits } from '@vario/hooks/use-units'

interface ExtraFieldsProps {
    /** The first two (average, height above ground) or the last two (glide ratio, thermal gain). */
    pair: 'first' | 'last'
}

/** Two of the fields that take the room that is left. */
const ExtraFields: React.FC<ExtraFieldsProps> = ({ pair }) => {
    const { altitude, climb } = useUnits()
    const { averageMs, glideRatio, thermalGainM } = useClimbReadings()
    const ground = useHeightAboveGround()

    if (pair === 'last') {
        return (
            <>
                <Instrument
                    testID="glide-ratio"
                    label="Glide"
                    unit=":1"
                    value={glideRatio?.toFixed(1) ?? DASH}
                    digits={4}
                />
                <Instrument
                    testID="thermal-gain"
                    label="Gain"
                    unit={altitude.unit}
                    value={altitude.number(thermalGainM)}
                    digits={4}
                />
            </>
        )
    }
    // Coarse terrain can be a mountain's height out, so it gives no number to fly by.
    const coarse = ground !== null && !ground.certain
    return (
        <>
            <Instrument
                testID="average"
                label="Avg"
                unit={climb.unit}
                value={climb.number(averageMs)}
                digits={4}
            />
            <Instrument
                testID="above-ground"
                label="AGL"
                unit={altitude.unit}
                value={altitude.number(coarse ? null : ground?.heightM)}
                note={coarse ? 'no terrain' : undefined}
                noteTone="caution"
                digits={4}
            />
        </>
    )
}

export default ExtraFields
