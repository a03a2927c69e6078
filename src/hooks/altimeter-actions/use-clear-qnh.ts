import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useClearQnh = (): UseMutationResult<void, Error, void> =>
    useMutation({ mutationFn: () => runtime.altimeter.clearQnh() })
