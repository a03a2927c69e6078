import { AppState } from 'react-native'

/** True also for a moment at an ordinary start, when the bundle is quicker than the window. */
export const isUnseen = (): boolean => AppState.currentState === 'background'

/** Resolves when the pilot next opens the app. */
export const nextOpening = (): Promise<void> =>
    new Promise(resolve => {
        const subscription = AppState.addEventListener('change', state => {
            if (state !== 'active') return
            subscription.remove()
            resolve()
        })
    })
