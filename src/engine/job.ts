/**
 * Work that can pause. A job yields after about a millisecond of work on the
 * phone's engine, so that sensor samples get through between its steps.
 */
export type Job<Result> = Generator<void, Result, void>

/** Runs a job to its end at once, where no samples are waiting. */
export const finishJob = <Result>(job: Job<Result>): Result => {
    for (;;) {
        const step = job.next()
        if (step.done) return step.value
    }
}
