import { importFlights } from '@vario/services/data/logbook/import'
import { runtime } from '@vario/services/data/instance'
import { useFileProgress } from './use-file-progress'
import { useMutation } from '@tanstack/react-query'
import { usePickOfKind } from '@vario/hooks/import-actions/use-pick-of-kind'
import { useRef } from 'react'
import type { ImportProgress, ImportReport } from '@vario/types/book'

export interface FlightImport {
    /** Asks for IGC files or a book's zip, and imports them. */
    start: () => void
    /** Keeps what has been imported so far. */
    stop: () => void
    progress: ImportProgress | null
    report: ImportReport | null
    dismissReport: () => void
}

export const useImportFlights = (): FlightImport => {
    const [progress, setProgress] = useFileProgress()
    const pick = usePickOfKind('flight', { multiple: true })
    const running = useRef<AbortController | null>(null)
    const { mutate, data, reset } = useMutation({
        mutationFn: async () => {
            const files = await pick()
            if (files.length === 0) return null
            running.current = new AbortController()
            setProgress({ done: 0, total: files.length, name: files[0].name })
            return importFlights(
                runtime.book,
                files,
                setProgress,
                running.current.signal,
            )
        },
        onSettled: () => setProgress(null),
    })
    return {
        start: () => mutate(),
        stop: () => running.current?.abort(),
        progress,
        report: data ?? null,
        dismissReport: reset,
    }
}
