export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>

/** Gives a queue: each piece of work begins when the one before has ended, well or badly. */
export const takeTurns = (): InTurn => {
    let last: Promise<unknown> = Promise.resolve()
    return work => {
        const turn = last.then(work, work)
        last = turn
        return turn
    }
}

/** Loads at the first call, and keeps the result. After a failure, the next call tries again. */
export const loadOnce = <Result>(
    load: () => Promise<Result>,
): (() => Promise<Result>) => {
    let loading: Promise<Result> | null = null
    return () =>
        (loading ??= load().catch((error: unknown) => {
            loading = null
            throw error
        }))
}
