import type { Job } from '@vario/engine/job'
import { reportError } from '@vario/services/core/faults'
import { JobAborted, runJob } from '@vario/services/core/jobs'
import { useCallback, useEffect, useState } from 'react'

/** Runs `start` whenever it changes, so memoise it. The last result stays until the next is ready. */
export const useAsyncResult = <Result>(
    start: (signal: AbortSignal) => Promise<Result>,
): Result | undefined => {
    const [result, setResult] = useState<Result>()
    useEffect(() => {
        const running = new AbortController()
        start(running.signal).then(
            value => setResult(() => value),
            (error: unknown) => {
                if (!(error instanceof JobAborted)) reportError(error)
            },
        )
        return () => running.abort()
    }, [start])
    return result
}

/** The same for a job. */
export const useJobResult = <Result>(
    start: () => Job<Result>,
): Result | undefined =>
    useAsyncResult(useCallback(signal => runJob(start(), signal), [start]))
