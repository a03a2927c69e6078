import NoticeLine from './NoticeLine'
import React from 'react'
import { useFinishFlight } from '@vario/hooks/book-actions/use-finish-flight'

interface CorruptNoticeProps {
    flightId: string
}

/** The way back from Mark corrupt. */
const CorruptNotice: React.FC<CorruptNoticeProps> = ({ flightId }) => {
    const finish = useFinishFlight()
    return (
        <NoticeLine
            text="Marked corrupt, so it does not count."
            actionLabel="Not corrupt"
            busy={finish.isPending}
            onPress={() => finish.mutate(flightId)}
        />
    )
}

export default CorruptNotice
