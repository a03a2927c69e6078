import type { Period } from '@vario/types/flight'
import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import {
    type UseMutationResult,
    useMutation,
    useQueryClient,
} from '@tanstack/react-query'
import { dateFlight, trimFlight } from '@vario/services/data/logbook/times'

const useTimesChange = <Value>(
    change: (value: Value) => Promise<void>,
    confirmation: string,
): UseMutationResult<void, Error, Value> => {
    const client = useQueryClient()
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: change,
        onSuccess: async () => {
            await client.invalidateQueries({ queryKey: ['flight-review'] })
            confirm(confirmation)
        },
    })
}

/** Null leaves take-off and landing to the app again. */
export const useTrimFlight = (
    id: string,
): UseMutationResult<void, Error, Period | null> =>
    useTimesChange(
        period => trimFlight(runtime.book, id, period),
        'Take-off and landing saved',
    )

export const useDateFlight = (
    id: string,
): UseMutationResult<void, Error, string> =>
    useTimesChange(day => dateFlight(runtime.book, id, day), 'Date saved')
