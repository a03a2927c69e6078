import { AppState } from 'react-native'
import type { Watchable } from '@vario/services/core/observable'
import { appStore } from '.'
import { FEATURES, type Feature, readingsArrived } from './slices/readings'

/** Digits that change faster than this cannot be read; the needle and the tone carry the rest. */
const INTERVAL_MS = 250
/** A smaller change of the climb waits for the next second's state, which keeps the last digit calm. */
const CLIMB_NEWS_MS = 0.25
/** Between lift and sink, one digit is news. */
const SIGN_NEWS_MS = 0.1

/**
 * Passes the services' readings to the store, together and four times a second
 * at most. In the background it passes none: Android queues views that it does
 * not draw, which would grow for the whole flight.
 */
export const feedStore = (): void => {
    const changed = new Set<Feature>()
    let waiting = false
    let flushedAt = -Infinity

    const flush = (): void => {
        waiting = false
        if (changed.size === 0 || AppState.currentState === 'background') return
        const features = [...changed]
        changed.clear()
        flushedAt = performance.now()
        appStore.dispatch(readingsArrived(features))
    }

    const noteChange = (feature: Feature): void => {
        changed.add(feature)
        if (waiting || AppState.currentState === 'background') return
        waiting = true
        setTimeout(
            flush,
            Math.max(0, flushedAt + INTERVAL_MS - performance.now()),
        )
    }

    const noteClimb = (): void => {
        const shown = appStore.getState().flight.climbMs
        const now = FEATURES.flight.climbMs.get()
        if (
            now === null ||
            shown === null ||
            Math.abs(now - shown) >=
                (now * shown < 0 ? SIGN_NEWS_MS : CLIMB_NEWS_MS)
        )
            noteChange('flight')
    }

    for (const feature of Object.keys(FEATURES) as Feature[])
        for (const source of Object.values<Watchable<unknown>>({
            ...FEATURES[feature],
        }))
            source.watch(
                source === FEATURES.flight.climbMs
                    ? noteClimb
                    : () => noteChange(feature),
            )
    AppState.addEventListener('change', flush)
}
