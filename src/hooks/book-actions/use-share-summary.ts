import type { Flight } from '@vario/types/book'
import { summaryText } from '@vario/utils/flight-text'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { useUnits } from '@vario/hooks/reads/preferences'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import {
    canShareText,
    copyText,
    shareText,
} from '@vario/services/device/text-share'

export const useShareSummary = (): UseMutationResult<void, Error, Flight> => {
    const units = useUnits()
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: async (flight: Flight) => {
            const summary = summaryText(flight, units)
            if (canShareText) return shareText(summary)
            await copyText(summary)
            confirm('Summary copied')
        },
        meta: { showsError: true },
    })
}
