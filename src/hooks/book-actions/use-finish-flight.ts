import { finishFlight } from '@vario/services/data/logbook/book'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useFinishFlight = (): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (id: string) => finishFlight(id),
        onSuccess: () => confirm('Flight finished'),
    })
}
