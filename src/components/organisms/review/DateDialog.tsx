import Copy from '@vario/components/atoms/Copy'
import EditPopup from '@vario/components/molecules/book/EditPopup'
import type { Flight } from '@vario/types/book'
import FormField from '@vario/components/atoms/FormField'
import React from 'react'
import { dayText } from '@vario/utils/flight-text'
import { flightDay } from '@vario/utils/typed-date'
import { isDated } from '@vario/engine/book/totals'
import { useDateFlight } from '@vario/hooks/book-actions/use-flight-times'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { zodResolver } from '@hookform/resolvers/zod'

interface DateDialogProps {
    flight: Flight
    onClose: () => void
}

const rules = z.object({ day: flightDay })

const DateDialog: React.FC<DateDialogProps> = ({ flight, onClose }) => {
    const save = useDateFlight(flight.id)
    const { control, handleSubmit, formState } = useForm({
        defaultValues: { day: isDated(flight) ? dayText(flight) : '' },
        resolver: zodResolver(rules),
    })
    const submit = handleSubmit(({ day }) =>
        save.mutate(day, { onSuccess: onClose }),
    )
    return (
        <EditPopup
            title="Date"
            isDirty={formState.isDirty}
            onSubmit={submit}
            {...{ save, onClose }}>
            <FormField
                control={control}
                name="day"
                label="Day of the take-off"
                placeholder="2025-06-15"
                onSubmitEditing={() => submit()}
            />
            <Copy variant="caption">The IGC file stays as it is.</Copy>
        </EditPopup>
    )
}

export default DateDialog
