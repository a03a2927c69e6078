import { loggingStatus } from '@vario/services/data/logbook/status'
import { useMutation } from '@tanstack/react-query'
import { useReading } from '@vario/hooks/use-reading'
import {
    switchOff,
    switchOn,
    switchedOff,
} from '@vario/services/data/cockpit/source'

/** Whether the vario is switched off, and the way to switch it. */
export const usePower = (): { off: boolean; setOn: (on: boolean) => void } => ({
    off: useReading(switchedOff),
    setOn: useMutation({
        mutationFn: (on: boolean) => (on ? switchOn() : switchOff()),
    }).mutate,
})

export const useIsLogging = (): boolean =>
    useReading(loggingStatus, ({ flightId }) => flightId !== null)
