import type { ClosingAdvice } from '@vario/types/score'
import Instrument from '@vario/components/atoms/Instrument'
import React from 'react'
import { pointsText } from '@vario/utils/route-names'
import { useTurn } from '@vario/hooks/map-view/use-turn'
import { useUnits } from '@vario/hooks/reads/preferences'
import { DASH, bearingText } from '@vario/utils/units'
import type { StyleProp, ViewStyle } from 'react-native'

interface ClosingFieldProps {
    advice: ClosingAdvice | null
    onPress: () => void
    style?: StyleProp<ViewStyle>
}

/** The triangle in the making: how far it is to the next closing circle, which way to turn, and its worth there. */
const ClosingField: React.FC<ClosingFieldProps> = ({ advice, ...rest }) => {
    const turnDeg = useTurn(advice?.bearingDeg)
    const { distance } = useUnits()
    const cell = { ...rest, testID: 'to-close' }
    if (!advice)
        return (
            <Instrument
                {...cell}
                label="To close"
                value={DASH}
                unit={distance.unit}
            />
        )

    const { stage, isFai, perimeterKm, bearingDeg } = advice
    const triangle = `${isFai ? 'FAI' : 'Flat'} ${distance.number(perimeterKm, perimeterKm < 100 ? 1 : 0)}`
    if (stage === 'tight')
        return (
            <Instrument
                {...cell}
                label={triangle}
                unit={distance.unit}
                value="Closed"
                tone="lift"
                note={pointsText(advice.tight.xcontestPoints, 1)}
            />
        )

    const goal = stage === 'open' ? advice.closed : advice.tight
    return (
        <Instrument
            {...cell}
            label={triangle}
            unit={`${distance.unit} to ${stage === 'open' ? 'go' : '5%'}`}
            value={distance.number(goal.toGoKm)}
            turnDeg={turnDeg}
            arrowTone="caution"
            note={`${bearingText(bearingDeg)} · ${pointsText(goal.xcontestPoints, goal.xcontestPoints < 100 ? 1 : 0)}`}
        />
    )
}

export default ClosingField
