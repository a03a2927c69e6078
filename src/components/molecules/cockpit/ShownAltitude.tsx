import BigFigure from '@vario/components/atoms/BigFigure'
import React from 'react'
import { useShownAltitude } from '@vario/hooks/reads/altimeter'
import { useUnits } from '@vario/hooks/reads/preferences'

interface ShownAltitudeProps {
    width: number
}

const ShownAltitude: React.FC<ShownAltitudeProps> = ({ width }) => {
    const { altitude } = useUnits()
    const { altitudeM, label } = useShownAltitude()
    return (
        <BigFigure
            name="Altitude"
            value={altitude.number(altitudeM)}
            caption={`${altitude.unit} ${label}`}
            width={width}
            digits={5}
        />
    )
}

export default ShownAltitude
