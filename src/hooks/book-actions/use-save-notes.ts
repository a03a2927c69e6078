import { runtime } from '@vario/services/data/instance'
import { saveNotes } from '@vario/services/data/logbook/marks'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSaveNotes = (
    id: string,
): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (notes: string) => saveNotes(runtime.book, id, notes),
        onSuccess: () => confirm('Notes saved'),
        meta: { showsError: true },
    })
}
