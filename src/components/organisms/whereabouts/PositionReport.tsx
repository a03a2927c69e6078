import Copy from '@vario/components/atoms/Copy'
import PositionLines from '@vario/components/molecules/whereabouts/PositionLines'
import React from 'react'
import SendPositionButton from './SendPositionButton'
import { useKnownPosition } from '@vario/hooks/reads/whereabouts'

/** The pilot's position, to read out or to send. */
const PositionReport: React.FC = () => {
    const at = useKnownPosition()
    return at ? (
        <>
            <PositionLines large at={at} />
            <SendPositionButton at={at} />
        </>
    ) : (
        <Copy>
            No position yet. It needs the vario on, location allowed, and open
            sky.
        </Copy>
    )
}

export default PositionReport
