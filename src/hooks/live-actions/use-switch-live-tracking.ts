import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSwitchLiveTracking = (): UseMutationResult<
    void,
    Error,
    boolean
> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: runtime.live.setOn,
        onSuccess: () => {
            const { state, isReplay, shareCode } =
                runtime.live.readings.session.get()
            const whose = isReplay ? 'Replay code' : 'Your code'
            confirm(
                state !== 'off'
                    ? `Live track on. ${whose}: ${shareCode}`
                    : 'Live track off',
            )
        },
    })
}
