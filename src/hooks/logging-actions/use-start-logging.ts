import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useStartLogging = (): UseMutationResult<void, Error, void> =>
    useMutation({ mutationFn: runtime.logging.startLog })
