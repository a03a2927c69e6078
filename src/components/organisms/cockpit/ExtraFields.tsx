import { DASH } from '@vario/utils/units'
import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { useClimbReadings } from '@vario/hooks/reads/flight'
import { useHeightAboveGround } from '@vario/hooks/reads/terrain'
import { useUnits } from '@vario/hooks/reads/preferences'

/** Height above ground, glide ratio and thermal gain: three cells of a row. */
const ExtraFields: React.FC = () => {
    const { altitude } = useUnits()
    const { glideRatio, thermalGainM } = useClimbReadings()
    const ground = useHeightAboveGround()
    // Coarse terrain can be a mountain's height out, so it gives no number to fly by.
    const coarse = ground !== null && !ground.certain
    return (
        <>
            <Instrument
                testID="above-ground"
                label="AGL"
                unit={altitude.unit}
                value={altitude.number(coarse ? null : ground?.heightM)}
                note={coarse ? 'no tile' : undefined}
                noteTone="caution"
                digits={4}
            />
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

export default ExtraFields
