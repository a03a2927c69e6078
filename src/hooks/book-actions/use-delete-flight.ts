import { deleteFlight } from '@vario/services/data/logbook/marks'
import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteFlight = (): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (id: string) => deleteFlight(runtime.logging, id),
        onSuccess: () => confirm('Deleted'),
    })
}
