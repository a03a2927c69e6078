import { startLogging } from '@vario/services/data/logbook/logging'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useStartLogging = (): UseMutationResult<void, Error, void> =>
    useMutation({ mutationFn: startLogging })
