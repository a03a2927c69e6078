import { loggingStatus } from '@vario/services/data/logbook/status'
import { useReading } from '@vario/hooks/use-reading'
import {
    flightState,
    locationAllowed,
    replayStatus,
} from '@vario/services/data/cockpit/status'

export interface LoggingView {
    state: 'off' | 'waitingForFix' | 'logging' | 'notAllowed'
    /** Whole minutes since take-off, or before it since the log began. */
    minutes: number | null
}

export const useLogging = (): LoggingView => {
    const { flightId, since, waitingForFix } = useReading(loggingStatus)
    const isReplay = useReading(replayStatus, replay => replay !== null)
    const isAllowed = useReading(locationAllowed) || isReplay
    const minutes = useReading(flightState, ({ t }) =>
        t === null || since === null
            ? null
            : Math.max(0, Math.floor((t - since) / 60_000)),
    )
    if (flightId !== null) return { state: 'logging', minutes }
    if (!isAllowed) return { state: 'notAllowed', minutes }
    return { state: waitingForFix ? 'waitingForFix' : 'off', minutes }
}
