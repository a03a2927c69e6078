import type { Banner } from '@vario/types/notices'
import BannerPointer from './BannerPointer'
import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import Tappable from '@vario/components/atoms/Tappable'
import { holdProps } from '@vario/components/atoms/hold-props'
import React, { useMemo } from 'react'
import ShownText, { ShownContext } from '@vario/components/atoms/ShownText'
import { StyleSheet, View } from 'react-native'
import { corner, space, touch, usePalette } from '@vario/theme'

interface AlertBannerProps {
    banner: Banner
    /** Those that have no room of their own, which this one names. */
    behind: readonly Banner[]
    /** On a locked screen, where a pocket must not silence an alert. */
    needsHold: boolean
    onAction: (id: string) => void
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
        gap: space.xs,
        minHeight: touch.flight,
        paddingLeft: space.xs,
        borderRadius: corner.m,
    },
    texts: { flex: 1, minWidth: 0, paddingVertical: 2 },
    headline: { fontSize: 21, lineHeight: 25 },
    detail: { fontSize: 13, lineHeight: 15 },
    alone: { fontSize: 15, lineHeight: 18 },
    action: {
        alignSelf: 'stretch',
        minWidth: touch.flight,
        paddingHorizontal: space.s,
        alignItems: 'center',
        justifyContent: 'center',
        borderLeftWidth: 1,
    },
})

const nameOf = ({ headline, text }: Banner): string => headline ?? text

/** The first line is read in a second. The small print says what it is about, and what else is waiting. */
const AlertBanner: React.FC<AlertBannerProps> = ({
    banner,
    behind,
    needsHold,
    onAction,
}) => {
    const palette = usePalette()
    const { id, level, headline, text, place, actionLabel } = banner
    // News can wait, and would only lengthen an alert.
    const named = behind.filter(
        other => other.level !== 'info' || banner.level === 'info',
    )
    const also =
        named.length > 0 ? `Also: ${named.map(nameOf).join(' · ')}` : ''
    const hasHeadline = headline !== undefined
    const hasAlso = also !== ''
    const { tone, icon } = LOOKS[level]

    const body = useMemo(
        () => (
            <>
                <View style={styles.texts}>
                    {hasHeadline && (
                        <Copy
                            variant="strong"
                            tone="onFill"
                            style={styles.headline}
                            numberOfLines={2}
                            allowFontScaling={false}>
                            <ShownText part="value" />
                        </Copy>
                    )}
                    <Copy
                        variant={hasHeadline ? 'caption' : 'strong'}
                        tone="onFill"
                        style={hasHeadline ? styles.detail : styles.alone}
                        numberOfLines={(hasHeadline ? 2 : 3) - Number(hasAlso)}
                        maxFontSizeMultiplier={1.2}>
                        {text}
                    </Copy>
                    {hasAlso && (
                        <Copy
                            variant="label"
                            tone="onFill"
                            style={styles.detail}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}>
                            <ShownText part="note" />
                        </Copy>
                    )}
                </View>
                <Tappable
                    aria-label={`${needsHold ? 'Hold to ' : ''}${actionLabel ?? 'Dismiss'}`}
                    style={[styles.action, { borderLeftColor: palette.onFill }]}
                    {...(needsHold
                        ? holdProps(() => onAction(id))
                        : { onPress: () => onAction(id) })}>
                    {needsHold ||
                    (actionLabel && actionLabel !== 'Acknowledge') ? (
                        <Copy
                            variant="label"
                            tone="onFill"
                            maxFontSizeMultiplier={1.2}>
                            {needsHold ? 'Hold' : actionLabel}
                        </Copy>
                    ) : (
                        <Glyph
                            name={actionLabel ? 'check-bold' : 'close'}
                            tone="onFill"
                            size={28}
                        />
                    )}
                </Tappable>
            </>
        ),
        [
            id,
            text,
            actionLabel,
            hasHeadline,
            hasAlso,
            needsHold,
            palette,
            onAction,
        ],
    )

    return (
        <View
            role="alert"
            style={[styles.banner, { backgroundColor: palette[tone] }]}>
            <BannerPointer icon={icon} place={place} />
            <ShownContext.Provider
                value={{ value: headline ?? '', note: also }}>
                {body}
            </ShownContext.Provider>
        </View>
    )
}

export default AlertBanner
