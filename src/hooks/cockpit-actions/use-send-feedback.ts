import { composeFeedback } from '@vario/services/device/feedback'
import { runtime } from '@vario/services/data/instance'
import { useMutation } from '@tanstack/react-query'
import { useWatched } from '@vario/hooks/use-watched'

export const useSendFeedback = (): {
    faultCount: number
    send: (withFaults: boolean) => void
} => {
    const faults = useWatched(runtime.faultLog.faults)
    const { mutate } = useMutation({
        mutationFn: (withFaults: boolean) =>
            composeFeedback(withFaults ? faults : []),
    })
    return { faultCount: faults.length, send: mutate }
}
