import React from 'react'
import { Snackbar } from 'react-native-paper'
import type { StoreState } from '@vario/store'
import { StyleSheet } from 'react-native'
import { snackbarHidden } from '@vario/store/slices/snackbar'
import { READABLE_WIDTH, touch } from '@vario/theme'
import { useDispatch, useSelector } from 'react-redux'

/** Long enough to read: a base, and so much for each character. */
const BASE_MS = 2500
const MS_PER_CHARACTER = 60

const styles = StyleSheet.create({
    // Clear of the tabs and of a row of buttons above them.
    wrapper: {
        bottom: 2 * touch.flight + 8,
        maxWidth: READABLE_WIDTH,
        alignSelf: 'center',
    },
})

/** The outcome of the pilot's last action. */
const SnackbarHost: React.FC = () => {
    const text = useSelector((state: StoreState) => state.snackbar.text)
    const dispatch = useDispatch()
    const hide = (): void => void dispatch(snackbarHidden())
    if (text === null) return null
    return (
        <Snackbar
            key={text}
            visible
            duration={BASE_MS + MS_PER_CHARACTER * text.length}
            wrapperStyle={styles.wrapper}
            onDismiss={hide}
            onIconPress={hide}>
            {text}
        </Snackbar>
    )
}

export default SnackbarHost
