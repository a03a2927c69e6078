import { configureStore } from '@reduxjs/toolkit'
import { featureReducers } from './slices/readings'
import snackbar from './slices/snackbar'

export const appStore = configureStore({
    reducer: { ...featureReducers, snackbar },
    // The development checks walk every reading on each update, which would hold up samples.
    middleware: defaults =>
        defaults({ immutableCheck: false, serializableCheck: false }),
})

export type StoreState = ReturnType<typeof appStore.getState>
