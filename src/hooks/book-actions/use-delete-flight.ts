import { deleteFlight } from '@vario/services/data/logbook/book'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteFlight = (): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (id: string) => deleteFlight(id),
        onSuccess: () => confirm('Deleted'),
    })
}
