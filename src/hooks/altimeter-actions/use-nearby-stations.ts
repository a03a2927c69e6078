import type { NearbyStation } from '@vario/formats/metar/messages'
import { findNearbyStations } from '@vario/services/data/altimeter/metar'
import { runtime } from '@vario/services/data/instance'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useNearbyStations = (): UseMutationResult<
    NearbyStation[],
    Error,
    void
> =>
    useMutation({
        mutationFn: () => findNearbyStations(runtime),
        meta: { showsError: true },
    })
