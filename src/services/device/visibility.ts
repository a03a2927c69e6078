import { AppState } from 'react-native'
import type { Visibility } from '@vario/types/runtime'

export const visibility: Visibility = {
    isUnseen: () => AppState.currentState === 'background',
    watch: listener => void AppState.addEventListener('change', listener),
    nextOpening: () =>
        new Promise(resolve => {
            const subscription = AppState.addEventListener('change', state => {
                if (state !== 'active') return
                subscription.remove()
                resolve()
            })
        }),
}
