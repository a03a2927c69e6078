import { markCorrupt } from '@vario/services/data/logbook/book'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useMarkCorrupt = (): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (id: string) => markCorrupt(id),
        onSuccess: () => confirm('Marked corrupt. It can still be exported.'),
    })
}
