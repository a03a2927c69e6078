import type { Job } from '@vario/engine/job'
import { reportError } from '@vario/services/core/faults'
import { JobAborted, runJob } from '@vario/services/core/jobs'
import { useEffect, useState } from 'react'

/** Runs a job whenever `start` changes, so memoise it. The last result stays until the next is ready. */
export const useJobResult = <Result>(
    start: () => Job<Result>,
): Result | undefined => {
    const [result, setResult] = useState<Result>()
    useEffect(() => {
        const running = new AbortController()
        runJob(start(), running.signal).then(
            value => setResult(() => value),
            (error: unknown) => {
                if (!(error instanceof JobAborted)) reportError(error)
            },
        )
        return () => running.abort()
    }, [start])
    return result
}
