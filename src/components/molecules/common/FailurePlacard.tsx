import ActionButton from '@vario/components/atoms/ActionButton'
import Placard from './Placard'
import React from 'react'
import { messageOf } from '@vario/utils/errors'

interface FailurePlacardProps {
    /** What failed, as a sentence. The error's own words follow it. */
    what: string
    error: unknown
    onRetry: () => void
}

const FailurePlacard: React.FC<FailurePlacardProps> = ({
    what,
    error,
    onRetry,
}) => (
    <Placard state="error" message={`${what} ${messageOf(error)}`}>
        <ActionButton label="Try again" onPress={onRetry} />
    </Placard>
)

export default FailurePlacard
