import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import {
    countLog,
    joinLogs,
    setApart,
} from '@vario/services/data/logbook/marks'

const CONFIRMATIONS = {
    count: 'This log counts now',
    part: 'Now a flight of its own',
    join: 'Joined',
}

interface Arrangement {
    /** Of one log. */
    id: string
    how: keyof typeof CONFIRMATIONS
    /** A log to join it with, beside those that it was parted from. */
    otherId?: string
}

/** Changes how the logs of one flight stand to each other. */
export const useArrangeFiles = (): UseMutationResult<
    void,
    Error,
    Arrangement
> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: ({ id, how, otherId }: Arrangement) =>
            how === 'count'
                ? countLog(runtime.book, id)
                : otherId
                  ? joinLogs(runtime.book, id, otherId)
                  : setApart(runtime.book, id, how === 'part'),
        onSuccess: (_, { how }) => confirm(CONFIRMATIONS[how]),
    })
}
