import { deleteProfile } from '@vario/services/data/sound/profiles'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteProfile = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: id => deleteProfile(runtime.settings, id) })
