import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useStopLogging = (): UseMutationResult<boolean, Error, void> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: runtime.logging.stopLog,
        onSuccess: saved => saved && confirm('Saved in the flight book'),
    })
}
