import { measureFlight } from '@vario/engine/analysis/statistics'
import { runJob } from '@vario/services/core/jobs'
import { runtime } from '@vario/services/data/instance'
import { useEffect } from 'react'
import type { FlightStatistics, Glide, Thermal } from '@vario/types/analysis'
import {
    type LoadedFlight,
    loadFlight,
} from '@vario/services/data/logbook/detail'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import { findGlides, findThermals } from '@vario/engine/analysis/phases'

export interface FlightReview extends LoadedFlight {
    statistics: FlightStatistics
    thermals: Thermal[]
    glides: Glide[]
    /** False while the track or the score may still change. */
    isFinal: boolean
    /** The book's revision when it was read. */
    revision: number
}

const review = async (
    id: string,
    signal: AbortSignal,
): Promise<FlightReview> => {
    const revision = runtime.book.revision.get()
    const loaded = await loadFlight(runtime.book, id)
    const { flight, profile, score } = loaded
    const thermals = await runJob(findThermals(profile), signal)
    return {
        ...loaded,
        thermals,
        glides: await runJob(findGlides(profile, thermals), signal),
        statistics: await runJob(measureFlight(profile), signal),
        isFinal:
            flight.state !== 'recording' && !flight.isRide && !!score?.exact,
        revision,
    }
}

/** A flight's track, score and analysis. A long flight takes megabytes, so it is let go with its screen. */
export const useFlightReview = (id: string): UseQueryResult<FlightReview> => {
    const query = useQuery({
        queryKey: ['flight-review', id],
        queryFn: ({ signal }) => review(id, signal),
        structuralSharing: false,
        gcTime: 0,
    })
    const { data, refetch } = query
    useEffect(() => {
        if (!data || data.isFinal) return
        const reload = (): void => void refetch({ cancelRefetch: false })
        if (data.revision !== runtime.book.revision.get()) reload()
        return runtime.book.revision.watch(reload)
    }, [data, refetch])
    return query
}
