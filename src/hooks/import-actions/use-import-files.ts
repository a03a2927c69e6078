import type { ImportedFile } from '@vario/types/aero'
import { pickFiles } from '@vario/services/device/file-picker'
import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** Asks for files of any kind, or for the one that replaces this, and imports them. */
export const useImportFiles = (): UseMutationResult<
    void,
    Error,
    ImportedFile | void
> => {
    const tell = useSnackbar()
    return useMutation({
        mutationFn: async replacing => {
            const files = await pickFiles({ multiple: !replacing })
            if (files.length === 0) return
            await runtime.importer.take(files, replacing || undefined)
            // The causes stand at the top of a screen that may be scrolled, or left.
            if (
                runtime.importer.outcomes
                    .get()
                    .some(({ kind }) => kind === 'refusal')
            )
                tell('A file was refused. Data import says why.')
        },
    })
}
