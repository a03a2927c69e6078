import { EventEmitter } from 'eventemitter3'

/** A value that a service keeps up to date for the screens. Values are plain, immutable data. */
export interface Reading<Value> {
    readonly key: string
    get(): Value
    /** Cheap at any rate: the store takes the newest values a few times a second, and none in the background. */
    set(value: Value): void
    /** For other services. Returns the way to stop listening. */
    watch(listener: (value: Value) => void): () => void
}

/** Tells the store of each change. */
export const readingChanges = new EventEmitter<{
    change: (key: string, value: unknown) => void
}>()

export const defineReading = <Value>(
    key: string,
    initial: Value,
): Reading<Value> => {
    let current = initial
    const listeners = new Set<(value: Value) => void>()
    return {
        key,
        get: () => current,
        set: value => {
            if (Object.is(value, current)) return
            current = value
            readingChanges.emit('change', key, value)
            listeners.forEach(listener => listener(value))
        },
        watch: listener => {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
    }
}
