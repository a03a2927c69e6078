import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import {
    liveSession,
    setLiveTracking,
} from '@vario/services/data/live/tracking'

export const useSwitchLiveTracking = (): UseMutationResult<
    void,
    Error,
    boolean
> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: setLiveTracking,
        onSuccess: () => {
            const { active, isReplay, shareCode } = liveSession.get()
            const whose = isReplay ? 'Replay code' : 'Your code'
            confirm(
                active
                    ? `Live track on. ${whose}: ${shareCode}`
                    : 'Live track off',
            )
        },
    })
}
