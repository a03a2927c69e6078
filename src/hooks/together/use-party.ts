import type { Flight } from '@vario/types/book'
import { PILOT_COLORS } from '@vario/utils/pilot-colors'
import type { PartyMember } from '@vario/formats/globe/party'
import { dayText } from '@vario/utils/flight-text'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { partyNames } from '@vario/utils/party-names'
import { runtime } from '@vario/services/data/instance'
import { type UseQueryResult, useQueries } from '@tanstack/react-query'

export interface Companion extends PartyMember {
    flight: Flight
}

interface Party {
    /** Once all have been read. */
    party?: Companion[]
    error: Error | null
    retry: () => void
}

const loadMember = async (
    id: string,
): Promise<Pick<Companion, 'flight' | 'profile'>> => {
    const { flight, profile } = await loadFlight(runtime.book, id)
    if (profile.t.length < 2)
        throw new Error(`The flight of ${dayText(flight)} has no track.`)
    return { flight, profile }
}

const combine = (
    results: UseQueryResult<Pick<Companion, 'flight' | 'profile'>>[],
): Party => {
    const loaded = results.flatMap(({ data }) => data ?? [])
    const names = partyNames(loaded.map(({ flight }) => flight))
    const failed = results.filter(({ error }) => error)
    return {
        party:
            loaded.length === results.length
                ? loaded.map((member, i) => ({
                      ...member,
                      name: names[i],
                      color: PILOT_COLORS[i],
                  }))
                : undefined,
        error: failed[0]?.error ?? null,
        retry: () => failed.forEach(({ refetch }) => void refetch()),
    }
}

/** The tracks of flights that are shown together. They take megabytes, so each is let go with the last screen that wants it. */
export const useParty = (ids: readonly string[]): Party =>
    useQueries({
        queries: ids.map(id => ({
            queryKey: ['party-member', id],
            queryFn: () => loadMember(id),
            structuralSharing: false,
            staleTime: Infinity,
            gcTime: 0,
        })),
        combine,
    })
