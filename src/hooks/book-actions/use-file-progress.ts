import type { ImportProgress } from '@vario/types/book'
import { useRef, useState } from 'react'

/** Small files pass faster than a count can be read, or is worth drawing. */
const INTERVAL_MS = 150

/** The progress through many files; null while there is no such work. */
export const useFileProgress = (): [
    ImportProgress | null,
    (progress: ImportProgress | null) => void,
] => {
    const [shown, show] = useState<ImportProgress | null>(null)
    const shownAt = useRef(0)
    const report = (progress: ImportProgress | null): void => {
        const now = performance.now()
        if (progress?.done && now - shownAt.current < INTERVAL_MS) return
        shownAt.current = now
        show(progress)
    }
    return [shown, report]
}
