import type { QnhInput } from '@vario/services/data/altimeter/qnh'
import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSetQnh = (): UseMutationResult<number, Error, QnhInput> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: input => runtime.altimeter.setQnh(input),
        onSuccess: qnhHpa => confirm(`QNH set to ${qnhHpa.toFixed(1)} hPa`),
    })
}
