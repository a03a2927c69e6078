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

/** Runs a job: in slices in the app, at once on the command line. */
export type JobRunner = <Result>(job: Job<Result>) => Promise<Result>

export const atOnce: JobRunner = async job => finishJob(job)

/** Run between the promises of a library, it lets waiting samples through. */
export function* pause(): Job<void> {
    yield
}
