import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import { runtime } from '@vario/services/data/instance'
import { useWatched } from '@vario/hooks/use-watched'
import {
    type GlobeContent,
    loadGlobeContent,
} from '@vario/services/data/globe/content'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

/** What the globe's page is given. It is made anew when a tile is imported or removed. */
export const useGlobeContent = (
    flightId: string,
    { profile, score }: FlightReview,
): UseQueryResult<GlobeContent> =>
    useQuery({
        queryKey: ['globe', flightId, useWatched(runtime.elevation.revision)],
        queryFn: ({ signal }) =>
            loadGlobeContent(runtime.elevation, profile, score, signal),
        structuralSharing: false,
        staleTime: Infinity,
        gcTime: 0,
    })
