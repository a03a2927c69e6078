import type { ImportProgress } from '@vario/types/book'
import { bookArchive } from '@vario/services/data/logbook/archive'
import { runtime } from '@vario/services/data/instance'
import { shareFile } from '@vario/services/device/file-share'
import { useFileProgress } from './use-file-progress'
import { useMutation } from '@tanstack/react-query'

export const useExportBook = (): {
    start: () => void
    progress: ImportProgress | null
} => {
    const [progress, setProgress] = useFileProgress()
    const { mutate } = useMutation({
        onMutate: () => setProgress({ done: 0, total: 1, name: '' }),
        mutationFn: () => shareFile(bookArchive(runtime.book, setProgress)),
        onSettled: () => setProgress(null),
    })
    return { start: () => mutate(), progress }
}
