import { snackbarShown } from '@vario/store/slices/snackbar'
import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

/** Gives the way to confirm an action in a few words. */
export const useSnackbar = (): ((text: string) => void) => {
    const dispatch = useDispatch()
    return useCallback(text => void dispatch(snackbarShown(text)), [dispatch])
}
