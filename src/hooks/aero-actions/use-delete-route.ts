import { deleteRoute } from '@vario/services/data/waypoints/routes'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useDeleteRoute = (): UseMutationResult<void, Error, string> =>
    useMutation({ mutationFn: deleteRoute })
