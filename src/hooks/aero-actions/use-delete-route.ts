import { deleteRoute } from '@vario/services/data/waypoints/routes'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteRoute = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: id => deleteRoute(runtime.settings, id) })
