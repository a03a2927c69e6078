import { appStore } from '.'
import { messageOf } from '@vario/utils/errors'
import { snackbarShown } from './slices/snackbar'
import { MutationCache, QueryClient } from '@tanstack/react-query'

export const queryClient = new QueryClient({
    // Nearly everything is read from the phone itself, so being offline must not pause it.
    defaultOptions: {
        queries: {
            networkMode: 'always',
            retry: false,
            refetchOnWindowFocus: false,
        },
        mutations: { networkMode: 'always' },
    },
    // No action fails in silence. One whose screen shows the error sets `meta: { showsError: true }`.
    mutationCache: new MutationCache({
        onError: (error, _variables, _result, mutation) => {
            if (!mutation.meta?.showsError)
                appStore.dispatch(snackbarShown(messageOf(error)))
        },
    }),
})
