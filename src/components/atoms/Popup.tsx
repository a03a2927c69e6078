import { BannerRoomContext } from '@vario/context/banner-room-context'
import Copy from './Copy'
import GlyphButton from './GlyphButton'
import {
    KeyboardAvoidingView,
    Modal,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import React, { useContext } from 'react'
import { corner, space, themedStyles } from '@vario/theme'

interface PopupProps extends React.PropsWithChildren {
    visible: boolean
    title: string
    onClose: () => void
    /** The buttons along the bottom. Without any, the title has a close button, which leaves more room for a list. */
    actions?: React.ReactNode
    /** False when the children hold their own list. */
    scroll?: boolean
}

const useStyles = themedStyles(palette => ({
    backdrop: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: '#000000a0',
    },
    card: {
        width: '92%',
        maxWidth: 480,
        maxHeight: '88%',
        padding: space.l,
        gap: space.m,
        borderRadius: corner.l,
        borderWidth: 1,
        borderColor: palette.rule,
        backgroundColor: palette.panel,
    },
    head: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, minWidth: 0 },
    close: { margin: -space.m, marginLeft: 0 },
    scroller: { flexGrow: 0 },
    body: { gap: space.m },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: space.s,
    },
}))

/** A rounded dialog. */
const Popup: React.FC<PopupProps> = ({
    visible,
    title,
    onClose,
    actions,
    scroll = true,
    children,
}) => {
    const styles = useStyles()
    const marginTop = useContext(BannerRoomContext)
    if (!visible) return null
    return (
        <Modal
            transparent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onClose}>
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.backdrop, { marginTop }]}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    style={StyleSheet.absoluteFill}
                    onPress={onClose}
                />
                <View style={styles.card}>
                    <View style={styles.head}>
                        <Copy
                            variant="title"
                            numberOfLines={2}
                            maxFontSizeMultiplier={1.3}
                            style={styles.title}>
                            {title}
                        </Copy>
                        {actions ? null : (
                            <View style={styles.close}>
                                <GlyphButton
                                    icon="close"
                                    label="Close"
                                    size="flight"
                                    onPress={onClose}
                                />
                            </View>
                        )}
                    </View>
                    {scroll ? (
                        <ScrollView
                            tabIndex={0}
                            style={styles.scroller}
                            contentContainerStyle={styles.body}
                            keyboardShouldPersistTaps="handled">
                            {children}
                        </ScrollView>
                    ) : (
                        children
                    )}
                    {actions ? (
                        <View style={styles.actions}>{actions}</View>
                    ) : null}
                </View>
            </KeyboardAvoidingView>
        </Modal>
    )
}

export default Popup
