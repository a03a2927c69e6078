import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'

interface ConfirmationProps {
    visible: boolean
    title: string
    message: string
    confirmLabel: string
    cancelLabel?: string
    destructive?: boolean
    onConfirm: () => void
    /** Called whenever the dialog should close: before `onConfirm` too. */
    onClose: () => void
}

/** Asks before something that cannot be undone. */
const Confirmation: React.FC<ConfirmationProps> = ({
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
    onConfirm,
    ...popup
}) => (
    <Popup
        {...popup}
        actions={
            <>
                <ActionButton
                    kind="plain"
                    label={cancelLabel}
                    onPress={popup.onClose}
                />
                <ActionButton
                    label={confirmLabel}
                    destructive={destructive}
                    onPress={() => {
                        popup.onClose()
                        onConfirm()
                    }}
                />
            </>
        }>
        <Copy>{message}</Copy>
    </Popup>
)

export default Confirmation
