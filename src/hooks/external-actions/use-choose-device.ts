import type { FoundDevice } from '@vario/types/external'
import { chooseDevice } from '@vario/services/data/external/device'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useChooseDevice = (): UseMutationResult<
    void,
    Error,
    FoundDevice | null
> =>
    useMutation({
        mutationFn: device => chooseDevice(runtime.settings, device),
    })
