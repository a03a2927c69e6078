import { composeFeedback } from '@vario/services/device/feedback'
import { useMutation } from '@tanstack/react-query'

export const useSendFeedback = (): (() => void) =>
    useMutation({ mutationFn: composeFeedback }).mutate
