import ActionButton from '@vario/components/atoms/ActionButton'
import Confirmation from '@vario/components/molecules/common/Confirmation'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import { useDeleteRoute } from '@vario/hooks/aero-actions/use-delete-route'
import React, { useState } from 'react'

interface RouteEndingProps {
    /** Of a route that the pilot may delete. */
    ownId: string | undefined
    isChanged: boolean
    isSaved: boolean
}

/** The ways out of a route's form: it closes when saved or deleted, and asks before changes are left behind. */
const RouteEnding: React.FC<RouteEndingProps> = ({
    ownId,
    isChanged,
    isSaved,
}) => {
    const deletion = useDeleteRoute()
    const [isAsking, setAsking] = useState(false)
    return (
        <>
            {ownId ? (
                <ActionButton
                    kind="plain"
                    destructive
                    label="Delete route"
                    onPress={() => setAsking(true)}
                />
            ) : null}
            <Confirmation
                visible={isAsking}
                title="Delete this route?"
                message="Imported waypoints stay in their files."
                confirmLabel="Delete"
                destructive
                onConfirm={() => ownId && deletion.mutate(ownId)}
                onClose={() => setAsking(false)}
            />
            <UnsavedGuard
                dirty={isChanged}
                saved={isSaved || deletion.isSuccess}
            />
        </>
    )
}

export default RouteEnding
