import type { Flight } from '@vario/types/book'
import { useEffect } from 'react'
import {
    type UseQueryResult,
    useQuery,
    useQueryClient,
} from '@tanstack/react-query'
import { bookRevision, listFlights } from '@vario/services/data/logbook/book'

const queryKey = ['flights']

/** The whole book, newest first, kept up to date. */
export const useFlights = (): UseQueryResult<Flight[]> => {
    const client = useQueryClient()
    useEffect(
        () =>
            bookRevision.watch(() => {
                // A first load that is under way would otherwise be kept, and miss this change.
                void client
                    .cancelQueries({ queryKey })
                    .then(() => client.invalidateQueries({ queryKey }))
            }),
        [client],
    )
    return useQuery({ queryKey, queryFn: () => listFlights() })
}
