import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import type { Flight } from '@vario/types/book'
import FormField from '@vario/components/atoms/FormField'
import Popup from '@vario/components/atoms/Popup'
import UnsavedGuard from '@vario/components/molecules/common/UnsavedGuard'
import { messageOf } from '@vario/utils/errors'
import { useForm } from 'react-hook-form'
import { useSaveNotes } from '@vario/hooks/book-actions/use-save-notes'
import React, { useState } from 'react'

interface NotesDialogProps {
    flight: Flight
    onClose: () => void
}

const NotesDialog: React.FC<NotesDialogProps> = ({ flight, onClose }) => {
    const save = useSaveNotes(flight.id)
    const { control, handleSubmit, formState } = useForm({
        defaultValues: { notes: flight.notes },
    })
    const { isDirty } = formState
    const [isLeaving, setLeaving] = useState(false)
    const leave = (): void => (isDirty ? setLeaving(true) : onClose())
    const submit = handleSubmit(({ notes }) =>
        save.mutate(notes.trim(), { onSuccess: onClose }),
    )
    return (
        <Popup
            visible
            title={isLeaving ? 'Discard changes?' : 'Notes'}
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
                            onPress={submit}
                        />
                    </>
                )
            }>
            <FormField
                control={control}
                name="notes"
                label="Weather, decisions, lessons"
                multiline
            />
            {save.error && (
                <Copy tone="danger" role="alert">
                    {`Not saved. ${messageOf(save.error)}`}
                </Copy>
            )}
            <UnsavedGuard dirty={isDirty} />
        </Popup>
    )
}

export default NotesDialog
