import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useShownAltitude } from '@vario/hooks/use-shown-altitude'
import { useUnits } from '@vario/hooks/use-units'

const AltitudeField: React.FC = () => {
    const navigation = useAppNavigation()
    const { altitude } = useUnits()
    const { altitudeM, label, gapM } = useShownAltitude()
    return (
        <Instrument
            testID="altitude"
            label={`Alt ${label}`}
            value={altitude.number(altitudeM)}
            unit={altitude.unit}
            digits={4}
            tone={gapM === null ? 'ink' : 'caution'}
            note={gapM === null ? undefined : 'Check QNH'}
            noteTone="caution"
            onPress={() => navigation.navigate('Altimeter')}
        />
    )
}

export default AltitudeField
