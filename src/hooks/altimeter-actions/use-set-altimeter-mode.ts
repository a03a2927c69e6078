import type { AltimeterMode } from '@vario/types/altimeter'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSetAltimeterMode = (): UseMutationResult<
    void,
    Error,
    AltimeterMode
> =>
    useMutation({
        mutationFn: mode => runtime.altimeter.setMode(mode),
    })
