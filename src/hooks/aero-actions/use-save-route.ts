import { saveRoute } from '@vario/services/data/waypoints/routes'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSaveRoute = (): UseMutationResult<
    void,
    Error,
    Parameters<typeof saveRoute>[0]
> => useMutation({ mutationFn: saveRoute })
