import { makeRideAFlight } from '@vario/services/data/logbook/book'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useMakeRideAFlight = (): UseMutationResult<
    void,
    Error,
    string
> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (id: string) => makeRideAFlight(id),
        onSuccess: () => confirm('Now listed as a flight'),
    })
}
