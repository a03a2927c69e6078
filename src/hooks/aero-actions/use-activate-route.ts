import { activateRoute } from '@vario/services/data/waypoints/routes'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useActivateRoute = (): UseMutationResult<
    void,
    Error,
    string | null
> => useMutation({ mutationFn: id => activateRoute(runtime.settings, id) })
