import type { Invited } from '@vario/formats/live/invitation'
import { followCodes } from '@vario/services/data/live/followed'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useFollowCodes = (): UseMutationResult<
    void,
    Error,
    readonly Invited[]
> => useMutation({ mutationFn: codes => followCodes(runtime.settings, codes) })
