import type { Flight } from '@vario/types/book'
import { PILOT_COLORS } from '@vario/utils/pilot-colors'
import type { PartyMember } from '@vario/formats/globe/party'
import { loadFlight } from '@vario/services/data/logbook/detail'
import { partyNames } from '@vario/utils/party-names'
import { runtime } from '@vario/services/data/instance'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

export interface Companion extends PartyMember {
    flight: Flight
}

const loadParty = async (ids: readonly string[]): Promise<Companion[]> => {
    const loaded = await Promise.all(
        ids.map(id => loadFlight(runtime.book, id)),
    )
    const names = partyNames(loaded.map(({ flight }) => flight))
    return loaded.map(({ flight, profile }, i) => {
        if (profile.t.length < 2) throw new Error(`${names[i]} has no track.`)
        return { flight, profile, name: names[i], color: PILOT_COLORS[i] }
    })
}

/** The tracks of flights that are shown together. They take megabytes, so they are let go with their screen. */
export const useParty = (ids: readonly string[]): UseQueryResult<Companion[]> =>
    useQuery({
        queryKey: ['party', ids],
        queryFn: () => loadParty(ids),
        structuralSharing: false,
        staleTime: Infinity,
        gcTime: 0,
    })
