import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import { terrainRevision } from '@vario/services/data/terrain/elevation'
import { useReading } from '@vario/hooks/use-reading'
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
        queryKey: ['globe', flightId, useReading(terrainRevision)],
        queryFn: ({ signal }) => loadGlobeContent(profile, score, signal),
        structuralSharing: false,
        staleTime: Infinity,
        gcTime: 0,
    })
