import type { Job } from '@vario/engine/job'
import {
    type FrameCallbackType,
    unstable_NormalPriority,
    unstable_now,
    unstable_scheduleCallback,
} from 'scheduler'

/** Even if its last step meets a garbage collection, a slice stays under the 10 ms that a sample may wait. */
export const SLICE_MS = 2

/** What an aborted job rejects with. */
export class JobAborted extends Error {}

/**
 * Runs a job in slices, letting samples and touches through between them. It
 * uses React's scheduler, since JS timers stop with the screen off on Android.
 */
export const runJob = <Result>(
    job: Job<Result>,
    signal?: AbortSignal,
): Promise<Result> =>
    new Promise((resolve, reject) => {
        const slice: FrameCallbackType = () => {
            if (signal?.aborted) return reject(new JobAborted())
            const deadline = unstable_now() + SLICE_MS
            try {
                do {
                    const step = job.next()
                    if (step.done) return resolve(step.value)
                } while (unstable_now() < deadline)
            } catch (error) {
                return reject(error)
            }
            // A new task, not a continuation, so that jobs take turns.
            unstable_scheduleCallback(unstable_NormalPriority, slice)
        }
        unstable_scheduleCallback(unstable_NormalPriority, slice)
    })
