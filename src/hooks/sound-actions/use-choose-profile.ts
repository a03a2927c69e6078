import { chooseProfile } from '@vario/services/data/sound/profiles'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useChooseProfile = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: id => chooseProfile(runtime.settings, id) })
