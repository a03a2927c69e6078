import { pickFiles } from '@vario/services/device/file-picker'
import { runtime } from '@vario/services/data/instance'
import { useSnackbar } from '@vario/hooks/use-snackbar'
import { useState } from 'react'
import {
    type TileProgress,
    type TileReport,
    importTiles,
} from '@vario/services/data/terrain/tiles'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'

/** Asks for files and imports them. The result is null when the pilot cancels. */
export const useImportTiles = (): UseMutationResult<
    TileReport | null,
    Error,
    void
> & { progress: TileProgress | null } => {
    const [progress, setProgress] = useState<TileProgress | null>(null)
    const notify = useSnackbar()
    const mutation = useMutation({
        mutationFn: async () => {
            const files = await pickFiles({ multiple: true })
            return files.length > 0
                ? importTiles(runtime.elevation, files, setProgress)
                : null
        },
        onSuccess: report => {
            // The causes are listed at the top of the screen, which may be scrolled away.
            if (report?.refusals.length)
                notify(
                    `${report.imported.length} imported, ${report.refusals.length} refused: see Last import`,
                )
        },
        onSettled: () => setProgress(null),
    })
    return { ...mutation, progress }
}
