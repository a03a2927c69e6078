import Copy from '@vario/components/atoms/Copy'
import type { KnownPosition } from '@vario/types/whereabouts'
import React from 'react'
import { View } from 'react-native'
import { positionText } from '@vario/utils/position-text'
import { useHasFix } from '@vario/hooks/reads/whereabouts'
import { useUnits } from '@vario/hooks/reads/preferences'
import { clockText, dateText } from '@vario/utils/time-text'

interface PositionLinesProps {
    at: KnownPosition
    /** A line for each coordinate. */
    large?: boolean
}

/** A position as it is read out over a radio or a phone. */
const PositionLines: React.FC<PositionLinesProps> = ({ at, large }) => {
    const { altitude } = useUnits()
    const hasFix = useHasFix()
    const doubt = at.isReplay
        ? 'Replay, not a real position'
        : !hasFix && `Last known, at ${clockText(at.t)} on ${dateText(at.t)}`
    const text = positionText(at)
    return (
        <View>
            <Copy
                selectable
                testID="position"
                variant={large ? 'figure' : 'heading'}
                role={undefined}
                tone="ink"
                maxFontSizeMultiplier={1.2}>
                {large ? text.replace(', ', '\n') : text}
            </Copy>
            <Copy
                variant="caption"
                tone={doubt ? 'caution' : 'inkSoft'}
                maxFontSizeMultiplier={1.2}>
                {doubt
                    ? `${doubt} · ${altitude.text(at.altM)}`
                    : `${altitude.text(at.altM)} above sea level`}
            </Copy>
        </View>
    )
}

export default PositionLines
