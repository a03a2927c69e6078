import EditPopup from '@vario/components/molecules/book/EditPopup'
import type { Flight } from '@vario/types/book'
import FormField from '@vario/components/atoms/FormField'
import React from 'react'
import { useEditFlight } from '@vario/hooks/book-actions/use-edit-flight'
import { useForm } from 'react-hook-form'

interface NotesDialogProps {
    flight: Flight
    onClose: () => void
}

const NotesDialog: React.FC<NotesDialogProps> = ({ flight, onClose }) => {
    const save = useEditFlight([flight], 'Notes saved')
    const { control, handleSubmit, formState } = useForm({
        defaultValues: { notes: flight.notes },
    })
    const submit = handleSubmit(({ notes }) =>
        save.mutate({ notes: notes.trim() }, { onSuccess: onClose }),
    )
    return (
        <EditPopup
            title="Notes"
            isDirty={formState.isDirty}
            onSubmit={submit}
            {...{ save, onClose }}>
            <FormField
                control={control}
                name="notes"
                label="Weather, decisions, lessons"
                multiline
            />
        </EditPopup>
    )
}

export default NotesDialog
