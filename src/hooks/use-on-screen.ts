import { AppState } from 'react-native'
import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'

const watchAppState = (onChange: () => void): (() => void) => {
    const subscription = AppState.addEventListener('change', onChange)
    return () => subscription.remove()
}

/** Whether the pilot can see this screen: it is focused, and the app is not in the background. */
export const useOnScreen = (): boolean => {
    const foreground = useSyncExternalStore(
        watchAppState,
        () => AppState.currentState !== 'background',
    )
    return useIsFocused() && foreground
}
