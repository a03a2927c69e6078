import { chooseProfile } from '@vario/services/data/sound/settings'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useChooseProfile = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: chooseProfile })
