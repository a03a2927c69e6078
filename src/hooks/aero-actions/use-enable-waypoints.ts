import { enableWaypoints } from '@vario/services/data/waypoints/routes'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useEnableWaypoints = (): UseMutationResult<void, Error, boolean> =>
    useMutation({
        mutationFn: enabled => enableWaypoints(runtime.settings, enabled),
    })
