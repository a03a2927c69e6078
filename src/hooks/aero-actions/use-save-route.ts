import { runtime } from '@vario/services/data/instance'
import { saveRoute } from '@vario/services/data/waypoints/routes'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSaveRoute = (): UseMutationResult<
    void,
    Error,
    Parameters<typeof saveRoute>[1]
> => useMutation({ mutationFn: route => saveRoute(runtime, route) })
