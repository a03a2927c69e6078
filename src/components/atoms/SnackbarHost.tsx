import React from 'react'
import { Snackbar } from 'react-native-paper'
import type { StoreState } from '@vario/store'
import { StyleSheet } from 'react-native'
import { snackbarHidden } from '@vario/store/slices/snackbar'
import { useIsFocused } from '@react-navigation/native'
import { READABLE_WIDTH, corner } from '@vario/theme'
import { useDispatch, useSelector } from 'react-redux'

interface SnackbarHostProps {
    /** The edge of its parent that it lies on. */
    place?: 'top' | 'bottom'
}

const styles = StyleSheet.create({
    wrapper: {
        maxWidth: READABLE_WIDTH,
        alignSelf: 'center',
        paddingBottom: 0,
        paddingHorizontal: 0,
    },
    bottom: { bottom: 0 },
    top: { top: 0, bottom: 'auto' },
    bar: { borderRadius: corner.m },
    topBar: { margin: 0, marginTop: 2 },
})

/** The outcome of the pilot's last action. Each screen has one, placed clear of its instruments and its footer. */
const SnackbarHost: React.FC<SnackbarHostProps> = ({ place = 'bottom' }) => {
    const focused = useIsFocused()
    const message = useSelector((state: StoreState) => state.snackbar)
    const dispatch = useDispatch()
    const hide = (): void => void dispatch(snackbarHidden())
    const leftMs = message ? message.endsT - Date.now() : 0
    if (!message || leftMs <= 0 || !focused) return null
    return (
        <Snackbar
            key={message.endsT}
            visible
            duration={leftMs}
            wrapperStyle={[styles.wrapper, styles[place]]}
            style={[styles.bar, place === 'top' && styles.topBar]}
            maxFontSizeMultiplier={place === 'top' ? 1.1 : undefined}
            iconAccessibilityLabel="Dismiss the message"
            onDismiss={hide}
            icon="close"
            onIconPress={hide}>
            {message.text}
        </Snackbar>
    )
}

export default SnackbarHost
