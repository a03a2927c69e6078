import type { Watchable } from '@vario/services/core/observable'
import { useSyncExternalStore } from 'react'

/** Follows a value at once, and not through the store: for what changes seldom, or must answer a tap. */
export const useWatched = <Value>({ watch, get }: Watchable<Value>): Value =>
    useSyncExternalStore(watch, get)
