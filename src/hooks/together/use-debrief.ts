import type { Companion } from './use-party'
import { runJob } from '@vario/services/core/jobs'
import { type Debrief, debriefOf } from '@vario/engine/book/debrief'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

export const useDebrief = (
    party: readonly Companion[],
): UseQueryResult<Debrief[]> =>
    useQuery({
        queryKey: ['debrief', party.map(({ flight }) => flight.id)],
        queryFn: ({ signal }) =>
            Promise.all(
                party.map(({ profile }) => runJob(debriefOf(profile), signal)),
            ),
        gcTime: 0,
    })
