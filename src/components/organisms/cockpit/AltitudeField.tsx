import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useShownAltitude } from '@vario/hooks/reads/altimeter'
import { useUnits } from '@vario/hooks/reads/preferences'

const AltitudeField: React.FC = () => {
    const navigation = useAppNavigation()
    const { altitude } = useUnits()
    const { altitudeM, label, gapM } = useShownAltitude()
    return (
        <Instrument
            testID="altitude"
            label={gapM === null ? `Alt ${label}` : `Alt ${label} · Check QNH`}
            value={altitude.number(altitudeM)}
            unit={altitude.unit}
            digits={4}
            leading
            tone={gapM === null ? 'ink' : 'caution'}

            onPress={() => navigation.navigate('Altimeter')}
        />
    )
}

export default AltitudeField
