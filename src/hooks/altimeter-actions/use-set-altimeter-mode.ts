import type { AltimeterMode } from '@vario/types/altimeter'
import { runtime } from '@vario/services/data/instance'
import { setAltimeterMode } from '@vario/services/data/altimeter/setting'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSetAltimeterMode = (): UseMutationResult<
    void,
    Error,
    AltimeterMode
> =>
    useMutation({
        mutationFn: mode => setAltimeterMode(runtime.settings, mode),
    })
