import { followCodes } from '@vario/services/data/live/followed'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useFollowCodes = (): UseMutationResult<
    void,
    Error,
    readonly string[]
> => useMutation({ mutationFn: codes => followCodes(runtime.settings, codes) })
