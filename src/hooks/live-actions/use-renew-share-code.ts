import { renewShareCode } from '@vario/services/data/live/tracking'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useRenewShareCode = (): UseMutationResult<void, Error, void> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: renewShareCode,
        onSuccess: () => confirm('You have a new code'),
    })
}
