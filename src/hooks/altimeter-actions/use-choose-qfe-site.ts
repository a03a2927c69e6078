import { chooseQfeSite } from '@vario/services/data/altimeter/setting'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useChooseQfeSite = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: chooseQfeSite })
