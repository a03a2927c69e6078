import { useReading } from '@vario/hooks/use-reading'

export interface LoggingView {
    state: 'off' | 'waitingForFix' | 'logging' | 'notAllowed'
    /** Whole minutes since take-off, or before it since the log began. */
    minutes: number | null
}

export const useLogging = (): LoggingView => {
    const { flightId, since, waitingForFix } = useReading(
        ({ flight }) => flight.logging,
    )
    const isReplay = useReading(({ flight }) => flight.replay !== null)
    const isAllowed =
        useReading(({ flight }) => flight.locationAllowed) || isReplay
    const minutes = useReading(
        ({
            flight: {
                state: { t },
            },
        }) =>
            t === null || since === null
                ? null
                : Math.max(0, Math.floor((t - since) / 60_000)),
    )
    if (flightId !== null) return { state: 'logging', minutes }
    if (!isAllowed) return { state: 'notAllowed', minutes }
    return { state: waitingForFix ? 'waitingForFix' : 'off', minutes }
}
