import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import EditPopup from '@vario/components/molecules/book/EditPopup'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import type { Period } from '@vario/types/flight'
import TrimGraph from '@vario/components/molecules/review/TrimGraph'
import { messageOf } from '@vario/utils/errors'
import { useTrimFlight } from '@vario/hooks/book-actions/use-flight-times'
import { useWholeLog } from '@vario/hooks/book-queries/use-whole-log'
import React, { useState } from 'react'

interface TrimDialogProps {
    review: FlightReview
    onClose: () => void
}

const TrimDialog: React.FC<TrimDialogProps> = ({ review, onClose }) => {
    const { flight, profile, isTrimmed } = review
    const { data: log, error } = useWholeLog(flight.id)
    const save = useTrimFlight(flight.id)
    const [moved, setMoved] = useState<Period | null>(null)
    const keep = (period: Period | null): void =>
        save.mutate(period, { onSuccess: onClose })
    return (
        <EditPopup
            title="Take-off and landing"
            isDirty={moved !== null}
            onSubmit={() => (moved ? keep(moved) : onClose())}
            {...{ save, onClose }}>
            {log ? (
                <TrimGraph
                    log={log}
                    period={
                        moved ?? {
                            fromT: profile.t[0],
                            toT: profile.t[profile.t.length - 1],
                        }
                    }
                    onChange={setMoved}
                />
            ) : (
                <Copy tone={error ? 'danger' : 'inkSoft'}>
                    {error
                        ? `The log could not be read. ${messageOf(error)}`
                        : 'Reading the whole log…'}
                </Copy>
            )}
            <Copy variant="caption">
                Only the time between them counts. The IGC file stays as it is.
            </Copy>
            {isTrimmed && (
                <ActionButton
                    kind="outline"
                    label="Use the app's own times"
                    disabled={save.isPending}
                    onPress={() => keep(null)}
                />
            )}
        </EditPopup>
    )
}

export default TrimDialog
