import Copy from '@vario/components/atoms/Copy'
import { DASH } from '@vario/utils/units'
import FieldRow from '@vario/components/atoms/FieldRow'
import React from 'react'
import { STANDARD_HPA } from '@vario/engine/geo/atmosphere'
import TitledCard from '@vario/components/atoms/TitledCard'
import { View } from 'react-native'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useUnits } from '@vario/hooks/reads/preferences'
import { flightLevel, qnhAltitude } from '@vario/engine/altimeter/altimeter'
import { useAltimeter, useShownAltitude } from '@vario/hooks/reads/altimeter'

const levelText = (baroAltM: number): string => {
    const level = Math.round(flightLevel(baroAltM))
    return `FL ${level < 0 ? '−' : ''}${String(Math.abs(level)).padStart(3, '0')}`
}

/** The altitude that the flight screen shows, and every height that it could be. */
const AltitudeReadings: React.FC = () => {
    const { altitude } = useUnits()
    const qnhHpa = useAltimeter().qnh?.qnhHpa ?? STANDARD_HPA
    const { altitudeM, label, gapM } = useShownAltitude()
    const { baroAltM, gnssMslM, gnssEllM } = useFlightState(state => state)
    const readings = [
        {
            id: 'baro-altitude',
            name: `Baro, at ${Number(qnhHpa.toFixed(2))} hPa`,
            text: altitude.text(
                baroAltM === null ? null : qnhAltitude(baroAltM, qnhHpa),
            ),
        },
        {
            id: 'flight-level',
            name: 'Flight level',
            text: baroAltM === null ? DASH : levelText(baroAltM),
        },
        {
            id: 'gnss-msl',
            name: 'GNSS, sea level',
            text: altitude.text(gnssMslM),
        },
        {
            id: 'gnss-ellipsoid',
            name: 'GNSS, ellipsoid',
            text: altitude.text(gnssEllM),
        },
    ]
    return (
        <TitledCard>
            <View accessible>
                <Copy variant="label">{`Altimeter, ${label}`}</Copy>
                <Copy variant="figure" tone="accent" testID="altimeter">
                    {altitude.text(altitudeM)}
                </Copy>
            </View>
            {gapM !== null && (
                <Copy variant="strong" tone="caution">
                    {`This QNH puts you ${altitude.text(Math.abs(gapM))} ${gapM > 0 ? 'above' : 'below'} the GNSS altitude. Set it again.`}
                </Copy>
            )}
            <FieldRow>
                {readings.map(({ id, name, text }) => (
                    <View key={id} accessible>
                        <Copy variant="caption">{name}</Copy>
                        <Copy variant="strong" testID={id}>
                            {text}
                        </Copy>
                    </View>
                ))}
            </FieldRow>
        </TitledCard>
    )
}

export default AltitudeReadings
