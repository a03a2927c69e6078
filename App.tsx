import AppFrame from '@vario/navigation/AppFrame'
import AppearanceProvider from '@vario/context/AppearanceProvider'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Provider } from 'react-redux'
import { QueryClientProvider } from '@tanstack/react-query'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { appStore } from '@vario/store'
import { feedStore } from '@vario/store/feed'
import { loadIconFont } from '@vario/services/device/icon-font'
import { queryClient } from '@vario/store/query-client'
import { runtime } from '@vario/services/data/instance'
import React, { useEffect, useState } from 'react'

// The services start with the bundle, not with a component: they outlive every screen.
feedStore()
const started = Promise.allSettled([runtime.start(), loadIconFont()])

const VarioApp: React.FC = () => {
    const [ready, setReady] = useState(false)
    useEffect(() => void started.then(() => setReady(true)), [])
    useEffect(() => {
        if (ready) void runtime.warmUp()
    }, [ready])
    if (!ready) return null

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <Provider store={appStore}>
                    <QueryClientProvider client={queryClient}>
                        <AppearanceProvider>
                            <AppFrame />
                        </AppearanceProvider>
                    </QueryClientProvider>
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}

export default VarioApp
