import { followCodes } from '@vario/services/data/live/followed'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useFollowCodes = (): UseMutationResult<
    void,
    Error,
    readonly string[]
> => useMutation({ mutationFn: followCodes })
