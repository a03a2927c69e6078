import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import { messageOf } from '@vario/utils/errors'
import React, { useState } from 'react'

interface EditPopupProps extends React.PropsWithChildren {
    title: string
    isDirty: boolean
    save: { isPending: boolean; error: Error | null }
    onSubmit: () => void
    onClose: () => void
}

/** A small form in a dialog, which asks before it loses what was typed. */
const EditPopup: React.FC<EditPopupProps> = props => {
    const { title, isDirty, save, onSubmit, onClose, children } = props
    const [isLeaving, setLeaving] = useState(false)
    const leave = (): void => (isDirty ? setLeaving(true) : onClose())
    return (
        <Popup
            visible
            title={isLeaving ? 'Discard changes?' : title}
            onClose={leave}
            actions={
                isLeaving ? (
                    <>
                        <ActionButton
                            kind="plain"
                            label="Keep editing"
                            onPress={() => setLeaving(false)}
                        />
                        <ActionButton
                            destructive
                            label="Discard"
                            onPress={onClose}
                        />
                    </>
                ) : (
                    <>
                        <ActionButton
                            kind="plain"
                            label="Cancel"
                            onPress={leave}
                        />
                        <ActionButton
                            label="Save"
                            busy={save.isPending}
                            onPress={onSubmit}
                        />
                    </>
                )
            }>
            {children}
            {save.error && (
                <Copy tone="danger" role="alert">
                    {`Not saved. ${messageOf(save.error)}`}
                </Copy>
            )}
            <UnsavedGuard dirty={isDirty} />
        </Popup>
    )
}

export default EditPopup
