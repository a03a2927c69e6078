import { runtime } from '@vario/services/data/instance'
import { unfollowCode } from '@vario/services/data/live/followed'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useUnfollowCode = (): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: code => unfollowCode(runtime.settings, code),
        onSuccess: (_, code) => confirm(`No longer following ${code}`),
    })
}
