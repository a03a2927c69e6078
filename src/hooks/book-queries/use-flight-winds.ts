import { findWinds } from '@vario/engine/analysis/winds'
import { runJob } from '@vario/services/core/jobs'
import type { FlightProfile, WindSample } from '@vario/types/analysis'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

/** The slowest part of the analysis, so it waits until it is looked at. */
export const useFlightWinds = (
    id: string,
    profile: FlightProfile,
): UseQueryResult<WindSample[]> =>
    useQuery({
        queryKey: ['flight-winds', id, profile.t.length],
        queryFn: ({ signal }) => runJob(findWinds(profile), signal),
        gcTime: 0,
    })
