import { reportError } from './faults'

export interface Watchable<Value> {
    get(): Value
    /** Calls `listener` after each change. Returns the way to stop listening. */
    watch(listener: (value: Value) => void): () => void
}

/** A value that others follow. Values are immutable, and setting one is cheap at any rate. */
export interface Observable<Value> extends Watchable<Value> {
    set(value: Value): void
}

/** A listener that throws is reported, and reaches neither the setter nor the other listeners. */
export const observable = <Value>(initial: Value): Observable<Value> => {
    let current = initial
    const listeners = new Set<(value: Value) => void>()
    const tell = (listener: (value: Value) => void): void => {
        try {
            listener(current)
        } catch (error) {
            reportError(error, 'A listener')
        }
    }
    return {
        get: () => current,
        set: value => {
            if (Object.is(value, current)) return
            current = value
            listeners.forEach(tell)
        },
        watch: listener => {
            listeners.add(listener)
            return () => void listeners.delete(listener)
        },
    }
}
