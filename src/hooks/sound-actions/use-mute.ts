import { muted } from '@vario/services/data/sound/silence'
import { useSyncExternalStore } from 'react'

/** Not through the store, which lags a little: the button must answer at once. */
export const useMute = (): [
    isMuted: boolean,
    setMuted: (isMuted: boolean) => void,
] => [useSyncExternalStore(muted.watch, muted.get), muted.set]
