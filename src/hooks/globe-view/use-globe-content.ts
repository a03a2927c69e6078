import type { Companion } from '@vario/hooks/together/use-party'
import type { FlightProfile } from '@vario/types/analysis'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import type { GlobeFlights } from '@vario/formats/globe/messages'
import type { Job } from '@vario/engine/job'
import { encodeParty } from '@vario/formats/globe/party'
import { endName } from '@vario/utils/flight-text'
import { locateGlobePage } from '@vario/services/device/globe-page'
import { runtime } from '@vario/services/data/instance'
import { scoredFlightKml } from '@vario/formats/kml/scored-flight'
import { useWatched } from '@vario/hooks/use-watched'
import {
    type GlobeContent,
    loadGlobeContent,
} from '@vario/services/data/globe/content'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

/** What the globe's page is given. It is made anew when a tile is imported or removed. */
const useContent = (
    key: unknown,
    format: GlobeFlights['format'],
    write: () => Job<string>,
    profiles: readonly FlightProfile[],
): UseQueryResult<GlobeContent> =>
    useQuery({
        queryKey: ['globe', key, useWatched(runtime.elevation.revision)],
        queryFn: async ({ signal }) => {
            const [pageUri, content] = await Promise.all([
                locateGlobePage(),
                loadGlobeContent(runtime, format, write(), profiles, signal),
            ])
            return { pageUri, ...content }
        },
        structuralSharing: false,
        staleTime: Infinity,
        gcTime: 0,
    })

export const useGlobeContent = (
    flightId: string,
    { flight, profile, score }: FlightReview,
): UseQueryResult<GlobeContent> =>
    useContent(
        flightId,
        'kml',
        () =>
            scoredFlightKml(
                { name: 'Flight', profile, endName: endName(flight) },
                score,
            ),
        [profile],
    )

export const usePartyGlobe = (
    party: readonly Companion[],
): UseQueryResult<GlobeContent> =>
    useContent(
        party.map(({ flight }) => flight.id),
        'party',
        () => encodeParty(party),
        party.map(({ profile }) => profile),
    )
