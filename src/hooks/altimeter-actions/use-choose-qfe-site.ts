import { chooseQfeSite } from '@vario/services/data/altimeter/setting'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useChooseQfeSite = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: id => chooseQfeSite(runtime.settings, id) })
