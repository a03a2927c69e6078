import DateDialog from './DateDialog'
import type { Fault } from '@vario/types/flight'
import FaultList from '@vario/components/molecules/review/FaultList'
import type { Flight } from '@vario/types/book'
import NoticeLine from '@vario/components/molecules/book/NoticeLine'
import Popup from '@vario/components/atoms/Popup'
import { faultSummary } from '@vario/utils/fault-text'
import { isDated } from '@vario/engine/book/totals'
import React, { useState } from 'react'

interface LogNoticeProps {
    flight: Flight
    faults: readonly Fault[]
}

/** Asks for a missing date, or else says that part of the track was left out. */
const LogNotice: React.FC<LogNoticeProps> = ({ flight, faults }) => {
    const [dialog, setDialog] = useState<'date' | 'faults' | null>(null)
    const close = (): void => setDialog(null)
    const summary = faultSummary(faults)
    return (
        <>
            {isDated(flight) ? (
                summary && (
                    <NoticeLine
                        text={summary}
                        actionLabel="Details"
                        onPress={() => setDialog('faults')}
                    />
                )
            ) : (
                <NoticeLine
                    text="This log has no date."
                    actionLabel="Set date"
                    onPress={() => setDialog('date')}
                />
            )}
            {dialog === 'date' && (
                <DateDialog flight={flight} onClose={close} />
            )}
            <Popup
                visible={dialog === 'faults'}
                title="Left out or mended"
                onClose={close}>
                <FaultList faults={faults} />
            </Popup>
        </>
    )
}

export default LogNotice
