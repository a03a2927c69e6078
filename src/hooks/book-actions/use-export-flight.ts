import { flightFile } from '@vario/services/data/logbook/exports'
import { runtime } from '@vario/services/data/instance'
import { shareFile } from '@vario/services/device/file-share'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useExportFlight = (
    id: string,
): UseMutationResult<void, Error, 'igc' | 'kml'> =>
    useMutation({
        mutationFn: async (format: 'igc' | 'kml') =>
            shareFile(await flightFile(runtime.book, id, format)),
        meta: { showsError: true },
    })
