import { deleteProfile } from '@vario/services/data/sound/settings'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteProfile = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: deleteProfile })
