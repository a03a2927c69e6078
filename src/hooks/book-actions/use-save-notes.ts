import { saveNotes } from '@vario/services/data/logbook/book'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

export const useSaveNotes = (
    id: string,
): UseMutationResult<void, Error, string> => {
    const confirm = useSnackbar()
    return useMutation({
        mutationFn: (notes: string) => saveNotes(id, notes),
        onSuccess: () => confirm('Notes saved'),
        meta: { showsError: true },
    })
}
