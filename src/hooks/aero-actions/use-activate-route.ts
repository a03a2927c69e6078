import { activateRoute } from '@vario/services/data/waypoints/routes'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useActivateRoute = (): UseMutationResult<
    void,
    Error,
    string | null
> => useMutation({ mutationFn: activateRoute })
