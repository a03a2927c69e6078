import Copy from '@vario/components/atoms/Copy'
import type { Fault } from '@vario/types/flight'
import React from 'react'
import { View } from 'react-native'
import { faultTexts } from '@vario/utils/fault-text'
import { useFlightClock } from '@vario/hooks/book-queries/use-flight-clock'

interface FaultListProps {
    faults: readonly Fault[]
}

/** What was left out of a log, or mended. */
const FaultList: React.FC<FaultListProps> = ({ faults }) => {
    const clock = useFlightClock()
    return faultTexts(faults, clock).map(({ title, detail }) => (
        <View key={title}>
            <Copy variant="strong">{title}</Copy>
            <Copy variant="caption">{detail}</Copy>
        </View>
    ))
}

export default FaultList
