import { runtime } from '@vario/services/data/instance'
import { switchClass } from '@vario/services/data/airspace/switches'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSwitchClass = (): UseMutationResult<
    void,
    Error,
    { airspaceClass: string; on: boolean }
> =>
    useMutation({
        mutationFn: ({ airspaceClass, on }) =>
            switchClass(runtime.settings, airspaceClass, on),
    })
