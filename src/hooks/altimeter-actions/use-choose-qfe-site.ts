import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useChooseQfeSite = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: id => runtime.altimeter.chooseQfeSite(id) })
