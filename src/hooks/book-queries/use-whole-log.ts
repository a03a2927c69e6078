import type { FlightProfile } from '@vario/types/analysis'
import { loadWholeLog } from '@vario/services/data/logbook/detail'
import { runtime } from '@vario/services/data/instance'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

/** All of a flight's file, on the ground too. */
export const useWholeLog = (id: string): UseQueryResult<FlightProfile> =>
    useQuery({
        queryKey: ['whole-log', id],
        queryFn: () => loadWholeLog(runtime.book, id),
        structuralSharing: false,
        gcTime: 0,
    })
