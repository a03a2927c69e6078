import { deleteTile } from '@vario/services/data/terrain/tiles'
import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useRemoveTile = (): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: name => deleteTile(runtime.elevation, name),
        onSuccess: (_, name) => confirm(`${name} removed`),
    })
}
