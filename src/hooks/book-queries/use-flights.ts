import type { Flight } from '@vario/types/book'
import { glanceAtFlights } from '@vario/services/data/logbook/flights'
import { runtime } from '@vario/services/data/instance'
import { useEffect } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'

/** An import changes the book many times a second. Redrawing the list for each would take longer than the import. */
const REST_MS = 400

const readBook = async (): Promise<{
    revision: number
    flights: Flight[]
}> => ({
    revision: runtime.book.revision.get(),
    flights: await glanceAtFlights(runtime.book),
})

/** The whole book, newest first, kept up to date. */
export const useFlights = (): Pick<
    UseQueryResult,
    'error' | 'isFetching' | 'refetch'
> & { flights?: Flight[] } => {
    const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
        queryKey: ['flights'],
        queryFn: readBook,
        structuralSharing: false,
    })
    useEffect(() => {
        if (!data) return
        let timer: ReturnType<typeof setTimeout> | undefined
        const refresh = (): void => {
            timer ??= setTimeout(
                () => void refetch(),
                Math.min(REST_MS, dataUpdatedAt + REST_MS - Date.now()),
            )
        }
        if (data.revision !== runtime.book.revision.get()) refresh()
        const stop = runtime.book.revision.watch(refresh)
        return () => {
            stop()
            clearTimeout(timer)
        }
    }, [data, dataUpdatedAt, refetch])
    return { flights: data?.flights, error, isFetching, refetch }
}

export const useIsBeingLogged = (id: string): boolean =>
    useReading(({ flight }) => flight.logging.flightId === id)

/** Since the take-off, or before it since the log began. */
export const useLoggedMinutes = (): number | null =>
    useReading(
        ({ flight: { state, logging } }) =>
            state.t &&
            logging.since &&
            Math.round((state.t - logging.since) / 60_000),
    )
