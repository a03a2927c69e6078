import type { Banner } from '@vario/types/notices'
import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { StyleSheet, View } from 'react-native'
import { corner, space, touch, usePalette } from '@vario/theme'

interface AlertBannerProps {
    banner: Banner
    /** How many more banners wait behind this one. */
    waiting: number
    onAction: () => void
}

const LOOKS = {
    danger: { tone: 'danger', icon: 'alert-octagon' },
    warning: { tone: 'caution', icon: 'alert' },
    info: { tone: 'sink', icon: 'information' },
} as const

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight,
        paddingLeft: space.s,
        borderRadius: corner.m,
    },
    text: { flex: 1, minWidth: 0, fontSize: 15, paddingVertical: 2 },
    action: {
        alignSelf: 'stretch',
        minWidth: touch.flight,
        paddingHorizontal: space.s,
        alignItems: 'center',
        justifyContent: 'center',
        borderLeftWidth: 1,
    },
})

const AlertBanner: React.FC<AlertBannerProps> = ({
    banner,
    waiting,
    onAction,
}) => {
    const palette = usePalette()
    const { tone, icon } = LOOKS[banner.level]
    return (
        <View
            role="alert"
            style={[styles.banner, { backgroundColor: palette[tone] }]}>
            <Glyph name={icon} tone="onFill" />
            <Copy
                variant="strong"
                tone="onFill"
                style={styles.text}
                numberOfLines={3}
                maxFontSizeMultiplier={1.2}>
                {banner.text}
                {waiting > 0 ? ` (+${waiting} more)` : ''}
            </Copy>
            <Tappable
                aria-label={banner.actionLabel ?? 'Dismiss'}
                style={[styles.action, { borderLeftColor: palette.onFill }]}
                onPress={onAction}>
                {banner.actionLabel ? (
                    <Copy
                        variant="label"
                        tone="onFill"
                        maxFontSizeMultiplier={1.2}>
                        {banner.actionLabel}
                    </Copy>
                ) : (
                    <Glyph name="close" tone="onFill" />
                )}
            </Tappable>
        </View>
    )
}

export default AlertBanner
