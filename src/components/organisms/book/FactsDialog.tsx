import ChipChoice from '@vario/components/molecules/common/ChipChoice'
import Copy from '@vario/components/atoms/Copy'
import EditPopup from '@vario/components/molecules/book/EditPopup'
import type { Flight } from '@vario/types/book'
import FormField from '@vario/components/atoms/FormField'
import React from 'react'
import { totalsBy } from '@vario/engine/book/totals'
import { useEditFlight } from '@vario/hooks/book-actions/use-edit-flight'
import { useFlights } from '@vario/hooks/book-queries/use-flights'
import { useForm } from 'react-hook-form'

interface FactsDialogProps {
    flight: Flight
    onClose: () => void
}

const MAX_LENGTH = 100
const WINGS_OFFERED = 4

/** Edits a flight's site and glider. Its IGC file stays as it is, so that a signature holds. */
const FactsDialog: React.FC<FactsDialogProps> = ({ flight, onClose }) => {
    const save = useEditFlight([flight], 'Saved')
    const { flights = [] } = useFlights()
    const { control, handleSubmit, formState, setValue, watch } = useForm({
        defaultValues: { site: flight.siteName ?? '', glider: flight.glider },
    })
    const { dirtyFields, isDirty } = formState
    // A field that was not touched goes on following the sites and the file.
    const submit = handleSubmit(({ site, glider }) =>
        save.mutate(
            {
                ...(dirtyFields.site && { site: site.trim() || null }),
                ...(dirtyFields.glider && { glider: glider.trim() || null }),
            },
            { onSuccess: onClose },
        ),
    )
    const wings = totalsBy(flights, each => each.glider)
        .filter(({ name }) => name)
        .slice(0, WINGS_OFFERED)
    return (
        <EditPopup
            title="Site and glider"
            onSubmit={submit}
            {...{ isDirty, save, onClose }}>
            <FormField
                control={control}
                name="site"
                label="Site"
                autoCapitalize="words"
                maxLength={MAX_LENGTH}
            />
            <FormField
                control={control}
                name="glider"
                label="Glider"
                autoCapitalize="words"
                maxLength={MAX_LENGTH}
            />
            {wings.length > 0 && (
                <ChipChoice
                    label="Your gliders"
                    options={wings.map(({ name }) => ({ id: name, name }))}
                    chosenId={watch('glider')}
                    onChoose={name =>
                        setValue('glider', name, { shouldDirty: true })
                    }
                />
            )}
            <Copy variant="caption">
                The IGC file stays as it is. Empty a field to go back to what
                was found for it.
            </Copy>
        </EditPopup>
    )
}

export default FactsDialog
