import type { Ground } from '@vario/types/geo'
import { groundUnder } from '@vario/services/data/map/ground-profile'
import { runtime } from '@vario/services/data/instance'
import { useWatched } from '@vario/hooks/use-watched'
import type { FlightProfile, GroundSample } from '@vario/types/analysis'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

export const useGroundProfile = (
    profile: FlightProfile,
    from: number,
    to: number,
): UseQueryResult<GroundSample[]> =>
    useQuery({
        queryKey: [
            'ground-profile',
            profile.t[from],
            profile.lat[from],
            to,
            useWatched(runtime.elevation.revision),
        ],
        queryFn: () => groundUnder(runtime.elevation, profile, from, to),
        gcTime: 0,
    })

/** The ground at a place that `useGroundProfile` has loaded. */
export const useGroundAt = (lat: number, lon: number): Ground | null =>
    runtime.elevation.groundAt(lat, lon)
