import { enableWaypoints } from '@vario/services/data/waypoints/routes'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useEnableWaypoints = (): UseMutationResult<void, Error, boolean> =>
    useMutation({ mutationFn: enableWaypoints })
