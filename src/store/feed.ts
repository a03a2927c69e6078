import { AppState } from 'react-native'
import { appStore } from '.'
import { readingChanges } from '@vario/services/data/cockpit/readings'
import { readingsArrived } from './slices/readings'

/** Digits that change faster than this cannot be read; the needle and the tone carry the rest. */
const INTERVAL_MS = 250

/**
 * Passes the services' readings to the store, together and four times a second
 * at most. In the background it passes none: Android queues views that it does
 * not draw, which would grow for the whole flight.
 */
export const feedStore = (): void => {
    let pending: Record<string, unknown> | null = null
    let waiting = false
    let flushedAt = -Infinity

    const flush = (): void => {
        waiting = false
        if (!pending || AppState.currentState === 'background') return
        const arrived = pending
        pending = null
        flushedAt = performance.now()
        appStore.dispatch(readingsArrived(arrived))
    }

    readingChanges.on('change', (key, value) => {
        pending ??= {}
        pending[key] = value
        if (waiting || AppState.currentState === 'background') return
        waiting = true
        setTimeout(
            flush,
            Math.max(0, flushedAt + INTERVAL_MS - performance.now()),
        )
    })
    AppState.addEventListener('change', flush)
}
