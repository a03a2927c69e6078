import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type QnhInput, setQnh } from '@vario/services/data/altimeter/setting'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSetQnh = (): UseMutationResult<number, Error, QnhInput> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: input => setQnh(runtime, input),
        onSuccess: qnhHpa => confirm(`QNH set to ${qnhHpa.toFixed(1)} hPa`),
    })
}
