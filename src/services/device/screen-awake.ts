import { reportError } from '@vario/services/core/faults'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

/** Keeps the screen from sleeping, until the returned function is called. */
export const holdScreenAwake = (tag: string): (() => void) => {
    // A browser may refuse; the screen then sleeps as usual, and the vario runs on.
    const held = activateKeepAwakeAsync(tag)
    held.catch(reportError)
    return () =>
        void held.then(() => deactivateKeepAwake(tag)).catch(reportError)
}
