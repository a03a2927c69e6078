import { composeFeedback } from '@vario/services/data/settings/feedback'
import { useMutation } from '@tanstack/react-query'

export const useSendFeedback = (): (() => void) =>
    useMutation({ mutationFn: composeFeedback }).mutate
