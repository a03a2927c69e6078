import { stopLogging } from '@vario/services/data/logbook/logging'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useStopLogging = (): UseMutationResult<boolean, Error, void> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: stopLogging,
        onSuccess: saved => saved && confirm('Saved in the flight book'),
    })
}
