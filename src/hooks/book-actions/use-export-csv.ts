import type { Flight } from '@vario/types/book'
import { bookCsv } from '@vario/formats/book-csv'
import dayjs from 'dayjs'
import { encodeTextInSteps } from '@vario/formats/text'
import { runJob } from '@vario/services/core/jobs'
import { shareFile } from '@vario/services/device/file-share'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useExportCsv = (): UseMutationResult<
    void,
    Error,
    readonly Flight[]
> =>
    useMutation({
        mutationFn: async (flights: readonly Flight[]) =>
            shareFile({
                name: `flight-book-${dayjs().format('YYYY-MM-DD')}.csv`,
                mimeType: 'text/csv',
                bytes: await runJob(
                    encodeTextInSteps(await runJob(bookCsv(flights))),
                ),
            }),
    })
