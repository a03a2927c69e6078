import { runtime } from '@vario/services/data/instance'
import { useMutation } from '@tanstack/react-query'
import { useReading } from '@vario/hooks/use-reading'

/** Whether the vario is switched off, and the way to switch it. */
export const usePower = (): { off: boolean; setOn: (on: boolean) => void } => ({
    off: useReading(({ flight }) => flight.switchedOff),
    setOn: useMutation({
        mutationFn: (on: boolean) =>
            on ? runtime.source.switchOn() : runtime.source.switchOff(),
    }).mutate,
})

export const useIsLogging = (): boolean =>
    useReading(({ flight }) => flight.logging.flightId !== null)
