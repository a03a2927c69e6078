import type { Flight } from '@vario/types/book'
import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type FlightEdit, editFlight } from '@vario/services/data/logbook/marks'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** `confirmation` is shown when it is saved. */
export const useEditFlight = (
    flights: readonly Flight[],
    confirmation?: string,
): UseMutationResult<void, Error, FlightEdit> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: async (edit: FlightEdit) => {
            for (const flight of flights)
                await editFlight(runtime.book, flight, edit)
        },
        onSuccess: () => confirmation && confirm(confirmation),
    })
}
