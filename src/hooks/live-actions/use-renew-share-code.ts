import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useRenewShareCode = (): UseMutationResult<void, Error, void> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: runtime.live.renewCode,
        onSuccess: () => confirm('You have a new code'),
    })
}
