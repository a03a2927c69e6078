import { pickFiles } from '@vario/services/device/file-picker'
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
    const mutation = useMutation({
        mutationFn: async () => {
            const files = await pickFiles({ multiple: true })
            return files.length > 0 ? importTiles(files, setProgress) : null
        },
        onSettled: () => setProgress(null),
    })
    return { ...mutation, progress }
}
