import { loggingStatus } from '@vario/services/data/logbook/status'
import { useReading } from '@vario/hooks/use-reading'

export const useIsBeingLogged = (id: string): boolean =>
    useReading(loggingStatus, status => status.flightId === id)
