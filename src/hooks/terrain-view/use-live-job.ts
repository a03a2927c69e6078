import type { Job } from '@vario/engine/job'
import { runJob } from '@vario/services/core/jobs'
import { useLiveResult } from './use-live-result'

/**
 * Runs a job again and again while its screen is in view, and anew when `start` changes, so memoise it. A result with
 * the same contents as the last draws nothing.
 */
export const useLiveJob = <Result>(
    start: (() => Job<Result>) | null,
    everyMs: number,
    keepOld = false,
): Result | null =>
    useLiveResult<Result>(
        start &&
            (async (signal, last) => {
                const result = await runJob(start(), signal)
                return last !== null &&
                    JSON.stringify(last) === JSON.stringify(result)
                    ? last
                    : result
            }),
        { subject: start, everyMs, keepOld },
    )
