import { reportError } from '@vario/services/core/faults'
import { useOnScreen } from '@vario/hooks/use-on-screen'
import { useEffect, useRef, useState } from 'react'

interface LiveOptions {
    /** What the work is about. When it changes, the work starts anew, and the old result is withdrawn. */
    subject: unknown
    /** The pause before the work is done again; without it, once is enough. */
    everyMs?: number
    /** For pictures, which would blink: the old result stays until the new one is ready. */
    keepOld?: boolean
}

/**
 * Keeps a result fresh while its screen is in view, and does no work while it
 * is not. `work` may change with every render: each round takes the newest.
 */
export const useLiveResult = <Result>(
    work:
        ((signal: AbortSignal, last: Result | null) => Promise<Result>) | null,
    { subject, everyMs, keepOld = false }: LiveOptions,
): Result | null => {
    const newest = useRef(work)
    useEffect(() => void (newest.current = work))
    const [done, setDone] = useState<{
        subject: unknown
        result: Result
    } | null>(null)
    const isRunning = useOnScreen() && work !== null

    useEffect(() => {
        if (!isRunning) return
        const stop = new AbortController()
        let timer: ReturnType<typeof setTimeout> | undefined
        let last: Result | null = null
        const round = async (): Promise<void> => {
            try {
                const result = await newest.current?.(stop.signal, last)
                if (stop.signal.aborted) return
                if (result !== undefined && result !== last)
                    setDone({ subject, result })
                last = result ?? null
            } catch (error) {
                if (stop.signal.aborted) return
                setDone((last = null))
                reportError(error, 'The terrain view')
            }
            if (everyMs) timer = setTimeout(round, everyMs)
        }
        void round()
        return () => {
            stop.abort()
            clearTimeout(timer)
            if (!keepOld) setDone(null)
        }
    }, [isRunning, subject, everyMs, keepOld])

    return work && done && (keepOld || done.subject === subject)
        ? done.result
        : null
}
