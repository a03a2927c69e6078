import type { ImportProgress } from '@vario/types/book'
import { backupFile } from '@vario/services/data/phone-backup/write'
import { runtime } from '@vario/services/data/instance'
import { shareFile } from '@vario/services/device/file-share'
import { useFileProgress } from './use-file-progress'
import { useMutation } from '@tanstack/react-query'

export const useExportBackup = (): {
    start: (withImports: boolean) => void
    progress: ImportProgress | null
} => {
    const [progress, setProgress] = useFileProgress()
    const { mutate } = useMutation({
        onMutate: () => setProgress({ done: 0, total: 1, name: '' }),
        mutationFn: (withImports: boolean) =>
            shareFile(
                backupFile(runtime, { withImports, onProgress: setProgress }),
            ),
        onSettled: () => setProgress(null),
    })
    return { start: mutate, progress }
}
