import { runtime } from '@vario/services/data/instance'
import { setFlightState } from '@vario/services/data/logbook/marks'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useMarkCorrupt = (): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (id: string) =>
            setFlightState(runtime.logging, id, 'corrupt'),
        onSuccess: () =>
            confirm('Marked corrupt. It can still be exported, or unmarked.'),
    })
}
